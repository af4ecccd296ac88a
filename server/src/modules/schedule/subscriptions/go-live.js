import { Op } from 'sequelize';

import { announce } from '../announce.js';
import { Subscription } from '../models.js';

/** Gives the subscriptions that it changed: those that are not live yet. */
export async function moveGoLive(ctx, customerIds, goLiveDate) {
  const subscriptions = await Subscription.of(ctx).update(
    { goLiveDate },
    {
      where: { customerId: customerIds, goLiveDate: { [Op.gt]: ctx.today() } },
    },
  );

  await announce(ctx, subscriptions);

  return subscriptions;
}
