import { dueOn, spendBalances, UNPAID } from '@curbloop/domain/billing/ledger';

import { conflict, t } from '#platform';

import { potsOf } from '../ledger/balances.js';
import { appendAll, applyTo } from '../ledger/entries.js';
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
const settleableInvoices = (ctx, customerId) =>
  Invoice.of(ctx).findAll({
    where: { customerId, status: UNPAID, pendingAttemptId: null },
    order: ['number'],
  });

async function savePayments(ctx, invoice) {
  const hadFailed = invoice.status === 'failed';
  const dueCents = dueOn(invoice);

  if (dueCents === 0) {
    invoice.set({ ...NO_RETRIES, status: 'paid', paidDate: ctx.today() });
  } else if (hadFailed && isBelowMinimum(ctx, dueCents)) {
    // No card could pay what is left, so it waits for the next charge.
    invoice.set({ ...NO_RETRIES, status: 'open' });
  }

  await invoice.save();

  if (hadFailed) await reviewStanding(ctx, invoice.customerId);
}

/**
 * Records `[{customer, invoice, payments}]` on unpaid invoices, and all that
 * follows from them. Gives the ledger's new entries.
 */
export async function payAll(ctx, items, { sendsReceipts = true } = {}) {
  const entries = await appendAll(
    ctx,
    items.flatMap(({ invoice, payments }) => applyTo(invoice, payments)),
  );

  for (const { invoice } of items) await savePayments(ctx, invoice);

  const receipts = items
    .filter(({ invoice }) => invoice.status === 'paid')
    .map(({ customer, invoice }) => ({
      customer,
      invoice,
      cents: invoice.amountCents,
      key: entries.find(({ invoiceId }) => invoiceId === invoice.id).id,
    }));

  if (receipts.length > 0) {
    const invoices = receipts.map(({ invoice }) => invoice);

    await ctx.emit('invoices.paid', { invoices });

    if (sendsReceipts) await notifyOfInvoices(ctx, RECEIPT, receipts);
  }

  return entries;
}

export const pay = (ctx, locked, payments) =>
  payments.length > 0 ? payAll(ctx, [{ ...locked, payments }]) : [];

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
