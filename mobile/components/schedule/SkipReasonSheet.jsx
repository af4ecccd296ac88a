import { meansBinsNotOut } from '@curbloop/domain/schedule/skip-reasons';
import { skipReasonInput } from '@curbloop/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../hooks/ui';
import { MoneyField } from '../money';
import { FormSheet, SwitchField, TextField } from '../ui';

export function SkipReasonSheet({ reason, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(skipReasonInput, {
    label: reason.label ?? '',
    feeCents: reason.feeCents || null,
    photoRequired: reason.photoRequired ?? false,
    isBinsNotOut: meansBinsNotOut(reason),
  });

  return (
    <FormSheet
      title={reason.label ? t('Edit reason') : t('Add a reason')}
      form={form}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="label"
        label={t('Reason')}
        hint={t('The customer reads this in their notice.')}
      />
      <MoneyField
        control={form.control}
        name="feeCents"
        label={t('Fee')}
        hint={t('Leave blank to charge nothing.')}
      />
      <SwitchField
        control={form.control}
        name="photoRequired"
        icon="camera-outline"
        label={t('Driver must take a photo')}
      />
      <SwitchField
        control={form.control}
        name="isBinsNotOut"
        icon="delete-off-outline"
        label={t('Count as "Bins not out" on the Dashboard')}
      />
    </FormSheet>
  );
}
