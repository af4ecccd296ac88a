// Preferences are priced in metres of detour. Fair shares are not: they bind.
const AWAY_FROM_USUAL_DRIVER_M = 50_000;
const ONTO_PUBLISHED_ROUTE_M = 200_000;

export const UNASSIGNED = -1;

/**
 * One way of sharing out the day, and its cost. Each truck's route is a linked
 * list from its own head to its own tail, so a stop moves in constant time.
 */
export class Sharing {
  constructor(day) {
    const size = day.stops.length + 2 * day.trucks.length;

    this.day = day;
    this.cost = 0;
    this.next = new Int32Array(size);
    this.previous = new Int32Array(size);
    this.truckOf = new Int32Array(size).fill(UNASSIGNED);
    this.counts = Int32Array.from(day.trucks, (truck) => truck.passedCount);
    this.inZone = new Int32Array(day.trucks.length * day.zoneCount);

    let stop = day.freeCount;

    day.trucks.forEach(({ kept }, truck) => {
      this.truckOf[this.head(truck)] = truck;
      this.link(this.head(truck), this.tail(truck));
      kept.forEach(() => this.insert(stop++, this.last(truck)));
    });
  }

  head(truck) {
    return this.day.stops.length + 2 * truck;
  }

  tail(truck) {
    return this.head(truck) + 1;
  }

  last(truck) {
    return this.previous[this.tail(truck)];
  }

  link(from, to) {
    this.next[from] = to;
    this.previous[to] = from;
  }

  /** Where `inZone` counts a truck's stops in this stop's zone. */
  zoneSlot(stop, truck) {
    return truck * this.day.zoneCount + this.day.zone[stop];
  }

  /** What it would cost to put an unassigned stop after another. */
  price(stop, after) {
    const { plane, zoneEntryM, usualTruck, isRouted, isPublished } = this.day;
    const truck = this.truckOf[after];
    const next = this.next[after];

    let price =
      plane.distance(after, stop) +
      plane.distance(stop, next) -
      plane.distance(after, next) +
      this.day.crowdingM * this.counts[truck];

    if (this.inZone[this.zoneSlot(stop, truck)] === 0) price += zoneEntryM;
    if (isRouted[stop] && isPublished[truck]) price += ONTO_PUBLISHED_ROUTE_M;

    if (usualTruck[stop] !== UNASSIGNED && usualTruck[stop] !== truck) {
      price += AWAY_FROM_USUAL_DRIVER_M;
    }

    return price;
  }

  insert(stop, after) {
    const truck = this.truckOf[after];

    this.cost += this.price(stop, after);
    this.link(stop, this.next[after]);
    this.link(after, stop);
    this.truckOf[stop] = truck;
    this.counts[truck]++;
    this.inZone[this.zoneSlot(stop, truck)]++;
  }

  remove(stop) {
    const truck = this.truckOf[stop];

    this.link(this.previous[stop], this.next[stop]);
    this.truckOf[stop] = UNASSIGNED;
    this.counts[truck]--;
    this.inZone[this.zoneSlot(stop, truck)]--;
    this.cost -= this.price(stop, this.previous[stop]);
  }

  route(truck) {
    const stops = [];
    const first = this.next[this.head(truck)];

    for (let at = first; at !== this.tail(truck); at = this.next[at]) {
      stops.push(at);
    }

    return stops;
  }
}
