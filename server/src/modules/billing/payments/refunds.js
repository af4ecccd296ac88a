import { sumCents } from '@curbloop/domain/billing/bills';
import { BY_HAND, splitRefund } from '@curbloop/domain/billing/ledger';

import { callerFormat, conflict, fieldError, refused, t } from '#platform';

import { announce, lockInvoice } from '../customers.js';
import { returnOf } from '../ledger/entries.js';
import { pendingRefunds, returnableParts } from '../ledger/returnable.js';
import { LedgerEntry, PaymentAttempt } from '../models.js';
import { createRefundAttempt } from './attempts.js';
import { carryOut, requireProcessor } from './processor.js';
import { recordRefunds, settleRefunds } from './refund-outcomes.js';

const isByCard = ({ payment }) => payment.source === 'card';

/**
 * Gives parts of payments back. Those made by card become attempts, which it
 * gives. `keepsCash` turns cash and checks, which nobody is handing back, into
 * credit.
 */
export async function beginRefund(ctx, locked, parts, options) {
  const { note, requestKey, keepsCash } = options;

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

  for (const part of parts.filter(isByCard)) {
    const details = { note, requestKey };

    attempts.push(
      await createRefundAttempt(ctx, locked.invoice, part, details),
    );
  }

  return attempts;
}

/** Job: sends or decides some invoices' unfinished refunds. */
export async function finishRefunds(ctx, { invoiceIds }) {
  for (const attempt of await pendingRefunds(ctx, invoiceIds)) {
    await carryOut(ctx, [attempt], settleRefunds);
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

  if (parts.some(isByCard)) requireProcessor(ctx);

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
    await carryOut(ctx, [attempt], settleRefunds);
    await attempt.reload();
  }

  // A refusal from before a restore is no answer to this request.
  const declined = attempts.filter(
    ({ status, sends }) => status === 'declined' && sends > 0,
  );

  if (sumCents(declined) === cents) {
    throw refused(
      'refund_declined',
      t('The payment service refused the refund. {{reason}}', {
        reason: declined[0].reason,
      }),
    );
  }
}
