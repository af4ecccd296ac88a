import { sumCents } from '@curbloop/domain/billing/bills';

/**
 * By customer, the money that they can spend: `{source, giftCardId, cents}` for
 * their credit and for each gift card, oldest first.
 */
export async function potsOf(ctx, customerIds) {
  const rows = await ctx.sql(
    `SELECT customer_id AS "customerId", balance AS source,
            gift_card_id AS "giftCardId", sum(cents) AS cents
     FROM balance_changes
     WHERE company_id = $companyId AND customer_id = ANY($customerIds)
     GROUP BY 1, 2, 3 HAVING sum(cents) <> 0
     ORDER BY min(created_at)`,
    { customerIds },
  );

  const pots = new Map(customerIds.map((id) => [id, []]));

  for (const { customerId, ...pot } of rows) pots.get(customerId).push(pot);

  return pots;
}

export async function balancesOf(ctx, customerIds) {
  const pots = await potsOf(ctx, customerIds);

  const debts = await ctx.sql(
    `SELECT customer_id AS id, sum(amount_cents - paid_cents) AS cents
     FROM invoices
     WHERE company_id = $companyId AND customer_id = ANY($customerIds)
       AND status IN ('open', 'failed')
     GROUP BY customer_id`,
    { customerIds },
  );

  const owed = new Map(debts.map(({ id, cents }) => [id, cents]));

  const balance = (id, source) =>
    sumCents(pots.get(id).filter((pot) => pot.source === source));

  return new Map(
    customerIds.map((id) => [
      id,
      {
        giftBalanceCents: balance(id, 'gift'),
        creditBalanceCents: balance(id, 'credit'),
        owedCents: owed.get(id) ?? 0,
      },
    ]),
  );
}
