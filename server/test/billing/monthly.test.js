import { bringAccountsForward } from '@curbloop/server/modules/billing';
import { Plan } from '@curbloop/server/modules/catalog';
import { Customer } from '@curbloop/server/modules/customers';
import { startSubscriptions } from '@curbloop/server/modules/schedule';
import { describe, expect, it } from 'vitest';

import { billDueMonths } from '../../src/modules/billing/invoicing/monthly.js';
import { useServer } from '../support/use-server.js';
import { APPROVED, processorLog, startStory } from './story.js';

const server = useServer();

const FORTY_A_MONTH = {
  billingMode: 'monthly',
  frequency: 'every_4_weeks',
  priceCents: 4000,
  binsIncluded: 2,
};

const startMonthly = (firstDate) =>
  startStory(server, {
    plan: FORTY_A_MONTH,
    card: APPROVED,
    details: { firstDate },
  });

const billedDays = async (story) =>
  (await story.invoices()).map(({ serviceDate }) => serviceDate.slice(5));

const visitPrices = async (story) =>
  (await story.jobs()).map(({ amountCents }) => amountCents);

async function payByTheVisit(story, frequency) {
  const plan = await story.owner.post('C/plans', {
    name: 'By the visit',
    frequency,
    priceCents: 1500,
  });

  await story.post('subscription', { planId: plan.id });
}

