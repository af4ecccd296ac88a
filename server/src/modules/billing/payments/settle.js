import { dueOn, spendBalances, UNPAID } from '@curbloop/domain/billing/ledger';

import { conflict, t } from '#platform';

import { potsOf } from '../ledger/balances.js';
import { post } from '../ledger/entries.js';
import { Invoice } from '../models.js';
import { notifyOfInvoices, RECEIPT } from '../notices.js';
import { reviewStanding } from './standing.js';

export const NO_RETRIES = {
  chargeAt: null,
  queuedAt: null,
  outages: 0,
  declinedAt: null,
  declineReason: null,
  retryAt: null,
};

export const isBelowMinimum = (ctx, cents) =>
  cents < (ctx.billing?.minChargeCents ?? 0);

export const chargePending = () =>
  conflict(
    'charge_pending',
    t('A card payment for this invoice is being confirmed. Try again shortly.'),
  );

/** Refuses an invoice that is settled, or that a charge may just have paid. */
export function requireSettleable(invoice) {
  if (invoice.pendingAttemptId) throw chargePending();

  if (dueOn(invoice) === 0) {
    throw conflict('not_unpaid', t('Nothing is owed on this invoice'));
  }
}

/** A customer's unpaid invoices that no charge is under way for, oldest first. */
export const settleableInvoices = (ctx, customerId) =>
  Invoice.of(ctx).findAll({
    where: { customerId, status: UNPAID, pendingAttemptId: null },
    order: ['number'],
  });

/** Records payments on an unpaid invoice, and all that follows from them. */
export async function pay(ctx, { customer, invoice }, payments) {
  if (payments.length === 0) return [];

  const hadFailed = invoice.status === 'failed';
  const entries = await post(ctx, invoice, payments);
  const dueCents = dueOn(invoice);

  if (dueCents === 0) {
    invoice.set({ ...NO_RETRIES, status: 'paid', paidDate: ctx.today() });
  } else if (hadFailed && isBelowMinimum(ctx, dueCents)) {
    // No card could pay what is left, so it waits for the next charge.
    invoice.set({ ...NO_RETRIES, status: 'open' });
  }

  await invoice.save();

  if (hadFailed) await reviewStanding(ctx, customer.id);

  if (dueCents === 0) {
    await ctx.emit('invoice.paid', { invoice });
    await notifyOfInvoices(ctx, RECEIPT, [
      { customer, invoice, cents: invoice.amountCents, key: entries[0].id },
    ]);
  }

  return entries;
}

/** Puts the customer's gift money and credit toward an invoice. */
export async function payFromBalances(ctx, { customer, invoice }) {
  const pots = await potsOf(ctx, [customer.id]);
  const payments = spendBalances(pots.get(customer.id), dueOn(invoice));

  await pay(ctx.for(ctx.company), { customer, invoice }, payments);
}

export async function payDebtsFromBalances(ctx, customer) {
  for (const invoice of await settleableInvoices(ctx, customer.id)) {
    await payFromBalances(ctx, { customer, invoice });
  }
}
