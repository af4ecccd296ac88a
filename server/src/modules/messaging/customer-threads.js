import { OFFICE } from '@curbloop/domain/roles';
import { Op } from 'sequelize';

import { removePhotos } from '../media/index.js';
import { withdrawMessageAlerts } from './alerts.js';
import { Message, Thread } from './models.js';

export const openCustomerThreads = (ctx, { customers }) =>
  ctx.sql(
    `INSERT INTO threads (id, company_id, kind, type, customer_id, roles,
       user_ids, active_at, created_at)
     SELECT gen_random_uuid(), $companyId, 'customer', 'customer', id, $roles,
       ARRAY[user_id], $now, $now
     FROM unnest($ids::uuid[], $userIds::uuid[]) AS customers (id, user_id)`,
    {
      ids: customers.map(({ id }) => id),
      userIds: customers.map(({ userId }) => userId),
      roles: OFFICE,
      now: ctx.now(),
    },
  );

export const lockCustomerThread = (ctx, customerId) =>
  Thread.of(ctx).findOne({ where: { customerId }, lock: true });

// Locking in order of id keeps two large sends from deadlocking.
const RESERVE = `
  WITH locked AS (
    SELECT id, added FROM threads
    JOIN (SELECT customer_id, count(*) AS added
          FROM unnest($customerIds::uuid[]) AS customer_id
          GROUP BY customer_id) AS counts USING (customer_id)
    WHERE company_id = $companyId
    ORDER BY id FOR NO KEY UPDATE OF threads
  )
  UPDATE threads SET last_seq = last_seq + added, revision = revision + 1,
    email_at = least(email_at, $emailAt)
  FROM locked WHERE threads.id = locked.id
  RETURNING threads.id, customer_id AS "customerId", revision,
    last_seq - added AS seq`;

/** Adds `[{customerId, …fields}]` to threads, without stirring the inbox. */
export async function postToCustomers(ctx, drafts, { emailAt = null } = {}) {
  if (drafts.length === 0) return;

  const customerIds = drafts.map(({ customerId }) => customerId);
  const reserved = await ctx.sql(RESERVE, { customerIds, emailAt });
  const threads = new Map(reserved.map((row) => [row.customerId, row]));

  await Message.of(ctx).createMany(
    drafts.map(({ customerId, ...fields }) => {
      const thread = threads.get(customerId);

      thread.seq += 1;

      return {
        ...fields,
        threadId: thread.id,
        seq: thread.seq,
        revision: thread.revision,
      };
    }),
    { raw: true },
  );

  await announceThreads(ctx, reserved);
}

/** Has open apps catch up on `[{id, customerId}]`. */
export function announceThreads(ctx, threads) {
  const resource =
    threads.length === 1 ? ['messages', threads[0].id] : 'messages';

  return ctx.changed([resource], {
    roles: OFFICE,
    customerIds: threads.map(({ customerId }) => customerId),
  });
}

export async function emptyCustomerThread(ctx, { customer }) {
  const thread = await lockCustomerThread(ctx, customer.id);
  const written = await Message.of(ctx).findAll({
    where: { threadId: thread.id, senderId: { [Op.ne]: null } },
  });
  const paths = written.flatMap(({ photoPath }) => photoPath ?? []);

  await withdrawMessageAlerts(
    ctx,
    thread,
    written.map(({ id }) => id),
  );

  // A new id, so that no app goes on showing the copy that it holds.
  await thread.destroy();
  await openCustomerThreads(ctx, { customers: [customer] });
  await ctx.changed(['threads', 'dashboard']);

  await removePhotos(ctx, paths);
}
