import { sumCents } from '@curbloop/domain/billing/bills';
import {
  dueOn,
  reversiblePayments,
  standingPayments,
} from '@curbloop/domain/billing/ledger';
import { METHODS } from '@curbloop/domain/billing/words';
import { isOffice } from '@curbloop/domain/roles';

import { notFound } from '#platform';

import { loadCustomer } from '../../customers/index.js';
import { entriesOf } from '../ledger/entries.js';
import { Invoice, PaymentAttempt } from '../models.js';
import { cardOf } from '../payments/cards.js';
import { isBelowMinimum } from '../payments/settle.js';
import { presentCard, presentInvoice } from '../presenters.js';

const fromEntry = (entry) => ({
  id: entry.id,
  kind: entry.kind,
  at: entry.createdAt,
  cents: entry.cents,
  method: ['payment', 'deposit'].includes(entry.kind)
    ? entry.source
    : entry.target,
  by: entry.actorName,
  note: entry.note,
});

const fromAttempt = (attempt) => ({
  id: attempt.id,
  kind: `${attempt.kind}_${attempt.status}`,
  at: attempt.createdAt,
  cents: attempt.cents,
  reason: attempt.reason,
  by: attempt.actorName,
});

/** An attempt that succeeded is told by its entry, and a long outage once. */
const isWorthTelling = ({ status }, index, attempts) =>
  status !== 'succeeded' &&
  !(status === 'unavailable' && attempts[index + 1]?.status === status);

function historyOf(invoice, entries, attempts) {
  const { number, issuedAt, issuedBy, voidedAt, voidedBy, voidReason } =
    invoice;

  return [
    number && { id: 'issued', kind: 'issued', at: issuedAt, by: issuedBy },
    ...entries.map(fromEntry),
    ...attempts.filter(isWorthTelling).map(fromAttempt),
    voidedAt && {
      id: 'voided',
      kind: 'voided',
      at: voidedAt,
      by: voidedBy,
      note: voidReason,
    },
  ]
    .filter(Boolean)
    .sort((a, b) => a.at - b.at);
}

/** What each method paid, leaving out payments that were taken back. */
function paidWith(entries) {
  const sum = (kind, end, method) =>
    sumCents(
      entries.filter((entry) => entry.kind === kind && entry[end] === method),
    );

  return Object.keys(METHODS)
    .map((method) => ({
      method,
      cents:
        sum('payment', 'source', method) - sum('reversal', 'target', method),
    }))
    .filter(({ cents }) => cents > 0);
}

const touchesInvoice = ({ source, target }) =>
  source === 'invoice' || target === 'invoice';

/** An invoice with all that happened to it. Names and notes are the office's. */
export async function describeInvoice(ctx, id) {
  const isForOffice = isOffice(ctx.actor.role);

  const invoice = await Invoice.of(ctx).find(id);
  const customer = await loadCustomer(ctx, invoice.customerId);

  if (!isForOffice && !invoice.number) throw notFound();

  const card = await cardOf(ctx, customer.id);
  const entries = await entriesOf(ctx, invoice);
  const attempts = await PaymentAttempt.of(ctx).findAll({
    where: { invoiceId: id },
    order: ['createdAt', 'id'],
  });

  const refunding = attempts.filter(
    ({ kind, status }) => kind === 'refund' && status === 'pending',
  );
  const lastRefund = attempts.findLast(({ kind }) => kind === 'refund');
  const standing = standingPayments(entries, refunding);
  const reversible = reversiblePayments(invoice, standing);
  const history = historyOf(invoice, entries, attempts);
  const dueCents = dueOn(invoice);

  return {
    ...presentInvoice(ctx, invoice),
    customerName: customer.name,
    customerAddress: customer.address,
    card: presentCard(ctx, card),
    ridesNextCharge:
      Boolean(card) && dueCents > 0 && isBelowMinimum(ctx, dueCents),
    refundingCents: sumCents(refunding),
    refundRefusal:
      lastRefund?.status === 'declined'
        ? { cents: lastRefund.cents, reason: lastRefund.reason }
        : null,
    paidWith: paidWith(entries.filter(touchesInvoice)),
    payments: standing.map((part) => ({
      id: part.payment.id,
      method: part.payment.source,
      cents: part.cents,
      reversible: reversible.includes(part),
    })),
    history: isForOffice
      ? history
      : history.map(({ by, note, ...event }) => event),
  };
}
