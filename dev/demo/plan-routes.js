import { assignStops } from '@curbloop/domain/routing/assign/assign-stops';
import { estimateRoute } from '@curbloop/domain/routing/estimates';
import { orderStops } from '@curbloop/domain/routing/order';
import { idsOf } from '@curbloop/domain/routing/stops';
import { activeMembers } from '@curbloop/server/modules/accounts';
import { Route } from '@curbloop/server/modules/routing';
import { Job, placeJobs } from '@curbloop/server/modules/schedule';

import { markPlanned } from '../../server/src/modules/routing/crew.js';
import { stopsById } from '../../server/src/modules/routing/stops.js';

/**
 * Gives a day that has no routes the ones that it would have had that morning,
 * and tells nobody. `fields` go on each route. Gives `{route, depot, stops}`s.
 */
export async function planRoutes(ctx, date, fields) {
  if (await Route.of(ctx).findOne({ where: { date } })) return [];

  const { depot } = ctx.company;
  const drivers = await activeMembers(ctx, { role: 'driver' });
  const jobs = await Job.of(ctx).findAll({
    attributes: ['id'],
    where: { date, status: ['scheduled', 'done', 'skipped'] },
  });
  const visits = await stopsById(ctx, idsOf(jobs));

  const { routes } = assignStops({
    depot,
    trucks: drivers.map(({ id }) => ({ driverId: id, stops: [] })),
    stops: visits.map((stop) => ({ ...stop, status: 'scheduled' })),
  });
  const itineraries = [];

  for (const [index, driver] of drivers.entries()) {
    const stops = orderStops({ depot, stops: routes[index] });

    if (stops.length === 0) continue;

    const route = await Route.of(ctx).create({
      date,
      driverId: driver.id,
      truckName: driver.truckName ?? `Truck ${index + 1}`,
      orderedBy: 'optimizer',
      ...estimateRoute({ depot, stops }),
      ...fields,
    });

    await placeJobs(
      ctx,
      stops.map((stop, position) => ({
        jobId: stop.id,
        routeId: route.id,
        sequence: position + 1,
        driverId: route.publishedAt ? driver.id : null,
      })),
    );

    itineraries.push({ route, depot, stops });
  }

  await markPlanned(ctx, date);

  return itineraries;
}
