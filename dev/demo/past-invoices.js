import { salesTax } from '../../server/src/modules/billing/tax.js';
import { DECLINED_CARD } from '../stand-ins/card-page.js';

/** The processor is told of the latest payments, so that they can be refunded. */
const REFUNDABLE_PAYMENTS = 50_000;

const UNBILLED = `
  SELECT jobs.customer_id, jobs.subscription_id, jobs.id AS job_id,
    'visit' AS kind, 'visit:' || jobs.id AS source_key, jobs.date,
    NULL::date AS end_date, completed_at AS at, amount_cents AS cents
  FROM jobs
  WHERE company_id = $companyId AND status = 'done' AND amount_cents > 0
    AND date >= $since
  UNION ALL
  SELECT customer_id, subscriptions.id, NULL, 'monthly',
    'month:' || subscriptions.id || ':' || day, day,
    (anchor_date + (month + 1) * interval '1 month')::date - 1,
    timezone($timeZone, day::timestamp), total_cents
  FROM subscriptions, generate_series(0, 60) AS month,
    LATERAL (SELECT (anchor_date + month * interval '1 month')::date) AS billing (day)
  WHERE company_id = $companyId AND billing_mode = 'monthly'
    AND day BETWEEN greatest($since, go_live_date)
      AND least($today, cancelled_at::date, paused_at::date)`;

// A card pays on the day, and a check within ten days, though a few never come.
const WRITE_INVOICES = `
  INSERT INTO invoices (
    id, company_id, customer_id, zone_id, job_id, kind, source_key, number,
    status, lines, service_date, service_end_date, issued_at, created_at,
    due_date, paid_date, tax_percent, tax_cents, amount_cents, paid_cents,
    payment_ref, attempts
  )
  SELECT gen_random_uuid(), $companyId, customers.id, zone_id, job_id, kind,
    source_key, row_number() OVER (ORDER BY at) + $lastNumber,
    CASE WHEN is_paid THEN 'paid' ELSE 'open' END,
    jsonb_build_array(jsonb_build_object('kind', 'plan', 'name', plan_name,
      'quantity', 1, 'unitCents', cents - extra, 'cents', cents - extra))
    || CASE WHEN extra = 0 THEN '[]' ELSE jsonb_build_array(jsonb_build_object(
      'kind', 'extra_bins', 'quantity', extra / extra_bin_cents,
      'unitCents', extra_bin_cents, 'cents', extra)) END,
    date, end_date, at, at, date, CASE WHEN is_paid THEN paid_on END,
    percent, tax, cents + tax, (cents + tax) * is_paid::int,
    CASE WHEN is_paid AND by_card THEN 'charge_' || left(md5(source_key), 12) END,
    (is_paid AND by_card)::int
  FROM (${UNBILLED}) AS bills
  JOIN customers ON customers.id = bills.customer_id
  JOIN subscriptions ON subscriptions.id = bills.subscription_id
  LEFT JOIN cards ON cards.company_id = $companyId AND cards.customer_id = customers.id,
  abs(hashtext(customers.name || date) % 1000) AS luck,
  LATERAL (
    SELECT cards.id IS NOT NULL AS by_card,
      CASE WHEN cents = total_cents THEN cents - price_cents ELSE 0 END AS extra,
      coalesce($tax::jsonb #>> ARRAY['zonePercents', zone_id::text],
        $tax::jsonb ->> 'percent')::numeric * (NOT tax_exempt)::int AS percent
  ) AS terms,
  LATERAL (
    SELECT round(cents * percent / 100) AS tax,
      date + CASE WHEN by_card THEN 0 ELSE 3 + luck % 8 END AS paid_on
  ) AS sums,
  LATERAL (
    SELECT CASE WHEN by_card
      THEN last4 IS DISTINCT FROM $declining OR date < $today::date - 6
      ELSE paid_on < $today AND (luck > 25 OR date < $today::date - 110)
    END AS is_paid
  ) AS outcome
  WHERE NOT EXISTS (
    SELECT FROM invoices
    WHERE company_id = $companyId AND invoices.source_key = bills.source_key
  )`;

const WRITE_PAYMENTS = `
  INSERT INTO ledger_entries (
    id, company_id, customer_id, invoice_id, zone_id, kind, source, target,
    cents, tax_cents, date, reference, created_at
  )
  SELECT gen_random_uuid(), company_id, customer_id, id, zone_id, 'payment',
    CASE WHEN payment_ref IS NULL THEN 'check' ELSE 'card' END, 'invoice',
    amount_cents, tax_cents, paid_date, payment_ref,
    issued_at + (paid_date - due_date) * interval '1 day' + interval '2 s'
  FROM invoices
  WHERE company_id = $companyId AND number > $lastNumber AND status = 'paid'`;

const TELL_PROCESSOR = `
  INSERT INTO dev.store (collection, key, value)
  SELECT 'movements', payment_ref, jsonb_build_object('kind', 'charge',
    'invoiceId', id, 'cents', amount_cents, 'status', 'succeeded',
    'ref', payment_ref)
  FROM invoices
  WHERE company_id = $companyId AND number > $after AND payment_ref IS NOT NULL
  ORDER BY number`;

/** Bills the finished visits and begun months that have no invoice, quietly. */
export async function writePastInvoices({ ctx, since, today }) {
  const [{ lastNumber }] = await ctx.sql(
    `SELECT coalesce(max(number), 0) AS "lastNumber" FROM invoices
     WHERE company_id = $companyId`,
  );

  await ctx.sql(WRITE_INVOICES, {
    since,
    today,
    lastNumber,
    timeZone: ctx.company.timeZone,
    tax: JSON.stringify(await salesTax.read(ctx)),
    declining: DECLINED_CARD.slice(-4),
  });

  await ctx.database.sql('ANALYZE invoices');
  await ctx.sql(WRITE_PAYMENTS, { lastNumber });

  const [{ newest }] = await ctx.sql(
    `INSERT INTO invoice_counters
     SELECT $companyId, coalesce(max(number), 0) FROM invoices
     WHERE company_id = $companyId
     ON CONFLICT (company_id) DO UPDATE SET last_number = excluded.last_number
     RETURNING last_number AS newest`,
  );

  await ctx.sql(TELL_PROCESSOR, {
    after: Math.max(lastNumber, newest - REFUNDABLE_PAYMENTS),
  });
}
