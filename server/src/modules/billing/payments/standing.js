import {
  pauseSubscription,
  resumeSubscription,
  setPastDue,
  subscriptionsOf,
} from '../../schedule/index.js';
import { Invoice } from '../models.js';

export const isRunning = ({ status }) =>
  ['active', 'past_due'].includes(status);

const subscriptionOf = async (ctx, customerId) =>
  (await subscriptionsOf(ctx, [customerId])).get(customerId);

/**
 * A subscription is past due while any invoice has failed, and a pause for
 * payment lasts while any has run out of retries.
 */
export async function reviewStanding(ctx, customerId) {
  const subscription = await subscriptionOf(ctx, customerId);

  if (!subscription) return;

  const failed = await Invoice.of(ctx).findAll({
    where: { customerId, status: 'failed' },
    attributes: ['retryAt'],
  });

  const isPausedForPayment =
    subscription.status === 'paused' && subscription.pauseCause === 'payment';

  if (isPausedForPayment && failed.every(({ retryAt }) => retryAt)) {
    await resumeSubscription(ctx.for(ctx.company), subscription);
  }

  await setPastDue(ctx, subscription.id, failed.length > 0);
}

/** A failed invoice follows its customer onto a plan that is started again. */
export async function carryPastDue(ctx, { started }) {
  const failed = await Invoice.of(ctx).findAll({
    where: {
      customerId: started.map(({ customer }) => customer.id),
      status: 'failed',
    },
    attributes: ['customerId'],
  });
  const owing = new Set(failed.map(({ customerId }) => customerId));

  for (const { customer, subscription } of started) {
    if (!owing.has(customer.id)) continue;

    await setPastDue(ctx, subscription.id, true);
    await subscription.reload();
  }
}

/** Leaves any other pause or cancellation as it is. Says whether it paused. */
export async function pauseForPayment(ctx, customerId) {
  const subscription = await subscriptionOf(ctx, customerId);

  if (!subscription || !isRunning(subscription)) return false;

  await pauseSubscription(ctx.for(ctx.company), subscription, {
    cause: 'payment',
  });

  return true;
}
