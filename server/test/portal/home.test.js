import { expect, it } from 'vitest';

import { complete, openHome } from '../schedule/home.js';
import { useServer } from '../support/use-server.js';
import { routeOfTwo } from './support.js';

const server = useServer();

it('shows the next visit, then the last clean and what is owed for it', async () => {
  const { owner, self, visitOn } = await openHome(server);

  expect(await self.get('C/portal')).toMatchObject({
    nextVisit: { date: '2027-01-12', amountCents: 2000 },
    subscription: { planName: 'Weekly', totalCents: 2000 },
    stopsAhead: null,
    lastClean: null,
    owedCents: 0,
  });

  await server.travelTo('2027-01-12 09:00');
  await complete(owner, await visitOn('01-12'));

  expect(await self.get('C/portal')).toMatchObject({
    nextVisit: { date: '2027-01-19' },
    lastClean: { date: '2027-01-12', photos: [{ isBefore: false }] },
    missedVisit: null,
    owedCents: 2000,
  });
});

it('counts the stops ahead on the day, and says nothing else of them', async () => {
  const { first, second, driver } = await routeOfTwo(server);

  expect((await second.self.get('C/portal')).stopsAhead).toBeNull();

  await server.travelTo('2027-01-12 08:00');
  await driver.post('C/shifts/start', { lat: 33.123456, lng: -84.654321 });
  await second.self.patch(second.path, { gateCode: 'open#sesame' });

  const home = await second.self.get('C/portal');
  const secrets = [
    first.customer.streetLine,
    first.customer.id,
    '33.123456',
    'sesame',
  ];

  expect(home.stopsAhead).toBe(1);
  expect(secrets.filter((text) => JSON.stringify(home).includes(text))).toEqual(
    [],
  );

  await complete(driver, await first.visitOn('01-12'));

  expect((await second.self.get('C/portal')).stopsAhead).toBe(0);
});

it('keeps an overdue or skipped visit in view until the next clean', async () => {
  const { owner, self, visitOn } = await openHome(server);
  const missed = async () => (await self.get('C/portal')).missedVisit;
  const { id } = await visitOn('01-12');

  await server.travelTo('2027-01-13 09:00');

  expect(await missed()).toMatchObject({ id, status: 'scheduled' });

  await owner.post(`C/jobs/${id}/skip`, { reason: 'Weather' });

  expect(await missed()).toMatchObject({ id, skipReason: 'Weather' });

  await server.travelTo('2027-01-19 09:00');
  await complete(owner, await visitOn('01-19'));

  expect(await missed()).toBeNull();
});
