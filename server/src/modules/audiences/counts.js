import { keptCountsByStatus } from '../customers/index.js';
import { customerFilterSql, recentSince } from './filter.js';
import { cancelReasonOf, wasRunningAt } from './leavers.js';

/** The filters that the kept counts can answer without reading a customer. */
const KEPT_BY = ['zoneId', 'tag'];

const GROUPINGS = {
  postcode: () => 'customers.postcode',
  cancelReason: cancelReasonOf,
};

export async function countCustomers(ctx, filter) {
  const { where, values } = customerFilterSql(ctx, filter);

  const [{ count }] = await ctx.sql(
    `SELECT count(*) FROM customers WHERE ${where}`,
    values,
  );

  return count;
}

/** How many match in each status. A status with none is left out. */
export async function countByStatus(ctx, filter) {
  const { where, values, names } = customerFilterSql(ctx, filter);

  const rows = names.every((name) => KEPT_BY.includes(name))
    ? await keptCountsByStatus(ctx, filter)
    : await ctx.sql(
        `SELECT status, count(*) FROM customers WHERE ${where} GROUP BY status`,
        values,
      );

  return Object.fromEntries(rows.map(({ status, count }) => [status, count]));
}

/** `{[field]: value, count}`, largest first. Each field is also a filter. */
export function countCustomersBy(ctx, field, filter) {
  const { where, values, bind } = customerFilterSql(ctx, filter);

  return ctx.sql(
    `SELECT ${GROUPINGS[field](bind)} AS "${field}", count(*)
     FROM customers WHERE ${where} GROUP BY 1 ORDER BY 2 DESC, 1`,
    values,
  );
}

/**
 * Those who were active on a recurring plan 30 days ago, and how many have
 * gone: `cancelled` are the "churned" list, and `deleted` are in no list.
 */
export async function countChurn(ctx) {
  // A customer has one plan at a time, so this counts each of them once.
  const [{ activeBefore, deleted }] = await ctx.sql(
    `SELECT count(*) AS "activeBefore",
       count(*) FILTER (WHERE cancelled_at IS NOT NULL AND (
         SELECT erased_at IS NOT NULL FROM customers WHERE id = held.customer_id
       )) AS deleted
     FROM subscriptions AS held
     WHERE company_id = $companyId AND ${wasRunningAt('$since')}`,
    { since: recentSince(ctx) },
  );

  const cancelled = await countCustomers(ctx, { segment: 'churned' });

  return { activeBefore, cancelled, deleted };
}
