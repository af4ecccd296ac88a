import { expiryOf } from '@curbloop/domain/billing/cards';
import { dueOn } from '@curbloop/domain/billing/ledger';
import { describeLine } from '@curbloop/domain/billing/words';
import { dateIn } from '@curbloop/domain/dates';

import { t } from '#platform';

export const presentLine = (line) => ({
  kind: line.kind,
  description: describeLine(line, t),
  quantity: line.quantity,
  unitCents: line.unitCents,
  cents: line.cents,
});

/** What the card is doing about an unpaid invoice, if anything. */
function collectionOf(invoice) {
  if (invoice.pendingAttemptId) return 'confirming';
  if (invoice.outages > 0) return 'outage';

  return invoice.queuedAt ? 'queued' : null;
}

/** `creditCents` is all that balances paid, of which `giftCents` was gift money. */
export const presentInvoice = (ctx, invoice) => ({
  id: invoice.id,
  companyId: invoice.companyId,
  customerId: invoice.customerId,
  number: invoice.number,
  kind: invoice.kind,
  status: invoice.status,
  jobIds: invoice.jobId ? [invoice.jobId] : [],
  lines: invoice.lines.map(presentLine),
  serviceDate: invoice.serviceDate,
  serviceEndDate: invoice.serviceEndDate,
  issueDate: dateIn(invoice.issuedAt, ctx.company.timeZone),
  dueDate: invoice.dueDate,
  paidDate: invoice.paidDate,
  subtotalCents: invoice.amountCents - invoice.taxCents,
  taxPercent: invoice.taxPercent,
  taxCents: invoice.taxCents,
  amountCents: invoice.amountCents,
  creditCents: invoice.giftCents + invoice.creditCents,
  giftCents: invoice.giftCents,
  paidCents: invoice.paidCents,
  refundedCents: invoice.refundedCents,
  dueCents: dueOn(invoice),
  paymentRef: invoice.paymentRef,
  attempts: invoice.attempts,
  collection: collectionOf(invoice),
  declineReason: invoice.declineReason,
  nextRetryAt: invoice.outages > 0 ? invoice.chargeAt : invoice.retryAt,
  jobReopened: invoice.jobReopened,
  withdrawn: invoice.withdrawn,
  createdAt: invoice.createdAt,
});

export function presentCard(ctx, card) {
  if (!card) return null;

  const expiry = expiryOf(card);

  return {
    brand: card.brand,
    last4: card.last4,
    expMonth: card.expMonth,
    expYear: card.expYear,
    expired: expiry !== null && expiry <= ctx.today(),
  };
}
