import { priceFor } from '@curbloop/domain/plans';
import chunk from 'lodash/chunk.js';
import { Op } from 'sequelize';

import { Subscription } from '../models.js';
import { lockSubscriptions } from './find.js';
import { settle } from './settle.js';
import { resumeSubscription } from './status.js';

const BATCH_SIZE = 500;

const dueIds = async (ctx, where) =>
  (
    await Subscription.of(ctx).findAll({ attributes: ['id'], where, raw: true })
  ).map(({ id }) => id);

const PRICE_IS_DUE = `coming_price IS NOT NULL
  AND coming_price ->> 'date' <= $today`;

async function applyPrices(ctx, ids) {
  const due = await ctx.sql(
    `SELECT subscriptions.id, coming_price AS price, bins
     FROM subscriptions JOIN customers ON customers.id = customer_id
     WHERE subscriptions.company_id = $companyId AND subscriptions.id = ANY($ids)
       AND ${PRICE_IS_DUE}
     ORDER BY subscriptions.id FOR NO KEY UPDATE OF subscriptions`,
    { ids, today: ctx.today() },
  );

  if (due.length === 0) return;

  await ctx.emit('subscriptions.repricing', {
    changes: due.map(({ id, price }) => ({
      subscriptionId: id,
      date: price.date,
    })),
  });
  await Subscription.of(ctx).updateEach(
    due.map(({ id, price, bins }) => ({
      id,
      priceCents: price.priceCents,
      extraBinCents: price.extraBinCents,
      binsIncluded: price.binsIncluded,
      totalCents: priceFor(price, bins),
      hasOwnPrice: false,
      comingPrice: null,
    })),
  );
  await settle(
    ctx,
    due.map(({ id }) => id),
  );
}

/** Runs before billing's sweep, so a month that starts today has the new price. */
export async function applyDuePrices(ctx) {
  const due = await ctx.sql(
    `SELECT id FROM subscriptions
     WHERE company_id = $companyId AND ${PRICE_IS_DUE}`,
    { today: ctx.today() },
  );

  for (const batch of chunk(due, BATCH_SIZE)) {
    const ids = batch.map(({ id }) => id);

    await ctx.transaction(() => applyPrices(ctx, ids));
  }
}

export async function endPauses(ctx) {
  const isDue = { pausedUntil: { [Op.lte]: ctx.today() } };

  for (const id of await dueIds(ctx, isDue)) {
    await ctx.transaction(async () => {
      const [subscription] = await lockSubscriptions(ctx, { id, ...isDue });

      if (subscription) await resumeSubscription(ctx, subscription);
    });
  }
}

/** Keeps eight weeks of visits ahead. Short transactions hold nobody up. */
export async function planAhead(ctx) {
  const ids = await dueIds(ctx, { reviewOn: { [Op.lte]: ctx.today() } });

  for (const batch of chunk(ids, BATCH_SIZE)) {
    await ctx.transaction(() => settle(ctx, batch));
  }
}
