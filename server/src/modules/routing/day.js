import { crewOn } from './crew.js';
import { findItineraries } from './itineraries.js';
import { depotsOn, unroutedStops } from './stops.js';

/** All that there is to plan on a date. `driverIds` is a new choice of crew. */
export async function loadDay(ctx, date, driverIds) {
  return {
    date,
    itineraries: await findItineraries(ctx, { date }),
    depot: (await depotsOn(ctx, [date])).get(date) ?? null,
    unrouted: await unroutedStops(ctx, date),
    ...(await crewOn(ctx, date, driverIds)),
  };
}
