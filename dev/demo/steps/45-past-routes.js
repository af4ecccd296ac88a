import { addDays } from '@curbloop/domain/dates';
import {
  DEFAULT_START_TIME,
  estimateArrivals,
} from '@curbloop/domain/routing/estimates';
import { centreOf } from '@curbloop/domain/routing/stops';

import { planRoutes } from '../plan-routes.js';
import { homesByPostcode } from '../street-grid.js';
import { timeOn } from '../times.js';

const DAYS_WITH_ROUTES = 7;

export async function seed({ ctx, size }) {
  const homes = homesByPostcode(size).get('30318');

  await ctx.company.update({
    depot: {
      address: ctx.company.postalAddress,
      ...centreOf(homes),
      pinSource: 'manual',
    },
  });
}

/** Has a route's visits finished by its own driver, in its own order. */
function recordDrive(ctx, itinerary) {
  const { date, driverId } = itinerary.route;
  const leftAt = timeOn(date, DEFAULT_START_TIME);
  const { arrivals } = estimateArrivals(itinerary, leftAt);

  return ctx.sql(
    `UPDATE jobs SET completed_by = $driverId, edited_at = arrival.at,
       completed_at = CASE status WHEN 'done' THEN arrival.at END
     FROM unnest($ids::uuid[], $times::timestamptz[]) AS arrival (id, at)
     WHERE company_id = $companyId AND jobs.id = arrival.id
       AND status IN ('done', 'skipped')`,
    { driverId, ids: [...arrivals.keys()], times: [...arrivals.values()] },
  );
}

export async function catchUp({ ctx, since, today }) {
  for (let back = DAYS_WITH_ROUTES; back > 0; back--) {
    const date = addDays(today, -back);
    const publishedAt = timeOn(date, '07:00');

    for (const itinerary of await planRoutes(ctx, date, { publishedAt })) {
      await recordDrive(ctx, itinerary);
    }
  }

  await ctx.sql(
    `UPDATE routes SET published_at = coalesce(published_at, created_at),
       needs_reoptimize = false,
       status = CASE WHEN EXISTS (
         SELECT FROM jobs WHERE route_id = routes.id AND status = 'scheduled'
       ) THEN 'in_progress' ELSE 'done' END
     WHERE company_id = $companyId AND date >= $since AND date < $today`,
    { since, today },
  );
}
