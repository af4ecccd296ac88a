import { isOffice } from '@curbloop/domain/roles';

import { conflict, forbidden, notFound, t } from '#platform';

import { Customer } from './models.js';

const seesEveryone = ({ actor }) => !actor || isOffice(actor.role);

/** A 404 unless the caller is the office, the system or that customer. */
export async function loadCustomer(ctx, id, options) {
  const customer = await Customer.of(ctx).find(id, options);

  if (seesEveryone(ctx) || ctx.actor.customerId === customer.id) {
    return customer;
  }

  throw notFound();
}

/** The `where` for a list of records that each have a `customerId`. */
export function customerScope(ctx, askedId) {
  if (seesEveryone(ctx)) return askedId ? { customerId: askedId } : {};

  const { customerId } = ctx.actor;

  if (!customerId || (askedId && askedId !== customerId)) throw notFound();

  return { customerId };
}

export function refuseIfErased(customer) {
  if (customer.erasedAt) {
    throw conflict('erased', t('This account was deleted'));
  }
}

// A customer changes bins and moves house in the portal, which checks more.
const OFFICE_FIELDS = ['tags', 'notes', 'bins', 'address', 'zoneId'];

export function requireRightToSet({ actor }, fields, customer) {
  const { taxExempt } = fields;
  const isGiven = (name) => fields[name] !== undefined;

  if (!isOffice(actor.role) && OFFICE_FIELDS.some(isGiven)) throw forbidden();

  const wasExempt = customer?.taxExempt ?? false;

  if (actor.role !== 'owner' && (taxExempt ?? wasExempt) !== wasExempt) {
    throw forbidden(t('Only the owner can change a tax exemption'));
  }
}
