import { OFFICE } from '@curbloop/domain/roles';

import { Customer, loadCustomer } from '../customers/index.js';
import { Subscription } from '../schedule/index.js';
import { Invoice } from './models.js';

// The schedule locks a subscription before its customer, and so must we.
const lockPlansOf = (ctx, customerId) =>
  Subscription.of(ctx).findAll({
    where: { customerId },
    attributes: ['id'],
    order: ['id'],
    lock: true,
    raw: true,
  });

/**
 * Whatever spends, charges or returns a customer's money first locks their row,
 * and only then reads their invoices and balances.
 */
export async function lockCustomer(ctx, id) {
  await lockPlansOf(ctx, id);

  return loadCustomer(ctx, id, { lock: true });
}

export async function lockCustomers(ctx, ids) {
  await lockPlansOf(ctx, ids);

  return Customer.of(ctx).byIds(ids, { order: ['id'], lock: true });
}

/** An invoice that the caller may see, with its customer locked. */
export async function lockInvoice(ctx, id) {
  const invoice = await Invoice.of(ctx).find(id);
  const customer = await lockCustomer(ctx, invoice.customerId);

  return { customer, invoice: await invoice.reload() };
}

export const actorName = ({ actor }) =>
  actor?.memberId ? actor.name : undefined;

export const announce = (ctx, customerIds) =>
  ctx.changed(['invoices', 'wallet', 'customers', 'dashboard', 'portal'], {
    roles: OFFICE,
    customerIds,
  });
