import { groupsOf } from '../stops.js';
import { Sharing, UNASSIGNED } from './sharing.js';

/** The free stops, zone by zone, going round the depot. */
function sweepOrder({ plane, zone, freeCount }) {
  const stops = [...Array(freeCount).keys()];
  const bearings = stops.map((stop) => plane.bearing([stop]));

  stops.sort((a, b) => bearings[a] - bearings[b]);

  return groupsOf(stops, (stop) => zone[stop])
    .sort((a, b) => plane.bearing(a) - plane.bearing(b))
    .flat();
}

function insertCheapest(sharing, stop, truck) {
  let best = sharing.head(truck);
  let lowest = sharing.price(stop, best);

  for (const after of sharing.route(truck)) {
    const price = sharing.price(stop, after);

    if (price < lowest) [best, lowest] = [after, price];
  }

  sharing.insert(stop, best);
}

/**
 * An even split to improve on: usual drivers take their own zones, and the
 * rest fill the trucks in turn.
 */
export function firstDraft(day) {
  const sharing = new Sharing(day);
  const stops = sweepOrder(day);
  const hasRoom = (truck) => sharing.counts[truck] < day.shares.even[truck];

  for (const stop of stops) {
    const usual = day.usualTruck[stop];

    if (usual !== UNASSIGNED && hasRoom(usual)) {
      insertCheapest(sharing, stop, usual);
    }
  }

  let truck = 0;

  for (const stop of stops) {
    if (sharing.truckOf[stop] !== UNASSIGNED) continue;

    while (!hasRoom(truck)) truck++;

    insertCheapest(sharing, stop, truck);
  }

  return sharing;
}
