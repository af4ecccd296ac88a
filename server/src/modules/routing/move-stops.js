import { insertStop } from '@curbloop/domain/routing/order';
import {
  isFinished,
  MAX_STOPS,
  placeStops,
  without,
} from '@curbloop/domain/routing/stops';

import { conflict, fieldError, notFound, refused, t } from '#platform';

import { activeMembers } from '../accounts/index.js';
import { markPlanned, openRoutes } from './crew.js';
import { loadDay } from './day.js';
import { findItineraries, loadItinerary, lockRoutes } from './itineraries.js';
import { Route } from './models.js';
import { dropEmpty, saveItineraries } from './save.js';
import { stopsById } from './stops.js';

const withRoute = (itineraries, id) =>
  itineraries.find(({ route }) => route.id === id);

/** The stops, marked so that auto-assign leaves them where they are put. */
function admit({ route, stops }, newcomers) {
  if (stops.length + newcomers.length > MAX_STOPS) {
    throw refused(
      'route_full',
      t(
        'A route holds {{max}} stops, and {{truck}} has room for {{room}} more.',
        {
          max: MAX_STOPS,
          truck: route.truckName,
          room: MAX_STOPS - stops.length,
        },
      ),
    );
  }

  return newcomers.map((stop) => ({ ...stop, placedByHand: true }));
}

function fitIn(itinerary, stops) {
  for (const stop of admit(itinerary, stops)) {
    itinerary.stops = insertStop(itinerary, stop);
  }
}

async function requireMovable(ctx, stops, route) {
  if (stops.some((stop) => isFinished(stop) || stop.status === 'cancelled')) {
    throw conflict(
      'stop_closed',
      t("A finished or cancelled stop can't be moved"),
    );
  }

  if (route && stops.some((stop) => stop.date !== route.date)) {
    throw conflict(
      'other_date',
      t('That route is on another day. Reschedule the visit instead.'),
    );
  }

  if (
    route &&
    (await activeMembers(ctx, { id: route.driverId })).length === 0
  ) {
    throw conflict('no_driver', t("That route's driver has left the team"));
  }
}

/**
 * Moves stops to a route on their day, or off any route with null. They go
 * where they fit best, or at `sequence`, which also reorders within a route.
 * Gives the itineraries that it touched.
 */
export async function moveStops(ctx, jobIds, toRouteId, sequence) {
  await lockRoutes(ctx);

  const stops = await stopsById(ctx, jobIds);

  if (stops.length < new Set(jobIds).size) throw notFound();

  await requireMovable(
    ctx,
    stops,
    toRouteId && (await Route.of(ctx).find(toRouteId)),
  );

  const routeIds = [toRouteId, ...stops.map((stop) => stop.routeId)];
  const itineraries = await findItineraries(ctx, {
    id: routeIds.filter(Boolean),
  });
  const target = withRoute(itineraries, toRouteId);

  for (const itinerary of itineraries) {
    itinerary.stops = without(itinerary.stops, stops);
  }

  if (target && sequence) {
    target.stops = placeStops(target.stops, admit(target, stops), sequence);
    target.route.set({ orderedBy: 'hand' });
  } else if (target) {
    fitIn(target, stops);
  }

  await saveItineraries(ctx, itineraries);

  return itineraries;
}

/** Makes a stop the last of its route, to come back to later. */
export async function sendStopToEnd(ctx, job) {
  await lockRoutes(ctx);

  const itinerary = await loadItinerary(ctx, job.routeId);
  const others = without(itinerary.stops, [job]);

  itinerary.stops = [...others, ...without(itinerary.stops, others)];

  await saveItineraries(ctx, [itinerary]);
}

/**
 * Gives a route's unfinished stops to another member, who takes its driver's
 * place in the day's crew. Gives that member's itinerary.
 */
export async function handOver(ctx, routeId, driverId) {
  await lockRoutes(ctx);

  const { date } = await Route.of(ctx).find(routeId);
  const day = await loadDay(ctx, date);
  const from = withRoute(day.itineraries, routeId);
  const relief = day.team.find(({ id }) => id === driverId);
  const left = from.stops.filter((stop) => !isFinished(stop));

  if (!relief || driverId === from.driverId) {
    throw fieldError(
      'driverId',
      'invalid',
      t('Choose someone else on the team'),
    );
  }

  if (left.length === 0) {
    throw conflict('no_stops', t('This route has no stops left to hand over'));
  }

  const to = [
    ...day.itineraries,
    ...(await openRoutes(ctx, day, [relief])),
  ].find((itinerary) => itinerary.driverId === driverId);

  from.stops = without(from.stops, left);

  if (to.stops.every(isFinished)) to.stops = [...to.stops, ...admit(to, left)];
  else fitIn(to, left);

  // Stops that one driver could see don't vanish into another's draft.
  if (from.route.publishedAt && !to.route.publishedAt) {
    to.route.set({ publishedAt: ctx.now() });
  }

  await saveItineraries(ctx, [from, to]);
  await dropEmpty(ctx, [from]);
  await markPlanned(ctx, date, [
    ...without(day.crew, [{ id: from.driverId }, relief]),
    relief,
  ]);

  return to;
}
