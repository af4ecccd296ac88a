import { SERVED_STATUSES } from '@curbloop/domain/customers';

import { decodeCursor, toPage } from '#platform';

import {
  countByStatus,
  customerFilterSql,
  fewOrMany,
} from '../audiences/index.js';
import { cardsOf } from '../billing/index.js';
import { Customer, presentCustomer } from '../customers/index.js';
import { checklistsOf } from '../onboarding/index.js';
import { presentSubscription, subscriptionsOf } from '../schedule/index.js';

const SORTS = {
  name: { column: 'sort_name', direction: 'ASC', beyond: '>' },
  newest: { column: 'created_at', direction: 'DESC', beyond: '<' },
};

async function findPage(ctx, { sort, cursor, limit, ...filter }) {
  const { column, direction, beyond } = SORTS[sort];
  const { where, values } = customerFilterSql(ctx, filter);
  const last = decodeCursor(cursor, 2);

  const matches = `SELECT id, ${column} AS key FROM customers WHERE ${where}`;
  const inOrder = `ORDER BY key ${direction}, id ${direction}`;

  const pageOf = (rows) => `
    SELECT * FROM ${rows} ${last ? `WHERE (key, id) ${beyond} ($key, $id)` : ''}
    ${inOrder} LIMIT $limit`;

  // Matches bunch together, so a walk to the few "Walters" reads nearly everyone.
  const walk = pageOf(`(${matches}) AS matches`);
  const search = fewOrMany({ matches, few: pageOf('found'), many: walk });

  const rows = await ctx.sql(filter.q ? `${search} ${inOrder}` : walk, {
    ...values,
    ...(last && { key: last[0], id: last[1] }),
    limit: limit + 1,
  });

  return toPage(rows, limit, ['key', 'id']);
}

/** The counts by status leave out the status filter, to show beside each choice. */
async function summarize(ctx, { status, ...filter }) {
  const statusCounts = await countByStatus(ctx, filter);
  const counts = status
    ? [statusCounts[status] ?? 0]
    : Object.values(statusCounts);

  return { statusCounts, total: counts.reduce((sum, count) => sum + count, 0) };
}

async function presentPage(ctx, query) {
  const page = await findPage(ctx, query);
  const ids = page.items.map(({ id }) => id);

  const [customers, subscriptions, checklists, cards] = await Promise.all([
    Customer.of(ctx).byIds(ids, { raw: true }),
    subscriptionsOf(ctx, ids, { raw: true }),
    checklistsOf(ctx, page.items),
    cardsOf(ctx, ids, { attributes: ['customerId', 'customerRef'], raw: true }),
  ]);

  const items = ids
    .filter((id) => customers.has(id))
    .map((id) => ({
      ...presentCustomer(ctx, customers.get(id)),
      onboarding: checklists.get(id),
      paymentCustomerRef: cards.get(id)?.customerRef ?? null,
      subscription: presentSubscription(subscriptions.get(id)),
    }));

  return { ...page, items };
}

/** The first page also has `total` and `statusCounts`. */
export async function listCustomers(ctx, query) {
  const [page, summary] = await Promise.all([
    presentPage(ctx, query),
    !query.cursor && summarize(ctx, query),
  ]);

  return { ...page, ...summary };
}

/** How many customers have a plan, by plan and by zone. */
export async function countServed(ctx) {
  async function tally(sql, values) {
    const rows = await ctx.sql(sql, values);

    return Object.fromEntries(rows.map(({ id, count }) => [id, count]));
  }

  const [byPlan, byZone] = await Promise.all([
    tally(
      `SELECT plan_id AS id, count(*) FROM subscriptions
       WHERE company_id = $companyId AND status <> 'cancelled' GROUP BY plan_id`,
    ),
    tally(
      `SELECT zone_id AS id, count(*) FROM customers
       WHERE company_id = $companyId AND status = ANY($served)
         AND erased_at IS NULL GROUP BY zone_id`,
      { served: SERVED_STATUSES },
    ),
  ]);

  return { byPlan, byZone };
}
