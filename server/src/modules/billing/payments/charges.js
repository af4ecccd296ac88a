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
import { cardOf, cardsOf } from './cards.js';
import { settleCharges } from './charge-outcomes.js';
import { recordDecline } from './declines.js';
import { carryOut, draftAttempt } from './processor.js';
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
  const unpaid = await Invoice.of(ctx).findAll({
    where: { customerId: ids, status: UNPAID },
    order: ['number'],
  });

  return customers.map((customer) => ({
    customer,
    card: cards.get(customer.id),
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
  const { customer, card, hasBalance, unpaid } = account;

  if (hasBalance) await payFromBalances(ctx, { customer, invoice });

  if (dueOn(invoice) === 0) return null;

  const canRide = (other) =>
    !other.pendingAttemptId &&
    dueOn(other) > 0 &&
    isBelowMinimum(ctx, dueOn(other));

  const covered = unpaid.filter((each) => each === invoice || canRide(each));
  const cents = covered.reduce((total, each) => total + dueOn(each), 0);

  if (!card || isBelowMinimum(ctx, cents)) {
    await leaveUncharged(ctx, { customer, invoice }, card);

    return null;
  }

  const attempt = draftAttempt(ctx, invoice, {
    kind: 'charge',
    cents,
    customerRef: card.customerRef,
    actorName: askedBy,
  });

  for (const each of covered) each.set({ pendingAttemptId: attempt.id });

  return { attempt, covered };
}

async function savePlans(ctx, plans) {
  if (plans.length === 0) return [];

  const covered = plans.flatMap((plan) => plan.covered);
  const attempts = await PaymentAttempt.of(ctx).createMany(
    plans.map(({ attempt }) => attempt),
  );

  await ctx.sql(
    `UPDATE invoices
     SET pending_attempt_id = attempt_id, charge_at = NULL, queued_at = NULL
     FROM unnest($ids::uuid[], $attemptIds::uuid[]) AS covered (id, attempt_id)
     WHERE company_id = $companyId AND invoices.id = covered.id`,
    {
      ids: covered.map(({ id }) => id),
      attemptIds: covered.map(({ pendingAttemptId }) => pendingAttemptId),
    },
  );

  return attempts;
}

/**
 * Gives the attempts to carry out for some invoices of locked customers: the
 * pending one where there is one, and otherwise a new one if `isDue(invoice)`.
 */
async function beginCharges(ctx, customers, { invoiceIds, askedBy, isDue }) {
  const accounts = await accountsOf(ctx, customers);
  const isAsked = ({ id }) => invoiceIds.includes(id);

  const pending = await PaymentAttempt.of(ctx).byIds(
    accounts
      .flatMap(({ unpaid }) => unpaid.filter(isAsked))
      .map(({ pendingAttemptId }) => pendingAttemptId),
  );

  const plans = [];

  for (const account of accounts) {
    for (const invoice of account.unpaid.filter(isAsked)) {
      if (invoice.pendingAttemptId || !isDue(invoice)) continue;

      const plan = await planCharge(ctx, account, invoice, askedBy);

      if (plan) plans.push(plan);
      else await announce(ctx, [invoice.customerId]);
    }
  }

  const begun = await savePlans(ctx, plans);

  return [
    ...[...pending.values()].map((attempt) => ({ attempt })),
    ...begun.map((attempt) => ({ attempt, isUnsent: true })),
  ];
}

/** Job: it begins only invoices that are still queued, so repeats are idle. */
export async function chargeQueued(ctx, { invoiceIds, askedBy }) {
  const invoices = await Invoice.of(ctx).findAll({
    where: { id: invoiceIds },
    attributes: ['customerId'],
    raw: true,
  });
  const customerIds = invoices.map(({ customerId }) => customerId);

  const tasks = await ctx.transaction(async () => {
    const customers = await lockCustomers(ctx, customerIds);

    return beginCharges(ctx, [...customers.values()], {
      invoiceIds,
      askedBy,
      isDue: ({ queuedAt }) => queuedAt !== null,
    });
  });

  await carryOut(ctx, tasks, settleCharges);
}

async function requireChargeable(ctx, invoice) {
  requireSettleable(invoice);

  if (!(await cardOf(ctx, invoice.customerId))) {
    throw conflict('no_card', t('There is no card on file'));
  }
}

/** Tries the card while a person waits. An invoice that is paid stays so. */
export async function chargeNow(ctx, invoiceId) {
  const tasks = await ctx.transaction(async () => {
    const { customer, invoice } = await lockInvoice(ctx, invoiceId);

    if (invoice.status === 'paid') return [];
    if (!invoice.pendingAttemptId) await requireChargeable(ctx, invoice);

    return beginCharges(ctx, [customer], {
      invoiceIds: [invoice.id],
      askedBy: actorName(ctx),
      isDue: () => true,
    });
  });

  await carryOut(ctx, tasks, settleCharges);
}
