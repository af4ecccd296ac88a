import { SERVED_STATUSES } from '@curbloop/domain/customers';
import { isApproximate, PIN_SOURCES } from '@curbloop/domain/places/pins';
import { subDays } from 'date-fns/subDays';

import { notFound } from '#platform';

import { cancelReasonOf, wasRunningAt } from './leavers.js';
import { searchCondition } from './search.js';

const RECENT_DAYS = 30;

export const recentSince = (ctx) => subDays(ctx.now(), RECENT_DAYS);

const hasSubscription = (condition) =>
  `EXISTS (
     SELECT FROM subscriptions AS held
     WHERE held.company_id = $companyId AND held.customer_id = customers.id
       AND ${condition}
   )`;

const onPlan = (id, bind) =>
  `held.plan_id = ${bind(id)} AND held.status <> 'cancelled'`;

/** The segments that ask only about a customer's live subscription. */
const BY_SUBSCRIPTION = {
  recurring: `held.status IN ('active', 'past_due') AND held.frequency <> 'one_time'`,
  past_due: `held.status = 'past_due'`,
};

const SEGMENTS = {
  // A one-time customer keeps the active status after their only clean.
  current: () =>
    `customers.status = 'active' AND NOT ${hasSubscription(
      `held.frequency = 'one_time' AND held.status <> 'cancelled'
       AND held.next_visit IS NULL`,
    )}`,

  new: (bind, since) =>
    `customers.created_at > ${bind(since)} AND customers.origin <> 'import'
     AND customers.status NOT IN ('lead', 'waitlist')`,

  cancelled: (bind, since) =>
    `customers.status = 'cancelled'
     AND customers.status_changed_at > ${bind(since)}`,

  // Only those who were active on a recurring plan when the 30 days began.
  churned: (bind, since) =>
    `customers.status = 'cancelled' AND ${hasSubscription(
      `${wasRunningAt(bind(since))} AND held.cancelled_at > ${bind(since)}`,
    )}`,

  referred: () => 'customers.referred_by IS NOT NULL',

  recurring: () => hasSubscription(BY_SUBSCRIPTION.recurring),

  past_due: () => hasSubscription(BY_SUBSCRIPTION.past_due),

  needs_pin: (bind) =>
    `customers.status = ANY(${bind(SERVED_STATUSES)})
     AND (customers.pin_source IS NULL
       OR customers.pin_source = ANY(${bind(PIN_SOURCES.filter(isApproximate))}))`,
};

const FILTERS = {
  q: searchCondition,
  status: (status, bind) => `customers.status = ${bind(status)}`,
  zoneId: (id, bind) => `customers.zone_id = ${bind(id)}`,
  postcode: (postcode, bind) => `customers.postcode = ${bind(postcode)}`,
  tag: (tag, bind) => `customers.tags @> ${bind([tag])}`,
  referredBy: (id, bind) => `customers.referred_by = ${bind(id)}`,
  customerIds: (ids, bind) => `customers.id = ANY(${bind(ids)})`,
  exceptIds: (ids, bind) => `customers.id <> ALL(${bind(ids)})`,
  planId: (id, bind) => hasSubscription(onPlan(id, bind)),

  cancelReason: (key, bind) =>
    `customers.status = 'cancelled' AND ${cancelReasonOf(bind)} = ${bind(key)}`,

  segment: (name, bind, ctx) => SEGMENTS[name](bind, recentSince(ctx)),
};

/**
 * A `customerFilter` as `{where, values}`, for `ctx.sql` over `customers`. It
 * may also have `customerIds` and `exceptIds`. Deleted accounts never match.
 * `bind(value)` adds to the values, and `names` are the filters in use.
 */
export function customerFilterSql(ctx, filter) {
  const values = {};

  function bind(value) {
    const name = `filter${Object.keys(values).length}`;

    values[name] = value;

    return `$${name}`;
  }

  const names = Object.keys(FILTERS).filter((name) => filter[name]);
  const conditions = names.map((name) =>
    FILTERS[name](filter[name], bind, ctx),
  );

  const where = [
    'customers.company_id = $companyId',
    'customers.erased_at IS NULL',
    ...conditions,
  ].join(' AND ');

  return { where, values, bind, names };
}

/** Where a filter asks one thing, and of the live subscription, its condition. */
export function subscriptionCondition({ planId, segment }, { names, bind }) {
  if (names.length !== 1) return undefined;

  return planId ? onPlan(planId, bind) : BY_SUBSCRIPTION[segment];
}

/** The ids in a `customerSelection`, in name order. An unknown id is a 404. */
export async function selectCustomerIds(
  ctx,
  { filter, customerIds, exceptIds },
) {
  const { where, values } = customerFilterSql(ctx, {
    ...filter,
    customerIds,
    exceptIds,
  });

  const [{ ids, known }] = await ctx.sql(
    `SELECT
       ARRAY(SELECT id FROM customers WHERE ${where} ORDER BY sort_name, id) AS ids,
       (SELECT count(*) FROM customers
        WHERE company_id = $companyId AND id = ANY($picked)) AS known`,
    { ...values, picked: customerIds ?? [] },
  );

  if (known < new Set(customerIds).size) throw notFound();

  return ids;
}
