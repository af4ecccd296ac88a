import { totalInvoices } from '../../billing/index.js';
import { countUnanswered } from '../../messaging/index.js';
import { countFailedDeliveries } from '../../notifications/index.js';
import { countAtRisk } from '../../onboarding/index.js';
import { Job, overdueVisits } from '../../schedule/index.js';

async function countOpenReports(ctx) {
  const [{ count }] = await ctx.sql(
    `SELECT count(*) FROM stop_reports
     WHERE company_id = $companyId AND status <> 'resolved'`,
  );

  return count;
}

/** By day, since the Routes screen shows one day at a time. */
const routesToOptimize = (ctx) =>
  ctx.sql(
    `SELECT date::text, count(*) FROM routes
     WHERE company_id = $companyId AND date >= $today
       AND needs_reoptimize AND status <> 'done'
     GROUP BY routes.date ORDER BY routes.date`,
    { today: ctx.today() },
  );

export async function attentionFigures(ctx) {
  const unpaid = await totalInvoices(ctx, { status: 'unpaid' });

  return {
    attention: {
      overdueVisits: await Job.of(ctx).count({ where: overdueVisits(ctx) }),
      unpaidInvoices: unpaid.count,
      unpaidCents: unpaid.dueCents,
      firstVisitsAtRisk: await countAtRisk(ctx),
      unansweredCustomers: await countUnanswered(ctx),
      openStopReports: await countOpenReports(ctx),
      failedMessages: await countFailedDeliveries(ctx),
      routesToOptimize: await routesToOptimize(ctx),
    },
  };
}
