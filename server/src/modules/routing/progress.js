import { instantAt } from '@curbloop/domain/dates';
import { tallyStops } from '@curbloop/domain/fieldwork/day';
import { estimateArrivals } from '@curbloop/domain/routing/estimates';
import { isSettled } from '@curbloop/domain/routing/order';

import { itinerariesOf } from './itineraries.js';
import { routeSettings } from './models.js';
import { OUTLINE } from './stops.js';

const NO_ESTIMATE = { arrivals: new Map(), finishAt: null };

/** A truck leaves at the usual time, or now if it is late or under way. */
function departure(ctx, { route, stops }, startTime) {
  const planned = instantAt(route.date, startTime, ctx.company.timeZone);
  const isUnderWay = route.date === ctx.today() && stops.some(isSettled);

  return isUnderWay || planned < ctx.now() ? ctx.now() : planned;
}

export function measureProgress(ctx, itinerary, startTime) {
  const { route, stops } = itinerary;
  const tally = tallyStops(stops);
  const isAhead = tally.left > 0 && route.date >= ctx.today();

  return {
    ...tally,
    ...(isAhead
      ? estimateArrivals(itinerary, departure(ctx, itinerary, startTime))
      : NO_ESTIMATE),
  };
}

/**
 * By route id: `{total, done, skipped, left, nextStop, finishAt, arrivals}`,
 * where `arrivals` has an estimated time for each unfinished stop's id.
 */
export async function progressOf(ctx, routes) {
  const { startTime } = await routeSettings.read(ctx);
  const itineraries = await itinerariesOf(ctx, routes, OUTLINE);

  return new Map(
    itineraries.map((itinerary) => [
      itinerary.route.id,
      measureProgress(ctx, itinerary, startTime),
    ]),
  );
}
