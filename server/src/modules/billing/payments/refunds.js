import { sumCents } from '@curbloop/domain/billing/bills';
import {
  BY_HAND,
  splitRefund,
  standingPayments,
} from '@curbloop/domain/billing/ledger';
import { OWNER } from '@curbloop/domain/roles';

import { callerFormat, conflict, fieldError, refused, t } from '#platform';

import { alertUsers } from '../../notifications/index.js';
import { announce, lockInvoice } from '../customers.js';
import { entriesOf, post, returnOf } from '../ledger/entries.js';
import { Invoice, LedgerEntry, PaymentAttempt } from '../models.js';
import { notifyOfInvoices, REFUND } from '../notices.js';
import { carryOut, createAttempt } from './processor.js';

const pendingRefunds = (ctx, invoiceId) =>
  PaymentAttempt.of(ctx).findAll({
    where: { invoiceId, kind: 'refund', status: 'pending' },
  });

/** The parts of an invoice's payments that can still be given back. */
export const returnableParts = async (ctx, invoice) =>
  standingPayments(
    await entriesOf(ctx, invoice),
    await pendingRefunds(ctx, invoice.id),
  );

async function recordRefunds(ctx, { customer, invoice }, refunds) {
  if (refunds.length === 0) return;

  const [{ id: key }] = await post(ctx, invoice, refunds);

  if (invoice.refundedCents === invoice.amountCents) {
    invoice.set({ status: 'refunded' });
  }

  await invoice.save();
  await notifyOfInvoices(ctx, REFUND, [
    { customer, invoice, key, cents: sumCents(refunds) },
  ]);
}

/**
 * Gives parts of payments back. Those made by card become attempts, which it
 * gives. `keepsCash` turns cash and checks, which nobody is handing back, into
 * credit.
 */
export async function beginRefund(ctx, locked, parts, options) {
  const { note, requestKey, keepsCash } = options;
  const isByCard = ({ payment }) => payment.source === 'card';

  const atOnce = parts
    .filter((part) => !isByCard(part))
    .map((part, index) => ({
      ...returnOf('refund', part),
      ...(keepsCash &&
        BY_HAND.includes(part.payment.source) && { target: 'credit' }),
      note,
      key: index === 0 ? requestKey : null,
    }));

  await recordRefunds(ctx, locked, atOnce);

  const attempts = [];

  for (const { payment, cents } of parts.filter(isByCard)) {
    attempts.push(
      await createAttempt(ctx, locked.invoice, {
        kind: 'refund',
        cents,
        paymentId: payment.id,
        paymentRef: payment.reference,
        note,
        requestKey,
      }),
    );
  }

  return attempts;
}

const alertOfRefusal = (ctx, { customer, attempt, result }) =>
  alertUsers(
    ctx,
    { roles: OWNER },
    {
      kind: 'payment_failed',
      about: [customer.id],
      title: (reader) =>
        reader.t('A refund of {{amount}} to {{name}} was refused', {
          amount: reader.format.money(attempt.cents),
          name: customer.name,
        }),
      body: result.reason,
      path: `/invoices/${attempt.invoiceId}`,
    },
  );

async function settleRefund(ctx, { customer, attempt, result }) {
  if (result.status !== 'succeeded') {
    return alertOfRefusal(ctx, { customer, attempt, result });
  }

  const invoice = await Invoice.of(ctx).find(attempt.invoiceId);
  const payment = await LedgerEntry.of(ctx).find(attempt.paymentId);

  await recordRefunds(ctx, { customer, invoice }, [
    {
      ...returnOf('refund', { payment, cents: attempt.cents }),
      reference: result.refundRef,
      note: attempt.note,
      actorName: attempt.actorName,
    },
  ]);
}

async function settleRefunds(ctx, outcomes) {
  for (const outcome of outcomes) await settleRefund(ctx, outcome);
}

/** Job: sends or decides some invoices' unfinished refunds. */
export async function finishRefunds(ctx, { invoiceIds }) {
  for (const attempt of await pendingRefunds(ctx, invoiceIds)) {
    await carryOut(ctx, [{ attempt }], settleRefunds);
  }
}

/** A request that died after its commit comes again with no saved answer. */
async function wasRequested(ctx, invoice, requestKey) {
  if (!requestKey) return false;

  const count = (table, where) =>
    table.of(ctx).count({ where: { invoiceId: invoice.id, ...where } });

  const status = ['pending', 'succeeded'];

  return (
    (await count(LedgerEntry, { key: requestKey })) > 0 ||
    (await count(PaymentAttempt, { requestKey, status })) > 0
  );
}

async function chooseParts(ctx, invoice, cents) {
  if (invoice.status !== 'paid') {
    throw conflict('not_paid', t('Only a paid invoice can be refunded'));
  }

  const standing = await returnableParts(ctx, invoice);
  const parts = splitRefund(standing, cents);

  if (cents > sumCents(standing)) {
    const amount = callerFormat(ctx).money(sumCents(standing));

    throw fieldError(
      'cents',
      'too_much',
      t('Only {{amount}} is left to refund', { amount }),
    );
  }

  if (!ctx.billing && parts.some(({ payment }) => payment.source === 'card')) {
    throw conflict('not_connected', t("Card payments aren't connected"));
  }

  return parts;
}

/** Refunds while a person waits. It is refused only where nothing moved. */
export async function refundNow(ctx, invoiceId, { cents, reason, requestKey }) {
  const attempts = await ctx.transaction(async () => {
    const locked = await lockInvoice(ctx, invoiceId);

    if (await wasRequested(ctx, locked.invoice, requestKey)) return [];

    const parts = await chooseParts(ctx, locked.invoice, cents);

    await announce(ctx, [locked.customer.id]);

    return beginRefund(ctx, locked, parts, { note: reason, requestKey });
  });

  for (const attempt of attempts) {
    await carryOut(ctx, [{ attempt, isUnsent: true }], settleRefunds);
    await attempt.reload();
  }

  const declined = attempts.filter(({ status }) => status === 'declined');

  if (sumCents(declined) === cents) {
    throw refused(
      'refund_declined',
      t('The payment service refused the refund. {{reason}}', {
        reason: declined[0].reason,
      }),
    );
  }
}
