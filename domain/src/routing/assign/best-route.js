import { insertStop } from '../order.js';
import { MAX_STOPS, pathLength } from '../stops.js';
import { fairShares } from './shares.js';

function fitOf(route, stop) {
  const { depot, stops, driverId } = route;
  const lengthOf = (order) => pathLength([depot, ...order, depot]);

  return {
    route,
    isUsual: driverId === stop.usualDriverId,
    servesZone: stops.some(({ zoneId }) => zoneId === stop.zoneId),
    detour: lengthOf(insertStop(route, stop)) - lengthOf(stops),
  };
}

/**
 * Of some `{driverId, depot, stops}`, the one that a late stop should join, if
 * any has room. Balance comes first, then the zone, then the shortest detour.
 */
export function bestRouteFor(stop, allRoutes) {
  const withRoom = allRoutes.filter(({ stops }) => stops.length < MAX_STOPS);

  // An idle truck is not sent out for one stop that another could make.
  const working = withRoom.filter(({ stops }) => stops.length > 0);
  const routes = working.length > 0 ? working : withRoom;
  const counts = routes.map((route) => route.stops.length);
  const { most } = fairShares(counts, 1);

  const [best] = routes
    .filter((_, index) => counts[index] < most[index])
    .map((route) => fitOf(route, stop))
    .sort(
      (a, b) =>
        b.isUsual - a.isUsual ||
        b.servesZone - a.servesZone ||
        a.detour - b.detour,
    );

  return best?.route;
}
