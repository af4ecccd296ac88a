import { describe, expect, test } from 'vitest';

import { WEEKLY } from '../support/company.js';
import { hire } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { addHome, complete, openHome } from './home.js';

const server = useServer();

const addPlan = ({ owner }, plan) =>
  owner.post('C/plans', { ...WEEKLY, ...plan });

describe('changing plan', () => {
  test('gives the price and the next visit that it quoted', async () => {
    const home = await openHome(server);
    const { id: planId } = await addPlan(home, {
      frequency: 'every_4_weeks',
      priceCents: 3000,
    });
    const { plans } = await home.self.get(`${home.path}/plan-options`);
    const change = (quotedCents) =>
      home.self.try.post(`${home.path}/subscription`, { planId, quotedCents });

    expect(plans[1]).toMatchObject({
      totalCents: 3500,
      nextVisit: '2027-01-12',
    });
    expect((await change(3000)).body.code).toBe('price_changed');

    await change(3500);

    expect(await home.dates()).toEqual(['01-12', '02-09']);
    expect((await home.visitOn('01-12')).amountCents).toBe(3500);
  });

  test('to more frequent visits does not wait for the booked one', async () => {
    const home = await openHome(server, { plan: { frequency: 'quarterly' } });

    await server.travelTo('2027-01-12 12:00');
    await complete(home.owner, await home.visitOn('01-12'));
    await home.self.post(`${home.path}/subscription`, {
      planId: (await addPlan(home)).id,
    });

    expect(await home.dates(2)).toEqual(['01-19', '01-26']);
  });

  test('from monthly billing charges nothing for the month already paid', async () => {
    const home = await openHome(server, { plan: { billingMode: 'monthly' } });

    await server.travelTo('2027-01-20 09:00');
    await home.self.post(`${home.path}/subscription`, {
      planId: (await addPlan(home)).id,
    });

    expect((await home.visitOn('02-09')).amountCents).toBe(0);
    expect((await home.visitOn('02-16')).amountCents).toBe(2000);
  });

  test('to an own price is for the owner alone, and staff cannot undo it', async () => {
    const home = await openHome(server);
    const staff = await hire(server, home.owner, 'staff');
    const address = `${home.path}/subscription`;
    const own = { planId: home.plan.id, priceCents: 1200 };

    expect((await staff.try.post(address, own)).status).toBe(403);
    expect((await home.self.try.post(address, own)).status).toBe(403);

    await home.owner.post(address, own);
    await staff.post(address, { planId: home.plan.id });

    expect((await home.visitOn('01-12')).amountCents).toBe(1200);
  });
});

describe('a price change', () => {
  const rise = ({ plan }, date) => ({
    planId: plan.id,
    priceCents: 1800,
    extraBinCents: 500,
    date,
  });

  test('needs 7 to 30 days of notice', async () => {
    const home = await openHome(server);
    const preview = (date) =>
      home.owner.try.post('C/price-changes/preview', rise(home, date));

    expect((await preview('2027-01-14')).body.code).toBe('notice_period');
    expect((await preview('2027-02-08')).body.code).toBe('notice_period');
    expect((await preview('2027-01-15')).body).toMatchObject({
      monthlyGainCents: 1300,
      customers: [{ fromCents: 2000, toCents: 2300 }],
    });
  });

  test('is announced, starts on its date and spares own prices', async () => {
    const home = await openHome(server);
    const friend = await addHome(server, home);

    await home.owner.post(`${friend.path}/subscription`, {
      planId: home.plan.id,
      priceCents: 1000,
    });
    await home.owner.post('C/price-changes', rise(home, '2027-01-19'));

    const [notice] = await home.mail(/price changes/);

    expect(notice.text).toContain('$23.00 a visit instead of $20.00');

    await server.travelTo('2027-01-19 06:00');

    expect((await home.visitOn('01-12')).amountCents).toBe(2000);
    expect((await home.visitOn('01-19')).amountCents).toBe(2300);
    expect((await home.read()).subscription.totalCents).toBe(2300);
    expect((await friend.visitOn('01-19')).amountCents).toBe(1000);
  });

  test('can be called off', async () => {
    const home = await openHome(server);
    const { id } = await home.owner.post(
      'C/price-changes',
      rise(home, '2027-01-19'),
    );

    await home.owner.delete(`C/price-changes/${id}`);

    expect((await home.visitOn('01-19')).amountCents).toBe(2000);
    expect(await home.mail(/stays the same/)).toHaveLength(1);
  });
});
