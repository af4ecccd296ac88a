import { describeOffer } from '@curbloop/domain/rewards/referrals';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { makeStyles } from '../../hooks/ui';
import { Gradient, Icon, Stack, Text, Touchable } from '../ui';

export function ReferCard({ rewards, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();

  return (
    <Touchable feedback="shrink" onPress={onPress}>
      <Gradient style={styles.card}>
        <Icon name="account-heart-outline" size={36} />

        <Stack flex gap="none">
          <Text tone="muted">{t('Refer a friend')}</Text>
          <Text variant="heading">{describeOffer(rewards, { t, format })}</Text>
        </Stack>

        <Icon name="chevron-right" />
      </Gradient>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.md,
  },
}));
