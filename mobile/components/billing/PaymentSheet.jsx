import { BY_HAND } from '@curbloop/domain/billing/ledger';
import { METHODS } from '@curbloop/domain/billing/words';
import { paymentInput } from '@curbloop/domain/schemas/billing';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useZodForm } from '../../hooks/ui';
import { MoneyField } from '../money';
import { ChipsField, FormSheet, TextField } from '../ui';
import { METHOD_ICONS } from './looks';

export function PaymentSheet({ invoice: { dueCents }, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();

  const form = useZodForm(paymentInput, {
    method: 'check',
    cents: dueCents,
    note: '',
  });
  const { control } = form;
  const { method, cents } = useWatch({ control });

  function describeRest() {
    if (!(cents > 0) || cents === dueCents) return undefined;

    const amount = format.money(Math.abs(cents - dueCents));

    return cents > dueCents
      ? t('The extra {{amount}} becomes credit.', { amount })
      : t('{{amount}} will still be due.', { amount });
  }

  return (
    <FormSheet
      {...sheet}
      size="small"
      title={t('Record a payment')}
      subtitle={t('{{amount}} is due.', { amount: format.money(dueCents) })}
      form={form}
      submitLabel={t('Record payment')}
    >
      <ChipsField
        control={control}
        name="method"
        label={t('Method')}
        options={BY_HAND.map((value) => ({
          value,
          label: t(METHODS[value]),
          icon: METHOD_ICONS[value],
        }))}
      />
      <MoneyField
        control={control}
        name="cents"
        label={t('Amount')}
        hint={describeRest()}
      />
      <TextField
        control={control}
        name="note"
        label={
          method === 'check'
            ? t('Check number (optional)')
            : t('Note (optional)')
        }
      />
    </FormSheet>
  );
}
