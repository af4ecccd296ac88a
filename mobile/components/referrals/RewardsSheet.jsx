import { rewardsInput } from '@curbloop/domain/schemas/rewards';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../hooks/ui';
import { MoneyField } from '../money';
import { FormSheet, Text } from '../ui';

export function RewardsSheet({ rewards, ...sheet }) {
  const { t } = useTranslation();
  const form = useZodForm(rewardsInput, rewards);

  return (
    <FormSheet
      {...sheet}
      size="small"
      title={t('Referral rewards')}
      subtitle={t("Both get credit once the friend's first invoice is paid.")}
      form={form}
    >
      <MoneyField
        control={form.control}
        name="refereeCents"
        label={t('For the friend who signs up')}
      />
      <MoneyField
        control={form.control}
        name="referrerCents"
        label={t('For the customer who referred them')}
      />
      <Text tone="muted">
        {t(
          'Friends who have already signed up keep the amounts that they were promised.',
        )}
      </Text>
    </FormSheet>
  );
}
