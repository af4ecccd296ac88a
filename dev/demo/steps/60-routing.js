import { addDays } from '@curbloop/domain/dates';
import { moveStops, sendStopToEnd } from '@curbloop/server/modules/routing';

import { planRoutes } from '../plan-routes.js';
import { timeOn } from '../times.js';

/** Today is published. Tomorrow is drafted, with a change left to optimize. */
export async function catchUp({ ctx, today }) {
  await planRoutes(ctx, today);

  const publishedAt = timeOn(addDays(today, -1), '18:30');

  await ctx.sql(
    `WITH published AS (
       UPDATE routes SET status = 'published', published_at = $publishedAt
       WHERE company_id = $companyId AND date = $today AND status = 'draft'
       RETURNING id, driver_id
     )
     UPDATE jobs SET driver_id = published.driver_id
     FROM published WHERE jobs.route_id = published.id`,
    { today, publishedAt },
  );

  const [, from, to] = await planRoutes(ctx, addDays(today, 1));

  if (!to) return;

  const { id } = from.stops[Math.floor(from.stops.length / 2)];

  await moveStops(ctx, [id], to.route.id);
  await sendStopToEnd(ctx, { id, routeId: to.route.id });
}
