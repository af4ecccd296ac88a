import { Delivery } from '../notifications/index.js';
import { refOf } from './email.js';

async function emailsOf(ctx, card) {
  const deliveries = await Delivery.of(ctx).findAll({
    where: { ref: refOf(card) },
    order: ['createdAt', 'id'],
  });

  return deliveries.map(({ id, createdAt, recipient, status, reason }) => ({
    id,
    kind: 'emailed',
    at: createdAt,
    recipient,
    status,
    reason,
  }));
}

const spendingOf = (ctx, { id, customerId }) =>
  ctx.sql(
    `SELECT entries.id, entries.created_at AS at, cents,
       CASE WHEN source = 'gift' THEN 'spent' ELSE 'returned' END AS kind,
       invoice_id AS "invoiceId", number AS "invoiceNumber"
     FROM ledger_entries AS entries JOIN invoices ON invoices.id = invoice_id
     WHERE entries.company_id = $companyId
       AND entries.customer_id = $customerId AND gift_card_id = $id
     ORDER BY entries.created_at, entries.id`,
    { id, customerId },
  );

const step = (kind, at, actorName, note) => ({
  id: kind,
  kind,
  at,
  actorName,
  note,
});

/** All that has happened to a card, oldest first. */
export const historyOf = async (ctx, card) =>
  [
    step('issued', card.createdAt, card.issuedBy),
    card.activatedBy && step('activated', card.activatedAt, card.activatedBy),
    ...(await emailsOf(ctx, card)),
    card.claimedAt && step('claimed', card.claimedAt, card.claimedBy),
    ...(await spendingOf(ctx, card)),
    card.voidedAt &&
      step('voided', card.voidedAt, card.voidedBy, card.voidReason),
  ].filter(Boolean);
