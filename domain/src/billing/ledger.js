/**
 * A movement takes `cents` from a `source` to a `target`. A payment arrives at
 * an invoice. A refund gives it back, and a reversal says that it never stood.
 */
import { shareOf } from '../money.js';
import { sumCents } from './bills.js';

export const UNPAID = ['open', 'failed'];

export const BY_HAND = ['cash', 'check'];

export const dueOn = ({ status, amountCents, paidCents }) =>
  UNPAID.includes(status) ? amountCents - paidCents : 0;

/** Takes up to `cents` from the pots in turn, and gives what each one gave. */
function drain(pots, cents) {
  let wanted = cents;

  return pots
    .map((pot) => {
      const taken = Math.min(pot.cents, wanted);

      wanted -= taken;

      return { ...pot, cents: taken };
    })
    .filter((part) => part.cents > 0);
}

/** Payments toward what is due: gift money, oldest card first, then credit. */
export function spendBalances(pots, dueCents) {
  const from = (source) => pots.filter((pot) => pot.source === source);

  return drain([...from('gift'), ...from('credit')], dueCents).map((part) => ({
    ...part,
    kind: 'payment',
    target: 'invoice',
  }));
}

/**
 * What is left of each of an invoice's payments, as `{payment, cents}`, once
 * finished and unfinished refunds are taken off. The entries are oldest first.
 */
export function standingPayments(entries, pendingRefunds) {
  const returns = [
    ...entries.filter(({ source }) => source === 'invoice'),
    ...pendingRefunds,
  ];

  const returnedOf = ({ id }) =>
    sumCents(returns.filter(({ paymentId }) => paymentId === id));

  return entries
    .filter(({ kind }) => kind === 'payment')
    .map((payment) => ({ payment, cents: payment.cents - returnedOf(payment) }))
    .filter(({ cents }) => cents > 0);
}

/** Cash and checks can be taken back until a refund of the invoice begins. */
export const reversiblePayments = (invoice, standing) =>
  sumCents(standing) === invoice.paidCents
    ? standing.filter(({ payment }) => BY_HAND.includes(payment.source))
    : [];

/** A refund undoes the last payment first, so the card comes before balances. */
export const splitRefund = (standing, cents) =>
  drain([...standing].reverse(), cents);

/**
 * An invoice's sums after some movements, and the movements with their share
 * of its tax. Shares are steps in one running figure, so no cent is lost.
 */
export function applyMovements(invoice, movements) {
  const { giftCents, creditCents, paidCents, refundedCents } = invoice;
  const sums = { giftCents, creditCents, paidCents, refundedCents };

  const taxHeld = () =>
    shareOf(
      invoice.taxCents,
      sums.paidCents - sums.refundedCents,
      invoice.amountCents,
    );

  function count({ kind, source, target, cents }) {
    if (kind === 'refund') {
      sums.refundedCents += cents;

      return;
    }

    const [place, change] =
      kind === 'payment' ? [source, cents] : [target, -cents];

    sums.paidCents += change;

    if (place === 'gift') sums.giftCents += change;
    if (place === 'credit') sums.creditCents += change;
  }

  const entries = movements.map((movement) => {
    const before = taxHeld();

    count(movement);

    return { ...movement, taxCents: taxHeld() - before };
  });

  return { sums, entries };
}
