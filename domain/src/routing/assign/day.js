import { Plane } from './plane.js';

const NEIGHBOURS = 40;
const SHORTEST_HOP_M = 10;

/** A truck enters one more zone only to save this many hops. */
const HOPS_PER_ZONE = 5;

/** A truck that is 10% busier takes a stop only to save half a hop. */
const HOPS_PER_MEAN_LOAD = 5;

/**
 * A hop is the usual drive between close stops, and sets the day's scale. A
 * route needs two neighbours for each stop, so it is taken to the second closest.
 */
function typicalHop(plane, neighbours) {
  const total = neighbours.reduce(
    (sum, near, stop) => sum + plane.distance(stop, near[1] ?? stop),
    0,
  );

  return Math.max(SHORTEST_HOP_M, total / neighbours.length);
}

/**
 * What never changes while a day is shared out. Places are numbered: first the
 * free stops, then those that each truck keeps, then each truck's two ends.
 */
export function describeDay({ depot, trucks, stops, shares }) {
  const all = [...stops, ...trucks.flatMap((truck) => truck.kept)];
  const ends = trucks.flatMap((truck) => [truck.start ?? depot, depot]);
  const plane = new Plane([...all, ...ends], depot);
  const neighbours = plane.neighbours(all.length, NEIGHBOURS);
  const hopM = typicalHop(plane, neighbours);
  const zoneIds = [...new Set(all.map((stop) => stop.zoneId))];

  return {
    trucks,
    shares,
    plane,
    neighbours,
    hopM,
    stops: all,
    freeCount: stops.length,
    zoneCount: zoneIds.length,
    zoneEntryM: HOPS_PER_ZONE * hopM,
    crowdingM: (HOPS_PER_MEAN_LOAD * hopM) / Math.max(...shares.even),

    // These are looked up by a stop's or a truck's number.
    zone: Int32Array.from(all, (stop) => zoneIds.indexOf(stop.zoneId)),
    isRouted: Uint8Array.from(all, (stop) => Boolean(stop.routeId)),
    isPublished: Uint8Array.from(trucks, (truck) => Boolean(truck.published)),
    usualTruck: Int32Array.from(all, (stop) =>
      trucks.findIndex((truck) => truck.driverId === stop.usualDriverId),
    ),
  };
}
