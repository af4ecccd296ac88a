import { priceFor } from '@curbloop/domain/plans';

import { changeCustomer } from '../customers/index.js';
import {
  cancelSubscription,
  liveSubscriptionOf,
  requireQuotedPrice,
} from '../schedule/index.js';

export async function endAnyPlan(ctx, customer, reason) {
  const subscription = await liveSubscriptionOf(ctx, customer.id);

  if (subscription) await cancelSubscription(ctx, subscription, { reason });
}

export async function changeBins(ctx, customer, { bins, quotedCents }) {
  const subscription = await liveSubscriptionOf(ctx, customer.id);

  if (subscription) {
    requireQuotedPrice(quotedCents, priceFor(subscription, bins));
  }

  await changeCustomer(ctx, customer, { bins });
}
