import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  estimateArrivals,
  estimateRoute,
} from '../../src/routing/estimates.js';
import { insertStop, orderStops } from '../../src/routing/order.js';
import { pathLength } from '../../src/routing/stops.js';
import { anyStops, DEPOT, idsOf, sortedIds, stopAt } from './stops.js';

const RUNS = { seed: 7, numRuns: 80 };

const route = (stops) => ({ depot: DEPOT, stops });
const lengthOf = (stops) => pathLength([DEPOT, ...stops, DEPOT]);

const atCentre = (houseNumber, street) =>
  stopAt(`${houseNumber} ${street}`, 5, 5, { houseNumber, street });

describe('orderStops', () => {
  it('keeps every stop, never adds distance, and then leaves well alone', () => {
    fc.assert(
      fc.property(anyStops(30), (stops) => {
        const ordered = orderStops(route(stops));

        expect(sortedIds(ordered)).toEqual(sortedIds(stops));
        expect(lengthOf(ordered)).toBeLessThanOrEqual(lengthOf(stops) + 0.1);
        expect(orderStops(route(ordered))).toEqual(ordered);
      }),
      RUNS,
    );
  });

  it('leaves finished and started stops in their places', () => {
    const status = fc.constantFrom(
      'scheduled',
      'scheduled',
      'in_progress',
      'done',
      'skipped',
    );

    fc.assert(
      fc.property(anyStops(20, { status }), (stops) => {
        const settled = (list) =>
          list.map((stop) => (stop.status === 'scheduled' ? null : stop.id));
        const ordered = orderStops({ depot: null, stops });

        expect(settled(ordered)).toEqual(settled(stops));
        expect(sortedIds(ordered)).toEqual(sortedIds(stops));
      }),
      RUNS,
    );
  });

  it('runs what is left from the stop finished last, back to the depot', () => {
    const done = (hour) => ({
      status: 'done',
      finishedAt: `2027-01-12T${hour}:00:00Z`,
    });
    const stops = [
      stopAt('second', 20, 0, done(15)),
      stopAt('first', 1, 0, done(14)),
      stopAt('near', 5, 0),
      stopAt('far', 15, 0),
      stopAt('middle', 10, 0),
    ];

    expect(idsOf(orderStops(route(stops))).slice(2)).toEqual([
      'far',
      'middle',
      'near',
    ]);
  });

  it('takes a shared pin by street and number, and no pin last', () => {
    const stops = [
      { id: 'no pin', lat: null, lng: null },
      atCentre('100', 'Oak St'),
      atCentre('12B', 'Elm St'),
      atCentre('9', 'OAK ST'),
      atCentre('12', 'Elm St'),
    ];

    expect(idsOf(orderStops(route(stops)))).toEqual([
      '12 Elm St',
      '12B Elm St',
      '9 OAK ST',
      '100 Oak St',
      'no pin',
    ]);
  });
});

describe('insertStop', () => {
  it('finds the place that adds least, and moves no other stop', () => {
    fc.assert(
      fc.property(anyStops(15), ([added, ...stops]) => {
        fc.pre(added !== undefined);

        const result = insertStop(route(stops), added);
        const lengths = [...result.keys()].map((index) =>
          lengthOf(stops.toSpliced(index, 0, added)),
        );

        expect(result.filter((stop) => stop !== added)).toEqual(stops);
        expect(lengthOf(result)).toBeCloseTo(Math.min(...lengths), 1);
      }),
      { ...RUNS, numRuns: 300 },
    );
  });

  it('never puts a stop behind the truck', () => {
    const stops = [stopAt('done', 10, 0, { status: 'done' })];

    expect(idsOf(insertStop(route(stops), stopAt('new', 5, 0)))).toEqual([
      'done',
      'new',
    ]);
  });

  it('keeps house order on a shared pin', () => {
    const stops = [atCentre('2', 'Oak St'), atCentre('30', 'Oak St')];

    expect(idsOf(insertStop(route(stops), atCentre('8', 'Oak St')))).toEqual([
      '2 Oak St',
      '8 Oak St',
      '30 Oak St',
    ]);
  });
});

describe('estimates', () => {
  const leavesAt = new Date('2027-01-12T13:00:00Z');
  const secondsTo = (time) => (time - leavesAt) / 1000;

  it('are nothing for an empty route', () => {
    expect(estimateRoute(route([]))).toEqual({ distanceM: 0, durationS: 0 });
  });

  it('allow for roads, there and back, and for each bin', () => {
    const withBins = (binCount) =>
      estimateRoute(route([stopAt('a', 0, 10, { binCount })]));

    expect(withBins(1).distanceM).toBeCloseTo(2 * 1000 * 2.1, -1);
    expect(withBins(3).durationS - withBins(1).durationS).toBe(120);
  });

  it('give rising arrival times that end with the route', () => {
    fc.assert(
      fc.property(anyStops(20), (stops) => {
        const { arrivals, finishAt } = estimateArrivals(route(stops), leavesAt);
        const times = [...arrivals.values(), finishAt].map(secondsTo);

        expect([...arrivals.keys()]).toEqual(idsOf(stops));
        expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
        expect(times.at(-1)).toBe(estimateRoute(route(stops)).durationS);
      }),
      RUNS,
    );
  });

  it('count from the last finished stop once the day has begun', () => {
    const stops = [
      stopAt('done', 50, 0, { status: 'done' }),
      stopAt('next door', 50, 0),
    ];
    const { arrivals } = estimateArrivals(route(stops), leavesAt);

    expect([...arrivals]).toEqual([['next door', leavesAt]]);
  });
});
