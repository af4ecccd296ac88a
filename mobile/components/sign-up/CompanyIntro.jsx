import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { makeStyles } from '../../hooks/ui';
import { mediaUrl } from '../../utils/mediaUrl';
import { IconDisc, Row, Stack, Text } from '../ui';

const LOGO = 64;

export function CompanyIntro({ company }) {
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
        <Text variant="strong">{t('Clean bins, booked in a minute')}</Text>
        <Text tone="muted">
          {t('See your price and first date before you give a card.')}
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
