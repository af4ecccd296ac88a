import { msg } from '@curbloop/domain/language';

import { Customer } from '../customers/index.js';
import { defineNotice, notifyCustomers } from '../notifications/index.js';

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
