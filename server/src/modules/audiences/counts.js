import { keptCountsByStatus } from '../customers/index.js';
import {
  customerFilterSql,
  recentSince,
  subscriptionCondition,
} from './filter.js';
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

/**
 * Nearly everyone with a live subscription is active, and nobody has two. So the
 * active are counted as the rest of the subscriptions, without reading them.
 */
const subscribersByStatus = (condition) => `
  WITH others AS (
    SELECT customers.status, erased_at IS NOT NULL AS is_erased, count(*)
    FROM customers JOIN subscriptions AS held
      ON held.company_id = $companyId AND held.customer_id = customers.id
    WHERE customers.company_id = $companyId AND customers.status <> 'active'
      AND ${condition}
    GROUP BY 1, 2
  )
  SELECT status, count FROM others WHERE NOT is_erased
  UNION ALL
  SELECT * FROM (
    SELECT 'active',
      count(*) - (SELECT coalesce(sum(count), 0)::int FROM others) AS count
    FROM subscriptions AS held WHERE company_id = $companyId AND ${condition}
  ) AS active WHERE count > 0`;

function readStatusCounts(ctx, filter) {
  const sql = customerFilterSql(ctx, filter);

  if (sql.names.every((name) => KEPT_BY.includes(name))) {
    return keptCountsByStatus(ctx, filter);
  }

  const condition = subscriptionCondition(filter, sql);

  return ctx.sql(
    condition
      ? subscribersByStatus(condition)
      : `SELECT status, count(*) FROM customers WHERE ${sql.where} GROUP BY status`,
    sql.values,
  );
}

/** How many match in each status. A status with none is left out. */
export async function countByStatus(ctx, filter) {
  const rows = await readStatusCounts(ctx, filter);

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
