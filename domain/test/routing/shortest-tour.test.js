import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { seededRandom } from '../../src/random.js';
import {
  shortestTour,
  tourLength,
} from '../../src/routing/tour/shortest-tour.js';

const RUNS = { seed: 7, numRuns: 150 };

const matrixOf = (points) =>
  points.map(([x, y]) => points.map(([u, v]) => Math.hypot(x - u, y - v)));

function* ordersOf(points) {
  if (points.length === 0) yield [];

  for (const first of points) {
    for (const rest of ordersOf(points.filter((point) => point !== first))) {
      yield [first, ...rest];
    }
  }
}

function bestByTrial(matrix, last) {
  const orders = [...ordersOf([...matrix.keys()].slice(1))];

  return Math.min(
    ...orders
      .filter((order) => !last || order.at(-1) === last)
      .map((order) => tourLength(matrix, [0, ...order])),
  );
}

/** Any symmetric costs, zeros and ties included: they need not fit a map. */
const anyMatrix = fc
  .tuple(
    fc.integer({ min: 2, max: 8 }),
    fc.array(fc.nat(40), { minLength: 64, maxLength: 64 }),
  )
  .map(([size, costs]) =>
    Array.from({ length: size }, (_, a) =>
      Array.from({ length: size }, (_, b) =>
        a === b ? 0 : costs[Math.min(a, b) * 8 + Math.max(a, b)],
      ),
    ),
  );

describe('shortestTour', () => {
  it.each([0, 1, 2, 3, 4, 60])('visits each of %i identical points', (size) => {
    const matrix = matrixOf(Array(size).fill([5, 5]));

    expect(shortestTour(matrix).sort((a, b) => a - b)).toEqual([
      ...matrix.keys(),
    ]);
  });

  it('matches trying every order on a small round trip', () => {
    fc.assert(
      fc.property(anyMatrix, (matrix) => {
        const order = shortestTour(matrix);

        expect(order[0]).toBe(0);
        expect(order.toSorted()).toEqual([...matrix.keys()]);
        expect(tourLength(matrix, order)).toBe(bestByTrial(matrix));
      }),
      RUNS,
    );
  });

  it('matches trying every order on a small one-way trip', () => {
    fc.assert(
      fc.property(anyMatrix, (matrix) => {
        const order = shortestTour(matrix, { last: 1 });

        expect([order[0], order.at(-1)]).toEqual([0, 1]);
        expect(order.toSorted()).toEqual([...matrix.keys()]);
        expect(tourLength(matrix, order)).toBe(bestByTrial(matrix, 1));
      }),
      RUNS,
    );
  });

  it.each([1, 2, 3])(
    'wastes no step on a street grid, with seed %i',
    (seed) => {
      const corners = Array.from({ length: 144 }, (_, index) => {
        const scattered = (index * 59) % 144;

        return [scattered % 12, Math.floor(scattered / 12)];
      });
      const matrix = matrixOf(corners);

      expect(tourLength(matrix, shortestTour(matrix, { seed }))).toBe(144);
    },
  );

  it('gives the same order every time', () => {
    const random = seededRandom(3);
    const matrix = matrixOf(
      Array.from({ length: 90 }, () => [random() * 1e4, random() * 1e4]),
    );

    expect(shortestTour(matrix)).toEqual(shortestTour(matrix));
  });
});
