import { fromColumns } from '@curbloop/domain/routing/columns';
import { idsOf } from '@curbloop/domain/routing/stops';
import { describe, expect, it } from 'vitest';

import { signUp } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { openTuesday, TUESDAY } from './tuesday.js';

const server = useServer();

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

describe('a large day', () => {
  it('outlines its stops, and gives in full those that are asked for', async () => {
    const { assign, owner } = await openTuesday(server, {
      stops: 451,
      drivers: 0,
    });

    const [route] = await assign();
    const day = await owner.get('C/routes/day', { date: TUESDAY });
    const stops = fromColumns(day.routes[0].stops);
    const unrouted = fromColumns(day.unrouted);
    const [stop] = stops;
    const query = { jobIds: `${stop.id},${unrouted[0].id}` };
    const { items } = await owner.get('C/routes/stops', query);
    const rival = await signUp(server);

    expect(idsOf(stops)).toEqual(route.stopIds);
    expect(unrouted).toHaveLength(301);
    expect(items).toMatchObject([
      { ...stop, arrivesAt: expect.stringMatching('2027-01-12T13:0') },
      { ...unrouted[0], name: expect.any(String), arrivesAt: null },
    ]);
    expect((await rival.get('C/routes/stops', query)).items).toEqual([]);
  });
});
