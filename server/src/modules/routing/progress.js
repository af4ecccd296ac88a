import { instantAt } from '@curbloop/domain/dates';
import { tallyStops } from '@curbloop/domain/fieldwork/day';
import { estimateArrivals } from '@curbloop/domain/routing/estimates';
import { isSettled } from '@curbloop/domain/routing/stops';
import memoize from 'lodash/memoize.js';

import { itinerariesOf } from './itineraries.js';
import { routeSettings } from './models.js';

const NO_ESTIMATE = { arrivals: new Map(), finishAt: null };

/** Gives a function from an itinerary to its progress at this moment. */
export function progressMeter(ctx, startTime) {
  const now = ctx.now();
  const today = ctx.today();
  const startOn = memoize((date) =>
    instantAt(date, startTime, ctx.company.timeZone),
  );

  // A truck leaves at the usual time, or now if it is late or under way.
  function departure({ route: { date }, stops }) {
    const isUnderWay = date === today && stops.some(isSettled);

    return isUnderWay || startOn(date) < now ? now : startOn(date);
  }

  return (itinerary) => {
    const tally = tallyStops(itinerary.stops);
    const isAhead = tally.left > 0 && itinerary.route.date >= today;

    return {
      ...tally,
      ...(isAhead
        ? estimateArrivals(itinerary, departure(itinerary))
        : NO_ESTIMATE),
    };
  };
}

/**
 * By route id: `{total, done, skipped, left, nextStop, finishAt, arrivals}`,
 * where `arrivals` has an estimated time for each unfinished stop's id.
 */
export async function progressOf(ctx, routes) {
  const { startTime } = await routeSettings.read(ctx);
  const itineraries = await itinerariesOf(ctx, routes, { isOutline: true });
  const measure = progressMeter(ctx, startTime);

  return new Map(
    itineraries.map((itinerary) => [itinerary.route.id, measure(itinerary)]),
  );
}
