import { groupCode } from '@curbloop/domain/rewards/gift-cards';
import { redemptionInput } from '@curbloop/domain/schemas/rewards';
import { useTranslation } from 'react-i18next';

import { FormSheet, TextField } from '../../components/ui';
import { useRedeemGiftCard } from '../../hooks/gift-cards';
import { useZodForm } from '../../hooks/ui';
import { CustomerPicker } from '../customers/CustomerPicker';

/** Redeems a code for this customer, or else for one that it asks for. */
export function RedeemSheet({ customerId = null, code, onClose }) {
  const { t } = useTranslation();
  const redeem = useRedeemGiftCard();
  const form = useZodForm(redemptionInput, {
    customerId,
    code: code ? groupCode(code) : '',
  });

  return (
    <FormSheet
      size={customerId ? 'small' : 'regular'}
      title={t('Redeem a gift card')}
      subtitle={t('It pays what is owed, then later invoices.')}
      form={form}
      submitLabel={t('Redeem')}
      onSubmit={redeem.mutateAsync}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="code"
        kind="code"
        icon="gift-outline"
        label={t('Gift code')}
        hint={t('12 letters and numbers, from the card or the email')}
        autoFocus={!code}
      />
      {!customerId && (
        <CustomerPicker
          control={form.control}
          name="customerId"
          label={t('Customer')}
        />
      )}
    </FormSheet>
  );
}
