import { afterOutage } from '@curbloop/domain/billing/dunning';
import { dueOn } from '@curbloop/domain/billing/ledger';

import { conflict, t } from '#platform';

import { actorName, announce, lockInvoice } from '../customers.js';
import { withdraw } from '../invoicing/void.js';
import { Invoice, PaymentAttempt } from '../models.js';
import { INVOICE, notifyOfInvoices } from '../notices.js';
import { cardOf } from './cards.js';
import { recordDecline } from './declines.js';
import { carryOut, createAttempt } from './processor.js';
import {
  isBelowMinimum,
  pay,
  payFromBalances,
  requireSettleable,
  settleableInvoices,
} from './settle.js';

async function leaveUncharged(ctx, { customer, invoice }, card) {
  await invoice.update({ chargeAt: null, queuedAt: null, outages: 0 });

  if (invoice.status === 'failed') {
    // Taking the card away is no way out of the retries.
    await recordDecline(ctx, { customer, invoice }, invoice.declineReason);
  } else if (!card) {
    await notifyOfInvoices(ctx, INVOICE, [
      { customer, invoice, cents: dueOn(invoice) },
    ]);
  }
}

/**
 * Commits to charging what balances leave of an invoice, along with the small
 * remainders of others. Gives the attempt, unless there is nothing to send.
 */
async function beginCharge(ctx, { customer, invoice }, card, askedBy) {
  await payFromBalances(ctx, { customer, invoice });

  if (dueOn(invoice) === 0) return null;

  const covered = (await settleableInvoices(ctx, customer.id)).filter(
    (each) => each.id === invoice.id || isBelowMinimum(ctx, dueOn(each)),
  );
  const cents = covered.reduce((total, each) => total + dueOn(each), 0);

  if (!card || isBelowMinimum(ctx, cents)) {
    await leaveUncharged(ctx, { customer, invoice }, card);

    return null;
  }

  const attempt = await createAttempt(ctx, invoice, {
    kind: 'charge',
    cents,
    customerRef: card.customerRef,
    actorName: askedBy,
  });

  await Invoice.of(ctx).update(
    { pendingAttemptId: attempt.id, chargeAt: null, queuedAt: null },
    { where: { id: covered.map(({ id }) => id) } },
  );

  return attempt;
}

async function settleInvoice(ctx, { customer, invoice }, attempt, result) {
  const { status, paymentRef, reason } = result;

  invoice.set({
    pendingAttemptId: null,
    attempts: invoice.attempts + (status === 'unavailable' ? 0 : 1),
  });

  if (status === 'succeeded') {
    invoice.set({ paymentRef });

    return pay(ctx, { customer, invoice }, [
      {
        kind: 'payment',
        source: 'card',
        target: 'invoice',
        cents: dueOn(invoice),
        reference: paymentRef,
        actorName: attempt.actorName,
      },
    ]);
  }

  // Money that arrived during the attempt could not be spent until now.
  await invoice.save();
  await payFromBalances(ctx, { customer, invoice });

  if (dueOn(invoice) === 0 || invoice.withdrawn) return;

  if (invoice.chargeAt) await ctx.enqueue('charge', { invoiceId: invoice.id });

  const onlyRode =
    invoice.id !== attempt.invoiceId && invoice.status === 'open';

  if (onlyRode) return;

  if (status === 'declined') {
    return recordDecline(ctx, { customer, invoice }, reason);
  }

  await invoice.update({
    chargeAt: invoice.chargeAt ?? afterOutage(ctx.now(), invoice.outages),
    outages: invoice.outages + 1,
  });
}

async function onSettled(ctx, { customer, attempt, result }) {
  const covered = await Invoice.of(ctx).findAll({
    where: { customerId: customer.id, pendingAttemptId: attempt.id },
    order: ['number'],
  });

  for (const invoice of covered) {
    await settleInvoice(ctx, { customer, invoice }, attempt, result);

    if (invoice.withdrawn) await withdraw(ctx, { customer, invoice });
  }
}

/** Decides the invoice's pending attempt, or else makes one by `begin`. */
async function collect(ctx, invoiceId, begin) {
  const { attempt, isUnsent } = await ctx.transaction(async () => {
    const { customer, invoice } = await lockInvoice(ctx, invoiceId);
    const { pendingAttemptId } = invoice;

    if (pendingAttemptId) {
      return { attempt: await PaymentAttempt.of(ctx).find(pendingAttemptId) };
    }

    const card = await cardOf(ctx, customer.id);
    const begun = await begin({ customer, invoice }, card);

    if (!begun) await announce(ctx, [customer.id]);

    return { attempt: begun, isUnsent: true };
  });

  if (attempt) await carryOut(ctx, attempt, { isUnsent, onSettled });
}

/** Job: it acts only on an invoice that is still queued, so repeats are idle. */
export const chargeQueued = (ctx, { invoiceId, askedBy }) =>
  collect(ctx, invoiceId, (locked, card) =>
    locked.invoice.queuedAt ? beginCharge(ctx, locked, card, askedBy) : null,
  );

/** Tries the card while a person waits. An invoice that is paid stays so. */
export const chargeNow = (ctx, invoiceId) =>
  collect(ctx, invoiceId, (locked, card) => {
    if (locked.invoice.status === 'paid') return null;

    requireSettleable(locked.invoice);

    if (!card) throw conflict('no_card', t('There is no card on file'));

    return beginCharge(ctx, locked, card, actorName(ctx));
  });
