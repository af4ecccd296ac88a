import { rateOf } from '@curbloop/domain/figures';

import {
  countChurn,
  countCustomers,
  countCustomersBy,
} from '../../audiences/index.js';

/** Each is counted with the filter of the list that it opens. */
export const customerFigures = async (ctx) => ({
  activeCustomers: await countCustomers(ctx, { segment: 'current' }),
  newCustomers: await countCustomers(ctx, { segment: 'new' }),
  referralSignups: await countCustomers(ctx, { segment: 'referred' }),
  waitlistByPostcode: await countCustomersBy(ctx, 'postcode', {
    status: 'waitlist',
  }),
});

export async function leaverFigures(ctx) {
  const churn = await countChurn(ctx);

  return {
    churn30d: rateOf(churn.cancelled + churn.deleted, churn.activeBefore),
    churn,
    cancelReasons: await countCustomersBy(ctx, 'cancelReason', {
      status: 'cancelled',
    }),
  };
}
