import { Piscina } from 'piscina';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { hire, signUp } from '../support/people.js';
import { connectSocket, nextEvent } from '../support/sockets.js';
import { useServer } from '../support/use-server.js';
import { openTuesday, routeAlerts, sizesOf, TUESDAY } from './tuesday.js';

const server = useServer();

describe('auto-assign', () => {
  it('gives two drivers five of ten stops each, and the same again', async () => {
    const { assign, drivers } = await openTuesday(server, {
      stops: 10,
      drivers: 2,
    });

    const [routes, racing] = await Promise.all([assign(), assign()]);

    expect(sizesOf(routes)).toEqual([5, 5]);
    expect(routes).toMatchObject([
      { status: 'draft', truckName: 'Truck 1', driverId: drivers[0].memberId },
      { status: 'draft', truckName: 'Truck 2', driverId: drivers[1].memberId },
    ]);
    expect(racing).toEqual(routes);
    expect(await assign()).toEqual(routes);
  });

  it('has the owner drive until there is a driver', async () => {
    const { assign, owner } = await openTuesday(server, {
      stops: 2,
      drivers: 0,
    });

    expect(await assign()).toMatchObject([{ driverId: owner.memberId }]);
    expect(await assign({ date: '2027-01-13' })).toEqual([]);

    const driver = await hire(server, owner, 'driver');

    expect(await assign()).toMatchObject([{ driverId: driver.memberId }]);
  });

  it('remembers who was chosen to drive, and refuses a stranger', async () => {
    const { assign, owner, drivers } = await openTuesday(server, {
      stops: 4,
      drivers: 2,
    });
    const driverIds = [owner.memberId, drivers[1].memberId];

    await assign();
    await assign({ driverIds });

    const routes = await assign();
    const stranger = await owner.try.post('C/routes/auto-assign', {
      date: TUESDAY,
      driverIds: [(await signUp(server)).memberId],
    });

    expect(routes.map((route) => route.driverId).sort()).toEqual(
      driverIds.sort(),
    );
    expect(sizesOf(routes)).toEqual([2, 2]);
    expect(stranger.status).toBe(422);
  });

  it('rebalances around stops placed by hand and published ones', async () => {
    const { assign, move, publish } = await openTuesday(server, {
      stops: 9,
      drivers: 3,
    });
    const [first, second, third] = await assign();
    const moved = second.stopIds.slice(0, 2);

    await publish(first);
    await move(moved, third);

    const routes = await assign();

    expect(sizesOf(routes)).toEqual([3, 3, 3]);
    expect(routes[0].stopIds).toEqual(first.stopIds);
    expect(routes[2].stopIds).toEqual(expect.arrayContaining(moved));
  });

  it('stops at 150, says how many are left, and lets no one add more', async () => {
    const { owner, day } = await openTuesday(server, {
      stops: 153,
      drivers: 0,
    });

    const { items, message } = await owner.post('C/routes/auto-assign', {
      date: TUESDAY,
    });
    const { unrouted } = await day();
    const oneMore = await owner.try.post('C/routes/move-stops', {
      jobIds: [unrouted[0].id],
      routeId: items[0].id,
    });

    expect(sizesOf(items)).toEqual([150]);
    expect(message).toMatch(/^3 stops don't fit/);
    expect(unrouted).toHaveLength(3);
    expect(oneMore.body.code).toBe('route_full');
  });
});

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

describe('publish', () => {
  it('shows a driver their own route, and tells them once', async () => {
    const { assign, publish, drivers } = await openTuesday(server, {
      stops: 4,
      drivers: 2,
    });
    const [driver] = drivers;
    const [own, other] = await assign();

    expect((await driver.get('C/routes', { date: TUESDAY })).items).toEqual([]);
    expect((await driver.try.get(`C/routes/${own.id}`)).status).toBe(404);

    const heard = nextEvent(
      await connectSocket(server, driver),
      'route.published',
    );

    await publish(other);
    await Promise.all([publish(own), publish(own)]);

    expect(await heard).toMatchObject({ id: own.id, date: TUESDAY });
    expect((await driver.get('C/routes')).items).toMatchObject([
      { id: own.id, status: 'published' },
    ]);
    expect((await driver.try.get(`C/routes/${other.id}`)).status).toBe(404);
    expect(await routeAlerts(driver)).toMatchObject([
      {
        title: 'Your route for Tuesday, January 12 is ready',
        body: '2 stops on Truck 1.',
      },
    ]);
  });

  it('leads to a finished route, which a reopened stop sets going again', async () => {
    const { assign, publish, complete, reload, owner } = await openTuesday(
      server,
      { stops: 2, drivers: 0 },
    );
    const route = await publish((await assign())[0]);

    await Promise.all(route.stopIds.map(complete));

    expect((await reload(route)).status).toBe('done');

    await owner.post(`C/jobs/${route.stopIds[0]}/reopen`);

    expect((await reload(route)).status).toBe('in_progress');
  });
});

describe('arrival times', () => {
  it('run from the start time, or from now once that has passed', async () => {
    const { assign, day, owner } = await openTuesday(server, {
      stops: 2,
      drivers: 0,
    });
    const firstArrival = async () => (await day()).routes[0].stops[0].arrivesAt;

    await assign();
    await owner.patch('C/routes/settings', { startTime: '07:00' });

    expect(await firstArrival()).toMatch('2027-01-12T12:0');

    await server.travelTo('2027-01-12 11:00');

    expect(await firstArrival()).toMatch('2027-01-12T16:0');
  });
});

describe('the evening plan', () => {
  it('drafts and optimizes tomorrow once, after 6 pm', async () => {
    const { day, move, owner } = await openTuesday(server, {
      stops: 4,
      drivers: 2,
    });

    await server.travelTo('2027-01-11 17:55');

    expect((await day()).routes).toEqual([]);

    await server.travelTo('2027-01-11 18:00');

    const { routes } = await day();
    const drafted = {
      status: 'draft',
      orderedBy: 'optimizer',
      needsReoptimize: false,
    };

    expect(routes).toMatchObject([drafted, drafted]);

    await move(routes[0].stopIds, null);
    await server.travelTo('2027-01-11 21:00');

    expect((await day()).unrouted).toHaveLength(2);
    expect(await routeAlerts(owner)).toMatchObject([
      { path: `/routes?date=${TUESDAY}` },
    ]);
  });

  it('catches up early on the day itself', async () => {
    const { day } = await openTuesday(server, { stops: 1, drivers: 0 });

    await server.travelTo('2027-01-12 06:00');

    expect((await day()).routes).toHaveLength(1);
  });

  it('leaves alone a day that the office planned, and can be turned off', async () => {
    const { assign, reload, day, owner } = await openTuesday(server, {
      stops: 3,
      drivers: 0,
    });
    const [route] = await assign();

    await server.travelTo('2027-01-11 19:00');

    expect(await reload(route)).toEqual(route);

    await owner.patch('C/routes/settings', { plansTomorrow: false });
    await server.travelTo('2027-01-18 19:00');

    expect((await day('2027-01-19')).routes).toEqual([]);
  });
});
