import { dueOn } from '@curbloop/domain/billing/ledger';
import { describeLine, describeService } from '@curbloop/domain/billing/words';
import { msg } from '@curbloop/domain/language';

import { defineNotice, notifyCustomers } from '../notifications/index.js';

const defineInvoiceNotice = ({ fields, sample, ...notice }) =>
  defineNotice({
    ...notice,
    group: 'billing',
    fields: {
      invoiceNumber: msg('Invoice number'),
      amount: msg('Amount'),
      ...fields,
    },
    sample: (reader) => ({
      invoiceNumber: '1042',
      amount: reader.format.money(2000),
      ...sample?.(reader),
    }),
  });

export const INVOICE = defineInvoiceNotice({
  kind: 'invoice',
  title: msg('Invoice'),
  when: msg('When an invoice is made and there is no card to charge'),
  subject: msg('Invoice {{invoiceNumber}} from {{companyName}}'),
  body: msg(
    'Hi {{firstName}}, invoice {{invoiceNumber}} is ready, with {{amount}} to pay. Thank you!',
  ),
  action: msg('View the invoice'),
});

export const RECEIPT = defineInvoiceNotice({
  kind: 'receipt',
  title: msg('Receipt'),
  when: msg('When an invoice is paid in full'),
  subject: msg('Your receipt from {{companyName}}'),
  body: msg(
    'Thank you, {{firstName}}. Invoice {{invoiceNumber}} for {{amount}} is paid.',
  ),
  action: msg('View the receipt'),
});

export const REFUND = defineInvoiceNotice({
  kind: 'refund',
  title: msg('Refund'),
  when: msg('When money is given back'),
  subject: msg('A refund from {{companyName}}'),
  body: msg(
    'Hi {{firstName}}, we refunded {{amount}} of invoice {{invoiceNumber}}. A refund to a card can take a few days to show.',
  ),
  action: msg('View the invoice'),
});

export const PAYMENT_FAILED = defineInvoiceNotice({
  kind: 'payment_failed',
  title: msg('Payment failed'),
  when: msg('When a card is first declined for an invoice'),
  subject: msg("Your payment didn't go through"),
  body: msg(
    "Hi {{firstName}}, your card was declined for {{amount}}. We'll try again on {{retryDate}}, or you can update your card now.",
  ),
  fields: { retryDate: msg('Next retry') },
  sample: ({ format }) => ({ retryDate: format.date('2027-01-13') }),
  action: msg('Update your card'),
});

export const PAUSED_FOR_PAYMENT = defineInvoiceNotice({
  kind: 'paused_for_payment',
  title: msg('Paused for payment'),
  when: msg('When the last retry of a declined card fails'),
  subject: msg('Your visits are paused'),
  body: msg(
    "Hi {{firstName}}, we still couldn't collect {{amount}}, so your visits are paused. They start again as soon as it's paid.",
  ),
  action: msg('Update your card'),
});

export const CARD_EXPIRING = defineNotice({
  kind: 'card_expiring',
  group: 'billing',
  title: msg('Card expiring'),
  when: msg('Three weeks before a card on file expires'),
  subject: msg('Your card is about to expire'),
  body: msg(
    'Hi {{firstName}}, your {{card}} expires at the end of {{month}}. Please add a new card to keep your visits coming.',
  ),
  fields: { card: msg('Card'), month: msg('Expiry month') },
  sample: ({ format }) => ({
    card: 'Visa 1234',
    month: format.date('2027-03-01', 'monthYear'),
  }),
  action: msg('Update your card'),
});

/** The whole invoice in plain words, so that an email can stand as the record. */
function itemize(invoice, { t, format }) {
  const { giftCents, creditCents, paidCents } = invoice;

  const rows = [
    ...invoice.lines.map((line) => [describeLine(line, t), line.cents]),
    [t('Sales tax'), invoice.taxCents],
    [t('Total'), invoice.amountCents],
    [t('Paid with gift money'), giftCents],
    [t('Paid with credit'), creditCents],
    [t('Paid', { context: 'amount' }), paidCents - giftCents - creditCents],
    [t('Refunded'), invoice.refundedCents],
    [t('Amount due'), dueOn(invoice)],
  ]
    .filter(([, cents]) => cents > 0)
    .map(([label, cents]) => `${label}: ${format.money(cents)}`);

  return [describeService(invoice, format, t), ...rows]
    .filter(Boolean)
    .join('\n');
}

/** Sends a notice about each `{customer, invoice, cents, key?, values?}`. */
export const notifyOfInvoices = (ctx, notice, items) =>
  notifyCustomers(
    ctx,
    notice,
    items.map(({ customer, invoice, cents, key = invoice.id, values }) => ({
      customer,
      key,
      path: `/invoices/${invoice.id}`,
      signIn: dueOn(invoice) > 0,
      postscript: (reader) => itemize(invoice, reader),
      values: (reader) => ({
        invoiceNumber: String(invoice.number),
        amount: reader.format.money(cents),
        ...values?.(reader),
      }),
    })),
  );
