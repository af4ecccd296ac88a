import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { makeStyles } from '../../hooks/ui';
import { mediaUrl } from '../../utils/mediaUrl';
import { IconDisc, Row, Stack, Text } from '../ui';

const LOGO = 64;

export function CompanyIntro({ company, isOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row gap="lg">
      {company.logoUrl ? (
        <Image
          aria-label={company.name}
          source={{ uri: mediaUrl(company.logoUrl) }}
          resizeMode="contain"
          style={styles.logo}
        />
      ) : (
        <IconDisc icon="trash-can-outline" size={LOGO} square solid />
      )}

      <Stack gap="none" flex>
        <Text variant="strong">
          {isOpen
            ? t('Clean bins, booked in a minute')
            : t("We aren't taking sign-ups yet")}
        </Text>
        <Text tone="muted">
          {isOpen
            ? t('See your price and first date before you give a card.')
            : t('Join the waitlist, and hear first when we start.')}
        </Text>
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  logo: {
    width: LOGO,
    height: LOGO,
    borderRadius: radius.sm,
    backgroundColor: colors.paper,
  },
}));
