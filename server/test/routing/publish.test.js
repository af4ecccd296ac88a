import { describe, expect, it } from 'vitest';

import { connectSocket, nextEvent } from '../support/sockets.js';
import { useServer } from '../support/use-server.js';
import { openTuesday, routeAlerts, TUESDAY } from './tuesday.js';

const server = useServer();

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
