import { lineOf, linesTotalling } from '@curbloop/domain/billing/bills';
import { OFFICE } from '@curbloop/domain/roles';

import { alertUsers } from '../../notifications/index.js';
import { Subscription } from '../../schedule/index.js';
import {
  announce,
  lockCustomer,
  lockCustomers,
  lockInvoice,
} from '../customers.js';
import { Invoice } from '../models.js';
import { draftInvoices, issueInvoices } from './issue.js';
import { withdraw } from './void.js';

const visitKey = (job) => `visit:${job.id}`;

/** A visit that is booked again can be skipped again, on another day. */
const skipKey = (job) => `skip:${job.id}:${job.date}`;

const billFor = (job) => ({
  customerId: job.customerId,
  zoneId: job.zoneId,
  jobId: job.id,
  serviceDate: job.date,
});

async function withdrawAll(ctx, where) {
  for (const { id } of await Invoice.of(ctx).findAll({ where })) {
    await withdraw(ctx, await lockInvoice(ctx, id));
  }
}

async function linesOf(ctx, job) {
  if (job.kind !== 'regular') {
    return [lineOf('extra_visit', null, job.amountCents)];
  }

  const terms = await Subscription.of(ctx).find(job.subscriptionId);

  return linesTotalling(job.amountCents, terms, [{ count: job.binCount }]);
}

async function holdForOffice(ctx, bill) {
  const customers = await lockCustomers(ctx, [bill.customerId]);
  const [draft] = await draftInvoices(ctx, customers, [bill]);

  if (!draft) return;

  const { name } = customers.get(bill.customerId);

  await announce(ctx, []);
  await alertUsers(
    ctx,
    { roles: OFFICE },
    {
      kind: 'invoice',
      about: [bill.customerId],
      title: ({ t }) => t('A cancelled visit to {{name}} was done', { name }),
      body: ({ t }) => t('Its invoice is a draft. Send it or discard it.'),
      path: `/invoices/${draft.id}`,
    },
  );
}

export async function billVisit(ctx, { job, wasCancelled }) {
  // A visit that was paid for before it was reopened is paid for still.
  const [reopened] = await Invoice.of(ctx).update(
    { jobReopened: false },
    { where: { jobId: job.id, jobReopened: true } },
  );

  if (reopened?.status === 'refunded')
    await reopened.update({ sourceKey: null });
  if (job.amountCents === 0) return;

  const bill = {
    ...billFor(job),
    kind: 'visit',
    sourceKey: visitKey(job),
    lines: await linesOf(ctx, job),
  };

  if (wasCancelled) await holdForOffice(ctx, bill);
  else await issueInvoices(ctx, [bill]);
}

export async function billSkip(ctx, { job, feeCents }) {
  await withdrawAll(ctx, { jobId: job.id, jobReopened: true });

  if (!feeCents) return;

  await issueInvoices(ctx, [
    {
      ...billFor(job),
      kind: 'skip_fee',
      sourceKey: skipKey(job),
      lines: [lineOf('skip_fee', job.skipReason, feeCents)],
    },
  ]);
}

/**
 * An unpaid invoice goes at once. A paid one waits to see whether the visit is
 * done after all, which spares the customer a refund and a second charge.
 */
export async function reconsiderVisit(ctx, { job }) {
  await withdrawAll(ctx, { sourceKey: skipKey(job) });

  const customer = await lockCustomer(ctx, job.customerId);
  const invoice = await Invoice.of(ctx).findOne({
    where: { sourceKey: visitKey(job) },
  });

  if (!invoice) return;
  if (invoice.status !== 'paid') return withdraw(ctx, { customer, invoice });

  await invoice.update({ jobReopened: true });
  await announce(ctx, [customer.id]);
}

export const refundCancelledVisits = (ctx, { cancellations }) =>
  withdrawAll(ctx, {
    jobId: cancellations.map(({ job }) => job.id),
    jobReopened: true,
  });
