import { cancelInput } from '@curbloop/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';

import { Chips, FormSheet, Text, TextField } from '../../components/ui';
import { useCancelPlan } from '../../hooks/schedule';
import { useFormField, useZodForm } from '../../hooks/ui';

export function CancelPlanSheet({ customer, ...sheet }) {
  const { t } = useTranslation();
  const cancel = useCancelPlan();
  const form = useZodForm(cancelInput, { reason: '' });
  const reason = useFormField(form.control, 'reason');

  const usualReasons = [
    t('Moving away'),
    t('Too expensive'),
    t("Don't need it any more"),
    t('Unhappy with the cleaning'),
  ];

  return (
    <FormSheet
      danger
      title={t('Cancel the plan?')}
      form={form}
      submitLabel={t('End the plan')}
      cancelLabel={t('Keep it')}
      onSubmit={(input) =>
        cancel.mutateAsync({ customerId: customer.id, ...input })
      }
      {...sheet}
    >
      <Text tone="muted">
        {t(
          'All coming visits are cancelled, and there are no new charges. A new plan can start at any time.',
        )}
      </Text>

      <Chips
        wrap
        label={t('Usual reasons')}
        options={usualReasons.map((label) => ({ value: label, label }))}
        value={reason.value}
        onChange={reason.onChange}
      />

      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t('Reason (optional)')}
      />
    </FormSheet>
  );
}
