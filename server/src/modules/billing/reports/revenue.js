import { sumCents } from '@curbloop/domain/billing/bills';
import { addDays, addMonths } from '@curbloop/domain/dates';

const MONTHS = 12;
const ZONE_DAYS = 90;

const firstOfMonth = (date) => `${date.slice(0, 7)}-01`;

/** `{month: 'YYYY-MM', cents}` for the last 12 months, this one last. */
export async function revenueByMonth(ctx, months = MONTHS) {
  const from = addMonths(firstOfMonth(ctx.today()), 1 - months);

  const days = await ctx.sql(
    `SELECT date::text, sum(cents)::bigint AS cents FROM daily_revenue
     WHERE company_id = $companyId AND date >= $from
     GROUP BY daily_revenue.date`,
    { from },
  );

  return Array.from({ length: months }, (_, index) => {
    const month = addMonths(from, index).slice(0, 7);

    return {
      month,
      cents: sumCents(days.filter(({ date }) => date.startsWith(month))),
    };
  });
}

/** `{zoneId, name, cents}`, largest first, by default for the last 90 days. */
export const revenueByZone = (
  ctx,
  from = addDays(ctx.today(), 1 - ZONE_DAYS),
) =>
  ctx.sql(
    `SELECT zone_id AS "zoneId", zones.name, cents
     FROM (
       SELECT zone_id, sum(cents)::bigint AS cents FROM daily_revenue
       WHERE company_id = $companyId AND date >= $from
       GROUP BY zone_id
     ) AS sums
     LEFT JOIN zones ON zones.id = zone_id
     WHERE cents <> 0
     ORDER BY cents DESC`,
    { from },
  );
