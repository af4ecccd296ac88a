import { addMinutes } from 'date-fns/addMinutes';
import { Op } from 'sequelize';

import { translatorFor } from '#platform';

import { sendToCustomers } from '../notifications/index.js';
import { Thread } from './models.js';

/** A message to many is news about today, so it waits only for its texts. */
const WAIT_MINUTES = { reply: 10, bulk: 1 };

export const emailTimeFor = (ctx, kind) =>
  addMinutes(ctx.now(), WAIT_MINUTES[kind]);

// What reached them whole as a text needs no email.
const TAKE_DUE = `
  WITH due AS (
    SELECT id, emailed_seq FROM threads
    WHERE company_id = $companyId AND id = ANY($ids::uuid[])
  ), taken AS (
    UPDATE threads SET email_at = NULL, emailed_seq = last_seq
    FROM due WHERE threads.id = due.id
    RETURNING threads.id, customer_id, due.emailed_seq
  )
  SELECT customers.id, customers.user_id AS "userId", customers.email,
    logins.language, array_agg(messages.text ORDER BY seq) AS texts
  FROM taken
  JOIN customers ON customers.id = taken.customer_id
  JOIN logins ON logins.id = customers.user_id
  LEFT JOIN thread_readers AS mark ON mark.company_id = $companyId
    AND mark.thread_id = taken.id AND mark.user_id = logins.id
  JOIN messages ON messages.company_id = $companyId
    AND messages.thread_id = taken.id
    AND seq > greatest(taken.emailed_seq, mark.read_seq)
  WHERE customers.email IS NOT NULL AND kind = 'text'
    AND sender_id <> logins.id AND deleted_at IS NULL
    AND (photo_path IS NOT NULL OR NOT EXISTS (
      SELECT FROM deliveries
      WHERE deliveries.id = ANY(delivery_ids) AND deliveries.status = 'sent'))
  GROUP BY customers.id, logins.id`;

function composeEmail(ctx, { language, texts, ...customer }) {
  const t = translatorFor(language);

  return {
    customer,
    channel: 'email',
    subject: t('New message from {{companyName}}', {
      companyName: ctx.company.name,
    }),
    text: texts.map((text) => text || t('We sent you a photo.')).join('\n\n'),
    path: '/messages',
    signIn: true,
  };
}

export async function emailUnreadReplies(ctx) {
  const due = {
    where: { emailAt: { [Op.lte]: ctx.now() } },
    attributes: ['id'],
  };

  if (!(await Thread.of(ctx).findOne(due))) return;

  await ctx.transaction(async () => {
    const threads = await Thread.of(ctx).findAll({
      ...due,
      order: ['id'],
      lock: true,
    });
    const unread = await ctx.sql(TAKE_DUE, {
      ids: threads.map(({ id }) => id),
    });

    await sendToCustomers(
      ctx,
      unread.map((row) => composeEmail(ctx, row)),
    );
  });
}
