import { conflict, t } from '#platform';

import {
  changeCustomers,
  Customer,
  deleteCustomers,
} from '../../customers/index.js';
import { moveStops } from '../../routing/index.js';
import { CustomerImport, ImportedCustomer } from './models.js';

const since = (table, match = 'customer_id = customers.id') =>
  `EXISTS (
     SELECT FROM ${table} AS later
     WHERE later.company_id = $companyId AND later.${match}
       AND later.created_at > $importedAt
   )`;

/** The name of a customer whom undoing the import would cost something. */
async function firstTouched(ctx, record) {
  const [touched] = await ctx.sql(
    `SELECT name FROM imported_customers AS imported
     JOIN customers ON customers.id = imported.customer_id
     WHERE imported.company_id = $companyId AND import_id = $importId AND (
       ${since('customer_activity')} OR ${since('imported_customers')}
       OR is_new AND (
         ${since('cards')} OR ${since('ledger_entries')}
         OR ${since('notices', 'user_id = customers.user_id')}
         OR ${since('devices', 'user_id = customers.user_id')}
         OR ${since('customers', 'referred_by = customers.id')}
         OR EXISTS (
           SELECT FROM threads
           WHERE company_id = $companyId AND customer_id = customers.id
             AND last_seq > 0
         )
         OR EXISTS (
           SELECT FROM invoices
           WHERE company_id = $companyId AND customer_id = customers.id
             AND (kind <> 'opening' OR status <> 'draft')
         )
         OR EXISTS (
           SELECT FROM jobs
           WHERE company_id = $companyId AND customer_id = customers.id
             AND (status IN ('in_progress', 'done', 'skipped')
               OR driver_id IS NOT NULL OR past_driver_ids <> '{}')
         )
       )
     )
     LIMIT 1`,
    { importId: record.id, importedAt: record.createdAt },
  );

  return touched?.name;
}

/** Why the import can't be undone, or null while it can. */
export async function undoObstacle(ctx, record) {
  const existingAccount = await ImportedCustomer.of(ctx).findOne({
    where: { importId: record.id, isNew: false, openedAccount: true },
  });

  if (existingAccount) {
    return t(
      "This import can't be undone, because it gave existing customers a plan, a balance, a card or consent to texts.",
    );
  }

  const name = await firstTouched(ctx, record);

  if (!name) return null;

  return t(
    "This import can't be undone, because {{name}} has since had a visit, a message, a payment or a change.",
    { name },
  );
}

/** Removes an import's new customers, and gives others back their details. */
export async function undoImport(ctx, id) {
  await ctx.lock('customer-imports');

  const record = await CustomerImport.of(ctx).find(id);

  if (record.undoneAt) return record;

  const where = { importId: id };
  const imported = await ImportedCustomer.of(ctx).findAll({
    where,
    attributes: ['customerId', 'isNew', 'replaced'],
    raw: true,
  });

  // This lock also holds back any new record that would refer to them.
  const customers = await Customer.of(ctx).byIds(
    imported.map(({ customerId }) => customerId),
    { lock: 'UPDATE' },
  );

  const obstacle = await undoObstacle(ctx, record);

  if (obstacle) throw conflict('in_use', obstacle);

  const added = imported
    .filter(({ isNew }) => isNew)
    .map(({ customerId }) => customerId);

  const stops = await ctx.sql(
    `SELECT id FROM jobs WHERE company_id = $companyId
       AND customer_id = ANY($added) AND route_id IS NOT NULL`,
    { added },
  );

  if (stops.length > 0)
    await moveStops(
      ctx,
      stops.map((stop) => stop.id),
      null,
    );

  await ImportedCustomer.of(ctx).destroy({ where });
  await deleteCustomers(
    ctx,
    added.map((customerId) => customers.get(customerId)),
  );

  await changeCustomers(
    ctx,
    imported
      .filter(({ isNew }) => !isNew)
      .map(({ customerId, replaced }) => ({
        customer: customers.get(customerId),
        changes: replaced,
      })),
  );

  await ctx.changed([
    'customer-imports',
    'jobs',
    'routes',
    'invoices',
    'onboarding',
  ]);

  return record.update({ undoneAt: ctx.now() });
}
