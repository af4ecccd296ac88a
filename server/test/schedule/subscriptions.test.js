import { describe, expect, test } from 'vitest';

import { openCompany } from '../support/company.js';
import { useServer } from '../support/use-server.js';
import { addHome, complete, openHome } from './home.js';

const server = useServer();

describe('a new subscription', () => {
  test("starts on the zone's first weekday after today", async () => {
    const friday = await openHome(server);

    await server.travelTo('2027-01-12 07:00');

    const tuesday = await addHome(server, friday);

    expect(await friday.visitOn('01-12')).toMatchObject({
      isFirst: true,
      amountCents: 2000,
      binCount: 2,
    });
    expect(await tuesday.dates(1)).toEqual(['01-19']);
  });

  test('counts from the first visit, not from the day of signing up', async () => {
    const company = await openCompany(server, {
      plan: { frequency: 'biweekly' },
    });

    for (const day of ['2027-01-10', '2027-01-11']) {
      await server.travelTo(`${day} 12:00`);

      const home = await addHome(server, company);

      expect(await home.dates(3)).toEqual(['01-12', '01-26', '02-09']);
    }
  });

  test('keeps eight weeks of visits ahead as time passes', async () => {
    const home = await openHome(server);

    expect((await home.dates()).at(-1)).toBe('03-02');

    await server.travelTo('2027-01-20 09:00');

    expect((await home.dates()).slice(-3)).toEqual(['03-02', '03-09', '03-16']);
    expect((await home.read()).subscription.nextVisit).toBe('2027-01-26');
  });

  test('always has its next visit, however far off', async () => {
    const home = await openHome(server, { plan: { frequency: 'quarterly' } });

    await complete(home.owner, await home.visitOn('01-12'));

    expect(await home.dates()).toEqual(['04-13']);
  });

  test('has a skipped visit as its next again once that is started', async () => {
    const home = await openHome(server);
    const { id } = await home.visitOn('01-12');

    await home.owner.post(`C/jobs/${id}/skip`, { reason: 'Weather' });
    await home.owner.post(`C/jobs/${id}/start`, {});

    expect((await home.read()).subscription.nextVisit).toBe('2027-01-12');
  });

  test('takes the day of an extra visit that an earlier plan left', async () => {
    const { owner, customer, plan, path, dates, visitOn } =
      await openHome(server);

    await owner.post(`${path}/cancel`, {});

    for (const date of ['2027-01-12', '2027-01-14']) {
      await owner.post('C/jobs', { customerId: customer.id, date });
    }

    await owner.post(`${path}/subscription`, { planId: plan.id });

    expect(await dates(3)).toEqual(['01-12', '01-14', '01-19']);

    const { id } = await visitOn('01-14');

    await owner.post(`C/jobs/${id}/reschedule`, { date: '2027-01-19' });

    expect(await dates(3)).toEqual(['01-12', '01-19', '01-26']);
  });
});

describe('pausing', () => {
  test('until a date ends by itself', async () => {
    const home = await openHome(server);

    await home.self.post(`${home.path}/pause`, { until: '2027-01-26' });

    expect(await home.dates(2)).toEqual(['01-26', '02-02']);
    expect((await home.read()).status).toBe('paused');

    await server.travelTo('2027-01-26 00:05');

    expect((await home.read()).status).toBe('active');
    expect(await home.visitOn('01-26')).toMatchObject({
      status: 'scheduled',
      isFirst: true,
    });
  });

  test('and resuming keeps what the customer had skipped', async () => {
    const home = await openHome(server);

    await home.self.post(`C/jobs/${(await home.visitOn('01-26')).id}/cancel`);
    await home.owner.post(`${home.path}/pause`);

    expect(await home.dates()).toEqual([]);

    await server.travelTo('2027-01-14 09:00');
    await home.self.post(`${home.path}/resume`);

    expect(await home.dates(2)).toEqual(['01-19', '02-02']);
  });

  test('is no way around the cutoff', async () => {
    const home = await openHome(server);

    await server.travelTo('2027-01-11 19:00');
    await home.self.post(`${home.path}/pause`);

    expect(await home.dates()).toEqual(['01-12']);
  });

  test('puts off a one-time clean instead of losing it', async () => {
    const home = await openHome(server, { plan: { frequency: 'one_time' } });

    await home.self.post(`${home.path}/pause`);
    await server.travelTo('2027-03-03 09:00');
    await home.self.post(`${home.path}/resume`);

    expect(await home.dates()).toEqual(['03-09']);
  });
});

test('cancelling ends the visits, and a new plan can follow', async () => {
  const home = await openHome(server);

  await home.self.post(`${home.path}/cancel`, { reason: 'Moving away' });

  expect(await home.dates()).toEqual([]);
  expect(await home.read()).toMatchObject({
    status: 'cancelled',
    subscription: { cancelReason: 'Moving away', nextVisit: null },
  });

  await home.self.post(`${home.path}/subscription`, {
    planId: home.plan.id,
    firstDate: '2027-01-19',
  });

  expect(await home.dates(2)).toEqual(['01-19', '01-26']);
});

describe('visits follow', () => {
  test('a change of bins, at the agreed prices', async () => {
    const home = await openHome(server);

    await home.owner.patch(`C/plans/${home.plan.id}`, { extraBinCents: 900 });
    await home.owner.patch(home.path, { bins: [{ type: 'trash', count: 3 }] });

    expect(await home.visitOn('01-19')).toMatchObject({
      binCount: 3,
      amountCents: 2500,
    });
  });

  test("the zone's new weekday, with one notice", async () => {
    const home = await openHome(server, { plan: { frequency: 'biweekly' } });

    await home.owner.patch(`C/zones/${home.zone.id}`, { serviceWeekday: 4 });
    await server.travelTo('2027-01-13 09:00');

    expect(await home.dates()).toEqual([
      '01-14',
      '01-28',
      '02-11',
      '02-25',
      '03-11',
    ]);
    expect(await home.mail(/now Thursday/)).toHaveLength(1);
  });

  test('a new weekday, but not back into a pause', async () => {
    const home = await openHome(server);

    await home.self.post(`${home.path}/pause`, { until: '2027-01-19' });
    await home.owner.patch(`C/zones/${home.zone.id}`, { serviceWeekday: 1 });

    expect(await home.dates(1)).toEqual(['01-25']);
  });

  test('a move to another zone, but not out of the area', async () => {
    const home = await openHome(server);
    const zone = await home.owner.post('C/zones', {
      name: 'Mondays',
      postcodes: ['30305'],
      serviceWeekday: 1,
    });
    const moveTo = (zip) =>
      home.owner.try.patch(home.path, {
        address: `9 Oak St, Atlanta, GA ${zip}`,
      });

    expect((await moveTo('30318')).status).toBe(422);

    await moveTo('30305');

    expect(await home.dates(2)).toEqual(['01-11', '01-18']);
    expect((await home.visitOn('01-11')).zoneId).toBe(zone.id);
  });
});
