import { nextRetry } from '@curbloop/domain/billing/dunning';
import { dueOn } from '@curbloop/domain/billing/ledger';
import { dateIn } from '@curbloop/domain/dates';
import { OFFICE } from '@curbloop/domain/roles';

import { alertUsers } from '../../notifications/index.js';
import {
  notifyOfInvoices,
  PAUSED_FOR_PAYMENT,
  PAYMENT_FAILED,
} from '../notices.js';
import { pauseForPayment, reviewStanding } from './standing.js';

async function giveUp(ctx, { customer, invoice }) {
  if (!(await pauseForPayment(ctx, customer.id))) return;

  const cents = dueOn(invoice);

  await notifyOfInvoices(ctx, PAUSED_FOR_PAYMENT, [
    { customer, invoice, cents },
  ]);

  await alertUsers(
    ctx,
    { roles: OFFICE },
    {
      kind: 'payment_failed',
      about: [customer.id],
      title: ({ t }) =>
        t('{{name}} is paused for payment', { name: customer.name }),
      body: ({ t, format }) =>
        t('The last retry of {{amount}} was declined.', {
          amount: format.money(cents),
        }),
      path: `/invoices/${invoice.id}`,
    },
  );
}

/**
 * Retries are dated from the first decline, so a try in between, by a person or
 * with a new card, moves none of them.
 */
export async function recordDecline(ctx, { customer, invoice }, reason) {
  const { timeZone } = ctx.company;

  const isFirst = invoice.status !== 'failed';
  const hadRetryLeft = invoice.retryAt !== null;
  const declinedAt = invoice.declinedAt ?? ctx.now();
  const retryAt = nextRetry(declinedAt, ctx.now(), timeZone);

  await invoice.update({
    status: 'failed',
    declinedAt,
    declineReason: reason ?? null,
    retryAt,
    outages: 0,
    // A card that was saved during this try has already asked for its own.
    chargeAt: invoice.chargeAt ?? retryAt,
  });

  if (hadRetryLeft && !retryAt) await giveUp(ctx, { customer, invoice });
  if (!isFirst) return;

  const values = ({ format }) => ({
    retryDate: format.date(dateIn(retryAt, timeZone)),
  });

  await reviewStanding(ctx, customer.id);
  await ctx.emit('invoice.failed', { invoice });
  await notifyOfInvoices(ctx, PAYMENT_FAILED, [
    { customer, invoice, cents: dueOn(invoice), values },
  ]);
}
