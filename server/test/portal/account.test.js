import { describe, expect, it } from 'vitest';

import { addHome, complete, openHome } from '../schedule/home.js';
import { giveCard } from '../support/cards.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

const codeOf = async (attempt) => (await attempt).body.code;

it('changes bins only at the price that was shown', async () => {
  const { self } = await openHome(server);
  const bins = [{ type: 'trash', count: 3 }];

  expect(
    await codeOf(self.try.put('C/portal/bins', { bins, quotedCents: 2000 })),
  ).toBe('price_changed');

  expect(
    await self.put('C/portal/bins', { bins, quotedCents: 2500 }),
  ).toMatchObject({
    subscription: { totalCents: 2500 },
    nextVisit: { binCount: 3, amountCents: 2500 },
  });
});

it('changes one consent and leaves the other', async () => {
  const { self, path, read } = await openHome(server);

  await self.patch(path, { phone: '404 555 0142' });
  await self.patch('C/portal/consent', { smsConsent: true });
  await self.patch('C/portal/consent', { marketingEmail: false });

  expect(await read()).toMatchObject({
    smsConsent: true,
    marketingEmail: false,
  });
});

it('leaves a first plan to the sign-up page', async () => {
  const company = await openHome(server);
  const { self, path } = await addHome(server, company, { planId: undefined });
  const start = self.try.post(`${path}/subscription`, {
    planId: company.plan.id,
  });

  expect(await codeOf(start)).toBe('sign_up_first');
});

it('cancels when past due, in writing, and starts again once paid', async () => {
  const { owner, self, customer, plan, path, visitOn, dates, mail } =
    await openHome(server);
  const restart = () =>
    self.try.post(`${path}/subscription`, { planId: plan.id });

  await giveCard(self, customer, { declines: true });
  await server.travelTo('2027-01-12 09:00');
  await complete(owner, await visitOn('01-12'));
  await server.runDueWork();
  await self.post(`${path}/cancel`, { reason: 'Too expensive' });

  expect(await self.get('C/portal')).toMatchObject({
    subscription: { status: 'cancelled' },
    nextVisit: null,
    isPastDue: true,
  });
  expect(await mail(/plan is cancelled/)).toHaveLength(1);
  expect(await codeOf(restart())).toBe('unpaid');

  await giveCard(self, customer);
  await server.runDueWork();

  expect((await restart()).body.status).toBe('active');
  expect(await dates(2)).toEqual(['01-19', '01-26']);
});

describe('moving house', () => {
  const address = '9 Elm St, Atlanta, GA 30305';
  const farAway = '5 Pine St, Logan, UT 84321';

  const addZone = (owner, name, serviceWeekday) =>
    owner.post('C/zones', { name, serviceWeekday, postcodes: ['30305'] });

  it("takes visits to the new zone's day, and drops the old directions", async () => {
    const { owner, self, path, read, dates } = await openHome(server);

    await addZone(owner, 'North', 4);
    await self.patch(path, {
      placement: 'side',
      gateCode: '4412',
      hasDog: true,
    });

    expect(await self.get('C/portal/move', { address })).toMatchObject({
      zones: [{ serviceWeekday: 4 }],
    });
    expect(await dates(1)).toEqual(['01-12']);

    await self.post('C/portal/move', { address });

    expect(await dates(2)).toEqual(['01-14', '01-21']);
    expect(await read()).toMatchObject({
      address,
      placement: null,
      gateCode: null,
      hasDog: false,
    });
  });

  it('asks for the trash day where the ZIP has several', async () => {
    const { owner, self, dates } = await openHome(server);

    await addZone(owner, 'North', 4);

    const { id: zoneId } = await addZone(owner, 'South', 3);

    expect(await codeOf(self.try.post('C/portal/move', { address }))).toBe(
      'choose_zone',
    );

    await self.post('C/portal/move', { address, zoneId });

    expect(await dates(1)).toEqual(['01-13']);
  });

  it('ends the plan outside every zone only when they agree to', async () => {
    const { self, dates } = await openHome(server);

    expect(
      await codeOf(self.try.post('C/portal/move', { address: farAway })),
    ).toBe('outside_zones');
    expect(await dates(1)).toEqual(['01-12']);

    expect(
      await self.post('C/portal/move', {
        address: farAway,
        joinWaitlist: true,
      }),
    ).toMatchObject({
      customer: { status: 'waitlist', postcode: '84321', zoneId: null },
      subscription: { status: 'cancelled', cancelReason: 'Moving away' },
      nextVisit: null,
    });
  });

  it("refuses their own address, a PO box, and a move ahead of today's truck", async () => {
    const { self, customer } = await openHome(server);
    const moveTo = (typed) =>
      codeOf(self.try.post('C/portal/move', { address: typed }));

    expect(await moveTo(customer.address.toUpperCase())).toBe('same_address');
    expect(await moveTo('PO Box 4, Atlanta, GA 30301')).toBe('po_box');

    await server.travelTo('2027-01-12 08:00');

    expect(await moveTo('9 Elm St, Atlanta, GA 30301')).toBe('visit_today');
  });
});
