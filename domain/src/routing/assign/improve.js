/**
 * Ruin and recreate, after Christiaens and Vanden Berghe's string removals:
 * lift short runs of stops from routes that pass close to each other, put each
 * stop back wherever it is cheapest, and keep the result by annealing.
 */
import { UNASSIGNED } from './fleet.js';

const LONGEST_RUN = 25;
const MOST_ROUTES_RUINED = 3;
const NEIGHBOURS_TRIED = 5;

// The search is bounded by work, not time, so that it is repeatable.
const BASE_ROUNDS = 1000;
const ROUNDS_PER_STOP = 36;

// How much worse a kept result may be at the start and at the end, in hops.
const HOT = 15;
const COLD = 0.3;

/** The last share of the rounds keeps only what is no worse. */
const POLISH = 0.05;

function liftRun(fleet, around, random, lifted) {
  const { freeCount } = fleet.day;
  const length = 1 + Math.floor(random() * LONGEST_RUN);
  let stop = around;

  for (let back = Math.floor(random() * length); back > 0; back--) {
    if (fleet.previous[stop] < freeCount) stop = fleet.previous[stop];
  }

  for (let left = length; left > 0 && stop < freeCount; left--) {
    lifted.push({ stop, wasAfter: fleet.previous[stop] });
    fleet.remove(stop);
    stop = fleet.next[stop];
  }
}

function ruin(fleet, random) {
  const { freeCount, neighbours } = fleet.day;
  const centre = Math.floor(random() * freeCount);
  const routeCount = 1 + Math.floor(random() * MOST_ROUTES_RUINED);
  const trucks = [fleet.truckOf[centre]];
  const lifted = [];

  liftRun(fleet, centre, random, lifted);

  for (const stop of neighbours[centre]) {
    if (trucks.length === routeCount) break;

    const truck = fleet.truckOf[stop];

    if (stop < freeCount && truck !== UNASSIGNED && !trucks.includes(truck)) {
      trucks.push(truck);
      liftRun(fleet, stop, random, lifted);
    }
  }

  return lifted;
}

/**
 * Lists in `places` those beside a neighbour or at either end of a route, on a
 * truck with room, and gives their number.
 */
function listPlaces(fleet, stop, limits, places) {
  const { counts, truckOf, previous } = fleet;
  const neighbours = fleet.day.neighbours[stop];
  let count = 0;

  for (
    let rank = 0;
    rank < neighbours.length && count < 2 * NEIGHBOURS_TRIED;
    rank++
  ) {
    const neighbour = neighbours[rank];
    const truck = truckOf[neighbour];

    if (truck !== UNASSIGNED && counts[truck] < limits[truck]) {
      places[count++] = neighbour;
      places[count++] = previous[neighbour];
    }
  }

  for (let truck = 0; truck < counts.length; truck++) {
    if (counts[truck] < limits[truck]) {
      places[count++] = fleet.head(truck);
      places[count++] = fleet.last(truck);
    }
  }

  return count;
}

// This is where the search spends its time, so it allocates nothing.
function cheapestPlace(fleet, stop, limits, places) {
  const count = listPlaces(fleet, stop, limits, places);
  let best = UNASSIGNED;
  let lowest = Infinity;

  for (let index = 0; index < count; index++) {
    const price = fleet.price(stop, places[index]);

    if (price < lowest) {
      best = places[index];
      lowest = price;
    }
  }

  return best;
}

function recreate(fleet, lifted, random, places) {
  const stops = lifted.map(({ stop }) => stop);
  const { counts } = fleet;
  const { fewest, most } = fleet.day.shares;

  while (stops.length > 0) {
    let owed = 0;

    for (let truck = 0; truck < counts.length; truck++) {
      owed += Math.max(0, fewest[truck] - counts[truck]);
    }

    // The last stops are held for the trucks that are still short.
    const limits = stops.length > owed ? most : fewest;
    const pick = Math.floor(random() * stops.length);
    const stop = stops[pick];

    stops[pick] = stops.at(-1);
    stops.pop();
    fleet.insert(stop, cheapestPlace(fleet, stop, limits, places));
  }
}

function undo(fleet, lifted) {
  for (const { stop } of lifted) fleet.remove(stop);

  for (const { stop, wasAfter } of lifted.reverse()) {
    fleet.insert(stop, wasAfter);
  }
}

export function improve(fleet, random) {
  const { freeCount, hopM, trucks } = fleet.day;
  const rounds = BASE_ROUNDS + ROUNDS_PER_STOP * freeCount;
  const places = new Int32Array(2 * (NEIGHBOURS_TRIED + trucks.length));

  for (let round = 0; round < rounds; round++) {
    const progress = round / rounds / (1 - POLISH);
    const heat = progress < 1 ? HOT * (COLD / HOT) ** progress : 0;
    const allowed = fleet.cost - heat * hopM * Math.log(1 - random());
    const lifted = ruin(fleet, random);

    recreate(fleet, lifted, random, places);

    if (fleet.cost > allowed) undo(fleet, lifted);
  }
}
