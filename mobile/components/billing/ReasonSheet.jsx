import { reasonInput } from '@curbloop/domain/schemas/billing';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../hooks/ui';
import { FormSheet, Text, TextField } from '../ui';

/** Confirms something that can't be undone, and asks why for the history. */
export function ReasonSheet({ message, ...sheet }) {
  const { t } = useTranslation();
  const form = useZodForm(reasonInput, { reason: '' });

  return (
    <FormSheet {...sheet} size="small" form={form} danger>
      <Text tone="muted">{message}</Text>
      <TextField
        control={form.control}
        name="reason"
        label={t('Reason (optional)')}
        hint={t('Only the office sees this.')}
      />
    </FormSheet>
  );
}
