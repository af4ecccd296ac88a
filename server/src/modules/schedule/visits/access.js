import { isOffice } from '@curbloop/domain/roles';
import { isOpen, OPEN_STATUSES } from '@curbloop/domain/schedule/jobs';

import {
  callerFormat,
  conflict,
  fieldError,
  notFound,
  refused,
  t,
} from '#platform';

import { cutoffDate, requireOpenDay } from '../calendar/service-days.js';
import { Job } from '../models.js';
import { lockSubscriptions } from '../subscriptions/find.js';

function maySee({ actor }, job, drivers) {
  if (!actor || isOffice(actor.role)) return true;

  return actor.role === 'customer'
    ? actor.customerId === job.customerId
    : drivers.includes(actor.memberId);
}

export async function loadJob(ctx, id) {
  const job = await Job.of(ctx).find(id);

  if (!maySee(ctx, job, [job.driverId])) throw notFound();

  return job;
}

// Billing goes on to lock a returning customer's old plans too.
const lockPlansOf = (ctx, customerId) =>
  lockSubscriptions(ctx, { customerId }, { attributes: ['id'], raw: true });

/** A driver who once had the stop may still send what they did offline. */
export async function lockJob(ctx, id) {
  const job = await Job.of(ctx).find(id);

  if (!maySee(ctx, job, [job.driverId, ...job.pastDriverIds])) throw notFound();

  await lockPlansOf(ctx, job.customerId);

  return job.reload();
}

/** The jobs that match once nobody else can change them, in date order. */
export async function lockJobs(ctx, where) {
  const found = await Job.of(ctx).findAll({
    attributes: ['customerId'],
    where,
    raw: true,
  });

  await lockPlansOf(ctx, [...new Set(found.map((job) => job.customerId))]);

  return Job.of(ctx).findAll({ where, order: ['date', 'id'], raw: true });
}

export function requireOpen(job) {
  if (!isOpen(job)) {
    throw conflict('not_open', t('This visit is no longer scheduled'));
  }
}

/** Only the office changes a visit from 6 pm on the day before it. */
export function requireBeforeCutoff(ctx, date) {
  if (ctx.actor.role !== 'customer' || date >= cutoffDate(ctx)) return;

  const format = callerFormat(ctx);

  throw refused(
    'past_cutoff',
    t(
      'Changes for {{date}} closed at 6 pm the day before. Send us a message and we will help.',
      { date: format.date(date) },
    ),
  );
}

export async function requireFreeDay(ctx, { customerId, zoneId, date }) {
  await requireOpenDay(ctx, date, [zoneId]);

  const where = { customerId, date, status: OPEN_STATUSES };

  if ((await Job.of(ctx).count({ where })) > 0) {
    throw fieldError('date', 'day_taken', t('That day already has a visit'));
  }
}
