import { METRES_PER_DEGREE } from '../../places/distance.js';
import { Shortlist } from '../shortlist.js';
import { hasPin } from '../stops.js';

/**
 * Numbered places on a flat map, in metres from an origin. It holds no matrix,
 * so its memory grows only with their number. A place with no pin counts as
 * being at the origin.
 */
export class Plane {
  constructor(places, origin) {
    const narrowing = Math.cos((origin.lat * Math.PI) / 180);
    const offsets = (axis, scale) =>
      Float64Array.from(places, (place) =>
        hasPin(place) ? (place[axis] - origin[axis]) * scale : 0,
      );

    this.x = offsets('lng', METRES_PER_DEGREE * narrowing);
    this.y = offsets('lat', METRES_PER_DEGREE);
  }

  distance(from, to) {
    const east = this.x[from] - this.x[to];
    const north = this.y[from] - this.y[to];

    return Math.sqrt(east * east + north * north);
  }

  /** The direction from the origin to the middle of some places. */
  bearing(places) {
    const sum = (axis) => places.reduce((all, place) => all + axis[place], 0);

    return Math.atan2(sum(this.y), sum(this.x));
  }

  /** For each of the first `size` places, the closest others among them. */
  neighbours(size, limit) {
    const { x } = this;
    const westToEast = [...Array(size).keys()].sort((a, b) => x[a] - x[b]);
    const lists = [];

    westToEast.forEach((place, rank) => {
      const closest = new Shortlist(Math.min(limit, size - 1));

      // Says whether anything further out on that side could still be closer.
      const consider = (other) => {
        if (other === undefined) return false;

        closest.offer(other, this.distance(place, other));

        return Math.abs(x[other] - x[place]) < closest.cutoff;
      };

      for (let step = 1, west = true, east = true; west || east; step++) {
        west &&= consider(westToEast[rank - step]);
        east &&= consider(westToEast[rank + step]);
      }

      lists[place] = closest.items;
    });

    return lists;
  }
}
