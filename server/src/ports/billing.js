/**
 * The Billing interface. Each company has its own merchant account, so every
 * call's last argument carries `companyId`.
 *
 *   saveCard({ setupId, customerRef, returnUrl })  -> { url }
 *   confirmCard(setupId, {})  -> { customerRef, brand, last4, expMonth, expYear }
 *                                or null
 *   charge(invoiceId, { key, cents, customerRef }) -> { status, paymentRef, reason }
 *   refund(invoiceId, cents, { key, paymentRef })  -> { status, refundRef, reason }
 *   lookup(key, {})           -> that key's result with its `cents`,
 *                                or { status: 'not_found' }
 *   minChargeCents            optional
 *   routes                    optional: a router, served under /billing-adapter
 *
 * `status` is `succeeded`, `declined`, `unavailable` (certainly not taken) or
 * `unknown`.
 */
const METHODS = ['saveCard', 'confirmCard', 'charge', 'refund', 'lookup'];

/** Gives the adapter back, once it is known to have every method. */
export function checkBilling(adapter) {
  const missing = METHODS.filter((name) => typeof adapter[name] !== 'function');

  if (missing.length > 0) {
    throw new Error(`The Billing adapter lacks ${missing.join(', ')}`);
  }

  return adapter;
}
