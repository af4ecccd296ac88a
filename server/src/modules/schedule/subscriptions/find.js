import { Op } from 'sequelize';

import { conflict, t } from '#platform';

import { shareCalendar } from '../calendar/service-days.js';
import { Subscription } from '../models.js';

export const LIVE = { status: { [Op.ne]: 'cancelled' } };

/** Each customer's live subscription, or else their last, by customer id. */
export async function subscriptionsOf(ctx, customerIds, options) {
  const subscriptions = await Subscription.of(ctx).findAll({
    ...options,
    where: { customerId: customerIds },
    order: [['cancelledAt', 'ASC NULLS LAST']],
  });

  return new Map(subscriptions.map((each) => [each.customerId, each]));
}

export const subscriptionOf = async (ctx, customerId) =>
  (await subscriptionsOf(ctx, [customerId])).get(customerId);

export const liveSubscriptionOf = (ctx, customerId) =>
  Subscription.of(ctx).findOne({ where: { customerId, ...LIVE } });

/** Starting again, at any of one's homes, is no way around a failed payment. */
export async function refuseIfPastDue(ctx, customers) {
  if (customers.length === 0) return;

  const ids = customers.map(({ id }) => id);
  const latest = await subscriptionsOf(ctx, ids);

  if ([...latest.values()].some(({ isPastDue }) => isPastDue)) {
    throw conflict(
      'unpaid',
      t('Pay what is owed in your Wallet, then start again'),
    );
  }
}

/** Every change to a visit holds its subscription, so changes take turns. */
export async function lockSubscriptions(ctx, where, options) {
  await shareCalendar(ctx);

  return Subscription.of(ctx).findAll({
    ...options,
    where,
    order: ['id'],
    lock: true,
  });
}

export async function lockLiveSubscription(ctx, customerId) {
  const [subscription] = await lockSubscriptions(ctx, { customerId, ...LIVE });

  if (!subscription) {
    throw conflict('no_plan', t('There is no plan to change'));
  }

  return subscription;
}

/** Locks a subscription that was read earlier, and brings it up to date. */
export async function hold(ctx, subscription) {
  await shareCalendar(ctx);

  return subscription.reload({ lock: 'NO KEY UPDATE' });
}
