import { addDays } from '@curbloop/domain/dates';
import { cadenceDates } from '@curbloop/domain/schedule/cadence';
import { closuresOverlap } from '@curbloop/domain/schedule/calendar';
import { Op } from 'sequelize';

import { conflict, fieldError, t } from '#platform';

import { Closure, Job } from '../models.js';
import { closureNotice, reopenedNotice } from '../notices.js';
import { tellCustomers, tellOfDelays, tellOfMoves } from '../tell-customers.js';
import { settle, settleAfter } from '../subscriptions/settle.js';
import { lockJobs } from '../visits/access.js';
import { withdrawJobs } from '../visits/cancel.js';
import { moveJobs } from '../visits/move.js';
import { moveMany } from '../visits/move-many.js';
import { previewChanges } from './preview.js';
import { lockCalendar, refuseIfPast } from './service-days.js';

async function requireRoom(ctx, closure) {
  refuseIfPast(ctx, closure.fromDate, 'fromDate');

  const closures = await Closure.of(ctx).findAll({ raw: true });
  const other = closures.find((each) => closuresOverlap(each, closure));

  if (other) {
    throw fieldError(
      'fromDate',
      'overlap',
      t('These days run into {{name}}', { name: other.name }),
    );
  }
}

const visitsIn = ({ fromDate, toDate, zoneIds }) => ({
  date: { [Op.between]: [fromDate, toDate] },
  status: 'scheduled',
  ...(zoneIds && { zoneId: zoneIds }),
});

const changesBy = (closure, jobs) =>
  jobs.map((job) => ({
    job,
    date: closure.kind === 'late' ? addDays(job.date, 1) : null,
    byHand: job.datedByHand,
    closureId: closure.id,
  }));

/** The subscriptions that are running in a closure's zones. */
const subscriptionsIn = (ctx, { zoneIds }) =>
  ctx.sql(
    `SELECT subscriptions.id, customer_id AS "customerId", frequency,
       counted_from::text AS "countedFrom"
     FROM subscriptions JOIN customers ON customers.id = customer_id
     WHERE subscriptions.company_id = $companyId AND next_visit IS NOT NULL
       AND ($zoneIds::uuid[] IS NULL OR zone_id = ANY($zoneIds))`,
    { zoneIds },
  );

/** Customers who would lose a visit, even one too far off to be booked yet. */
async function customersDropped(ctx, closure) {
  const { kind, fromDate, toDate } = closure;
  const running = kind === 'dropped' ? await subscriptionsIn(ctx, closure) : [];

  return running
    .filter((each) => cadenceDates(each, fromDate).next().value <= toDate)
    .map(({ customerId }) => customerId);
}

export async function previewClosure(ctx, input) {
  await requireRoom(ctx, input);

  const jobs = await Job.of(ctx).findAll({
    attributes: ['id', 'customerId', 'date'],
    where: visitsIn(input),
    order: ['date', 'id'],
    raw: true,
  });

  return previewChanges(
    ctx,
    changesBy(input, jobs),
    await customersDropped(ctx, input),
  );
}

async function runLate(ctx, closure, jobs) {
  const moves = await moveJobs(ctx, changesBy(closure, jobs));

  await tellOfDelays(
    ctx,
    moves.map(({ job }) => job),
  );
}

async function drop(ctx, closure, jobs) {
  const { name, fromDate, toDate } = closure;

  const customerIds = [
    ...jobs.map((job) => job.customerId),
    ...(await customersDropped(ctx, closure)),
  ];

  await withdrawJobs(ctx, jobs, 'closure');
  await settleAfter(ctx, jobs);

  const values = ({ format }) => ({
    closure: name,
    firstDay: format.date(fromDate, 'short'),
    lastDay: format.date(toDate, 'short'),
  });

  await tellCustomers(
    ctx,
    closureNotice,
    customerIds.map((customerId) => ({ customerId, values })),
  );
}

export async function addClosure(ctx, input) {
  await lockCalendar(ctx);
  await requireRoom(ctx, input);

  const closure = await Closure.of(ctx).create(input);
  const jobs = await lockJobs(ctx, visitsIn(closure));

  await (closure.kind === 'late' ? runLate : drop)(ctx, closure, jobs);
  await ctx.changed(['closures', 'calendar']);

  return closure;
}

async function runOnTime(ctx, closure) {
  const jobs = await lockJobs(ctx, {
    closureId: closure.id,
    status: 'scheduled',
    date: { [Op.gt]: ctx.today() },
  });

  const moves = await moveMany(
    ctx,
    jobs.map((job) => ({
      job,
      date: addDays(job.date, -1),
      byHand: job.datedByHand,
    })),
  );

  await tellOfMoves(ctx, moves);
}

async function reopen(ctx, closure, lastDay) {
  const running = await subscriptionsIn(ctx, closure);
  const returned = await settle(
    ctx,
    running.map(({ id }) => id),
  );

  await tellCustomers(
    ctx,
    reopenedNotice,
    [...returned.values()]
      .filter(({ date }) => date <= lastDay)
      .map(({ customerId, date }) => ({
        customerId,
        values: ({ format }) => ({ date: format.date(date) }),
      })),
  );
}

/** Puts the visits back. Days already missed stay on record, for billing. */
export async function removeClosure(ctx, id) {
  await lockCalendar(ctx);

  const closure = await Closure.of(ctx).find(id);
  const { fromDate, toDate } = closure;
  const today = ctx.today();

  if (toDate < today) throw conflict('over', t('This closure is already over'));

  if (fromDate < today) await closure.update({ toDate: addDays(today, -1) });
  else await closure.destroy();

  if (closure.kind === 'late') await runOnTime(ctx, closure);
  else await reopen(ctx, closure, toDate);

  await ctx.changed(['closures', 'calendar']);

  return closure;
}
