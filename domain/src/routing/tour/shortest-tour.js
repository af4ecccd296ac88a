import { randomBelow, seededRandom } from '../../random.js';
import { LocalSearch, TOLERANCE } from './local-search.js';
import { Tour } from './tour.js';

// The search is bounded by work, not time, so a busy machine gives the same
// answer as an idle one.
const KICKS_PER_POINT = 12;
const LONGEST_KICKED_STRETCH = 30;

/** A kick that lengthens the tour by about this many mean legs may stay. */
const TEMPERATURE = 0.4;

/** The cost of visiting points in an order and coming back to the first. */
export const tourLength = (matrix, order) =>
  order.reduce(
    (length, point, index) => length + matrix[order.at(index - 1)][point],
    0,
  );

/** A tour to improve on, which always goes to the closest point that is left. */
function nearestFirst(matrix, last) {
  const left = new Set(matrix.keys());
  const order = [0];

  left.delete(0);
  left.delete(last);

  while (left.size > 0) {
    const costs = matrix[order.at(-1)];
    let nearest = null;

    for (const point of left) {
      if (nearest === null || costs[point] < costs[nearest]) nearest = point;
    }

    order.push(nearest);
    left.delete(nearest);
  }

  return last ? [...order, last] : order;
}

/**
 * Turns three adjacent stretches, 1 2 3, into 3 2 1 (a double bridge), which
 * no single move of the local search can undo. Gives the change in length.
 */
function kick(search, random) {
  const { tour } = search;
  const longest = Math.min(
    LONGEST_KICKED_STRETCH,
    Math.floor((tour.size - 1) / 3),
  );

  const first = randomBelow(random, tour.size);
  const second = first + 1 + randomBelow(random, longest);
  const third = second + 1 + randomBelow(random, longest);
  const fourth = third + 1 + randomBelow(random, longest);

  const [a, b] = [tour.at(first), tour.at(first + 1)];
  const [c, d] = [tour.at(second), tour.at(second + 1)];
  const [e, f] = [tour.at(third), tour.at(third + 1)];
  const [g, h] = [tour.at(fourth), tour.at(fourth + 1)];

  return (
    search.exchange(a, b, g, h) +
    search.exchange(a, g, f, e) +
    search.exchange(g, e, d, c) +
    search.exchange(e, c, b, h)
  );
}

/** Kicks and settles again and again, and gives the best tour met. */
function explore(search, temperature, random) {
  const { tour } = search;
  const accepted = new Tour(tour.order);
  const best = new Tour(tour.order);
  let aboveBest = 0;

  for (let kicks = KICKS_PER_POINT * tour.size; kicks > 0; kicks--) {
    const change = kick(search, random) + search.settle();

    // Annealing: the more a kick has cost, the less likely it is to stay.
    const allowed = -temperature * Math.log(1 - random());

    if (change > allowed) {
      tour.copyFrom(accepted);
      continue;
    }

    accepted.copyFrom(tour);
    aboveBest += change;

    if (aboveBest < -TOLERANCE) {
      best.copyFrom(tour);
      aboveBest = 0;
    }
  }

  return best;
}

/**
 * The order in which to visit every point of a symmetric cost matrix, starting
 * with point 0. It is a round trip, or a one-way trip that ends at `last`.
 */
export function shortestTour(matrix, { last, seed = 1 } = {}) {
  const size = matrix.length;

  if (size === 0) return [];

  const start = nearestFirst(matrix, last);

  if (size <= 3) return start;

  const startLength = tourLength(matrix, start);
  const costs = new Float64Array(size * size);

  matrix.forEach((row, from) => costs.set(row, from * size));

  // A one-way trip is a round trip whose closing leg is too good to give up.
  if (last) costs[last] = costs[last * size] = -startLength - 1;

  const search = new LocalSearch(costs, new Tour(start));

  start.forEach((point) => search.wake(point));

  const meanLeg = (startLength + search.settle()) / size;
  const best = explore(search, TEMPERATURE * meanLeg, seededRandom(seed));

  return best.walk(0, best.step(0, 1) === last ? -1 : 1);
}