describe('a monthly plan', () => {
  it('catches up after downtime, and keeps an anchor on the 31st', async () => {
    const story = await startMonthly('2027-01-31');

    await server.travelTo('2027-01-30 23:50');
    expect(await billedDays(story)).toEqual([]);

    await story.returnOn('2027-02-27 12:00');
    await story.returnOn('2027-03-02 12:00');
    expect(await billedDays(story)).toEqual(['01-31', '02-28']);

    await story.returnOn('2027-04-30 00:05');
    expect(await billedDays(story)).toEqual([
      '01-31',
      '02-28',
      '03-31',
      '04-30',
    ]);
    expect(await processorLog(server)).toEqual(
      Array(4).fill('charge 4000 succeeded'),
    );
  });

  it('is billed once by 24 runs on its day, two at a time', async () => {
    const story = await startMonthly('2027-01-12');
    const ctx = await server.contextOf(story.owner);

    server.clock.set('2027-01-12T06:00:00Z');

    for (let pair = 0; pair < 12; pair += 1) {
      await Promise.all([billDueMonths(ctx), billDueMonths(ctx)]);
    }

    await story.visit();

    expect(await billedDays(story)).toEqual(['01-12']);
    expect(await processorLog(server)).toEqual(['charge 4000 succeeded']);
  });

  it('is not billed for months that begin in a pause or after cancelling', async () => {
    server.clock.set('2026-12-30T15:00:00Z');

    const story = await startMonthly('2027-01-01');

    await server.travelTo('2027-01-20 10:00');
    await story.post('pause');
    await story.returnOn('2027-04-10 10:00');
    await story.post('resume');
    await story.returnOn('2027-05-01 10:00');
    await story.post('cancel', { reason: 'Moving away' });
    await story.returnOn('2027-07-01 10:00');

    expect(await billedDays(story)).toEqual(['01-01', '05-01']);
  });

  it.each([
    ['no visit', '2027-02-10', undefined, ['01-12', '02-12']],
    [
      'no visit and ends by itself',
      '2027-02-10',
      '2027-02-14',
      ['01-12', '02-12'],
    ],
    [
      'no visit and begins on the day',
      '2027-02-12',
      undefined,
      ['01-12', '02-12'],
    ],
    ['a visit', '2027-02-07', undefined, ['01-12']],
  ])(
    'is paused over its day, which costs %s',
    async (_, from, until, billed) => {
      const story = await startMonthly('2027-01-12');

      await story.returnOn(`${from} 10:00`);
      await story.post('pause', { until });
      await server.travelTo('2027-02-14 10:00');

      if (!until) await story.post('resume');

      await server.travelTo('2027-02-15 10:00');

      expect(await billedDays(story)).toEqual(billed);
      expect(await processorLog(server)).toHaveLength(billed.length);
    },
  );

  it('is not billed for a month wholly inside a dropped closure', async () => {
    const story = await startMonthly('2027-01-12');

    await story.owner.post('C/closures', {
      name: 'Winter',
      kind: 'dropped',
      fromDate: '2027-02-01',
      toDate: '2027-04-10',
    });
    await story.returnOn('2027-04-12 10:00');

    expect(await billedDays(story)).toEqual(['01-12', '03-12', '04-12']);
  });

  it('bills a late month at the price of the day that it began', async () => {
    const story = await startMonthly('2027-01-12');

    await story.owner.post('C/price-changes', {
      planId: story.plan.id,
      priceCents: 4500,
      extraBinCents: 500,
      date: '2027-01-20',
    });
    await story.returnOn('2027-02-12 10:00');

    expect(await story.invoices()).toMatchObject([
      { amountCents: 4000, serviceDate: '2027-01-12', dueDate: '2027-02-12' },
      { amountCents: 4500 },
    ]);
  });

  it('stops when the customer moves to paying by the visit', async () => {
    const story = await startMonthly('2027-01-12');

    await server.travelTo('2027-01-12 10:00');
    await payByTheVisit(story, 'every_4_weeks');
    await story.visit();
    await story.returnOn('2027-02-12 10:00');

    expect(await billedDays(story)).toEqual(['01-12']);
  });

  it.each([
    ['is paid for', '2027-01-12 10:00', [0, 0, 0, 0, 1500]],
    ['began in the pause', '2027-01-10 10:00', [1500, 1500, 1500, 1500, 1500]],
  ])('is left in a pause, in a month that %s', async (_, pausedAt, prices) => {
    const story = await startMonthly('2027-01-12');

    await server.travelTo(pausedAt);
    await story.post('pause', {});
    await server.travelTo('2027-01-13 10:00');
    await payByTheVisit(story, 'weekly');
    await story.post('resume');

    expect((await visitPrices(story)).slice(0, 5)).toEqual(prices);
  });

  it('gives no free visit when it is left before its first month', async () => {
    const story = await startMonthly('2027-01-12');
    const [{ id }] = await story.jobs();

    await story.owner.post(`C/jobs/${id}/reschedule`, { date: '2027-01-19' });
    await payByTheVisit(story, 'one_time');

    expect(await visitPrices(story)).toEqual([1500]);
  });
});

describe('an account brought from another system', () => {
  it('is neither numbered nor charged before its go-live date', async () => {
    const story = await startStory(server, {
      plan: FORTY_A_MONTH,
      details: { planId: undefined },
    });
    const ctx = await server.contextOf(story.owner);
    const { customerRef } = await server.billing.addCard({});
    const goLiveDate = '2027-02-01';

    await ctx.transaction(async () => {
      const customer = await Customer.of(ctx).find(story.customer.id);
      const plan = await Plan.of(ctx).find(story.plan.id);
      const accounts = [{ customer, customerRef, openingBalanceCents: 1250 }];

      await startSubscriptions(ctx, [{ customer, plan, goLiveDate }], {
        origin: 'import',
      });
      await bringAccountsForward(ctx, accounts, { goLiveDate });
      await bringAccountsForward(ctx, accounts, { goLiveDate });
    });

    await server.travelTo('2027-01-31 23:00');
    expect(await story.invoices()).toMatchObject([{ number: null }]);
    expect(await processorLog(server)).toEqual([]);

    await story.returnOn('2027-02-01 10:00');
    await story.returnOn('2027-02-12 10:00');
    expect(await processorLog(server)).toEqual([
      'charge 1250 succeeded',
      'charge 4000 succeeded',
    ]);
  });
});
