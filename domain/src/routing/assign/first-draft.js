import { groupsOf } from '../stops.js';
import { Fleet, UNASSIGNED } from './fleet.js';

/** The free stops, zone by zone, going round the depot. */
function sweepOrder({ plane, zone, freeCount }) {
  const stops = [...Array(freeCount).keys()];
  const bearings = stops.map((stop) => plane.bearing([stop]));

  stops.sort((a, b) => bearings[a] - bearings[b]);

  return groupsOf(stops, (stop) => zone[stop])
    .sort((a, b) => plane.bearing(a) - plane.bearing(b))
    .flat();
}

function insertCheapest(fleet, stop, truck) {
  let best = fleet.head(truck);
  let lowest = fleet.price(stop, best);

  for (const after of fleet.route(truck)) {
    const price = fleet.price(stop, after);

    if (price < lowest) [best, lowest] = [after, price];
  }

  fleet.insert(stop, best);
}

/**
 * An even split to improve on: usual drivers take their own zones, and the
 * rest fill the trucks in turn.
 */
export function firstDraft(day) {
  const fleet = new Fleet(day);
  const stops = sweepOrder(day);
  const hasRoom = (truck) => fleet.counts[truck] < day.shares.even[truck];

  for (const stop of stops) {
    const usual = day.usualTruck[stop];

    if (usual !== UNASSIGNED && hasRoom(usual)) {
      insertCheapest(fleet, stop, usual);
    }
  }

  let truck = 0;

  for (const stop of stops) {
    if (fleet.truckOf[stop] !== UNASSIGNED) continue;

    while (!hasRoom(truck)) truck++;

    insertCheapest(fleet, stop, truck);
  }

  return fleet;
}
