import { idsOf } from '@curbloop/domain/routing/stops';
import { stopsAheadOf } from '@curbloop/server/modules/fieldwork';
import { Job } from '@curbloop/server/modules/schedule';
import { expect, it } from 'vitest';

import { openTuesday, TUESDAY } from '../routing/tuesday.js';
import { uploadPhoto } from '../support/company.js';
import { connectSocket } from '../support/sockets.js';
import { useServer } from '../support/use-server.js';
import { publishTuesday } from './published.js';

const server = useServer();

async function customerAt(owner, stop) {
  const { customerId } = await owner.get(`C/jobs/${stop.id}`);

  return owner.get(`C/customers/${customerId}`);
}

it('gives a driver what their own stops need, and no prices or office notes', async () => {
  const { owner, driver, route, stops } = await publishTuesday(server, {
    stops: 4,
    drivers: 2,
  });
  const phone = await connectSocket(server, driver);

  await owner.patch(`C/customers/${(await customerAt(owner, stops[0])).id}`, {
    gateCode: '4412',
    placementNote: 'Left of the garage',
    notes: 'Slow to pay',
  });
  await owner.put('C/skip-reasons', {
    items: [{ label: 'Locked out', feeCents: 1000, photoRequired: true }],
  });

  const own = await driver.get('C/own-routes');

  expect(own.routes).toMatchObject([{ id: route.id, date: TUESDAY }]);
  expect(idsOf(own.routes[0].stops)).toEqual(route.stopIds);
  expect(own.routes[0].stops[0]).toMatchObject({
    gateCode: '4412',
    placementNote: 'Left of the garage',
  });
  expect(own.skipReasons).toEqual([
    { label: 'Locked out', photoRequired: true },
  ]);
  expect(JSON.stringify(own)).not.toMatch(/cents|slow to pay|email|phone/i);

  await expect
    .poll(() => phone.heard)
    .toContainEqual(['changed', { resources: ['routes'] }]);
});

it('shows an owner who drives their route once it is published, until its day is past', async () => {
  const { owner, assign, publish } = await openTuesday(server, {
    stops: 2,
    drivers: 0,
  });
  const own = async () => idsOf((await owner.get('C/own-routes')).routes);
  const [route] = await assign();

  expect(await own()).toEqual([]);

  await publish(route);
  expect(await own()).toEqual([route.id]);

  await server.travelTo('2027-01-13 00:01');
  expect(await own()).toEqual([]);
});

it('sends a stop to the end to come back to, for its own driver only', async () => {
  const { driver, drivers, stops, stopsNow } = await publishTuesday(server, {
    stops: 6,
    drivers: 2,
  });
  const [first, second, third] = idsOf(stops);
  const comeBack = (who) => who.try.post(`C/jobs/${first}/come-back`);

  expect((await comeBack(drivers[1])).status).toBe(404);

  await driver.post(`C/jobs/${first}/start`);

  expect((await comeBack(driver)).body).toMatchObject({
    status: 'scheduled',
    sequence: 3,
  });
  expect(idsOf(await stopsNow())).toEqual([second, third, first]);
});

it('counts the stops ahead of a visit, on its day only', async () => {
  const { owner, driver, stops, complete } = await publishTuesday(server);
  const ctx = await server.contextOf(owner);
  const counts = () =>
    Promise.all(
      stops.map(async ({ id }) =>
        stopsAheadOf(ctx, await Job.of(ctx).find(id)),
      ),
    );

  expect(await counts()).toEqual([null, null, null]);

  await server.travelTo(`${TUESDAY} 09:00`);
  expect(await counts()).toEqual([0, 1, 2]);

  await complete(stops[0].id);
  await driver.post(`C/jobs/${stops[2].id}/start`);
  expect(await counts()).toEqual([null, 1, 0]);
});

it('improves an approximate pin with a good fix that is not at another home', async () => {
  const { owner, driver, stops } = await publishTuesday(server, {
    stops: 4,
    homeOf: (number) => ({
      address: `${number + 1} Elm St, Atlanta, GA 30301`,
    }),
  });
  const { lat, lng } = await customerAt(owner, stops[0]);
  const good = { lat: lat + 0.01, lng, accuracy: 6 };

  async function completeAt(stop, position) {
    await driver.post(`C/jobs/${stop.id}/complete`, {
      photoPaths: [await uploadPhoto(driver)],
      position,
    });

    return customerAt(owner, stop);
  }

  expect(await completeAt(stops[0], good)).toMatchObject({
    lat: good.lat,
    pinSource: 'driver_gps',
  });

  const vague = { lat: lat + 0.02, lng, accuracy: 400 };
  const farOff = { ...good, lat: lat + 1 };

  for (const [index, fix] of [good, vague, farOff].entries()) {
    expect((await completeAt(stops[index + 1], fix)).pinSource).toBe(
      'postcode',
    );
  }
});
