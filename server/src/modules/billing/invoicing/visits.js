import { lineOf, linesTotalling } from '@curbloop/domain/billing/bills';
import { OFFICE } from '@curbloop/domain/roles';

import { alertUsers } from '../../notifications/index.js';
import { Subscription } from '../../schedule/index.js';
import { lockCustomer } from '../../customers/index.js';
import { announce, lockCustomers, lockInvoice } from '../customers.js';
import { Invoice } from '../models.js';
import { holdForOwner, waitsForOwner } from './early-visits.js';
import { draftInvoices, issueInvoices } from './issue.js';
import { withdraw } from './void.js';

const visitKey = (job) => `visit:${job.id}`;

const skipKey = (job) => `skip:${job.id}`;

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

const termsOf = (ctx, job) => Subscription.of(ctx).find(job.subscriptionId);

function linesOf(job, terms) {
  if (job.kind !== 'regular') {
    return [lineOf('extra_visit', null, job.amountCents)];
  }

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

async function issueUnlessEarly(ctx, charges) {
  const bills = [];

  for (const { job, terms, bill } of charges) {
    if (await waitsForOwner(ctx, job, terms)) await holdForOwner(ctx, bill);
    else bills.push(bill);
  }

  if (bills.length > 0) await issueInvoices(ctx, bills);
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

  const terms = await termsOf(ctx, job);
  const bill = {
    ...billFor(job),
    kind: 'visit',
    sourceKey: visitKey(job),
    lines: linesOf(job, terms),
  };

  if (wasCancelled) await holdForOffice(ctx, bill);
  else await issueUnlessEarly(ctx, [{ job, terms, bill }]);
}

const skipFeeFor = (job) => ({
  ...billFor(job),
  kind: 'skip_fee',
  sourceKey: skipKey(job),
  lines: [lineOf('skip_fee', job.skipReason, job.skipFeeCents)],
});

export async function billSkips(ctx, { skips }) {
  const jobs = skips.map(({ job }) => job);
  const charged = jobs.filter((job) => job.skipFeeCents > 0);
  const terms = await Subscription.of(ctx).byIds(
    charged.map((job) => job.subscriptionId),
  );

  await withdrawAll(ctx, {
    jobId: jobs.map(({ id }) => id),
    jobReopened: true,
  });
  await issueUnlessEarly(
    ctx,
    charged.map((job) => ({
      job,
      terms: terms.get(job.subscriptionId),
      bill: skipFeeFor(job),
    })),
  );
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
