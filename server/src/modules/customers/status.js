import { announceCustomers } from './announce.js';

/** Also updates the records that it is given. Those already there are left. */
export async function setCustomerStatus(ctx, customers, status) {
  if (customers.length === 0) return;

  const statusChangedAt = ctx.now();
  const byId = new Map(customers.map((customer) => [customer.id, customer]));

  const rows = await ctx.sql(
    `UPDATE customers SET status = $status, status_changed_at = $statusChangedAt
     FROM (
       SELECT id, status FROM customers
       WHERE company_id = $companyId AND id = ANY($ids) AND status <> $status
       ORDER BY id FOR NO KEY UPDATE
     ) AS before
     WHERE customers.id = before.id
     RETURNING before.id, before.status AS "from"`,
    { ids: [...byId.keys()], status, statusChangedAt },
  );

  if (rows.length === 0) return;

  const changes = rows.map(({ id, from }) => ({
    customer: byId.get(id).set({ status, statusChangedAt }, { raw: true }),
    from,
  }));

  await ctx.emit('customers.status_changed', { changes });
  await announceCustomers(
    ctx,
    rows.map(({ id }) => id),
  );
}
