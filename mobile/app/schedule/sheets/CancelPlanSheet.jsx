import {
  toStoredCancelReason,
  USUAL_CANCEL_LABELS,
} from '@curbloop/domain/schedule/cancel-reasons';
import { cancelInput } from '@curbloop/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';

import { Chips, FormSheet, Text, TextField } from '../../../components/ui';
import { useCancelPlan } from '../../../hooks/schedule';
import { useFormField, useZodForm } from '../../../hooks/ui';

export function CancelPlanSheet({ customer, ...sheet }) {
  const { t } = useTranslation();
  const cancel = useCancelPlan();
  const form = useZodForm(cancelInput, { reason: '' });
  const reason = useFormField(form.control, 'reason');

  const usualReasons = USUAL_CANCEL_LABELS.map((label) => t(label));

  return (
    <FormSheet
      danger
      title={t('Cancel the plan?')}
      form={form}
      submitLabel={t('End the plan')}
      cancelLabel={t('Keep it')}
      onSubmit={(input) =>
        cancel.mutateAsync({
          customerId: customer.id,
          reason: toStoredCancelReason(input.reason, t),
        })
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
