import { parseDollars } from '@curbloop/domain/money';
import {
  quoteFor,
  revenueByMonth,
  revenueByZone,
} from '@curbloop/server/modules/billing';
import { createCustomers } from '@curbloop/server/modules/customers';
import { geocode } from '@curbloop/server/modules/places';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';

import { useServer } from '../support/use-server.js';
import { APPROVED, joinStory, startStory } from './story.js';

const server = useServer();

describe('sales tax', () => {
  it("is the zone's rate or else the company's, frozen on the invoice", async () => {
    const story = await startStory(server);
    const { owner, zone, plan, customer } = story;

    await owner.put('C/sales-tax', { percent: 7 });
    await story.visit();
    await owner.put('C/sales-tax', {
      percent: 7,
      zonePercents: { [zone.id]: 8.875 },
    });
    await story.visit();
    await owner.post('C/invoices', {
      customerId: customer.id,
      description: 'Late fee',
      cents: 500,
      taxable: false,
    });
    await owner.patch(`C/customers/${customer.id}`, { taxExempt: true });
    await story.visit();

    expect(
      (await story.invoices()).map(({ amountCents }) => amountCents),
    ).toEqual([2140, 2178, 500, 2000]);

    const home = { terms: plan, bins: customer.bins, zoneId: zone.id };

    expect(await quoteFor(await server.contextOf(owner), home)).toMatchObject({
      taxCents: 178,
      totalCents: 2178,
    });
  });
});

describe('the invoice list', () => {
  it('searches, filters by day on the company clock, pages and adds up', async () => {
    const story = await startStory(server, {
      card: APPROVED,
      details: { name: 'José Díaz' },
    });
    const { owner } = story;

    const numbers = async (query) =>
      (await owner.get('C/invoices', query)).items.map(({ number }) => number);

    await story.visit();
    server.clock.set('2027-01-13T03:00:00Z');
    await story.visit();
    await (await joinStory(server, story)).visit();

    const { nextCursor: cursor } = await owner.get('C/invoices', { limit: 2 });

    expect(await numbers({ cursor })).toEqual([1]);
    expect(await numbers({ q: 'diaz JOSE' })).toEqual([2, 1]);
    expect(await numbers({ q: '#3' })).toEqual([3]);
    expect(await numbers({ status: 'paid', to: '2027-01-11' })).toEqual([1]);
    expect(await numbers({ from: '2027-01-12', to: '2027-01-12' })).toEqual([
      3, 2,
    ]);
    expect(
      await owner.get('C/invoices/totals', { from: '2027-01-12' }),
    ).toEqual({
      count: 2,
      billedCents: 4000,
      dueCents: 2000,
    });
  });

  it('keeps its totals as invoices change, before and after a sweep', async () => {
    const story = await startStory(server);
    const totals = (query) => story.owner.get('C/invoices/totals', query);

    for (let visits = 0; visits < 3; visits += 1) await story.visit();

    await server.runDueWork();

    const [first, second, third] = await story.invoices();

    await story.act(first, 'payments', { method: 'cash', cents: 2000 });
    await story.act(second, 'payments', { method: 'cash', cents: 500 });
    await story.act(third, 'void', {});

    async function expectTotals() {
      const all = { count: 3, billedCents: 4000, dueCents: 1500 };

      expect(await totals()).toEqual(all);
      expect(await totals({ q: story.customer.name })).toEqual(all);
      expect(await totals({ status: 'unpaid' })).toEqual({
        count: 1,
        billedCents: 2000,
        dueCents: 1500,
      });
    }

    await expectTotals();
    await server.runDueWork();
    await expectTotals();
  });

  it('lists a search that fits over 300 customers, without adding it up', async () => {
    const story = await startStory(server, { details: { name: 'Ana Díaz' } });
    const ctx = await server.contextOf(story.owner);
    const place = await geocode(ctx, story.customer.address);
    const search = (path, q) => story.owner.get(path, { q });

    await story.visit();
    await createCustomers(ctx, Array(300).fill({ name: 'Leo Díaz', place }));

    expect((await search('C/invoices', 'diaz')).items).toHaveLength(1);
    expect((await search('C/invoices/totals', 'diaz')).count).toBeNull();
    expect((await search('C/invoices/totals', 'ana diaz')).count).toBe(1);
    expect((await search('C/invoices/totals', 'nobody')).count).toBe(0);
  });
});

describe('the exports', () => {
  it('agree with each other and with revenue, and keep names as text', async () => {
    const payer = await startStory(server, {
      card: APPROVED,
      details: { name: '=SUM(A1), "Jr"' },
    });
    const debtor = await joinStory(server, payer);
    const { owner } = payer;

    await owner.put('C/sales-tax', { percent: 10 });

    // Three visits of $22: by gift, by half credit and half card, and by card.
    await payer.giveGift(2200);

    const byGift = await payer.visit();

    await payer.giveCredit(1100);
    await payer.visit();
    await payer.act(await payer.visit(), 'refund', { cents: 550 });
    await payer.act(byGift, 'refund', { cents: 1100 });

    // One that is half paid by check, and one that is void.
    await debtor.act(await debtor.visit(), 'payments', {
      method: 'check',
      cents: 1100,
    });
    await debtor.act(await debtor.visit(), 'void');

    server.clock.set('2027-02-20T15:00:00Z');

    const rows = async (report) =>
      parse(
        await owner.get(`C/books/${report}`, {
          from: '2027-01-01',
          to: '2027-01-31',
        }),
        { columns: true },
      );

    const total = async (report, column) =>
      (await rows(report)).reduce(
        (sum, row) => sum + parseDollars(row[column]),
        0,
      );

    // $66.00 came in and $16.50 went back. Of the rest, $5.50 is tax.
    const revenue = 4400;
    const ctx = await server.contextOf(owner);

    expect((await revenueByMonth(ctx)).slice(-2)).toEqual([
      { month: '2027-01', cents: revenue },
      { month: '2027-02', cents: 0 },
    ]);
    expect(await revenueByZone(ctx)).toMatchObject([
      { name: 'Tuesday zone', cents: revenue },
    ]);
    expect(
      (await total('payments', 'Revenue')) +
        (await total('refunds', 'Revenue')),
    ).toBe(revenue);
    expect(await total('tax', 'Revenue')).toBe(revenue);
    expect(await total('tax', 'Tax kept')).toBe(550);
    expect(await total('tax', 'Tax invoiced')).toBe(800);
    expect(await total('invoices', 'Total')).toBe(8800);
    expect(await total('invoices', 'Paid')).toBe(7700);
    expect(await total('payments', 'Amount')).toBe(7700);
    expect(await total('refunds', 'Amount')).toBe(-1650);
    expect(await total('aging', '31 to 60 days')).toBe(1100);
    expect(await rows('balances')).toMatchObject([
      { Customer: `'=SUM(A1), "Jr"`, 'Gift money': '11.00', Credit: '0.00' },
    ]);
  });
});
