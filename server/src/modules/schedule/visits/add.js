/** Putting a visit on the calendar by hand: a new one, or one that had left it. */
import { msg } from '@curbloop/domain/language';
import { countBins } from '@curbloop/domain/plans';
import { dueDate } from '@curbloop/domain/schedule/cadence';
import {
  isOpen,
  OPEN_STATUSES,
  stoppedCause,
} from '@curbloop/domain/schedule/jobs';
import { extraVisitPrice } from '@curbloop/domain/schedule/prices';

import { conflict, fieldError, forbidden, t } from '#platform';

import { Customer } from '../../customers/index.js';
import { loadCalendars, requireOpenDay } from '../calendar/service-days.js';
import { Job, Subscription } from '../models.js';
import { hold, subscriptionsOf } from '../subscriptions/find.js';
import { settleAfter } from '../subscriptions/settle.js';
import { requireBeforeCutoff } from './access.js';
import { recordForJobs } from './history.js';

async function requireFreeDay(ctx, { customerId, zoneId, date }) {
  await requireOpenDay(ctx, date, [zoneId]);

  const where = { customerId, date, status: OPEN_STATUSES };

  if ((await Job.of(ctx).count({ where })) > 0) {
    throw fieldError('date', 'day_taken', t('That day already has a visit'));
  }
}

function priceOfExtra(ctx, subscription, { kind, amountCents }) {
  if (kind === 'reclean') return 0;

  const usual = extraVisitPrice(subscription);

  if ((amountCents ?? usual) !== usual && ctx.actor.role !== 'owner') {
    throw forbidden(t('Only the owner can set a price'));
  }

  return amountCents ?? usual;
}

export async function addExtraVisit(ctx, customer, input) {
  const { id: customerId, zoneId } = customer;
  const subscription = (await subscriptionsOf(ctx, [customerId])).get(
    customerId,
  );

  if (!subscription || customer.erasedAt) {
    throw conflict('no_plan', t('Start a plan for this customer first'));
  }

  const visit = { customerId, zoneId, date: input.date, kind: input.kind };

  await hold(ctx, subscription);
  await requireFreeDay(ctx, visit);

  const job = await Job.of(ctx).create({
    ...visit,
    subscriptionId: subscription.id,
    datedByHand: true,
    binCount: countBins(customer.bins),
    amountCents: priceOfExtra(ctx, subscription, input),
  });

  await recordForJobs(
    ctx,
    [job],
    job.kind === 'reclean'
      ? msg('Added a free re-clean on {{date}}')
      : msg('Added an extra visit on {{date}}'),
  );
  await ctx.emit('jobs.created', { jobs: [job] });
  await settleAfter(ctx, [job]);

  return job;
}

/** The day that a cancelled visit returns to. The zone's may have changed since. */
async function dayToRestore(ctx, job) {
  const subscription = await Subscription.of(ctx).find(job.subscriptionId);
  const { zoneId } = await Customer.of(ctx).find(job.customerId);

  if (stoppedCause(subscription, job.date)) {
    throw conflict('plan_stopped', t('The plan is not running on that day'));
  }

  if (job.date < ctx.today()) return {};

  const calendar = (await loadCalendars(ctx))(zoneId, job.date);
  const followsZone = !job.datedByHand && subscription.frequency !== 'one_time';
  const usual =
    followsZone &&
    calendar.serve(dueDate(subscription, job.madeFor, calendar.weekday));
  const day = usual || { date: job.date };

  requireBeforeCutoff(ctx, day.date);

  await requireFreeDay(ctx, {
    customerId: job.customerId,
    zoneId,
    date: day.date,
  });

  return day;
}

/** The office reopens any visit, and a customer one that they asked to skip. */
export async function reopenJob(ctx, job) {
  if (isOpen(job)) return;

  if (ctx.actor.role === 'customer' && job.cancelCause !== 'customer') {
    throw conflict(
      'not_yours_to_reopen',
      t('Only the office can reopen this visit'),
    );
  }

  requireBeforeCutoff(ctx, job.date);

  const day = job.status === 'cancelled' && (await dayToRestore(ctx, job));

  if (job.status === 'done' && job.isFirst) {
    await Subscription.of(ctx).update(
      { awaitsFirstVisit: true },
      { where: { id: job.subscriptionId } },
    );
  }

  await job.update({
    ...day,
    status: 'scheduled',
    cancelCause: null,
    skipReason: null,
    skipNote: null,
    skipFeeCents: 0,
    startedAt: null,
    completedAt: null,
    completedBy: null,
    editedAt: ctx.now(),
    ...(job.status === 'done' && { reopenedAt: ctx.now() }),
  });

  await recordForJobs(ctx, [job], msg('Reopened the visit on {{date}}'));
  await ctx.emit('job.reopened', { job });
  await settleAfter(ctx, [job]);
}
