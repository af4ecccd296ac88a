import { subMinutes } from 'date-fns/subMinutes';

/** Longer than a call takes while the processor is answering. */
const UNANSWERED_MINUTES = 1;

/**
 * The `{charges, refunds}` that the processor couldn't take, or hasn't
 * answered. Charges are counted by invoice, with those queued behind them.
 */
export async function countHeldUpPayments(ctx) {
  const [counts] = await ctx.sql(
    `WITH pending AS (
       SELECT kind, customer_id, invoice_id, created_at <= $sentBy AS is_late
       FROM payment_attempts
       WHERE company_id = $companyId AND status = 'pending'
     ), waiting AS (
       SELECT id FROM invoices
       WHERE company_id = $companyId AND charge_at IS NOT NULL AND outages > 0
       UNION
       SELECT invoices.id FROM pending JOIN invoices USING (customer_id)
       WHERE company_id = $companyId AND pending.kind = 'charge'
         AND (invoices.id = invoice_id OR queued_at IS NOT NULL)
         AND (outages > 0 OR is_late)
     )
     SELECT (SELECT count(*) FROM waiting) AS charges,
       (SELECT count(*) FROM pending WHERE kind = 'refund' AND is_late) AS refunds`,
    { sentBy: subMinutes(ctx.now(), UNANSWERED_MINUTES) },
  );

  return counts;
}
