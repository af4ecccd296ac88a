import { describe, expect, it } from 'vitest';

import { hire, signUp } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { openTuesday, sizesOf, TUESDAY } from './tuesday.js';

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
