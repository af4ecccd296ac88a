import { linkOf } from './email.js';
import { GiftCard } from './models.js';

/** The `where` for a batch's cards that, as far as we know, are still in hand. */
export const stockOf = (batch) => ({
  batchId: batch.id,
  status: 'issued',
  activatedBy: null,
});

export async function presentBatches(ctx, batches) {
  const stocks = await GiftCard.of(ctx).count({
    where: stockOf({ id: batches.map(({ id }) => id) }),
    attributes: ['batchId'],
    group: ['batchId'],
  });

  const inStock = new Map(stocks.map((row) => [row.batchId, row.count]));

  return batches.map((batch) => ({
    id: batch.id,
    companyId: batch.companyId,
    name: batch.name,
    count: batch.count,
    stockCount: inStock.get(batch.id) ?? 0,
    initialCents: batch.initialCents,
    startsInactive: batch.startsInactive,
    createdAt: batch.createdAt,
  }));
}

/** A batch with the codes of its stock, for printing. */
export async function describeBatch(ctx, batch) {
  const [record] = await presentBatches(ctx, [batch]);

  const stock = await GiftCard.of(ctx).findAll({
    where: stockOf(batch),
    attributes: ['id', 'code', 'initialCents'],
    order: ['id'],
    raw: true,
  });

  return {
    ...record,
    cards: stock.map((card) => ({ ...card, link: linkOf(ctx, card) })),
  };
}
