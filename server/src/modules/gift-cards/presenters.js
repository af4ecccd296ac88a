import { maskCode, stageOf } from '@curbloop/domain/rewards/gift-cards';

import { Customer } from '../customers/index.js';
import { linkOf } from './email.js';
import { historyOf } from './history.js';
import { GiftCardBatch } from './models.js';

/** A code is as good as money, so staff are shown only how it ends. */
export const seesCodes = ({ actor }) => actor.role !== 'staff';

export async function presentCards(ctx, cards) {
  const namesOf = (table, field) =>
    table.of(ctx).byIds(
      cards.map((card) => card[field]),
      { attributes: ['id', 'name'], raw: true },
    );

  const customers = await namesOf(Customer, 'customerId');
  const batches = await namesOf(GiftCardBatch, 'batchId');

  return cards.map((card) => ({
    ...presentOwnCard(card),
    code: seesCodes(ctx) ? card.code : maskCode(card.code),
    link: seesCodes(ctx) ? linkOf(ctx, card) : null,
    stage: stageOf(card),
    recipientEmail: card.recipientEmail,
    recipientName: card.recipientName,
    senderName: card.senderName,
    message: card.message,
    customerName: customers.get(card.customerId)?.name ?? null,
    batchId: card.batchId,
    batchName: batches.get(card.batchId)?.name ?? null,
  }));
}

/** What the customer who redeemed it is told. */
export const presentOwnCard = (card) => ({
  id: card.id,
  companyId: card.companyId,
  code: card.code,
  kind: card.kind,
  status: card.status,
  initialCents: card.initialCents,
  balanceCents: card.balanceCents,
  customerId: card.customerId,
  createdAt: card.createdAt,
});

export async function describeCard(ctx, card) {
  const [record] = await presentCards(ctx, [card]);

  return { ...record, history: await historyOf(ctx, card) };
}
