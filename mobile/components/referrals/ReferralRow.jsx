import {
  REFERRAL_PROGRESS,
  REFERRAL_STEPS,
} from '@curbloop/domain/rewards/referrals';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/data';
import { makeStyles } from '../../hooks/ui';
import { Avatar, ListRow, Row, Text } from '../ui';

function Progress({ progress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, step } = REFERRAL_PROGRESS[progress];

  return (
    <Row gap="sm" wrap style={styles.progress}>
      <View aria-hidden style={styles.steps}>
        {Array.from({ length: REFERRAL_STEPS }, (_, index) => (
          <View
            key={index}
            style={[styles.step, index < step && styles.done]}
          />
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {t(label)}
      </Text>
    </Row>
  );
}

/** A friend, how far they have got, and what that earns their referrer. */
export function ReferralRow({ referral, ...row }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { refereeName, progress, rewardCents } = referral;

  const amount = format.price(rewardCents);
  const reward =
    progress === 'rewarded'
      ? { value: `+${amount}`, valueTone: 'success' }
      : { value: amount, valueTone: 'muted', valueHint: t('to come') };

  return (
    <ListRow
      {...row}
      {...(rewardCents > 0 && progress !== 'left' && reward)}
      leading={<Avatar name={refereeName} />}
      title={refereeName}
      lines={2}
      chevron={false}
    >
      <Progress progress={progress} />
    </ListRow>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  progress: { marginTop: 2, rowGap: 2 },
  steps: { flexDirection: 'row', gap: 3 },
  step: {
    width: 14,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  done: { backgroundColor: colors.brand },
}));
