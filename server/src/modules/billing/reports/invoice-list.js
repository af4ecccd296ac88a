import { UNPAID } from '@curbloop/domain/billing/ledger';
import { addDays, instantAt } from '@curbloop/domain/dates';
import { searchWords } from '@curbloop/domain/search';

import { decodeCursor, likePattern, toPage } from '#platform';

import { Customer, customerScope } from '../../customers/index.js';
import { Invoice } from '../models.js';
import { presentInvoice } from '../presenters.js';
import { revenueByMonth } from './revenue.js';

const SORT_KEYS = ['issuedAt', 'id'];

/** Each filter's SQL, which names the filter's own value. */
const CONDITIONS = {
  customerId: 'customer_id = $customerId',
  jobId: `job_id = $jobId AND customer_id = (
    SELECT customer_id FROM jobs WHERE company_id = $companyId AND id = $jobId
  )`,
  status: 'status = $status',
  statuses: 'status = ANY($statuses)',
  since: 'issued_at >= $since',
  before: 'issued_at < $before',
  number: 'number = $number',
  lowestNumber: 'number >= $lowestNumber',
  words: `customer_id IN (
    SELECT id FROM customers
    WHERE company_id = $companyId AND search_text LIKE ($words::text[])[1]
      AND search_text LIKE ALL ($words)
  )`,
  last: `(issued_at, id) <
    (($last::text[])[1]::timestamptz, ($last::text[])[2]::uuid)`,
};

/** Digits alone are an invoice's number. Other words describe its customer. */
function searchFor(q = '') {
  const number = /^(?:invoice)?\s*#?(\d{1,9})$/i.exec(q)?.[1];
  const words = searchWords(q).sort((a, b) => b.length - a.length);

  if (number) return { number };

  return words.length > 0 ? { words: words.map(likePattern) } : {};
}

export function issuedBetween({ company }, { from, to }) {
  const midnight = (date) => instantAt(date, '00:00', company.timeZone);

  return {
    since: from && midnight(from),
    before: to && midnight(addDays(to, 1)),
  };
}

function whereOf(ctx, { customerId, jobId, status, q, cursor, ...dates }) {
  const values = {
    ...customerScope(ctx, customerId),
    ...issuedBetween(ctx, dates),
    ...searchFor(q),
    ...(status === 'unpaid' ? { statuses: UNPAID } : { status }),
    jobId,
    // A draft has no number, and is not the customer's to see.
    lowestNumber: ctx.actor?.customerId && 1,
    last: decodeCursor(cursor, SORT_KEYS.length),
  };

  const conditions = Object.keys(values)
    .filter((name) => values[name])
    .map((name) => CONDITIONS[name]);

  return {
    values,
    where: ['company_id = $companyId', ...conditions].join(' AND '),
  };
}

/** Newest first, each with its customer's name. */
export async function listInvoices(ctx, { limit, ...filters }) {
  const { where, values } = whereOf(ctx, filters);

  const found = await ctx.sql(
    `SELECT id, issued_at AS "issuedAt", customer_id AS "customerId"
     FROM invoices WHERE ${where}
     ORDER BY issued_at DESC, id DESC LIMIT $limit`,
    { ...values, limit: limit + 1 },
  );

  const { items, nextCursor } = toPage(found, limit, SORT_KEYS);

  const invoices = await Invoice.of(ctx).byIds(items.map(({ id }) => id));
  const customers = await Customer.of(ctx).byIds(
    items.map(({ customerId }) => customerId),
    { attributes: ['id', 'name'] },
  );

  return {
    nextCursor,
    items: items
      .filter(({ id }) => invoices.has(id))
      .map(({ id, customerId }) => ({
        ...presentInvoice(ctx, invoices.get(id)),
        customerName: customers.get(customerId)?.name,
      })),
  };
}

/** What the invoices that match come to. Drafts and voids are not billed. */
export async function totalInvoices(ctx, filters) {
  const { where, values } = whereOf(ctx, filters);

  const [totals] = await ctx.sql(
    `SELECT count(*) AS count,
       coalesce(sum(amount_cents)
         FILTER (WHERE status NOT IN ('draft', 'void')), 0) AS "billedCents",
       coalesce(sum(amount_cents - paid_cents)
         FILTER (WHERE status IN ('open', 'failed')), 0) AS "dueCents"
     FROM invoices WHERE ${where}`,
    values,
  );

  return totals;
}

export async function summarizeBilling(ctx) {
  const [thisMonth] = await revenueByMonth(ctx, 1);
  const summary = { revenueThisMonthCents: thisMonth.cents };

  for (const status of ['unpaid', 'failed', 'draft']) {
    summary[status] = await totalInvoices(ctx, { status });
  }

  return summary;
}
