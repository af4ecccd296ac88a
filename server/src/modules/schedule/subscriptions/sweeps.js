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
