import { seededRandom } from '../../random.js';
import {
  byAddress,
  centreOf,
  groupsOf,
  isSettled,
  latestStop,
  MAX_STOPS,
  pinKey,
} from '../stops.js';
import { describeDay } from './day.js';
import { firstDraft } from './first-draft.js';
import { improve } from './improve.js';
import { fairShares } from './shares.js';

/** Where no one has a pin, any point serves as the depot. */
const ANYWHERE = { lat: 0, lng: 0 };

/**
 * The search can't tell apart stops on one pin, such as a postcode centre.
 * Dealing them out again by address keeps each street on one truck.
 */
function keepStreetsTogether(routes, freeStops) {
  const alike = groupsOf(freeStops, (stop) =>
    [pinKey(stop), stop.zoneId, Boolean(stop.routeId)].join(),
  );
  const queues = new Map(
    alike.flatMap((queue) => queue.map((stop) => [stop, queue])),
  );

  return routes.map((route) =>
    route.map((stop) => queues.get(stop)?.shift() ?? stop),
  );
}

/** Splits a truck's stops at the last one it has reached. */
function underWay(truck) {
  const passedCount = truck.stops.findLastIndex(isSettled) + 1;

  return {
    ...truck,
    passedCount,
    kept: truck.stops.slice(passedCount),
    start: latestStop(truck.stops),
  };
}

/**
 * Shares a day's stops among trucks, evenly and with little driving.
 *
 * A truck is `{driverId, published, stops}`, where `stops` must stay on it, in
 * their order. The other `stops` are free to go anywhere, and may have a
 * `zoneId`, a `usualDriverId` and the `routeId` of the draft they are on now.
 * Gives each truck's stops in a driving order, and those that fit on none.
 */
export function assignStops({ depot, trucks, stops, seed = 1 }) {
  const keptCounts = trucks.map((truck) => truck.stops.length);
  const room = keptCounts.reduce(
    (sum, count) => sum + Math.max(0, MAX_STOPS - count),
    0,
  );

  // A stop that has a route doesn't lose it to a newcomer.
  const queue = [
    ...stops.filter((stop) => stop.routeId),
    ...stops.filter((stop) => !stop.routeId),
  ];
  const free = queue.slice(0, room).sort(byAddress);
  const unrouted = queue.slice(room);

  if (free.length === 0) {
    return { routes: trucks.map((truck) => truck.stops), unrouted };
  }

  const kept = trucks.flatMap((truck) => truck.stops);
  const day = describeDay({
    depot: depot ?? centreOf([...free, ...kept]) ?? ANYWHERE,
    trucks: trucks.map(underWay),
    stops: free,
    shares: fairShares(keptCounts, free.length),
  });

  const sharing = firstDraft(day);

  improve(sharing, seededRandom(seed));

  const routes = day.trucks.map((truck, index) => [
    ...truck.stops.slice(0, truck.passedCount),
    ...sharing.route(index).map((stop) => day.stops[stop]),
  ]);

  return { routes: keepStreetsTogether(routes, free), unrouted };
}
