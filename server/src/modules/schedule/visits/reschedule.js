import { RESCHEDULE_CHOICES } from '@curbloop/domain/schedule/calendar';
import { Op } from 'sequelize';

import { fieldError, t } from '#platform';

import {
  cutoffDate,
  loadCalendars,
  requireOpenDay,
  tomorrow,
} from '../calendar/service-days.js';
import { Job, Subscription } from '../models.js';
import { tellOfMoves } from '../tell-customers.js';
import { requireBeforeCutoff, requireOpen } from './access.js';
import { moveJobs } from './move.js';
import { moveMany } from './move-many.js';

/** A pause is not billed, so the plan's visits are not offered days inside it. */
async function earliestDayFor(ctx, { kind, subscriptionId }) {
  const { pausedUntil } = await Subscription.of(ctx).find(subscriptionId);
  const cutoff = cutoffDate(ctx);

  return kind === 'regular' && pausedUntil > cutoff ? pausedUntil : cutoff;
}

async function otherServiceDays(ctx, job) {
  const { zoneId, date } = job;
  const calendarOf = await loadCalendars(ctx);

  return calendarOf(zoneId, date)
    .serviceDays(await earliestDayFor(ctx, job), RESCHEDULE_CHOICES + 1)
    .filter((day) => day !== date)
    .slice(0, RESCHEDULE_CHOICES);
}

/** The days on offer, and the `bookedDates` on which a move would merge. */
export async function rescheduleOptions(ctx, job) {
  const booked = await Job.of(ctx).findAll({
    attributes: ['date'],
    where: {
      customerId: job.customerId,
      status: 'scheduled',
      id: { [Op.ne]: job.id },
      date: { [Op.gte]: ctx.today() },
    },
    order: ['date'],
  });

  return {
    dates: await otherServiceDays(ctx, job),
    bookedDates: booked.map(({ date }) => date),
    isPastCutoff: job.date < cutoffDate(ctx),
  };
}

export async function rescheduleJob(ctx, job, date) {
  requireOpen(job);
  requireBeforeCutoff(ctx, job.date);

  if (date === job.date) return;

  await requireOpenDay(ctx, date, [job.zoneId]);
  requireBeforeCutoff(ctx, date);

  if (
    ctx.actor.role === 'customer' &&
    !(await otherServiceDays(ctx, job)).includes(date)
  ) {
    throw fieldError(
      'date',
      'not_offered',
      t('Choose one of the days on offer'),
    );
  }

  await tellOfMoves(ctx, await moveJobs(ctx, [{ job, date }]));
}

/** To one date, or without one, each to its zone's next service day. */
export async function rebookJobs(ctx, jobs, date) {
  if (date)
    await requireOpenDay(
      ctx,
      date,
      jobs.map((job) => job.zoneId),
    );

  const calendarOf = await loadCalendars(ctx);
  const from = tomorrow(ctx);

  const moves = await moveMany(
    ctx,
    jobs.map((job) => ({
      job,
      date: date ?? calendarOf(job.zoneId, job.date).serviceDays(from, 1)[0],
    })),
  );

  await tellOfMoves(ctx, moves);

  return moves;
}
