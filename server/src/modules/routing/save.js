import { estimateRoute } from '@curbloop/domain/routing/estimates';
import {
  idsOf,
  isFinished,
  isSettled,
  without,
} from '@curbloop/domain/routing/stops';
import pick from 'lodash/pick.js';

import { placeJobs } from '../schedule/index.js';
import { announce } from './announce.js';
import { hasChanged } from './itineraries.js';
import { Route } from './models.js';

function statusOf({ route, stops }) {
  if (!route.publishedAt) return 'draft';
  if (!stops.some(isSettled)) return 'published';

  return stops.every(isFinished) ? 'done' : 'in_progress';
}

/** Brings the route's own fields up to date, and says what happened to it. */
function revise(itinerary, isOptimized) {
  const { route, stops, saved } = itinerary;
  const added = without(stops, saved);
  const removed = without(saved, stops);
  const previousStatus = route.status;

  route.set({ ...estimateRoute(itinerary), status: statusOf(itinerary) });

  if (isOptimized) {
    route.set({ needsReoptimize: false, orderedBy: 'optimizer' });
  } else if (added.length + removed.length > 0) {
    route.set({ needsReoptimize: true });
  }

  return {
    route,
    added,
    removed,
    previousStatus,
    stopCount: stops.length,
    hasChanged: hasChanged(itinerary),
  };
}

function changedPlacements({ route, stops, saved }) {
  const before = new Map(saved.map((stop) => [stop.id, stop]));

  return stops.flatMap((stop, index) => {
    const placement = {
      routeId: route.id,
      sequence: index + 1,
      placedByHand: stop.placedByHand,
      driverId: route.publishedAt ? route.driverId : null,
    };
    const isSame = Object.entries(placement).every(
      ([field, value]) => before.get(stop.id)?.[field] === value,
    );

    return isSame ? [] : { jobId: stop.id, ...placement };
  });
}

function saveStops(ctx, itineraries) {
  const kept = itineraries.flatMap(({ stops }) => stops);
  const had = itineraries.flatMap(({ route, saved }) =>
    saved.filter((stop) => stop.routeId === route.id),
  );

  return placeJobs(ctx, [
    ...itineraries.flatMap(changedPlacements),
    ...without(had, kept).map((stop) => ({
      jobId: stop.id,
      routeId: null,
      sequence: null,
      placedByHand: false,
      driverId: null,
    })),
  ]);
}

const saveRoutes = (ctx, routes) =>
  Route.of(ctx).updateEach(
    routes.map((route) =>
      pick(route.get(), [
        'id',
        'status',
        'publishedAt',
        'distanceM',
        'durationS',
        'needsReoptimize',
        'orderedBy',
      ]),
    ),
  );

/**
 * The one way that routes change. It numbers the stops, unassigns those that
 * no itinerary has kept, works out each route's estimates and status, and
 * tells everyone concerned. The caller holds `lockRoutes`.
 */
export async function saveItineraries(ctx, itineraries, { isOptimized } = {}) {
  if (itineraries.length === 0) return;

  const news = itineraries.map((itinerary) => revise(itinerary, isOptimized));

  await saveStops(ctx, itineraries);
  await saveRoutes(
    ctx,
    itineraries.map(({ route }) => route),
  );
  await announce(ctx, news);
}

/** Deletes those of some saved itineraries that have no stop left. */
export function dropEmpty(ctx, itineraries) {
  const empty = itineraries.filter(({ stops }) => stops.length === 0);

  return Route.of(ctx).destroy({
    where: { id: idsOf(empty.map(({ route }) => route)) },
  });
}
