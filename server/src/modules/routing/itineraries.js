/**
 * An itinerary is a route being read or edited: `{route, depot, stops, saved}`.
 * A command gives it new `stops`, and `saveItineraries` does all that follows
 * from how they differ from the `saved` ones.
 */
import { idsOf } from '@curbloop/domain/routing/stops';

import { Route } from './models.js';
import { depotsOn, stopsOnRoutes } from './stops.js';

const { compare } = new Intl.Collator('en-US', { numeric: true });

/** A company's changes to routes take turns, each until its commit. */
export const lockRoutes = (ctx) => ctx.lock('routes');

const byTruck = (a, b) => compare(a.truckName, b.truckName);

export async function itinerariesOf(ctx, routes, detail) {
  if (routes.length === 0) return [];

  const dates = routes.map((route) => route.date);
  const depots = await depotsOn(ctx, dates);
  const stopsOf = new Map(routes.map((route) => [route.id, []]));

  for (const stop of await stopsOnRoutes(ctx, idsOf(routes), detail)) {
    stopsOf.get(stop.routeId).push(stop);
  }

  return routes.map((route) => ({
    route,
    driverId: route.driverId,
    depot: depots.get(route.date) ?? null,
    stops: stopsOf.get(route.id),
    saved: stopsOf.get(route.id),
  }));
}

export async function findRoutes(ctx, where, options) {
  const routes = await Route.of(ctx).findAll({
    ...options,
    where,
    order: ['id'],
  });

  return routes.sort(byTruck);
}

export const findItineraries = async (ctx, where) =>
  itinerariesOf(ctx, await findRoutes(ctx, where));

/** One route's itinerary, or a 404. */
export async function loadItinerary(ctx, id) {
  const [itinerary] = await itinerariesOf(ctx, [await Route.of(ctx).find(id)]);

  return itinerary;
}

export const hasChanged = ({ stops, saved }) =>
  idsOf(stops).join() !== idsOf(saved).join();
