import { announceThreads, postToCustomers } from './customer-threads.js';

/** Shows automatic messages in their customers' threads. */
export function copyNotices(ctx, { notices, deliveries }) {
  const idsByNotice = new Map(notices.map(({ id }) => [id, []]));

  for (const { id, noticeId } of deliveries) idsByNotice.get(noticeId).push(id);

  return postToCustomers(
    ctx,
    notices.map((notice) => ({
      customerId: notice.customerId,
      kind: 'notice',
      text: notice.body,
      photoPath: notice.photoPaths.at(-1) ?? null,
      details: { title: notice.title, path: notice.path },
      deliveryIds: idsByNotice.get(notice.id),
    })),
  );
}

const REVISE_CARRIERS = `
  WITH carriers AS (
    SELECT messages.id, thread_id FROM threads
    JOIN messages ON messages.company_id = $companyId AND thread_id = threads.id
    WHERE threads.company_id = $companyId
      AND customer_id = ANY($customerIds::uuid[])
      AND delivery_ids && $ids::uuid[]
  ), raised AS (
    UPDATE threads SET revision = revision + 1
    WHERE id IN (SELECT thread_id FROM carriers)
    RETURNING id, customer_id, revision
  )
  UPDATE messages SET revision = raised.revision
  FROM carriers JOIN raised ON raised.id = carriers.thread_id
  WHERE messages.id = carriers.id
  RETURNING raised.id, customer_id AS "customerId"`;

const asCampaignCopy = ({ id, customerId, channel, subject, body }) => ({
  customerId,
  kind: 'notice',
  text: body,
  channel: channel === 'sms' ? 'sms' : 'app',
  details: { title: subject },
  deliveryIds: [id],
});

/**
 * Keeps statuses true. A campaign's message joins the thread once it has gone,
 * so that the office can see what a customer is answering.
 */
export async function followDeliveries(ctx, { deliveries }) {
  const settled = deliveries.filter(({ customerId }) => customerId);

  if (settled.length === 0) return;

  const revised = await ctx.sql(REVISE_CARRIERS, {
    ids: settled.map(({ id }) => id),
    customerIds: settled.map(({ customerId }) => customerId),
  });

  if (revised.length > 0) await announceThreads(ctx, revised);

  await postToCustomers(
    ctx,
    settled
      .filter(({ marketing, status }) => marketing && status === 'sent')
      .map(asCampaignCopy),
  );
}
