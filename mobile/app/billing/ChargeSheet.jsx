import { oneOffChargeInput } from '@curbloop/domain/schemas/billing';
import { useTranslation } from 'react-i18next';

import { MoneyField } from '../../components/money';
import { CheckboxField, FormSheet, TextField } from '../../components/ui';
import { useOneOffCharge, useSalesTax } from '../../hooks/billing';
import { useMe } from '../../hooks/data';
import { useZodForm } from '../../hooks/ui';
import { CustomerPicker } from '../customers/CustomerPicker';

/** A one-off charge, for this customer or else for one that it asks for. */
export function ChargeSheet({ customerId = null, onCharged, onClose }) {
  const { t } = useTranslation();
  const { services } = useMe();
  const tax = useSalesTax().data;
  const charge = useOneOffCharge({ onSuccess: onCharged });

  const form = useZodForm(oneOffChargeInput, {
    customerId,
    description: '',
    cents: null,
    taxable: true,
  });
  const { control } = form;

  const hasTax =
    tax && [tax.percent, ...Object.values(tax.zonePercents)].some(Boolean);

  return (
    <FormSheet
      title={t('One-off charge')}
      subtitle={
        services.billing
          ? t(
              'It is paid at once from their balance and card, or else sent to them.',
            )
          : t('It is paid at once from their balance, or else sent to them.')
      }
      form={form}
      submitLabel={t('Charge')}
      onSubmit={charge.mutateAsync}
      onClose={onClose}
    >
      {!customerId && (
        <CustomerPicker
          control={control}
          name="customerId"
          label={t('Customer')}
        />
      )}
      <TextField
        control={control}
        name="description"
        label={t('What it is for')}
        placeholder={t('Driveway wash')}
      />
      <MoneyField control={control} name="cents" label={t('Amount')} />
      {hasTax && (
        <CheckboxField
          control={control}
          name="taxable"
          label={t('Add sales tax')}
        />
      )}
    </FormSheet>
  );
}
