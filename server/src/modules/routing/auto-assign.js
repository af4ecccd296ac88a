import {
  arrange,
  idsOf,
  isSettled,
  without,
} from '@curbloop/domain/routing/stops';

import { fieldError, t } from '#platform';

import { markPlanned, openRoutes } from './crew.js';
import { loadDay } from './day.js';
import { solveAndSave } from './planner/solve-and-save.js';
import { dropEmpty, saveItineraries } from './save.js';

const drivenBy = (itineraries, member) =>
  itineraries.find(({ driverId }) => driverId === member.id);

const everyStop = ({ itineraries, unrouted }) => [
  ...itineraries.flatMap(({ saved }) => saved),
  ...unrouted,
];

/** A driver who has finished goes out again only if no one else is left. */
function availableDrivers({ crew, itineraries }) {
  const unfinished = crew.filter(
    (member) => drivenBy(itineraries, member)?.route.status !== 'done',
  );

  return unfinished.length > 0 ? unfinished : crew;
}

/** The day, with each itinerary cut down to the stops that must stay on it. */
async function loadProblem(ctx, { date, driverIds, isUnattended }) {
  const day = await loadDay(ctx, date, driverIds);

  if (driverIds?.some((id) => !idsOf(day.team).includes(id))) {
    throw fieldError('driverIds', 'invalid', t('Choose someone on the team'));
  }

  for (const itinerary of day.itineraries) {
    if (itinerary.route.publishedAt) continue;

    const isDriven = idsOf(day.crew).includes(itinerary.driverId);

    itinerary.stops = itinerary.stops.filter(
      (stop) => isSettled(stop) || (isDriven && stop.placedByHand),
    );
  }

  const drivers = availableDrivers(day);
  const kept = day.itineraries.flatMap(({ stops }) => stops);

  const problem = {
    depot: day.depot,
    alsoOptimize: isUnattended,
    stops: without(everyStop(day), kept).sort((a, b) => (a.id < b.id ? -1 : 1)),
    trucks: drivers.map((member) => {
      const { route, stops = [] } = drivenBy(day.itineraries, member) ?? {};

      return {
        driverId: member.id,
        published: Boolean(route?.publishedAt),
        stops,
      };
    }),
  };

  return { day, drivers, problem };
}

function giveStops(itinerary, stops) {
  const { saved } = itinerary;
  const isSameSet =
    stops.length === saved.length && without(stops, saved).length === 0;

  // A route that keeps all its stops keeps their order too.
  itinerary.stops = isSameSet ? saved : stops;
}

/**
 * Shares a date's stops among those who are driving. An unattended run also
 * optimizes the routes, and leaves alone a day that already has any.
 */
export function autoAssign(ctx, request) {
  const { date, driverIds, isUnattended } = request;

  async function save({ day, drivers }, stopIdsByDriver) {
    const stops = everyStop(day);

    if (stops.length === 0) return false;
    if (isUnattended && day.itineraries.length > 0) return false;

    const opened = await openRoutes(ctx, day, drivers);
    const itineraries = [...day.itineraries, ...opened];
    const undriven = itineraries.filter(
      ({ driverId }) => !idsOf(day.crew).includes(driverId),
    );

    drivers.forEach((member, index) =>
      giveStops(
        drivenBy(itineraries, member),
        arrange(stops, stopIdsByDriver[index]),
      ),
    );

    await saveItineraries(ctx, itineraries, { isOptimized: isUnattended });
    await dropEmpty(ctx, undriven);
    await markPlanned(ctx, date, driverIds && day.crew);

    return true;
  }

  return solveAndSave(ctx, 'assign', {
    load: () => loadProblem(ctx, request),
    save,
  });
}
