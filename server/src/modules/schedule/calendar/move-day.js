import { OPEN_STATUSES } from '@curbloop/domain/schedule/jobs';

import { DayMove, Job } from '../models.js';
import { tellOfMoves } from '../tell-customers.js';
import { lockJobs } from '../visits/access.js';
import { moveMany, respectStoppedPlans } from '../visits/move-many.js';
import { previewChanges } from './preview.js';
import { lockCalendar, requireOpenDay } from './service-days.js';

const stopsLeft = ({ date, zoneIds }) => ({
  date,
  status: OPEN_STATUSES,
  ...(zoneIds && { zoneId: zoneIds }),
});

async function movesOf(ctx, jobs, toDate) {
  await requireOpenDay(
    ctx,
    toDate,
    jobs.map((job) => job.zoneId),
    'toDate',
  );

  return jobs.map((job) => ({ job, date: toDate }));
}

export async function previewDayMove(ctx, input) {
  const where = stopsLeft(input);
  const jobs = await Job.of(ctx).findAll({ where, order: ['id'], raw: true });
  const moves = await movesOf(ctx, jobs, input.toDate);

  return previewChanges(ctx, await respectStoppedPlans(ctx, moves));
}

/** Moves what is left of a day. Later visits keep their dates. */
export async function moveDay(ctx, input) {
  await lockCalendar(ctx);

  const jobs = await lockJobs(ctx, stopsLeft(input));

  if (jobs.length > 0 && input.date > ctx.today()) {
    const zoneIds = [...new Set(jobs.map((job) => job.zoneId))];

    await DayMove.of(ctx).create({ ...input, zoneIds });
  }

  const moves = await moveMany(ctx, await movesOf(ctx, jobs, input.toDate));

  await tellOfMoves(ctx, moves, () => input.reason);

  return { date: input.date, toDate: input.toDate, visitCount: moves.length };
}
