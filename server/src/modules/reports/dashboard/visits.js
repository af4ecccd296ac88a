import { addDays, instantAt } from '@curbloop/domain/dates';
import { rateOf } from '@curbloop/domain/figures';
import { OPEN_STATUSES } from '@curbloop/domain/schedule/jobs';

import { binsNotOutLabels } from '../../schedule/index.js';

const DAYS = 30;
const SECONDS_AN_HOUR = 3600;

const TODAY = `
  SELECT count(*) FILTER (WHERE status = 'done') AS done,
    count(*) FILTER (WHERE status = 'skipped') AS skipped,
    count(*) FILTER (WHERE status = ANY($open)) AS pending
  FROM jobs WHERE company_id = $companyId AND date = $today`;

// A run is one driver's day, timed from its first stop to its last. What the
// office completes from a desk says nothing of pace, so it is in no one's run.
const DONE = `
  SELECT coalesce(sum(stops), 0)::int AS done,
    coalesce(sum(bins), 0)::int AS "binsCleaned",
    (sum(stops - 1) FILTER (WHERE driver IS NOT NULL))::int AS "timedStops",
    extract(epoch FROM sum(span) FILTER (WHERE driver IS NOT NULL))::float
      AS seconds
  FROM (
    SELECT CASE WHEN completed_by = driver_id THEN driver_id END AS driver,
      count(*) AS stops, sum(bin_count) AS bins,
      max(completed_at) - min(completed_at) AS span
    FROM jobs
    WHERE company_id = $companyId AND status = 'done' AND date >= $from
    GROUP BY 1, date_bin('1 day', completed_at, $midnight::timestamptz)
  ) AS runs`;

const SKIPPED = `
  SELECT count(*) AS skipped,
    count(*) FILTER (WHERE skip_reason = ANY($reasons)) AS "binsNotOut"
  FROM jobs
  WHERE company_id = $companyId AND status = 'skipped' AND date >= $from`;

async function recentWork(ctx) {
  const from = addDays(ctx.today(), 1 - DAYS);
  const midnight = instantAt(from, '00:00', ctx.company.timeZone);

  const [{ done, binsCleaned, timedStops, seconds }] = await ctx.sql(DONE, {
    from,
    midnight,
  });
  const [{ skipped, binsNotOut }] = await ctx.sql(SKIPPED, {
    from,
    reasons: await binsNotOutLabels(ctx),
  });

  const hours = seconds / SECONDS_AN_HOUR;

  return {
    done,
    skipped,
    binsCleaned,
    binsNotOut,
    binsNotOutRate: rateOf(binsNotOut, done + skipped),
    // Two stops a minute apart are not a pace of 60 an hour.
    stopsPerHour: hours >= 1 ? timedStops / hours : null,
  };
}

export async function visitFigures(ctx) {
  const [jobsToday] = await ctx.sql(TODAY, {
    today: ctx.today(),
    open: OPEN_STATUSES,
  });

  return { jobsToday, work30d: await recentWork(ctx) };
}
