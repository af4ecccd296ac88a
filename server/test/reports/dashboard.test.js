import { parseDollars } from '@curbloop/domain/money';
import { Customer, eraseCustomer } from '@curbloop/server/modules/customers';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { signUp } from '../support/people.js';
import { startTestServer } from '../support/test-server.js';
import { runSmallCompany, TODAY } from './small-company.js';

let server;
let company;
let dashboard;

beforeAll(async () => {
  server = await startTestServer({ sweepsOnTimer: false });
  company = await runSmallCompany(server);
  dashboard = await company.owner.get('C/dashboard');
});

afterAll(async () => {
  const errors = server.takeErrors();

  await server.close();

  expect(errors).toEqual([]);
});

const list = async (path, query) =>
  (await company.owner.get(`C/${path}`, { ...query, limit: 200 })).items;

const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

it('shows a new company zeros, whatever other companies have', async () => {
  const owner = await signUp(server);
  const { revenueByMonth, attention, ...figures } =
    await owner.get('C/dashboard');

  expect(figures).toMatchObject({
    hasPlans: false,
    activeCustomers: 0,
    newCustomers: 0,
    mrrCents: 0,
    jobsToday: { done: 0, skipped: 0, pending: 0 },
    churn30d: 0,
    failedPayments: 0,
    referralSignups: 0,
    work30d: { binsCleaned: 0, binsNotOutRate: 0, stopsPerHour: null },
    revenueByZone: [],
    cancelReasons: [],
    waitlistByPostcode: [],
  });
  expect(revenueByMonth.map(({ cents }) => cents)).toEqual(Array(12).fill(0));
  expect(Object.values(attention).flat().filter(Boolean)).toEqual([]);
});

it('works out every figure of a small company', () => {
  const quietMonths = [
    '03',
    '04',
    '05',
    '06',
    '07',
    '08',
    '09',
    '10',
    '11',
    '12',
  ];

  expect(dashboard).toEqual({
    date: TODAY,
    hasPlans: true,
    activeCustomers: 6,
    recurringCustomers: 6,
    newCustomers: 1,
    referralSignups: 1,

    // ($20 + $15 + $20 + $20) × 52 + $40 × 12 + $25 × 26 is $5,030 a year.
    mrrCents: 41917,

    // Gus and Hal, of those two and Ada, Bo, Cy, Di and Jo.
    churn30d: 2 / 7,
    churn: { activeBefore: 7, cancelled: 2, deleted: 0 },
    cancelReasons: [
      { cancelReason: 'none', count: 1 },
      { cancelReason: 'other', count: 1 },
      { cancelReason: 'price', count: 1 },
    ],
    waitlistByPostcode: [
      { postcode: '30030', count: 2 },
      { postcode: '30060', count: 1 },
    ],

    failedPayments: 1,
    failedCents: 1650,
    revenueByMonth: [
      ...quietMonths.map((month) => ({ month: `2026-${month}`, cents: 0 })),
      { month: '2027-01', cents: 2000 + 6900 + 4000 },
      { month: '2027-02', cents: 2000 + 4000 - 500 },
    ],
    revenueByZone: [
      { zoneId: company.homes.Ada.zoneId, name: 'Tuesday zone', cents: 10400 },
      { zoneId: company.homes.Cy.zoneId, name: 'Wednesday zone', cents: 8000 },
    ],

    jobsToday: { done: 3, skipped: 0, pending: 1 },
    work30d: {
      done: 3,
      skipped: 0,
      binsCleaned: 5,
      binsNotOut: 0,
      binsNotOutRate: 0,
      // Two more stops in the four hours after the first.
      stopsPerHour: expect.closeTo(0.5, 1),
    },

    attention: {
      overdueVisits: 2,
      unpaidInvoices: 2,
      unpaidCents: 1650 + 2200,
      // Cy, Flo and Kit have had no clean, and have not said where the bins are.
      firstVisitsAtRisk: 3,
      unansweredCustomers: 1,
      openStopReports: 1,
      failedMessages: 1,
      routesToOptimize: [{ date: '2027-02-23', count: 1 }],
    },
  });
});

