/**
 * Ruin and recreate, after Christiaens and Vanden Berghe's string removals:
 * lift short runs of stops from routes that pass close to each other, put each
 * stop back wherever it is cheapest, and keep the result by annealing.
 */
import { randomBelow } from '../../random.js';
import { UNASSIGNED } from './sharing.js';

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

/** Only numbers below `freeCount` may move, so any other ends the run. */
function liftRun(sharing, around, random, lifted) {
  const { freeCount } = sharing.day;
  const length = 1 + randomBelow(random, LONGEST_RUN);
  let stop = around;

  for (let back = randomBelow(random, length); back > 0; back--) {
    if (sharing.previous[stop] < freeCount) stop = sharing.previous[stop];
  }

  for (let left = length; left > 0 && stop < freeCount; left--) {
    const next = sharing.next[stop];

    lifted.push({ stop, wasAfter: sharing.previous[stop] });
    sharing.remove(stop);
    stop = next;
  }
}

function ruin(sharing, random) {
  const { freeCount, neighbours } = sharing.day;
  const centre = randomBelow(random, freeCount);
  const routeCount = 1 + randomBelow(random, MOST_ROUTES_RUINED);
  const trucks = [sharing.truckOf[centre]];
  const lifted = [];

  liftRun(sharing, centre, random, lifted);

  for (const stop of neighbours[centre]) {
    if (trucks.length === routeCount) break;

    const truck = sharing.truckOf[stop];

    if (stop < freeCount && truck !== UNASSIGNED && !trucks.includes(truck)) {
      trucks.push(truck);
      liftRun(sharing, stop, random, lifted);
    }
  }

  return lifted;
}

/**
 * Fills `places` with what the stop could follow, so as to be beside a neighbour
 * or at either end of a route, on a truck with room. Gives their number.
 */
function listPlaces(sharing, stop, limits, places) {
  const { counts, truckOf, previous } = sharing;
  const neighbours = sharing.day.neighbours[stop];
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
      places[count++] = sharing.head(truck);
      places[count++] = sharing.last(truck);
    }
  }

  return count;
}

// This is where the search spends its time, so it allocates nothing.
function cheapestPlace(sharing, stop, limits, places) {
  const count = listPlaces(sharing, stop, limits, places);
  let best = UNASSIGNED;
  let lowest = Infinity;

  for (let index = 0; index < count; index++) {
    const price = sharing.price(stop, places[index]);

    if (price < lowest) {
      best = places[index];
      lowest = price;
    }
  }

  return best;
}

function recreate(sharing, lifted, random, places) {
  const stops = lifted.map(({ stop }) => stop);
  const { counts } = sharing;
  const { fewest, most } = sharing.day.shares;

  while (stops.length > 0) {
    let owed = 0;

    for (let truck = 0; truck < counts.length; truck++) {
      owed += Math.max(0, fewest[truck] - counts[truck]);
    }

    // The last stops are held for the trucks that are still short.
    const limits = stops.length > owed ? most : fewest;
    const pick = randomBelow(random, stops.length);
    const stop = stops[pick];

    stops[pick] = stops.at(-1);
    stops.pop();
    sharing.insert(stop, cheapestPlace(sharing, stop, limits, places));
  }
}

function undo(sharing, lifted) {
  for (const { stop } of lifted) sharing.remove(stop);

  for (const { stop, wasAfter } of lifted.reverse()) {
    sharing.insert(stop, wasAfter);
  }
}

export function improve(sharing, random) {
  const { freeCount, hopM, trucks } = sharing.day;
  const rounds = BASE_ROUNDS + ROUNDS_PER_STOP * freeCount;
  const places = new Int32Array(2 * (NEIGHBOURS_TRIED + trucks.length));

  for (let round = 0; round < rounds; round++) {
    const progress = round / rounds / (1 - POLISH);
    const heat = progress < 1 ? HOT * (COLD / HOT) ** progress : 0;
    const allowed = sharing.cost - heat * hopM * Math.log(1 - random());
    const lifted = ruin(sharing, random);

    recreate(sharing, lifted, random, places);

    if (sharing.cost > allowed) undo(sharing, lifted);
  }
}
