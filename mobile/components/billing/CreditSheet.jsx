import { creditInput } from '@curbloop/domain/schemas/billing';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../hooks/ui';
import { MoneyField } from '../money';
import { FormSheet, TextField } from '../ui';

export function CreditSheet(sheet) {
  const { t } = useTranslation();
  const form = useZodForm(creditInput, { cents: null, reason: '' });

  return (
    <FormSheet
      {...sheet}
      size="small"
      title={t('Give credit')}
      subtitle={t('It pays what they owe now, and then their next invoices.')}
      form={form}
      submitLabel={t('Give credit')}
    >
      <MoneyField control={form.control} name="cents" label={t('Amount')} />
      <TextField
        control={form.control}
        name="reason"
        label={t('Reason')}
        hint={t('The customer sees this in their wallet.')}
      />
    </FormSheet>
  );
}
