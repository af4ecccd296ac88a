import { dueOn, UNPAID } from '@curbloop/domain/billing/ledger';

import { conflict, t } from '#platform';

import {
  actorName,
  announce,
  lockCustomers,
  lockInvoice,
} from '../customers.js';
import { potsOf } from '../ledger/balances.js';
import { Invoice, PaymentAttempt } from '../models.js';
import { INVOICE, notifyOfInvoices } from '../notices.js';
import { draftAttempt, nextChargeKeys } from './attempts.js';
import { cardOf, cardsOf } from './cards.js';
import { settleCharges } from './charge-outcomes.js';
import { recordDecline } from './declines.js';
import { carryOut } from './processor.js';
import {
  isBelowMinimum,
  payFromBalances,
  requireSettleable,
} from './settle.js';

/** Each locked customer with their card, and their unpaid invoices in order. */
async function accountsOf(ctx, customers) {
  const ids = customers.map(({ id }) => id);

  const cards = await cardsOf(ctx, ids);
  const pots = await potsOf(ctx, ids);
  const keys = await nextChargeKeys(ctx, ids);
  const unpaid = await Invoice.of(ctx).findAll({
    where: { customerId: ids, status: UNPAID },
    order: ['number'],
  });

  return customers.map((customer) => ({
    customer,
    card: cards.get(customer.id),
    key: keys.get(customer.id),
    hasBalance: pots.get(customer.id).length > 0,
    unpaid: unpaid.filter(({ customerId }) => customerId === customer.id),
  }));
}

async function leaveUncharged(ctx, { customer, invoice }, card) {
  await invoice.update({ chargeAt: null, queuedAt: null, outages: 0 });

  if (invoice.status === 'failed') {
    // Taking the card away is no way out of the retries.
    await recordDecline(ctx, { customer, invoice }, invoice.declineReason);
  } else if (!card) {
    await notifyOfInvoices(ctx, INVOICE, [
      { customer, invoice, cents: dueOn(invoice) },
    ]);
  }
}

/**
 * Drafts an attempt for what balances leave of an invoice, along with the small
 * remainders of others, unless there is nothing to send.
 */
async function planCharge(ctx, account, invoice, askedBy) {
  const { customer, card, key, hasBalance, unpaid } = account;

  if (hasBalance) await payFromBalances(ctx, { customer, invoice });

  if (dueOn(invoice) === 0) return null;

  const canRide = (other) =>
    dueOn(other) > 0 && isBelowMinimum(ctx, dueOn(other));

  const covered = unpaid.filter((each) => each === invoice || canRide(each));
  const cents = covered.reduce((total, each) => total + dueOn(each), 0);

  if (!card || isBelowMinimum(ctx, cents)) {
    await leaveUncharged(ctx, { customer, invoice }, card);

    return null;
  }

  const attempt = draftAttempt(ctx, invoice, {
    kind: 'charge',
    key,
    cents,
    customerRef: card.customerRef,
    actorName: askedBy,
  });

  return { attempt, covered };
}

async function savePlans(ctx, plans) {
  if (plans.length === 0) return [];

  const attempts = await PaymentAttempt.of(ctx).createMany(
    plans.map(({ attempt }) => attempt),
  );

  await ctx.sql(
    `UPDATE invoices
     SET pending_attempt_id = attempt_id, charge_at = NULL, queued_at = NULL
     FROM unnest($ids::uuid[], $attemptIds::uuid[]) AS covered (id, attempt_id)
     WHERE company_id = $companyId AND invoices.id = covered.id`,
    {
      ids: plans.flatMap(({ covered }) => covered.map(({ id }) => id)),
      attemptIds: plans.flatMap(({ attempt, covered }) =>
        covered.map(() => attempt.id),
      ),
    },
  );

  return attempts;
}

/** Plans a charge for the first of the invoices that turns out to need one. */
async function planNext(ctx, account, invoices, askedBy) {
  for (const invoice of invoices) {
    const plan = await planCharge(ctx, account, invoice, askedBy);

    if (plan) return [plan];

    await announce(ctx, [invoice.customerId]);
  }

  return [];
}

/**
 * Gives the attempts to carry out for some queued invoices of locked customers.
 * A customer has one charge under way at a time, since its outcome decides the
 * next one's key and amount. Their other invoices stay queued until it settles.
 */
async function beginCharges(ctx, customers, { invoiceIds, askedBy }) {
  const pendingIds = [];
  const plans = [];

  for (const account of await accountsOf(ctx, customers)) {
    const asked = account.unpaid.filter(({ id }) => invoiceIds.includes(id));
    const queued = asked.filter(({ queuedAt }) => queuedAt);

    if (account.unpaid.some(({ pendingAttemptId }) => pendingAttemptId)) {
      pendingIds.push(...asked.map(({ pendingAttemptId }) => pendingAttemptId));
    } else {
      plans.push(...(await planNext(ctx, account, queued, askedBy)));
    }
  }

  const pending = await PaymentAttempt.of(ctx).byIds(pendingIds);

  return [...pending.values(), ...(await savePlans(ctx, plans))];
}

/** Job: it begins only invoices that are still queued, so repeats are idle. */
export async function chargeQueued(ctx, { invoiceIds, askedBy }) {
  const invoices = await Invoice.of(ctx).findAll({
    where: { id: invoiceIds },
    attributes: ['customerId'],
    raw: true,
  });
  const customerIds = invoices.map(({ customerId }) => customerId);

  const attempts = await ctx.transaction(async () => {
    const customers = await lockCustomers(ctx, customerIds);

    return beginCharges(ctx, [...customers.values()], { invoiceIds, askedBy });
  });

  await carryOut(ctx, attempts, settleCharges);
}

async function requireChargeable(ctx, invoice) {
  requireSettleable(invoice);

  if (!(await cardOf(ctx, invoice.customerId))) {
    throw conflict('no_card', t('There is no card on file'));
  }
}

/** Tries the card while a person waits. An invoice that is paid stays so. */
export async function chargeNow(ctx, invoiceId) {
  const attempts = await ctx.transaction(async () => {
    const { customer, invoice } = await lockInvoice(ctx, invoiceId);

    if (invoice.status === 'paid') return [];

    if (!invoice.pendingAttemptId) {
      await requireChargeable(ctx, invoice);
      await invoice.update({ chargeAt: ctx.now(), queuedAt: ctx.now() });
    }

    return beginCharges(ctx, [customer], {
      invoiceIds: [invoice.id],
      askedBy: actorName(ctx),
    });
  });

  await carryOut(ctx, attempts, settleCharges);
}
