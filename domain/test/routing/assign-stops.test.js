import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { assignStops } from '../../src/routing/assign/assign-stops.js';
import { anyStops, DEPOT, idsOf, sortedIds, stopAt } from './stops.js';

const RUNS = { seed: 7, numRuns: 40 };

const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const emptyTrucks = (count) =>
  times(count, (n) => ({ driverId: n, stops: [] }));
const sizes = (routes) => routes.map((route) => route.length);

const assign = (trucks, stops) => assignStops({ depot: DEPOT, trucks, stops });

/** A row of homes, running north from a point east or west of the depot. */
const street = (name, count, east, more) =>
  times(count, (n) => stopAt(`${name}${n}`, east, n / 4, more));

describe('assignStops', () => {
  it('routes every stop once, with counts near the mean', () => {
    const stops = anyStops(70, {
      zoneId: fc.constantFrom('north', 'south', null),
      usualDriverId: fc.constantFrom(0, null),
    });

    fc.assert(
      fc.property(stops, fc.integer({ min: 1, max: 5 }), (stops, count) => {
        const { routes, unrouted } = assign(emptyTrucks(count), stops);
        const mean = stops.length / count;
        const unfair = sizes(routes).filter((size) => {
          const off = Math.abs(size - mean);

          return off >= 1 && off > mean / 10;
        });

        expect(unrouted).toEqual([]);
        expect(sortedIds(routes.flat())).toEqual(sortedIds(stops));
        expect(unfair).toEqual([]);
      }),
      RUNS,
    );
  });

  it('leaves the stops that a truck keeps on it, in their order', () => {
    const stops = anyStops(50, {
      truck: fc.constantFrom(0, 1, null, null),
      status: fc.constantFrom('scheduled', 'scheduled', 'done'),
    });

    fc.assert(
      fc.property(stops, (stops) => {
        const on = (truck, list) => list.filter((stop) => stop.truck === truck);
        const trucks = times(3, (n) => ({ driverId: n, stops: on(n, stops) }));
        const { routes } = assignStops({ trucks, stops: on(null, stops) });

        expect(sortedIds(routes.flat())).toEqual(sortedIds(stops));
        expect(routes.map((route, n) => on(n, route))).toEqual(
          trucks.map((truck) => truck.stops),
        );
      }),
      RUNS,
    );
  });

  it.each([
    [9, [5, 5]],
    [10, [5, 6]],
    [2, [1, 2]],
  ])('splits %i close stops and a far one as %j', (close, expected) => {
    const stops = [...street('a', close, 3), stopAt('far', 200, 200)];

    expect(sizes(assign(emptyTrucks(2), stops).routes).sort()).toEqual(
      expected,
    );
  });

  it('sends one truck to each side of town', () => {
    const sides = [street('east', 20, 30), street('west', 20, -30)];
    const { routes } = assign(emptyTrucks(2), sides.flat());

    expect(routes.map(sortedIds).sort()).toEqual(sides.map(sortedIds));
  });

  it('gives each zone its own truck where the zones overlap', () => {
    const stops = times(10, (n) => stopAt(n, 10, n, { zoneId: n % 2 }));
    const { routes } = assign(emptyTrucks(2), stops);
    const zonesOn = (route) => new Set(route.map((stop) => stop.zoneId)).size;

    expect(routes.map(zonesOn)).toEqual([1, 1]);
  });

  it.each([0, 1])("fills usual driver %i's truck from their zone", (driver) => {
    const own = street('own', 14, 30, { zoneId: 'a', usualDriverId: driver });
    const { routes } = assign(emptyTrucks(2), [...own, ...street('b', 6, -30)]);

    expect(routes[driver]).toHaveLength(11);
    expect(own).toEqual(expect.arrayContaining(routes[driver]));
  });

  it('evens out the rest around an overloaded truck', () => {
    const trucks = [
      { driverId: 9, stops: street('a', 30, 5) },
      ...emptyTrucks(2),
    ];

    expect(sizes(assign(trucks, street('b', 10, 5)).routes)).toEqual([
      30, 5, 5,
    ]);
  });

  it("adds a new stop to a published route, but none of a draft's", () => {
    const published = {
      driverId: 9,
      published: true,
      stops: street('a', 20, 30),
    };
    const onDraft = { routeId: 'draft' };
    const { routes } = assign(
      [published, ...emptyTrucks(1)],
      [
        ...street('b', 19, -30, onDraft),
        stopAt('drafted', 30, 1.1, onDraft),
        stopAt('new', 30, -3),
      ],
    );

    expect(idsOf(routes[0])).toContain('new');
    expect(idsOf(routes[1])).toContain('drafted');
  });

  it('adds nothing behind a truck that is under way', () => {
    const done = street('done', 4, 10, { status: 'done' });
    const { routes } = assign(
      [{ driverId: 0, stops: done }],
      street('a', 4, 2),
    );

    expect(routes[0].slice(0, 4)).toEqual(done);
  });

  it('stops at 150 a truck, and leaves out the stops that had no route', () => {
    const late = street('late', 7, 1);
    const routed = street('a', 300, 8, { routeId: 'draft' });
    const { routes, unrouted } = assign(emptyTrucks(2), [...late, ...routed]);

    expect(sizes(routes)).toEqual([150, 150]);
    expect(unrouted).toEqual(late);
  });

  it('routes nothing when no one is driving', () => {
    const stops = street('a', 3, 1);

    expect(assign([], stops)).toEqual({ routes: [], unrouted: stops });
  });

  it('keeps streets whole when all stops share a postcode centre', () => {
    const stops = times(8, (n) =>
      stopAt(n, 5, 5, { street: n % 2 ? 'Oak' : 'Elm', houseNumber: `${n}` }),
    );
    const { routes } = assign(emptyTrucks(2), stops);

    expect(routes.map(idsOf)).toEqual([
      [0, 2, 4, 6],
      [1, 3, 5, 7],
    ]);
  });

  it('gives the same routes every time', () => {
    const stops = times(60, (n) => stopAt(n, (n * 37) % 23, (n * 11) % 19));

    expect(assign(emptyTrucks(3), stops)).toEqual(
      assign(emptyTrucks(3), stops),
    );
  });
});
