import { afterOutage } from '@curbloop/domain/billing/dunning';
import { dueOn } from '@curbloop/domain/billing/ledger';

import { withdraw } from '../invoicing/void.js';
import { Invoice } from '../models.js';
import { recordDecline } from './declines.js';
import { payAll, payFromBalances } from './settle.js';

const hasSucceeded = ({ result }) => result.status === 'succeeded';

function asPayment({ customer, invoice, attempt, result: { paymentRef } }) {
  const payment = {
    kind: 'payment',
    source: 'card',
    target: 'invoice',
    cents: dueOn(invoice),
    reference: paymentRef,
    actorName: attempt.actorName,
  };

  return {
    customer,
    invoice: invoice.set({ paymentRef }),
    payments: [payment],
  };
}

async function recordFailure(ctx, { customer, invoice, attempt, result }) {
  // Money that arrived during the attempt could not be spent until now.
  await invoice.save();
  await payFromBalances(ctx, { customer, invoice });

  if (dueOn(invoice) === 0 || invoice.withdrawn) return;

  if (invoice.chargeAt) {
    await ctx.enqueue('charge', { invoiceIds: [invoice.id] });
  }

  const onlyRode =
    invoice.id !== attempt.invoiceId && invoice.status === 'open';

  if (onlyRode) return;

  if (result.status === 'declined') {
    return recordDecline(ctx, { customer, invoice }, result.reason);
  }

  await invoice.update({
    chargeAt: invoice.chargeAt ?? afterOutage(ctx.now(), invoice.outages),
    outages: invoice.outages + 1,
  });
}

/** Records each `{customer, attempt, result}` on the invoices that it covered. */
export async function settleCharges(ctx, outcomes) {
  const byAttempt = new Map(outcomes.map((each) => [each.attempt.id, each]));

  const invoices = await Invoice.of(ctx).findAll({
    where: {
      customerId: outcomes.map(({ customer }) => customer.id),
      pendingAttemptId: [...byAttempt.keys()],
    },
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

  await payAll(ctx, covered.filter(hasSucceeded).map(asPayment));

  for (const each of covered) {
    if (!hasSucceeded(each)) await recordFailure(ctx, each);
    if (each.invoice.withdrawn) await withdraw(ctx, each);
  }
}
