/** What the Routes and Fleet Map screens read. */
import { MAX_STOPS } from '@curbloop/domain/routing/stops';
import { Op } from 'sequelize';

import { Job } from '../schedule/index.js';
import { loadDay } from './day.js';
import { Route, routeSettings } from './models.js';
import {
  presentOutline,
  presentRoutesWith,
  presentStop,
} from './presenters.js';
import { measureProgress, progressOf } from './progress.js';
import { IN_FULL, OUTLINE, stopsById } from './stops.js';

/** On a larger day, a screen gets outlines and asks for the stops that it shows. */
const MOST_IN_FULL = 3 * MAX_STOPS;

async function detailFor(ctx, date) {
  const where = { date, status: { [Op.ne]: 'cancelled' } };

  return (await Job.of(ctx).count({ where })) <= MOST_IN_FULL
    ? { columns: IN_FULL, present: presentStop }
    : { columns: OUTLINE, present: presentOutline };
}

/** A date as the office plans it: routes with their stops, and what is left. */
export async function readDay(ctx, date) {
  const { columns, present } = await detailFor(ctx, date);
  const day = await loadDay(ctx, date, { columns });
  const settings = await routeSettings.read(ctx);

  function stopsOf(itinerary) {
    const progress = measureProgress(ctx, itinerary, settings.startTime);

    return {
      finishAt: progress.finishAt,
      stops: itinerary.stops.map((stop) =>
        present(stop, progress.arrivals.get(stop.id)),
      ),
    };
  }

  return {
    date,
    depot: day.depot,
    isDepotSet: Boolean(ctx.company.depot),
    settings,
    routes: await presentRoutesWith(
      ctx,
      day.itineraries.map(({ route }) => route),
      (index) => stopsOf(day.itineraries[index]),
    ),
    unrouted: day.unrouted.map((stop) => present(stop)),
    team: day.team.map((member) => ({
      id: member.id,
      name: member.name,
      role: member.role,
      truckName: member.truckName,
      isDriving: day.crew.includes(member),
    })),
  };
}

export async function readStops(ctx, jobIds) {
  const stops = await stopsById(ctx, jobIds);
  const routes = await Route.of(ctx).byIds(
    stops.flatMap((stop) => stop.routeId ?? []),
  );
  const progress = await progressOf(ctx, [...routes.values()]);

  return stops.map((stop) =>
    presentStop(stop, progress.get(stop.routeId)?.arrivals.get(stop.id)),
  );
}
