import { metresBetween } from '../places/distance.js';
import {
  byAddress,
  centreOf,
  groupsOf,
  hasPin,
  isSettled,
  latestStop,
  pathLength,
  pinKey,
  placeStops,
} from './stops.js';
import { shortestTour } from './tour/shortest-tour.js';

/** Each group shares one pin, and is a single point to the search. */
function orderGroups(groups, truck, depot) {
  const ends = truck ? [truck, depot] : [depot];
  const points = [...ends, ...groups.map(([stop]) => stop)];
  const matrix = points.map((from) =>
    points.map((to) => metresBetween(from, to)),
  );

  // A truck that is under way makes a one-way trip, which ends at the depot.
  const last = truck && ends.indexOf(depot);

  const found = shortestTour(matrix, { last })
    .filter((point) => point >= ends.length)
    .map((point) => groups[point - ends.length]);

  const lengthOf = (order) => pathLength([ends[0], ...order.flat(), depot]);

  // A driver's list is not shuffled, or turned round, to save nothing.
  return lengthOf(found) < lengthOf(groups) - 0.01 ? found : groups;
}

/**
 * A route's stops in the shortest order from the depot and back. Once the day
 * has begun, settled stops keep their places and the rest run from where the
 * truck is. Stops on one pin, such as a postcode centre, go by street and
 * house number. Stops with no pin come last.
 */
export function orderStops({ depot, stops }) {
  const open = stops.filter((stop) => !isSettled(stop));
  const groups = groupsOf(open.filter(hasPin), pinKey);
  const unpinned = open.filter((stop) => !hasPin(stop));

  const ordered =
    groups.length > 1
      ? orderGroups(groups, latestStop(stops), depot ?? centreOf(stops))
      : groups;

  const queue = [...ordered, unpinned].flatMap((group) =>
    group.sort(byAddress),
  );

  return stops.map((stop) => (isSettled(stop) ? stop : queue.shift()));
}

/** The stops with one more, put where it adds least to what is left. */
export function insertStop({ depot, stops }, stop) {
  const home = depot ?? centreOf([...stops, stop]);
  const first = stops.findLastIndex(isSettled) + 1;
  let best = { index: stops.length, detour: Infinity };
  let before = latestStop(stops) ?? home;

  for (let index = first; hasPin(stop) && index <= stops.length; index++) {
    const after = stops[index] ?? home;

    if (!hasPin(after)) continue;

    const detour =
      metresBetween(before, stop) +
      metresBetween(stop, after) -
      metresBetween(before, after);

    const followsNeighbour =
      pinKey(before) === pinKey(stop) && byAddress(before, stop) <= 0;

    if (detour < best.detour || followsNeighbour) best = { index, detour };

    before = after;
  }

  return placeStops(stops, [stop], best.index + 1);
}
