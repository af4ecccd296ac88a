import { OFFICE } from '@curbloop/domain/roles';

import { Customer, lockCustomer } from '../customers/index.js';
import { Subscription } from '../schedule/index.js';
import { Invoice } from './models.js';

/**
 * Whatever spends, charges or returns a customer's money first locks their
 * plans and their row, and only then reads their invoices and balances.
 */
export async function lockCustomers(ctx, ids) {
  await Subscription.of(ctx).findAll({
    where: { customerId: ids },
    attributes: ['id'],
    order: ['id'],
    lock: true,
    raw: true,
  });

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
