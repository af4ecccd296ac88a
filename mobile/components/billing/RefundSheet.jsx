import { sumCents } from '@curbloop/domain/billing/bills';
import { splitRefund } from '@curbloop/domain/billing/ledger';
import { msg } from '@curbloop/domain/language';
import { refundInput } from '@curbloop/domain/schemas/billing';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useZodForm } from '../../hooks/ui';
import { MoneyField } from '../money';
import { Card, FormSheet, KeyValue, TextField } from '../ui';

const DESTINATIONS = {
  card: msg('Back to the card'),
  gift: msg('Back to their gift money'),
  credit: msg('Back to their credit'),
  cash: msg('You hand back in cash'),
  check: msg('You pay back by check'),
};

export function RefundSheet({ invoice: { payments }, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mostCents = sumCents(payments);

  const form = useZodForm(refundInput, { cents: mostCents, reason: '' });
  const { control } = form;
  const { cents } = useWatch({ control });

  const isPossible = cents > 0 && cents <= mostCents;

  return (
    <FormSheet
      {...sheet}
      size="small"
      title={t('Refund')}
      subtitle={t('Up to {{amount}} can be refunded.', {
        amount: format.money(mostCents),
      })}
      form={form}
      submitLabel={
        isPossible
          ? t('Refund {{amount}}', { amount: format.money(cents) })
          : t('Refund', { context: 'verb' })
      }
      danger
    >
      <MoneyField control={control} name="cents" label={t('Amount')} />
      <TextField
        control={control}
        name="reason"
        label={t('Reason (optional)')}
        hint={t('Only the office sees this.')}
      />

      {isPossible && (
        <Card tint="muted" gap="sm">
          {splitRefund(payments, cents).map((part) => (
            <KeyValue
              key={part.id}
              label={t(DESTINATIONS[part.method])}
              value={format.money(part.cents)}
            />
          ))}
        </Card>
      )}
    </FormSheet>
  );
}
