import { msg } from '@curbloop/domain/language';
import { dueDate } from '@curbloop/domain/schedule/cadence';
import { isOpen, stoppedCause } from '@curbloop/domain/schedule/jobs';

import { conflict, t } from '#platform';

import { Customer } from '../../customers/index.js';
import { loadCalendars, requireOpenDay } from '../calendar/service-days.js';
import { Subscription } from '../models.js';
import { settleAfter } from '../subscriptions/settle.js';
import { requireBeforeCutoff, requireFreeDay } from './access.js';
import { recordForJobs } from './history.js';
import { rescheduleJob } from './reschedule.js';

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

/** A visit that was done or cancelled in the meantime is refused. */
export async function rebookMissedJob(ctx, job, date) {
  await requireOpenDay(ctx, date, [job.zoneId]);

  if (job.status === 'skipped') await reopenJob(ctx, job);

  await rescheduleJob(ctx, job, date);
}
