import { UNPAID } from '@curbloop/domain/billing/ledger';
import { subMinutes } from 'date-fns/subMinutes';
import chunk from 'lodash/chunk.js';
import { Op } from 'sequelize';

import { actorName } from '../customers.js';
import { Invoice } from '../models.js';

const INVOICES_A_JOB = 30;
const LOST_JOB_MINUTES = 30;

function enqueueCharges(ctx, invoices, askedBy) {
  const ids = invoices.map(({ id }) => id);

  return ctx.enqueue(
    'charge',
    chunk(ids, INVOICES_A_JOB).map((invoiceIds) => ({ invoiceIds, askedBy })),
  );
}

/** Has the card tried soon for these unpaid invoices. Gives how many. */
export async function queueCharges(ctx, where) {
  const invoices = await Invoice.of(ctx).update(
    { chargeAt: ctx.now(), queuedAt: ctx.now() },
    { where: { status: UNPAID, ...where } },
  );

  await enqueueCharges(ctx, invoices, actorName(ctx));

  return invoices.length;
}

/** Starts the invoices that were queued behind these customers' last charge. */
export async function wakeQueuedCharges(ctx, customerId) {
  const waiting = await Invoice.of(ctx).findAll({
    where: { customerId, status: UNPAID, queuedAt: { [Op.ne]: null } },
    attributes: ['id'],
    order: ['number'],
    raw: true,
  });

  await enqueueCharges(ctx, waiting);
}

/**
 * Sweep: queues the retries that have come due, and any whose job was lost.
 * Each has a job of its own, so one that keeps failing holds up no other.
 */
export async function queueDueCharges(ctx) {
  const due = await ctx.sql(
    `UPDATE invoices SET queued_at = $now
     WHERE id IN (
       SELECT id FROM invoices
       WHERE company_id = $companyId AND charge_at <= $now
         AND pending_attempt_id IS NULL
         AND (queued_at IS NULL OR queued_at <= $lostBefore)
       FOR NO KEY UPDATE SKIP LOCKED
     )
     RETURNING ARRAY[id::text] AS "invoiceIds"`,
    { now: ctx.now(), lostBefore: subMinutes(ctx.now(), LOST_JOB_MINUTES) },
  );

  await ctx.enqueue('charge', due);
}
