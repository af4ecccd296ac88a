import { INVOICE_STATUSES } from '@curbloop/domain/billing/words';
import { useTranslation } from 'react-i18next';

import { useFormat, useToday } from '../../hooks/data';
import { useLayout } from '../../hooks/ui';
import { ListRow, Pill, Stack, Text } from '../ui';
import { STATUS_LOOKS } from './looks';

export function InvoiceStatus({ invoice: { status, refundedCents } }) {
  const { t } = useTranslation();

  return status === 'paid' && refundedCents > 0 ? (
    <Pill tone={STATUS_LOOKS.refunded.tone} label={t('Part refunded')} />
  ) : (
    <Pill
      tone={STATUS_LOOKS[status].tone}
      label={t(INVOICE_STATUSES[status])}
    />
  );
}

/** `byCustomer` leads with whose it is, and otherwise with its date. */
export function InvoiceRow({ invoice, byCustomer, ...row }) {
  const format = useFormat();
  const today = useToday();
  const { isNarrow } = useLayout();
  const { number, issueDate, customerName, lines } = invoice;

  const isThisYear = issueDate.slice(0, 4) === today.slice(0, 4);
  const date = format.date(
    issueDate,
    isThisYear && byCustomer ? 'short' : 'full',
  );
  const about = byCustomer ? date : lines[0].description;

  return (
    <ListRow
      {...row}
      {...(!isNarrow && STATUS_LOOKS[invoice.status])}
      title={byCustomer ? customerName : date}
      hint={number ? `#${number} · ${about}` : about}
      lines={1}
      chevron={false}
      trailing={
        <Stack gap="xs" align="end">
          <Text variant="strong">{format.money(invoice.amountCents)}</Text>
          <InvoiceStatus invoice={invoice} />
        </Stack>
      }
    />
  );
}
