import { isOffice } from '@curbloop/domain/roles';
import { col, Op } from 'sequelize';

import { myThreads } from './access.js';
import { Thread } from './models.js';

/** Badges say "99+", so counting stops here however long the thread is. */
const MOST_COUNTED = 100;

export const INBOX_FILTERS = {
  conversations: { kind: 'customer', previewSeq: { [Op.ne]: null } },
  unread: { kind: 'customer', inboundSeq: { [Op.gt]: col('office_read_seq') } },
  needsReply: { kind: 'customer', needsReply: true },
};

const STANDINGS = `
  SELECT threads.id, mark.seq AS "readSeq",
    coalesce(mine.muted, false) AS muted,
    (SELECT count(*) FROM (
       SELECT FROM messages
       WHERE company_id = $companyId AND thread_id = threads.id
         AND seq > mark.seq AND deleted_at IS NULL
         AND kind IN ('text', 'announcement', 'report')
         AND sender_id <> $userId
         AND (NOT inbox.is_shared OR sender_id = ANY(threads.user_ids))
       ORDER BY seq LIMIT ${MOST_COUNTED}) AS unread) AS "unreadCount",
    (SELECT count(*) FROM messages
     WHERE thread_id = threads.id AND seq > coalesce(mine.read_seq, 0)
       AND mention_ids <> '{}' AND $userId = ANY(mention_ids)) AS "mentionCount",
    (SELECT id FROM messages
     WHERE company_id = $companyId AND thread_id = threads.id
       AND seq = threads.preview_seq) AS "previewId",
    (SELECT coalesce(json_object_agg(user_id, read_seq), '{}')
     FROM thread_readers
     WHERE company_id = $companyId AND thread_id = threads.id) AS reads
  FROM threads
  LEFT JOIN thread_readers AS mine ON mine.company_id = $companyId
    AND mine.thread_id = threads.id AND mine.user_id = $userId,
  LATERAL (SELECT $isOffice AND kind = 'customer' AS is_shared) AS inbox,
  LATERAL (SELECT CASE WHEN inbox.is_shared THEN office_read_seq
                       ELSE coalesce(mine.read_seq, 0) END AS seq) AS mark
  WHERE threads.company_id = $companyId AND threads.id = ANY($ids::uuid[])`;

/** Where the caller stands in each thread: a Map by thread id. */
export async function standingsIn(ctx, threads) {
  const rows = await ctx.sql(STANDINGS, {
    ids: threads.map(({ id }) => id),
    userId: ctx.actor.userId,
    isOffice: isOffice(ctx.actor.role),
  });

  return new Map(rows.map((row) => [row.id, row]));
}

const countInbox = (ctx, filter) =>
  Thread.of(ctx).count({ where: INBOX_FILTERS[filter] });

export const countUnanswered = (ctx) => countInbox(ctx, 'needsReply');

/** The caller's own unread messages, and the office's waiting customers. */
export async function countUnread(ctx) {
  const hasInbox = isOffice(ctx.actor.role);

  const own = await Thread.of(ctx).findAll({
    where: { ...myThreads(ctx), ...(hasInbox && { kind: 'team' }) },
    attributes: ['id'],
  });
  const standings = [...(await standingsIn(ctx, own)).values()];

  return {
    messages: standings
      .map((each) => (each.muted ? each.mentionCount : each.unreadCount))
      .reduce((sum, count) => sum + count, 0),
    customers: hasInbox ? await countInbox(ctx, 'unread') : 0,
    needsReply: hasInbox ? await countUnanswered(ctx) : 0,
  };
}
