import { sumCents } from '@curbloop/domain/billing/bills';
import { OWNER } from '@curbloop/domain/roles';

import { alertUsers } from '../../notifications/index.js';
import { post, returnOf } from '../ledger/entries.js';
import { returnableParts } from '../ledger/returnable.js';
import { Invoice, LedgerEntry } from '../models.js';
import { notifyOfInvoices, REFUND } from '../notices.js';
import { createRefundAttempt, recoveredNote } from './attempts.js';

async function postRefunds(ctx, invoice, refunds) {
  const entries = await post(ctx, invoice, refunds);

  if (invoice.refundedCents === invoice.amountCents) {
    invoice.set({ status: 'refunded' });
  }

  await invoice.save();

  return entries;
}

export async function recordRefunds(ctx, { customer, invoice }, refunds) {
  if (refunds.length === 0) return;

  const [{ id: key }] = await postRefunds(ctx, invoice, refunds);

  await notifyOfInvoices(ctx, REFUND, [
    { customer, invoice, key, cents: sumCents(refunds) },
  ]);
}

const alertOfRefusal = (ctx, { customer, attempt, result }) =>
  alertUsers(
    ctx,
    { roles: OWNER },
    {
      kind: 'payment_failed',
      about: [customer.id],
      title: (reader) =>
        reader.t('A refund of {{amount}} to {{name}} was refused', {
          amount: reader.format.money(attempt.cents),
          name: customer.name,
        }),
      body: result.reason,
      path: `/invoices/${attempt.invoiceId}`,
    },
  );

const asRefund = ({ attempt, result }, part) => ({
  ...returnOf('refund', part),
  reference: result.refundRef,
  note: attempt.note,
  actorName: attempt.actorName,
});

/**
 * A refund from before a restore counts toward the one that was asked for, and
 * any rest goes on to the next key.
 */
async function settleRecovered(ctx, outcome, { invoice, payment }) {
  const { attempt, result } = outcome;
  const { note, requestKey, actorName } = attempt;

  // One charge can pay several invoices, and this one can't give back theirs.
  const standing = (await returnableParts(ctx, invoice)).find(
    (part) => part.payment.id === payment.id,
  );
  const cents =
    result.status === 'succeeded' ? Math.min(result.cents, standing.cents) : 0;

  if (cents > 0) {
    await postRefunds(ctx, invoice, [
      { ...asRefund(outcome, { payment, cents }), note: recoveredNote() },
    ]);
  }

  if (cents < attempt.cents) {
    const rest = { payment, cents: attempt.cents - cents };

    await createRefundAttempt(ctx, invoice, rest, {
      note,
      requestKey,
      actorName,
    });
    await ctx.enqueue('refund', { invoiceIds: [invoice.id] });
  }
}

async function settleRefund(ctx, outcome) {
  const { customer, attempt, result, isRecovered } = outcome;

  const invoice = await Invoice.of(ctx).find(attempt.invoiceId);
  const payment = await LedgerEntry.of(ctx).find(attempt.paymentId);

  if (isRecovered) return settleRecovered(ctx, outcome, { invoice, payment });
  if (result.status !== 'succeeded') return alertOfRefusal(ctx, outcome);

  await recordRefunds(ctx, { customer, invoice }, [
    asRefund(outcome, { payment, cents: attempt.cents }),
  ]);
}

export async function settleRefunds(ctx, outcomes) {
  for (const outcome of outcomes) await settleRefund(ctx, outcome);
}
