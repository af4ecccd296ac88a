import { Piscina } from 'piscina';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { useServer } from '../support/use-server.js';
import { openTuesday, TUESDAY } from './tuesday.js';

const server = useServer();

describe('optimize', () => {
  it('stores the sequence and distance, and says what it saved', async () => {
    const { assign, move, optimize, reload, owner } = await openTuesday(
      server,
      { stops: 8, drivers: 0 },
    );
    const [route] = await assign();

    await move([route.stopIds[0]], route, 5);

    const tangled = await reload(route);
    const { sequence, distanceM, durationS, savedM } = await optimize(route);
    const jobs = (await owner.get('C/jobs', { date: TUESDAY })).items;

    expect(savedM).toBeGreaterThan(1000);
    expect(distanceM).toBe(tangled.distanceM - savedM);
    expect(await reload(route)).toMatchObject({
      stopIds: sequence,
      distanceM,
      durationS,
      needsReoptimize: false,
    });
    expect(jobs.map((job) => sequence[job.sequence - 1])).toEqual(
      jobs.map((job) => job.id),
    );
  });

  it('leaves finished stops in place in the middle of the day', async () => {
    const { assign, complete, optimize, publish } = await openTuesday(server, {
      stops: 6,
      drivers: 0,
    });
    const [route] = await assign();

    await publish(route);
    await complete(route.stopIds[3]);

    const { sequence, status } = await optimize(route);

    expect(status).toBe('in_progress');
    expect(sequence[3]).toBe(route.stopIds[3]);
    expect(sequence.toSorted()).toEqual(route.stopIds.toSorted());
  });

  it("starts from the stops' centre until there is a depot", async () => {
    const { assign, optimize, owner, day } = await openTuesday(server, {
      stops: 2,
      drivers: 0,
    });

    await owner.patch('C', { depot: null });

    const { distanceM } = await optimize((await assign())[0]);
    const { depot, isDepotSet, routes } = await day();
    const [one, other] = routes[0].stops;

    expect(isDepotSet).toBe(false);
    expect(depot.lat).toBeCloseTo((one.lat + other.lat) / 2, 6);
    expect(distanceM).toBeGreaterThan(0);
  });

  it('allows for driving when every stop is at the middle of one ZIP code', async () => {
    const { assign, optimize, owner } = await openTuesday(server, {
      stops: 4,
      drivers: 0,
      homeOf: (number) => ({
        address: `${number + 1} ${number % 2 ? 'Ash' : 'Oak'} St, Atlanta, GA 30301`,
      }),
    });

    await owner.patch('C', { depot: null });

    const { distanceM } = await optimize((await assign())[0]);

    expect(distanceM).toBe(2.1 * (3 * 1500 + 2 * 250));
  });
});

describe('the worker pool', () => {
  afterEach(() => vi.restoreAllMocks());

  it('says to try later when it fails, and the list still works', async () => {
    const { assign, reload, owner } = await openTuesday(server, {
      stops: 3,
      drivers: 0,
    });
    const [route] = await assign();

    vi.spyOn(Piscina.prototype, 'run').mockRejectedValue(
      new Error('No thread'),
    );

    const { status, body } = await owner.try.post(
      `/routes/${route.id}/optimize`,
    );

    expect([status, body.message]).toEqual([503, 'Try again later']);
    expect(await reload(route)).toEqual(route);
    expect(server.takeErrors()).toHaveLength(1);
  });

  it('starts again when a stop leaves during the search', async () => {
    const { assign, optimize, owner } = await openTuesday(server, {
      stops: 4,
      drivers: 0,
    });
    const [route] = await assign();
    const [gone, ...left] = route.stopIds;

    vi.spyOn(Piscina.prototype, 'run').mockImplementationOnce(async () => {
      await owner.post(`C/jobs/${gone}/reschedule`, { date: '2027-01-14' });

      return route.stopIds;
    });

    expect((await optimize(route)).sequence.sort()).toEqual(left.sort());
    expect((await owner.get(`C/jobs/${gone}`)).routeId).toBeNull();
  });
});
