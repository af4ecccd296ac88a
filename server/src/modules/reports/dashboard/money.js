import { monthlyRecurringCents } from '@curbloop/domain/figures';

import {
  revenueByMonth,
  revenueByZone,
  totalInvoices,
} from '../../billing/index.js';

const recurringPrices = (ctx) =>
  ctx.sql(
    `SELECT frequency, billing_mode AS "billingMode", count(*),
       sum(total_cents)::bigint AS cents
     FROM subscriptions
     WHERE company_id = $companyId AND status IN ('active', 'past_due')
       AND frequency <> 'one_time'
     GROUP BY frequency, billing_mode`,
  );

export async function moneyFigures(ctx) {
  const prices = await recurringPrices(ctx);
  const failed = await totalInvoices(ctx, { status: 'failed' });

  return {
    mrrCents: monthlyRecurringCents(prices),
    recurringCustomers: prices.reduce((sum, { count }) => sum + count, 0),
    failedPayments: failed.count,
    failedCents: failed.dueCents,
    revenueByMonth: await revenueByMonth(ctx),
    revenueByZone: await revenueByZone(ctx),
  };
}
