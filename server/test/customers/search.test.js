import { describe, expect, it } from 'vitest';

import {
  changeCustomers,
  Customer,
} from '../../src/modules/customers/index.js';
import { addCustomer, openCompany, WEEKLY } from '../support/company.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

const namesFor = async ({ owner }, query) =>
  (await owner.get('C/customers', query)).items.map(({ name }) => name);

describe('search', () => {
  it('finds a customer however their details are typed', async () => {
    const company = await openCompany(server);

    const { name, referralCode } = await addCustomer(company, {
      name: "José O'Neil-McAllister",
      address: '221B N Onward Road Apt 4, Atlanta, GA 30301',
      phone: '404-555-0123',
      email: 'j_on+bins@example.com',
    });

    await addCustomer(company, {
      name: 'Ann Other',
      address: '2210 Nook St, 30301',
      phone: '770-555-0199',
      email: 'jxon+bins@example.com',
    });

    const spellings = [
      ...[
        'jose',
        'JOSÉ',
        'jose\u0301',
        'oneil',
        'O’Neil, José',
        'o neil',
        'allister',
      ],
      ...['221b onward', '221 n', 'north onward rd.', 'onw', 'Onward Rd #4'],
      '221-b north onward rd #4, atlanta, georgia 30301-1234, USA',
      ...[
        '4045550123',
        '(404) 555-0123',
        '+1 404.555.0123',
        '1-404-555',
        '555–0123',
        '0123',
      ],
      ...['J_ON+bins@Example.com', 'j_on+bins@'],
      referralCode.toLowerCase(),
    ];

    for (const q of spellings) {
      expect(await namesFor(company, { q }), q).toEqual([name]);
    }

    for (const q of ['%', '_', '%@%', 'jose other', '22 onward', "'; --"]) {
      expect(await namesFor(company, { q }), q).toEqual([]);
    }
  });

  it("never finds another company's customers", async () => {
    await addCustomer(await openCompany(server), { name: 'Ann' });

    expect(await namesFor(await openCompany(server), { q: 'ann' })).toEqual([]);
  });
});

describe('the list', () => {
  it('pages by name or by age, with a total and nobody twice', async () => {
    const company = await openCompany(server);
    const added = ['zed', 'Élodie', 'Fay', 'Dee', 'Dee'];

    for (const name of added)
      await addCustomer(company, { name, planId: null });

    for (const [sort, names] of [
      ['name', ['Dee', 'Dee', 'Élodie', 'Fay', 'zed']],
      ['newest', added.toReversed()],
    ]) {
      const first = await company.owner.get('C/customers', { sort, limit: 1 });
      const rest = await namesFor(company, { sort, cursor: first.nextCursor });

      expect([first.items[0].name, ...rest]).toEqual(names);
      expect(first.total).toBe(5);
    }
  });

  it('filters by status, zone, plan and tag', async () => {
    const company = await openCompany(server);
    const { owner } = company;
    const plan = await owner.post('C/plans', { ...WEEKLY, name: 'Plus' });
    const zone = await owner.post('C/zones', {
      name: 'North',
      postcodes: ['30305'],
      serviceWeekday: 4,
    });

    await addCustomer(company, { name: 'Ann', tags: ['VIP'] });
    await addCustomer(company, { name: 'Bob', planId: plan.id, tags: ['vip'] });
    await addCustomer(company, { name: 'Cy', address: '1 Oak St, 30305' });
    await addCustomer(company, { name: 'Di', address: '1 Oak St, 99999' });

    expect(await namesFor(company, { tag: 'VIP' })).toEqual(['Ann', 'Bob']);
    expect(await namesFor(company, { tag: 'VIP', planId: plan.id })).toEqual([
      'Bob',
    ]);
    expect(await namesFor(company, { zoneId: zone.id })).toEqual(['Cy']);
    expect(
      await owner.get('C/customers', { status: 'waitlist' }),
    ).toMatchObject({
      items: [
        {
          name: 'Di',
          onboarding: { card: false, firstVisit: false },
          paymentCustomerRef: null,
        },
      ],
      total: 1,
      statusCounts: { active: 3, waitlist: 1 },
    });
    expect(await owner.get('C/customer-counts')).toEqual({
      byPlan: { [company.plan.id]: 2, [plan.id]: 1 },
      byZone: { [company.zone.id]: 2, [zone.id]: 1 },
    });
  });

  it("has the groups behind the dashboard's figures", async () => {
    const company = await openCompany(server);
    const add = (name) => addCustomer(company, { name });
    const cancel = ({ id }) =>
      company.owner.post(`C/customers/${id}/cancel`, { reason: 'moving' });
    const group = (segment) => namesFor(company, { segment });

    const [loyal, leaver] = [await add('Loyal'), await add('Leaver')];

    await cancel(await add('Long gone'));
    await server.travelTo('2027-02-20 10:00');
    await cancel(leaver);
    await cancel(await add('Brief'));

    const ctx = await server.contextOf(company.owner);
    const customer = await Customer.of(ctx).find((await add('Friend')).id);

    await changeCustomers(ctx, [
      { customer, changes: { referredBy: loyal.id, lat: 33.8, lng: -84.4 } },
    ]);

    expect(await group('cancelled')).toEqual(['Brief', 'Leaver']);
    expect(await group('churned')).toEqual(['Leaver']);
    expect(await group('new')).toEqual(['Brief', 'Friend']);
    expect(await group('referred')).toEqual(['Friend']);
    expect(await group('recurring')).toEqual(['Friend', 'Loyal']);
    expect(await group('needs_pin')).toEqual(['Loyal']);
  });
});
