import { describe, expect, it } from 'vitest';

import { useServer } from '../support/use-server.js';
import { DEPOT, openTuesday, routeAlerts, sizesOf } from './tuesday.js';

const server = useServer();

/** Two optimized, published routes of three stops each. */
async function publishTuesday() {
  const company = await openTuesday(server, { stops: 6, drivers: 2 });

  for (const route of await company.assign()) {
    await company.optimize(route);
    await company.publish(route);
  }

  return { ...company, routes: (await company.day()).routes };
}

const latestAlert = async (driver) => (await routeAlerts(driver)).at(-1).body;

describe('moving stops', () => {
  it('flags both routes and tells both drivers', async () => {
    const { routes, drivers, move } = await publishTuesday();
    const { items } = await move(routes[0].stopIds.slice(1), routes[1]);

    expect(sizesOf(items)).toEqual([1, 5]);
    expect(items.map((route) => route.needsReoptimize)).toEqual([true, true]);
    expect(await latestAlert(drivers[0])).toBe('2 stops were taken off.');
    expect(await latestAlert(drivers[1])).toBe('2 stops were added.');
  });

  it('reorders a route, with one alert however many times', async () => {
    const { routes, drivers, move, reload } = await publishTuesday();
    const [a, b, c] = routes[0].stopIds;

    await move([c], routes[0], 1);
    await move([a], routes[0], 150);

    expect(await reload(routes[0])).toMatchObject({
      stopIds: [c, b, a],
      orderedBy: 'hand',
    });
    expect((await routeAlerts(drivers[0])).slice(1)).toMatchObject([
      { body: 'The order of stops is new.' },
    ]);
  });

  it("refuses a finished stop, another day's route and another company's", async () => {
    const { routes, owner, assign, complete, reload } = await publishTuesday();
    const [done, open] = routes[0].stopIds;
    const [nextWeek] = await assign({ date: '2027-01-19' });
    const rival = await openTuesday(server, { stops: 1, drivers: 0 });
    const [theirs] = await rival.assign();

    const refusal = async (jobIds, { id }) =>
      (await owner.try.post('C/routes/move-stops', { jobIds, routeId: id }))
        .body.code;

    await complete(done);

    expect(await refusal([open, done], routes[1])).toBe('stop_closed');
    expect(await refusal([open], nextWeek)).toBe('other_date');
    expect(await refusal([open], theirs)).toBe('not_found');
    expect(await refusal(theirs.stopIds, routes[1])).toBe('not_found');
    expect((await reload(routes[0])).stopIds).toEqual(routes[0].stopIds);
  });
});

describe('handing over', () => {
  it('gives what is left to someone new, on a published route', async () => {
    const { routes, owner, complete, reload, addHome, assign } =
      await publishTuesday();
    const [done, ...left] = routes[0].stopIds;

    await complete(done);

    const relief = await owner.post(`C/routes/${routes[0].id}/hand-over`, {
      driverId: owner.memberId,
    });

    await addHome(6);
    await assign();

    expect(relief).toMatchObject({
      driverId: owner.memberId,
      status: 'published',
      stopIds: left,
    });
    expect(await reload(routes[0])).toMatchObject({
      status: 'done',
      stopIds: [done],
    });
  });

  it("adds a whole route to another driver's, and removes it", async () => {
    const { routes, owner, drivers, assign } = await publishTuesday();

    await owner.post(`C/routes/${routes[0].id}/hand-over`, {
      driverId: drivers[1].memberId,
    });

    expect(sizesOf(await assign())).toEqual([6]);
    expect(await latestAlert(drivers[0])).toBe('3 stops were taken off.');
  });
});

describe('a planned day', () => {
  it("takes a new customer onto their neighbour's route", async () => {
    const { routes, drivers, addHome, day } = await publishTuesday();
    const { lat, lng } = routes[1].stops[1];

    await addHome(40, { lat: lat + 0.0001, lng });

    expect((await day()).routes).toMatchObject([
      { needsReoptimize: false },
      { needsReoptimize: true },
    ]);
    expect(await latestAlert(drivers[1])).toBe('41 Ring Rd was added.');
  });

  it("gives a new customer to the zone's usual driver", async () => {
    const { routes, drivers, addHome, owner, zone } = await publishTuesday();
    const { lat, lng } = routes[1].stops[1];

    await owner.patch(`C/zones/${zone.id}`, {
      usualDriverId: drivers[0].memberId,
    });
    await addHome(40, { lat, lng });

    expect(await latestAlert(drivers[0])).toBe('41 Ring Rd was added.');
  });

  it('flags the routes that a rescheduled visit leaves and joins', async () => {
    const { routes, owner, drivers, assign, optimize, reload } =
      await publishTuesday();
    const [first, second, third] = routes[0].stops;
    const toThursday = ({ id }) =>
      owner.post(`C/jobs/${id}/reschedule`, { date: '2027-01-14' });

    await toThursday(first);

    const thursday = await optimize((await assign({ date: '2027-01-14' }))[0]);

    await toThursday(second);

    expect(await reload(routes[0])).toMatchObject({
      stopIds: [third.id],
      needsReoptimize: true,
    });
    expect(await reload(thursday)).toMatchObject({
      stopIds: expect.arrayContaining([first.id, second.id]),
      needsReoptimize: true,
    });
    expect((await owner.get(`C/jobs/${third.id}`)).sequence).toBe(1);
    expect(await latestAlert(drivers[0])).toBe(
      `${second.streetLine} was taken off.`,
    );
  });

  it("drops a cancelled customer's stop", async () => {
    const { routes, owner, reload } = await publishTuesday();
    const { customerId } = routes[0].stops[0];

    await owner.post(`C/customers/${customerId}/cancel`, {});

    expect(await reload(routes[0])).toMatchObject({
      stopIds: routes[0].stopIds.slice(1),
      needsReoptimize: true,
    });
  });

  it('is flagged and measured again when a pin or the depot moves', async () => {
    const { routes, owner, reload } = await publishTuesday();
    const { customerId, lat, lng } = routes[0].stops[0];

    await owner.put(`C/customers/${customerId}/pin`, { lat: lat + 0.1, lng });

    const stretched = await reload(routes[0]);

    expect(stretched.needsReoptimize).toBe(true);
    expect(stretched.distanceM).toBeGreaterThan(routes[0].distanceM);
    expect((await reload(routes[1])).needsReoptimize).toBe(false);

    await owner.patch('C', { depot: { ...DEPOT, lat: 33.9 } });

    expect((await reload(routes[1])).needsReoptimize).toBe(true);
  });

  it("unroutes a removed member's open stops, and keeps their finished ones", async () => {
    const { routes, owner, drivers, complete, day, assign } =
      await publishTuesday();
    const [done, ...open] = routes[0].stopIds;

    await complete(done);
    await owner.delete(`C/members/${drivers[0].memberId}`);

    expect((await day()).unrouted.map(({ id }) => id).sort()).toEqual(
      open.sort(),
    );
    expect(sizesOf(await assign())).toEqual([1, 5]);
  });
});
