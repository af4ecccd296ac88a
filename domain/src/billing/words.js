import { msg } from '../language.js';
import { describeSkipReason } from '../schedule/jobs.js';

export const INVOICE_STATUSES = {
  draft: msg('Draft'),
  open: msg('Unpaid'),
  paid: msg('Paid'),
  failed: msg('Failed'),
  refunded: msg('Refunded'),
  void: msg('Void'),
};

export const METHODS = {
  gift: msg('Gift money'),
  credit: msg('Credit'),
  card: msg('Card'),
  cash: msg('Cash'),
  check: msg('Check'),
};

const LINES = {
  plan: msg('Bin cleaning, {{name}}'),
  extra_bins: msg('Extra bin'),
  extra_visit: msg('Extra visit'),
  skip_fee: msg('Skipped visit: {{name}}'),
  opening: msg('Balance brought forward'),
};

/** A one-off charge is in the office's own words. */
export function describeLine({ kind, name }, t) {
  if (!(kind in LINES)) return name;

  return t(LINES[kind], {
    name: kind === 'skip_fee' ? describeSkipReason(name, t) : name,
  });
}

/** The day of the visit, or the days of the month, that an invoice is for. */
export function describeService({ serviceDate, serviceEndDate }, format, t) {
  if (!serviceDate) return null;

  if (!serviceEndDate) {
    return t('Visit on {{date}}', { date: format.date(serviceDate, 'full') });
  }

  return t('{{from}} to {{to}}', {
    from: format.date(serviceDate, 'short'),
    to: format.date(serviceEndDate, 'full'),
  });
}

export const PAID_WITH = {
  gift: msg('Paid with gift money'),
  credit: msg('Paid with credit'),
  card: msg('Paid by card'),
  cash: msg('Paid in cash'),
  check: msg('Paid by check'),
};

/** The `{label, value, strong}` rows under an invoice's lines. */
export function sumsOf(invoice, format, t) {
  const { taxCents, refundedCents, paidCents, dueCents } = invoice;
  const rate = format.percent(invoice.taxPercent / 100, 4);

  const row = (label, cents, strong = false) => ({
    label,
    value: format.money(cents),
    strong,
  });

  return [
    taxCents > 0 && row(t('Subtotal'), invoice.subtotalCents),
    taxCents > 0 && row(t('Sales tax at {{rate}}', { rate }), taxCents),
    row(t('Total'), invoice.amountCents, true),
    ...invoice.paidWith.map(({ method, cents }) =>
      row(t(PAID_WITH[method]), cents),
    ),
    refundedCents > 0 && row(t('Refunded'), refundedCents),
    paidCents > 0 && dueCents > 0 && row(t('Amount due'), dueCents, true),
  ].filter(Boolean);
}
