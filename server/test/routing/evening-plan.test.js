import { describe, expect, it } from 'vitest';

import { useServer } from '../support/use-server.js';
import { openTuesday, routeAlerts, TUESDAY } from './tuesday.js';

const server = useServer();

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
