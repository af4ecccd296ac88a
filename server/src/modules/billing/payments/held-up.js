import { subMinutes } from 'date-fns/subMinutes';

/** Longer than a charge takes while the processor is answering. */
const UNANSWERED_MINUTES = 1;

/** The invoices whose charge the processor couldn't take, or hasn't answered. */
export async function countHeldUpCharges(ctx) {
  const [{ count }] = await ctx.sql(
    `SELECT count(*) FROM (
       SELECT id FROM invoices
       WHERE company_id = $companyId AND charge_at IS NOT NULL AND outages > 0
       UNION
       SELECT invoices.id
       FROM payment_attempts AS attempts
       JOIN invoices ON invoices.id = attempts.invoice_id
       WHERE attempts.company_id = $companyId
         AND attempts.kind = 'charge' AND attempts.status = 'pending'
         AND (outages > 0 OR attempts.created_at <= $sentBy)
     ) AS waiting`,
    { sentBy: subMinutes(ctx.now(), UNANSWERED_MINUTES) },
  );

  return count;
}
