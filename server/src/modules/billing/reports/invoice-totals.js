import { invoiceFilterSql } from './invoice-filter.js';
import { revenueByMonth } from './revenue.js';

/** The filters that `invoice_totals` can answer without reading an invoice. */
const KEPT_BY = ['status', 'statuses', 'since', 'before'];

const NOT_ADDED_UP = { count: null, billedCents: null, dueCents: null };

/** A search that describes more customers than this is still being typed. */
const MOST_SEARCHED = 300;

const KEPT_SUMS = { table: 'invoice_totals', count: 'count' };
const EACH_INVOICE = { table: 'invoices', count: '1' };

async function addUp(ctx, { table, count }, where, values) {
  const [totals] = await ctx.sql(
    `SELECT coalesce(sum(${count}), 0) AS count,
       coalesce(sum(amount_cents)
         FILTER (WHERE status NOT IN ('draft', 'void')), 0)::bigint AS "billedCents",
       coalesce(sum(amount_cents - paid_cents)
         FILTER (WHERE status IN ('open', 'failed')), 0)::bigint AS "dueCents"
     FROM ${table} WHERE ${where}`,
    values,
  );

  return totals;
}

/** What the invoices that match come to. Drafts and voids are not billed. */
export async function totalInvoices(ctx, filters) {
  const { where, values, names, described } = invoiceFilterSql(ctx, filters);

  if (!described) {
    const isKept = names.every((name) => KEPT_BY.includes(name));

    return addUp(ctx, isKept ? KEPT_SUMS : EACH_INVOICE, where, values);
  }

  // Shown the limit, the planner may pass over the search's index.
  const found = await ctx.sql(
    `WITH found AS MATERIALIZED (${described})
     SELECT id FROM found LIMIT ${MOST_SEARCHED + 1}`,
    values,
  );

  // The first letters of a name would add up most of the company's history.
  if (found.length > MOST_SEARCHED) return NOT_ADDED_UP;

  return addUp(ctx, EACH_INVOICE, `${where} AND customer_id = ANY($found)`, {
    ...values,
    found: found.map(({ id }) => id),
  });
}

export async function summarizeBilling(ctx) {
  const [thisMonth] = await revenueByMonth(ctx, 1);
  const summary = { revenueThisMonthCents: thisMonth.cents };

  for (const status of ['unpaid', 'failed', 'draft']) {
    summary[status] = await totalInvoices(ctx, { status });
  }

  return summary;
}

/** Folds what the invoices' triggers have added into one row a status and time. */
export const foldInvoiceTotals = (ctx) =>
  ctx.sql(
    `WITH parts AS (
       DELETE FROM invoice_totals
       WHERE company_id = $companyId AND (status, issued_at) IN (
         SELECT status, issued_at FROM invoice_totals
         WHERE company_id = $companyId AND NOT folded
       )
       RETURNING *
     )
     INSERT INTO invoice_totals
       (company_id, issued_at, status, count, amount_cents, paid_cents, folded)
     SELECT company_id, issued_at, status, sum(count), sum(amount_cents),
       sum(paid_cents), true
     FROM parts GROUP BY company_id, issued_at, status
     HAVING (sum(count), sum(amount_cents), sum(paid_cents)) <> (0, 0, 0)`,
  );
