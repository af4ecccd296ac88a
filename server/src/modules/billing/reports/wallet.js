import { decodeCursor, toPage } from '#platform';

import { balancesOf } from '../ledger/balances.js';
import { cardOf } from '../payments/cards.js';
import { presentCard } from '../presenters.js';

export async function describeWallet(ctx, customerId) {
  const balances = await balancesOf(ctx, [customerId]);

  const [state] = await ctx.sql(
    `SELECT
       coalesce(bool_or(status = 'failed'), false) AS "hasFailed",
       coalesce(bool_or(
         pending_attempt_id IS NOT NULL OR queued_at IS NOT NULL OR outages > 0
       ), false) AS "isCharging"
     FROM invoices
     WHERE company_id = $companyId AND customer_id = $customerId
       AND status IN ('open', 'failed')`,
    { customerId },
  );

  return {
    customerId,
    card: presentCard(ctx, await cardOf(ctx, customerId)),
    minChargeCents: ctx.billing?.minChargeCents ?? 0,
    ...balances.get(customerId),
    ...state,
  };
}

/** What came into and left a customer's gift money and credit, newest first. */
export async function listBalanceChanges(ctx, customerId, { cursor, limit }) {
  const [before = null, beforeId = null] = decodeCursor(cursor, 2) ?? [];

  const rows = await ctx.sql(
    `SELECT changes.id, changes.balance, changes.cents, entries.kind,
            entries.source, entries.date::text,
            changes.created_at AS "createdAt",
            entries.invoice_id AS "invoiceId", invoices.number AS "invoiceNumber",
            CASE WHEN entries.source = 'company' THEN entries.note END AS reason
     FROM balance_changes AS changes
     JOIN ledger_entries AS entries ON entries.id = changes.id
     LEFT JOIN invoices ON invoices.id = entries.invoice_id
     WHERE changes.company_id = $companyId AND changes.customer_id = $customerId
       AND ($before::timestamptz IS NULL
         OR (changes.created_at, changes.id) < ($before, $beforeId::uuid))
     ORDER BY changes.created_at DESC, changes.id DESC LIMIT $limit`,
    { customerId, before, beforeId, limit: limit + 1 },
  );

  return toPage(rows, limit, ['createdAt', 'id']);
}
