import { describe, expect, test } from 'vitest';

import { useServer } from '../support/use-server.js';
import { addHome, complete, openHome } from './home.js';

const server = useServer();

const HOLIDAY = {
  name: 'King Day',
  kind: 'late',
  fromDate: '2027-01-18',
  toDate: '2027-01-22',
};
const WINTER = {
  name: 'Winter',
  kind: 'dropped',
  fromDate: '2027-01-15',
  toDate: '2027-03-31',
};

async function addFridayHome(company) {
  const zone = await company.owner.post('C/zones', {
    name: 'Fridays',
    postcodes: ['30305'],
    serviceWeekday: 5,
  });

  return addHome(
    server,
    { ...company, zone },
    { address: '9 Oak St, Atlanta, GA 30305' },
  );
}

test('moving a day takes what is left of it, with one notice each', async () => {
  const home = await openHome(server);
  const served = await addHome(server, home);
  const { owner } = home;
  const freeze = {
    date: '2027-01-12',
    toDate: '2027-01-14',
    reason: 'Hard freeze.',
  };

  await complete(owner, await served.visitOn('01-12'));

  expect(await owner.post('C/day-moves/preview', freeze)).toMatchObject({
    customerCount: 1,
    visits: [{ name: home.customer.name }],
  });
  expect(await home.dates(1)).toEqual(['01-12']);

  await Promise.all([
    owner.post('C/day-moves', freeze),
    owner.post('C/day-moves', freeze),
  ]);

  expect(await home.dates(2)).toEqual(['01-14', '01-19']);
  expect(await home.mail(/has moved/)).toMatchObject([
    { text: expect.stringContaining('Thursday, January 14. Hard freeze.') },
  ]);

  const { days } = await owner.get('C/calendar', {
    fromDate: '2027-01-10',
    toDate: '2027-01-16',
  });

  expect(days).toMatchObject([
    { date: '2027-01-12', stops: 1, done: 1 },
    { date: '2027-01-14', pending: 1, zones: [{ name: 'Tuesday zone' }] },
  ]);
});

test('a moved day stays empty, whoever signs up or resumes afterwards', async () => {
  const home = await openHome(server);
  const away = await addHome(server, home);

  await away.self.post(`${away.path}/pause`);
  await home.owner.post('C/day-moves', {
    date: '2027-01-12',
    toDate: '2027-01-14',
  });
  await away.self.post(`${away.path}/resume`);

  for (const each of [away, await addHome(server, home)]) {
    expect(await each.dates(2)).toEqual(['01-14', '01-19']);
  }
});

test('a day moved past the next round does not make a newcomer wait for it', async () => {
  const home = await openHome(server);

  await home.owner.post('C/day-moves', {
    date: '2027-01-12',
    toDate: '2027-01-21',
  });

  expect(await (await addHome(server, home)).dates(2)).toEqual([
    '01-19',
    '01-26',
  ]);
});

describe('a holiday week', () => {
  test('runs a day late, Saturday included, until it is removed', async () => {
    const home = await openHome(server);
    const friday = await addFridayHome(home);
    const { id } = await home.owner.post('C/closures', HOLIDAY);

    expect(await home.dates(3)).toEqual(['01-12', '01-20', '01-26']);
    expect(await friday.dates(3)).toEqual(['01-15', '01-23', '01-29']);
    expect(await friday.mail(/has moved/)).toHaveLength(1);

    await home.owner.delete(`C/closures/${id}`);

    expect(await friday.dates(3)).toEqual(['01-15', '01-22', '01-29']);
  });

  test("delays a newcomer's first visit, but not their later ones", async () => {
    const company = await openHome(server);

    await company.owner.post('C/closures', HOLIDAY);
    await server.travelTo('2027-01-19 09:00');

    expect(await (await addHome(server, company)).dates(2)).toEqual([
      '01-20',
      '01-26',
    ]);
  });

  test('delays a skipped visit that the customer takes back', async () => {
    const home = await openHome(server);
    const { id } = await home.visitOn('01-19');

    await home.self.post(`C/jobs/${id}/cancel`);
    await home.owner.post('C/closures', HOLIDAY);

    expect((await home.self.post(`C/jobs/${id}/reopen`)).date).toBe(
      '2027-01-20',
    );
  });

  test('applies to visits that are made after it was set, with a notice', async () => {
    const home = await openHome(server);

    await home.owner.post('C/closures', {
      ...HOLIDAY,
      fromDate: '2027-03-15',
      toDate: '2027-03-19',
    });
    await server.travelTo('2027-01-27 09:00');

    expect((await home.dates()).slice(-3)).toEqual(['03-09', '03-17', '03-23']);
    expect(await home.mail(/has moved to Wednesday, March 17/)).toHaveLength(1);
  });
});

describe('a shutdown', () => {
  test("drops its zones' visits, and is not churn", async () => {
    const home = await openHome(server);
    const friday = await addFridayHome(home);
    const closure = { ...WINTER, zoneIds: [home.zone.id] };

    expect(await home.owner.post('C/closures/preview', closure)).toMatchObject({
      visitCount: 7,
      customerCount: 1,
    });

    await home.owner.post('C/closures', closure);
    await complete(home.owner, await home.visitOn('01-12'));

    expect(await home.dates()).toEqual(['04-06']);
    expect(await friday.dates(2)).toEqual(['01-15', '01-22']);
    expect((await home.read()).status).toBe('active');
    expect(await home.mail(/Winter/)).toHaveLength(1);
    expect(await friday.mail(/Winter/)).toEqual([]);
  });

  test('is announced even when it is too far off to have visits', async () => {
    const home = await openHome(server);
    const closure = { ...WINTER, fromDate: '2027-07-01', toDate: '2027-07-31' };

    expect(await home.owner.post('C/closures/preview', closure)).toMatchObject({
      visitCount: 0,
      customerCount: 1,
    });

    await home.owner.post('C/closures', closure);

    expect(await home.mail(/Winter/)).toHaveLength(1);
  });

  test('leaves only open days to move to', async () => {
    const home = await openHome(server);
    const job = await home.visitOn('01-12');

    await home.owner.post('C/closures', WINTER);

    const { dates } = await home.self.get(
      `C/jobs/${job.id}/reschedule-options`,
    );
    const move = await home.owner.try.post(`C/jobs/${job.id}/reschedule`, {
      date: '2027-02-02',
    });

    expect(dates[0]).toBe('2027-04-06');
    expect(move.body.code).toBe('closed');
    expect((await home.owner.try.post('C/closures', HOLIDAY)).body.code).toBe(
      'overlap',
    );
  });

  test('that ends early brings visits back, and keeps the missed days on record', async () => {
    const home = await openHome(server);
    const { id } = await home.owner.post('C/closures', {
      ...WINTER,
      fromDate: '2027-01-09',
    });

    await server.travelTo('2027-02-20 09:00');
    await home.owner.delete(`C/closures/${id}`);

    expect(await home.dates()).toEqual([
      '02-23',
      '03-02',
      '03-09',
      '03-16',
      '03-23',
      '03-30',
      '04-06',
      '04-13',
    ]);
    expect((await home.owner.get(`C/closures/${id}`)).toDate).toBe(
      '2027-02-19',
    );
    expect(await home.mail(/February 23 is back on/)).toHaveLength(1);
  });
});
