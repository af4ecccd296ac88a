/** What the Routes and Fleet Map screens read. */
import { toColumns } from '@curbloop/domain/routing/columns';
import { MAX_STOPS } from '@curbloop/domain/routing/stops';
import chunk from 'lodash/chunk.js';

import { crewOn } from './crew.js';
import { findRoutes, itinerariesOf } from './itineraries.js';
import { Route, routeSettings } from './models.js';
import { presentRoutesWith, presentStop } from './presenters.js';
import { progressMeter, progressOf } from './progress.js';
import { countStopsOn, depotsOn, stopsById, unroutedStops } from './stops.js';

// A larger day gives only these fields of its stops, as columns. A screen then
// asks for the rest of those that it shows.
const MOST_IN_FULL = 3 * MAX_STOPS;
const OUTLINED = ['id', 'streetLine', 'lat', 'lng', 'pinSource', 'status'];

const ROUTES_PER_PAGE = 10;
const UNROUTED_PER_PAGE = 1200;

async function loadPage(ctx, date, page) {
  const counts = await countStopsOn(ctx, date);
  const isOutline = counts.routed + counts.unrouted > MOST_IN_FULL;
  const routePages = chunk(
    await findRoutes(ctx, { date }, { raw: true }),
    ROUTES_PER_PAGE,
  );
  const offset = (page - 1) * UNROUTED_PER_PAGE;

  return {
    isOutline,
    pageCount: Math.max(
      1,
      routePages.length,
      Math.ceil(counts.unrouted / UNROUTED_PER_PAGE),
    ),
    itineraries: await itinerariesOf(ctx, routePages[page - 1] ?? [], {
      isOutline,
    }),
    unrouted:
      offset < counts.unrouted
        ? await unroutedStops(ctx, date, {
            isOutline,
            offset,
            limit: UNROUTED_PER_PAGE,
          })
        : [],
  };
}

async function aboutDay(ctx, date) {
  const { team, crew } = await crewOn(ctx, date);

  return {
    depot: (await depotsOn(ctx, [date])).get(date) ?? null,
    isDepotSet: Boolean(ctx.company.depot),
    team: team.map((member) => ({
      id: member.id,
      name: member.name,
      role: member.role,
      truckName: member.truckName,
      isDriving: crew.includes(member),
    })),
  };
}

/** A date as the office plans it: routes with their stops, and what is left. */
export async function readDay(ctx, { date, page }) {
  const { isOutline, pageCount, itineraries, unrouted } = await loadPage(
    ctx,
    date,
    page,
  );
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
    pageCount,
    isOutline,
    settings,
    ...(page === 1 && (await aboutDay(ctx, date))),
    routes: await presentRoutesWith(
      ctx,
      itineraries.map(({ route }) => route),
      (index) => progressOn(itineraries[index]),
    ),
    unrouted: presentStops(unrouted),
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
