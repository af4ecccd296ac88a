import { afterOutage } from '@curbloop/domain/billing/dunning';
import { dueOn } from '@curbloop/domain/billing/ledger';

import { withdraw } from '../invoicing/void.js';
import { append, keptAsCredit } from '../ledger/entries.js';
import { Invoice } from '../models.js';
import { recoveredNote } from './attempts.js';
import { wakeQueuedCharges } from './charge-queue.js';
import { recordDecline } from './declines.js';
import { isBelowMinimum, payAll, payFromBalances } from './settle.js';

const hasSucceeded = ({ result }) => result.status === 'succeeded';

function asPayment({ customer, invoice, attempt, result }, details) {
  const { paymentRef } = result;

  const payment = {
    kind: 'payment',
    source: 'card',
    target: 'invoice',
    cents: dueOn(invoice),
    reference: paymentRef,
    actorName: attempt.actorName,
    ...details,
  };

  return {
    customer,
    invoice: invoice.set({ paymentRef }),
    payments: [payment],
  };
}

/** The customer had its receipt at the time. Any excess becomes credit. */
async function recordRecoveredPayment(ctx, outcome) {
  const { customer, invoice, result } = outcome;
  const cents = Math.min(result.cents, dueOn(invoice));

  const [payment] = await payAll(
    ctx,
    [asPayment(outcome, { cents, note: recoveredNote() })],
    { sendsReceipts: false },
  );

  if (result.cents > cents) {
    await append(ctx, customer.id, [
      keptAsCredit(invoice, { payment, cents: result.cents - cents }),
    ]);
  }
}

/**
 * A charge from before a restore is no answer to this one, so whatever is still
 * owed goes on to the next key: past old declines, to a payment or a new try.
 */
async function recordRecovered(ctx, outcome) {
  const { invoice, attempt } = outcome;

  if (hasSucceeded(outcome) && invoice.id === attempt.invoiceId) {
    await recordRecoveredPayment(ctx, outcome);
  }

  if (dueOn(invoice) > 0) {
    await invoice.set({ chargeAt: ctx.now(), queuedAt: ctx.now() }).save();
  }
}

async function recordFailure(ctx, { customer, invoice, result }) {
  // Money that arrived during the attempt could not be spent until now.
  await invoice.save();
  await payFromBalances(ctx, { customer, invoice });

  if (dueOn(invoice) === 0 || invoice.withdrawn) return;

  // No retry could collect so little, so it waits for the next charge.
  if (isBelowMinimum(ctx, dueOn(invoice))) return;

  if (result.status === 'declined') {
    return recordDecline(ctx, { customer, invoice }, result.reason);
  }

  await invoice.update({
    chargeAt: invoice.chargeAt ?? afterOutage(ctx.now(), invoice.outages),
    outages: invoice.outages + 1,
  });
}

/** Records each of `carryOut`'s outcomes on the invoices that it covered. */
export async function settleCharges(ctx, outcomes) {
  const byAttempt = new Map(outcomes.map((each) => [each.attempt.id, each]));
  const customerIds = outcomes.map(({ customer }) => customer.id);

  const invoices = await Invoice.of(ctx).findAll({
    where: { customerId: customerIds, pendingAttemptId: [...byAttempt.keys()] },
    order: ['number'],
  });

  const covered = invoices.map((invoice) => ({
    ...byAttempt.get(invoice.pendingAttemptId),
    invoice,
  }));

  for (const { invoice, result } of covered) {
    invoice.set({
      pendingAttemptId: null,
      attempts: invoice.attempts + (result.status === 'unavailable' ? 0 : 1),
    });
  }

  await payAll(
    ctx,
    covered
      .filter((each) => hasSucceeded(each) && !each.isRecovered)
      .map((each) => asPayment(each)),
  );

  for (const each of covered) {
    if (each.isRecovered) await recordRecovered(ctx, each);
    else if (!hasSucceeded(each)) await recordFailure(ctx, each);

    if (each.invoice.withdrawn) await withdraw(ctx, each);
  }

  await wakeQueuedCharges(ctx, customerIds);
}
