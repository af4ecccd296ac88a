/**
 * An attempt's key is not random. It names the nth charge of a customer, or the
 * nth refund of a payment, so a database that is restored from a backup comes
 * to the keys that it has lost, and finds them at the processor. Nothing about
 * the invoice is in it, since that may be made again with another id or amount.
 */
import { hash } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { Op } from 'sequelize';
import { v7 as newId } from 'uuid';

import { t } from '#platform';

import { actorName } from '../customers.js';
import { PaymentAttempt } from '../models.js';

const keyOf = (...parts) => hash('sha256', parts.join(' ')).slice(0, 20);

const nextCheck = (ctx) => addMinutes(ctx.now(), 1);

/**
 * The key of each locked customer's next charge. One that an outage turned away
 * left nothing to find, so its key is used again.
 */
export async function nextChargeKeys(ctx, customerIds) {
  const rows = await ctx.sql(
    `SELECT payer AS id, (
       SELECT count(*) FROM payment_attempts
       WHERE company_id = $companyId AND customer_id = payer
         AND kind = 'charge' AND status <> 'unavailable')
     FROM unnest($customerIds::uuid[]) AS payer`,
    { customerIds },
  );

  return new Map(rows.map(({ id, count }) => [id, keyOf('charge', id, count)]));
}

export const draftAttempt = (ctx, invoice, details) => ({
  id: newId(),
  customerId: invoice.customerId,
  invoiceId: invoice.id,
  checkAt: nextCheck(ctx),
  actorName: actorName(ctx),
  ...details,
});

/** Saves an attempt to give back part of a locked customer's card payment. */
export async function createRefundAttempt(ctx, invoice, part, details) {
  const { payment, cents } = part;
  const chain = { kind: 'refund', paymentRef: payment.reference };

  const count = await PaymentAttempt.of(ctx).count({
    where: { ...chain, customerId: invoice.customerId },
  });

  return PaymentAttempt.of(ctx).create(
    draftAttempt(ctx, invoice, {
      ...chain,
      ...details,
      key: keyOf('refund', invoice.customerId, payment.reference, count),
      cents,
      paymentId: payment.id,
    }),
  );
}

/** What the ledger says of money that had moved before a restore. */
export const recoveredNote = () =>
  t('Found at the payment service after a restore');

/** Sweep: goes after attempts that a crash or a lost answer left undecided. */
export async function chaseAttempts(ctx) {
  if (!ctx.billing) return;

  const attempts = await PaymentAttempt.of(ctx).update(
    { checkAt: nextCheck(ctx) },
    { where: { status: 'pending', checkAt: { [Op.lte]: ctx.now() } } },
  );

  for (const kind of ['charge', 'refund']) {
    const jobs = attempts
      .filter((attempt) => attempt.kind === kind)
      .map(({ invoiceId }) => ({ invoiceIds: [invoiceId] }));

    await ctx.enqueue(kind, jobs, { priority: 1 });
  }
}
