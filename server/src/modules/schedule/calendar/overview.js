import { OPEN_STATUSES } from '@curbloop/domain/schedule/jobs';
import { Op } from 'sequelize';

import { Closure, Job } from '../models.js';
import { presentClosure } from '../presenters.js';

export const overdueVisits = (ctx) => ({
  status: OPEN_STATUSES,
  date: { [Op.lt]: ctx.today() },
});

/** The days that have stops, with their counts by zone and by outcome. */
const countStops = (ctx, { fromDate, toDate }) =>
  ctx.sql(
    `SELECT date::text, sum(stops)::int AS stops, sum(done)::int AS done,
       sum(skipped)::int AS skipped,
       sum(stops - done - skipped)::int AS pending,
       json_agg(
         json_build_object('id', zone_id, 'name', name, 'stops', stops)
         ORDER BY stops DESC, name
       ) AS zones
     FROM (
       SELECT date, zone_id, sum(count) AS stops,
         sum(count * (status = 'done')::int) AS done,
         sum(count * (status = 'skipped')::int) AS skipped
       FROM (
         SELECT date, zone_id, status, count(*) FROM jobs
         WHERE company_id = $companyId AND date BETWEEN $fromDate AND $toDate
         GROUP BY date, zone_id, status
       ) AS outcomes
       WHERE status <> 'cancelled'
       GROUP BY date, zone_id
     ) AS counts
     LEFT JOIN zones ON zones.id = zone_id
     GROUP BY date ORDER BY date`,
    { fromDate, toDate },
  );

export async function calendarOverview(ctx, range) {
  const closures = await Closure.of(ctx).findAll({
    where: {
      fromDate: { [Op.lte]: range.toDate },
      toDate: { [Op.gte]: range.fromDate },
    },
    order: ['fromDate'],
  });

  return {
    days: await countStops(ctx, range),
    closures: closures.map(presentClosure),
    overdueCount: await Job.of(ctx).count({ where: overdueVisits(ctx) }),
  };
}
