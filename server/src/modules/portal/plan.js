import { msg } from '@curbloop/domain/language';
import { priceFor } from '@curbloop/domain/plans';

import { conflict, t } from '#platform';

import { changeCustomer, Customer } from '../customers/index.js';
import { defineNotice, notifyCustomers } from '../notifications/index.js';
import { cancelSubscription, subscriptionsOf } from '../schedule/index.js';

const cancelledNotice = defineNotice({
  kind: 'plan_cancelled',
  group: 'visits',
  title: msg('Plan cancelled'),
  when: msg('When a customer cancels their own plan'),
  subject: msg('Your plan is cancelled'),
  body: msg(
    'Hi {{firstName}}, your {{plan}} plan with {{companyName}} is cancelled, along with its coming visits. You are welcome back any time.',
  ),
  action: msg('Open your account'),
  fields: { plan: msg('Plan') },
  sample: ({ t }) => ({ plan: t('Weekly') }),
});

async function findLivePlan(ctx, { id }) {
  const subscription = (await subscriptionsOf(ctx, [id])).get(id);

  return subscription?.status === 'cancelled' ? undefined : subscription;
}

export async function endAnyPlan(ctx, customer, reason) {
  const subscription = await findLivePlan(ctx, customer);

  if (subscription) await cancelSubscription(ctx, subscription, { reason });
}

/** Nobody is put on a price that they have not seen. */
export async function changeBins(ctx, customer, { bins, quotedCents }) {
  const subscription = await findLivePlan(ctx, customer);

  if (subscription && quotedCents !== priceFor(subscription, bins)) {
    throw conflict(
      'price_changed',
      t('The price has just changed. Check the new one and try again.'),
    );
  }

  await changeCustomer(ctx, customer, { bins });
}

/** Whoever cancels for themselves gets it in writing. */
export async function confirmCancellation(ctx, { subscription, change }) {
  if (change !== 'cancelled' || ctx.actor?.role !== 'customer') return;

  await notifyCustomers(ctx, cancelledNotice, [
    {
      customer: await Customer.of(ctx).find(subscription.customerId),
      values: { plan: subscription.planName },
      key: subscription.id,
      path: '/home',
    },
  ]);
}