it('has the same count on each card as in the list behind it', async () => {
  const { attention, churn, jobsToday } = dashboard;

  const cards = [
    [dashboard.activeCustomers, 'customers', { segment: 'current' }],
    [dashboard.recurringCustomers, 'customers', { segment: 'recurring' }],
    [dashboard.newCustomers, 'customers', { segment: 'new' }],
    [dashboard.referralSignups, 'customers', { segment: 'referred' }],
    [churn.cancelled, 'customers', { segment: 'churned' }],
    [dashboard.failedPayments, 'invoices', { status: 'failed' }],
    [attention.unpaidInvoices, 'invoices', { status: 'unpaid' }],
    [attention.overdueVisits, 'jobs', { status: 'overdue' }],
    [attention.firstVisitsAtRisk, 'onboarding', { stage: 'at_risk' }],
    [attention.unansweredCustomers, 'threads', { filter: 'needsReply' }],
    [attention.openStopReports, 'stop-reports', { open: true }],
    [attention.failedMessages, 'deliveries/failed'],
    ...Object.entries(jobsToday).map(([status, count]) => [
      count,
      'jobs',
      { date: TODAY, status },
    ]),
    ...dashboard.cancelReasons.map(({ count, cancelReason }) => [
      count,
      'customers',
      { cancelReason },
    ]),
    ...dashboard.waitlistByPostcode.map(({ count, postcode }) => [
      count,
      'customers',
      { status: 'waitlist', postcode },
    ]),
  ];

  for (const [count, ...request] of cards) {
    expect(await list(...request), JSON.stringify(request)).toHaveLength(count);
  }

  const [{ date, count }] = attention.routesToOptimize;
  const routes = await list('routes', { date });

  expect(routes.filter((route) => route.needsReoptimize)).toHaveLength(count);
});

it("agrees with the totals of the books' spreadsheets", async () => {
  async function total(report, column, range) {
    const csv = await company.owner.get(`C/books/${report}`, range);
    const rows = parse(csv, { bom: true, columns: true });

    return sum(rows.map((row) => parseDollars(row[column])));
  }

  for (const { month, cents } of dashboard.revenueByMonth.slice(-2)) {
    const range = { from: `${month}-01`, to: `${month}-28` };
    const paid = await total('payments', 'Revenue', range);
    const refunded = await total('refunds', 'Revenue', range);

    expect(paid + refunded).toBe(cents);
    expect(await total('tax', 'Revenue', range)).toBe(cents);
  }

  for (const report of ['aging', 'invoices']) {
    expect(await total(report, 'Amount due')).toBe(
      dashboard.attention.unpaidCents,
    );
  }
});

it("keeps revenue the same once today's payments are folded together", async () => {
  const { revenueByMonth, revenueByZone } = dashboard;

  await server.runDueWork();

  expect(await company.owner.get('C/dashboard')).toMatchObject({
    revenueByMonth,
    revenueByZone,
  });
  expect(
    await server.ctx.database.sql(
      'SELECT * FROM daily_revenue WHERE NOT folded',
    ),
  ).toEqual([]);
});

describe('later that day', () => {
  it('counts a stop that is skipped because the bins were not out', async () => {
    const { driver, owner, lastStop } = company;

    await driver.post(`C/jobs/${lastStop}/skip`, { reason: 'Bins not out' });

    expect(await owner.get('C/dashboard')).toMatchObject({
      jobsToday: { done: 3, skipped: 1, pending: 0 },
      work30d: { skipped: 1, binsNotOut: 1, binsNotOutRate: 0.25 },
    });
  });

  it('counts that stop by what its reason means, whatever it is called', async () => {
    const { owner } = company;

    async function countWith(reason) {
      await owner.put('C/skip-reasons', { items: [reason] });

      return (await owner.get('C/dashboard')).work30d.binsNotOut;
    }

    expect(await countWith({ label: 'No cans', isBinsNotOut: true })).toBe(1);
    expect(
      await countWith({ label: 'Bins not out', isBinsNotOut: false }),
    ).toBe(0);
    expect(await countWith({ label: 'Bins not out' })).toBe(1);
  });

  it('still counts as churn someone who then deletes their account', async () => {
    const ctx = await server.contextOf(company.owner);
    const gus = await Customer.of(ctx).find(company.homes.Gus.id);

    await ctx.transaction(() => eraseCustomer(ctx, gus));

    expect(await company.owner.get('C/dashboard')).toMatchObject({
      churn30d: 2 / 7,
      churn: { activeBefore: 7, cancelled: 1, deleted: 1 },
    });
  });
});
