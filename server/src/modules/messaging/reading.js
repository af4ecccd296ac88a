import { OFFICE } from '@curbloop/domain/roles';

import { markNoticesRead } from '../notifications/index.js';
import { audienceOf } from './access.js';
import { lockAlerts, topicsOf } from './alerts.js';
import { Reader } from './models.js';

/** Moves people's marks in a thread forward, and gives those that moved. */
export const advanceMarks = (ctx, thread, userIds, seq = thread.lastSeq) =>
  ctx.sql(
    `INSERT INTO thread_readers AS old
       (id, company_id, thread_id, user_id, read_seq, created_at)
     SELECT gen_random_uuid(), $companyId, $threadId, user_id, $seq, $now
     FROM unnest($userIds::uuid[]) AS user_id
     ON CONFLICT (company_id, thread_id, user_id) DO UPDATE
     SET read_seq = excluded.read_seq WHERE old.read_seq < excluded.read_seq
     RETURNING id`,
    { threadId: thread.id, userIds, seq, now: ctx.now() },
  );

async function markReadByOffice(ctx, thread, seq) {
  const moved = await ctx.sql(
    `UPDATE threads SET office_read_seq = $seq
     WHERE company_id = $companyId AND id = $id AND office_read_seq < $seq
     RETURNING id`,
    { id: thread.id, seq },
  );

  if (moved.length > 0 && thread.officeReadSeq < thread.inboundSeq) {
    await ctx.changed(['threads'], audienceOf(thread));
  }

  await thread.reload();
}

/** Who is told of reading and typing. A customer never watches the office. */
export const onlookersOf = (thread) =>
  thread.customerId ? { roles: OFFICE } : audienceOf(thread);

export async function markRead(ctx, thread, askedSeq) {
  const { userId, memberId } = ctx.actor;
  const seq = Math.min(askedSeq, thread.lastSeq);

  if (thread.customerId && memberId) await markReadByOffice(ctx, thread, seq);

  await lockAlerts(ctx, thread);

  const moved = await advanceMarks(ctx, thread, [userId], seq);

  if (moved.length === 0) return;

  await markNoticesRead(ctx, userId, {
    topic: Object.values(topicsOf(thread)),
  });
  await ctx.publish(onlookersOf(thread), 'thread.read', {
    threadId: thread.id,
    userId,
    seq,
  });
  await ctx.changed(['threads'], { userIds: [userId] });
}

export async function setMuted(ctx, thread, muted) {
  const where = { threadId: thread.id, userId: ctx.actor.userId };

  await Reader.of(ctx).createOnce(where);
  await Reader.of(ctx).update({ muted }, { where });
  await ctx.changed(['threads'], { userIds: [where.userId] });
}
