/** What the Routes and Fleet Map screens read. */
import { toColumns } from '@curbloop/domain/routing/columns';
import { MAX_STOPS } from '@curbloop/domain/routing/stops';

import { loadDay } from './day.js';
import { Route, routeSettings } from './models.js';
import { presentRoutesWith, presentStop } from './presenters.js';
import { progressMeter, progressOf } from './progress.js';
import { stopsById } from './stops.js';

// A larger day gives only these fields of its stops, as columns. A screen then
// asks for the rest of those that it shows.
const MOST_IN_FULL = 3 * MAX_STOPS;
const OUTLINED = ['id', 'streetLine', 'lat', 'lng', 'pinSource', 'status'];

async function isLarge(ctx, date) {
  const beyond = await ctx.sql(
    `SELECT 1 FROM jobs
     WHERE company_id = $companyId AND date = $date AND status <> 'cancelled'
     OFFSET ${MOST_IN_FULL} LIMIT 1`,
    { date },
  );

  return beyond.length > 0;
}

/** A date as the office plans it: routes with their stops, and what is left. */
export async function readDay(ctx, date) {
  const isOutline = await isLarge(ctx, date);
  const day = await loadDay(ctx, date, { isOutline });
  const settings = await routeSettings.read(ctx);
  const measure = progressMeter(ctx, settings.startTime);

  const presentStops = (stops, arrivals) =>
    isOutline
      ? toColumns(stops, OUTLINED)
      : stops.map((stop) => presentStop(stop, arrivals?.get(stop.id)));

  function progressOn(itinerary) {
    const { finishAt, arrivals } = measure(itinerary);

    return { finishAt, stops: presentStops(itinerary.stops, arrivals) };
  }

  return {
    date,
    isOutline,
    depot: day.depot,
    isDepotSet: Boolean(ctx.company.depot),
    settings,
    routes: await presentRoutesWith(
      ctx,
      day.itineraries.map(({ route }) => route),
      (index) => progressOn(day.itineraries[index]),
    ),
    unrouted: presentStops(day.unrouted),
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
