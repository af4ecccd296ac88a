import { BY_HAND } from '@curbloop/domain/billing/ledger';

import { actorName, announce } from '../customers.js';
import { append, keptAsCredit, post, returnOf } from '../ledger/entries.js';
import { returnableParts } from '../ledger/returnable.js';
import { beginRefund } from '../payments/refunds.js';
import { NO_RETRIES, requireSettleable } from '../payments/settle.js';
import { reviewStanding } from '../payments/standing.js';

/**
 * Cancels a draft or an unpaid invoice. Gift money and credit go back, and a
 * part paid by cash, check or card is kept as credit.
 */
export async function voidInvoice(ctx, { customer, invoice }, reason) {
  if (invoice.status !== 'draft') requireSettleable(invoice);

  const hadFailed = invoice.status === 'failed';
  const parts = await returnableParts(ctx, invoice);
  const inHand = parts.filter(({ payment }) =>
    [...BY_HAND, 'card'].includes(payment.source),
  );

  await post(
    ctx,
    invoice,
    parts.map((part) => returnOf('reversal', part)),
  );
  await append(
    ctx,
    customer.id,
    inHand.map((part) => keptAsCredit(invoice, part)),
  );

  await invoice
    .set({
      ...NO_RETRIES,
      status: 'void',
      voidedAt: ctx.now(),
      voidedBy: actorName(ctx),
      voidReason: reason,
    })
    .save();

  if (hadFailed) await reviewStanding(ctx, customer.id);

  await announce(ctx, [customer.id]);
}

/**
 * Undoes the invoice for something that did not happen after all, so that it
 * can be billed afresh. Where a charge is undecided, its settling ends this.
 */
export async function withdraw(ctx, { customer, invoice }) {
  await invoice.update({
    withdrawn: true,
    jobReopened: false,
    sourceKey: null,
  });

  if (invoice.pendingAttemptId) return;
  if (['void', 'refunded'].includes(invoice.status)) return;
  if (invoice.status !== 'paid') return voidInvoice(ctx, { customer, invoice });

  const parts = await returnableParts(ctx, invoice);

  await beginRefund(ctx, { customer, invoice }, parts, { keepsCash: true });
  await ctx.enqueue('refund', { invoiceIds: [invoice.id] });
  await announce(ctx, [customer.id]);
}
