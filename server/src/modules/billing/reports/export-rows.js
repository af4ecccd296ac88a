import { NIL } from 'uuid';

import { issuedBetween } from './invoice-filter.js';

const BATCH = 500;

export function boundsOf(ctx, { from, to }) {
  const dates = { from: from ?? '2000-01-01', to: to ?? '2099-12-31' };

  return { ...dates, ...issuedBetween(ctx, dates) };
}

/** Every row of a query that sorts by `(sortKey, id)`, a batch at a time. */
async function* inBatches(ctx, text, values, firstKey) {
  let rows = [{ sortKey: firstKey, id: NIL }];

  do {
    const { sortKey, id } = rows.at(-1);

    rows = await ctx.sql(`${text} LIMIT ${BATCH}`, { ...values, sortKey, id });

    yield rows;
  } while (rows.length === BATCH);
}

/** A void invoice keeps its number, and counts for nothing. */
export function invoiceRows(ctx, range) {
  const { since, before } = boundsOf(ctx, range);

  return inBatches(
    ctx,
    `SELECT invoices.id, issued_at::text AS "sortKey",
       timezone($timeZone, issued_at)::date::text AS date,
       number, invoices.status, lines, customers.name, zones.name AS "zoneName",
       tax_cents * (invoices.status <> 'void')::int AS "taxCents",
       amount_cents * (invoices.status <> 'void')::int AS "amountCents",
       paid_cents AS "paidCents", refunded_cents AS "refundedCents",
       paid_date::text AS "paidDate"
     FROM invoices
     JOIN customers ON customers.id = customer_id
     LEFT JOIN zones ON zones.id = invoices.zone_id
     WHERE invoices.company_id = $companyId AND number IS NOT NULL
       AND (issued_at, invoices.id) > ($sortKey, $id) AND issued_at < $before
     ORDER BY issued_at, invoices.id`,
    { before, timeZone: ctx.company.timeZone },
    since,
  );
}

/** Entries of these kinds on invoices. Money going back out is negative. */
export function entryRows(ctx, range, kinds) {
  const { from, to } = boundsOf(ctx, range);

  return inBatches(
    ctx,
    `SELECT entries.id, date::text AS "sortKey", date::text, number, name,
       CASE WHEN is_in THEN entries.source ELSE target END AS method,
       CASE WHEN is_in THEN cents ELSE -cents END AS cents,
       entries.tax_cents AS "taxCents", revenue_cents AS "revenueCents",
       reference, note, actor_name AS "actorName"
     FROM ledger_entries AS entries
     JOIN invoices ON invoices.id = invoice_id
     JOIN customers ON customers.id = entries.customer_id,
     LATERAL (SELECT entries.kind IN ('payment', 'deposit') AS is_in) AS way
     WHERE entries.company_id = $companyId AND entries.kind = ANY($kinds)
       AND (date, entries.id) > ($sortKey, $id) AND date <= $to
     ORDER BY entries.date, entries.id`,
    { kinds, to },
    from,
  );
}

/** By month, zone and rate: as invoiced, and as the money moved. */
export const taxRows = (ctx, range) =>
  ctx.sql(
    `WITH amounts AS (
       SELECT (issued_at AT TIME ZONE $timeZone)::date AS date, zone_id,
         tax_percent, amount_cents - tax_cents AS sales, tax_cents AS invoiced,
         0 AS collected, 0 AS refunded, 0 AS revenue
       FROM invoices
       WHERE company_id = $companyId AND status NOT IN ('draft', 'void')
         AND issued_at >= $since AND issued_at < $before
       UNION ALL
       SELECT date, entries.zone_id, tax_percent, 0, 0,
         entries.tax_cents * (entries.kind <> 'refund')::int,
         entries.tax_cents * (entries.kind = 'refund')::int, revenue_cents
       FROM ledger_entries AS entries JOIN invoices ON invoices.id = invoice_id
       WHERE entries.company_id = $companyId AND date BETWEEN $from AND $to
     )
     SELECT to_char(date, 'YYYY-MM') AS month, zones.name AS "zoneName",
       tax_percent AS "taxPercent", sum(sales) AS "salesCents",
       sum(invoiced) AS "invoicedCents", sum(collected) AS "collectedCents",
       sum(refunded) AS "refundedCents", sum(revenue) AS "revenueCents"
     FROM amounts LEFT JOIN zones ON zones.id = zone_id
     GROUP BY 1, zones.id, 3 ORDER BY 1, 2, 3`,
    { ...boundsOf(ctx, range), timeZone: ctx.company.timeZone },
  );

/** What each customer owes today, and how much of it is how recent. */
export const agingRows = (ctx) =>
  ctx.sql(
    `WITH debts AS (
       SELECT customer_id, amount_cents - paid_cents AS cents,
         $today::date - due_date AS days
       FROM invoices
       WHERE company_id = $companyId AND status IN ('open', 'failed')
     )
     SELECT name, email, sum(cents) AS cents,
       sum(cents * (days <= 30)::int) AS "upTo30",
       sum(cents * (days <= 60)::int) AS "upTo60",
       sum(cents * (days <= 90)::int) AS "upTo90"
     FROM debts JOIN customers ON customers.id = customer_id
     GROUP BY customers.id ORDER BY max(days) DESC, name`,
    { today: ctx.today() },
  );

export const balanceRows = (ctx, before) =>
  ctx.sql(
    `SELECT name, email,
       sum(cents * (balance = 'gift')::int) AS "giftCents",
       sum(cents * (balance = 'credit')::int) AS "creditCents"
     FROM balance_changes AS changes JOIN customers ON customers.id = customer_id
     WHERE changes.company_id = $companyId AND changes.created_at < $before
     GROUP BY customers.id HAVING sum(cents) <> 0 ORDER BY sort_name`,
    { before },
  );
