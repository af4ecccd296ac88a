import { describe, expect, it } from 'vitest';

import { addCustomer, openCompany } from '../support/company.js';
import { hire, signInAs } from '../support/people.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

async function withCustomer(details) {
  const company = await openCompany(server);
  const customer = await addCustomer(company, details);

  return { ...company, customer, path: `C/customers/${customer.id}` };
}

describe('adding a customer', () => {
  it('with a plan schedules them at the price for their bins', async () => {
    const { customer, zone } = await withCustomer();

    expect(customer).toMatchObject({
      status: 'active',
      zoneId: zone.id,
      pinSource: 'postcode',
      subscription: { nextVisit: '2027-01-12', totalCents: 2000 },
      giftBalanceCents: 0,
      creditBalanceCents: 0,
    });
  });

  it('makes a lead without a plan, and waitlists outside every zone', async () => {
    const company = await openCompany(server);

    const lead = await addCustomer(company, { planId: null });
    const outside = await addCustomer(company, { address: '1 Oak St, 99999' });

    expect(lead).toMatchObject({ status: 'lead', subscription: null });
    expect(outside).toMatchObject({
      status: 'waitlist',
      lat: null,
      zoneId: null,
    });
  });

  it("saves nothing for a bad address, an archived plan or another company's", async () => {
    const { owner, plan } = await openCompany(server);
    const rival = await openCompany(server);
    const add = (details) =>
      owner.try.post('C/customers', {
        name: 'Ann',
        address: '1 Oak St, 30301',
        ...details,
      });

    await owner.patch(`C/plans/${plan.id}`, { archived: true });

    expect((await add({ address: 'PO Box 4, 30301' })).body.code).toBe(
      'po_box',
    );
    expect((await add({ planId: plan.id })).body.code).toBe('archived');
    expect((await add({ planId: rival.plan.id })).status).toBe(404);
    expect((await add({ zoneId: rival.zone.id })).body.code).toBe('wrong_zone');
    expect((await add({ smsConsent: true })).body.fields).toHaveProperty(
      'phone',
    );
    expect((await owner.get('C/customers')).total).toBe(0);
  });

  it('can be checked for a likely duplicate first', async () => {
    const { owner, customer } = await withCustomer({
      address: '31 Onward Street, Atlanta, GA 30301',
      email: 'ann@example.com',
      phone: '4045550123',
    });
    const likenesses = async (typed) =>
      (await owner.get('C/customer-checks', typed)).duplicates.map(
        ({ likeness }) => likeness,
      );

    expect(await likenesses({ address: '31 ONWARD ST 30301' })).toEqual([
      'address',
    ]);
    expect(await likenesses({ email: ' Ann@Example.com' })).toEqual(['email']);
    expect(await likenesses({ phone: '(404) 555-0123' })).toEqual(['phone']);
    expect(
      await likenesses({ address: '31 Onward St #2, 30301', phone: '40' }),
    ).toEqual([]);
    expect(
      await likenesses({ email: customer.email, exceptId: customer.id }),
    ).toEqual([]);
  });
});

describe('editing a customer', () => {
  it('keeps a placed pin through a respelling, but not through a move', async () => {
    const { owner, path } = await withCustomer({
      address: '31 Onward St, 30301',
    });

    await owner.put(`${path}/pin`, { lat: 33.84, lng: -84.47 });

    const respelled = await owner.patch(path, {
      address: '31 Onward Street, 30301',
    });
    const moved = await owner.patch(path, { address: '9 Elm St, 30301' });

    expect(respelled).toMatchObject({ lat: 33.84, pinSource: 'manual' });
    expect(moved.pinSource).toBe('postcode');
  });

  it('refuses to move someone with a plan outside every zone', async () => {
    const { owner, path, customer } = await withCustomer();

    const { body } = await owner.try.patch(path, {
      name: 'New',
      address: '1 Oak St, 02134',
    });

    expect(body.code).toBe('outside_zones');
    expect((await owner.get(path)).name).toBe(customer.name);
  });

  it('records who changed what, but never a gate code', async () => {
    const { owner, path, customer } = await withCustomer({ planId: null });
    const staff = await hire(server, owner, 'staff', 'Sam Staff');

    await staff.patch(path, {
      name: customer.name,
      phone: '404 555 0123',
      bins: [{ type: 'yard', count: 1 }],
      gateCode: '4412',
    });

    const { items } = await owner.get(`${path}/activity`);

    expect(
      items.map(({ actorName, text }) => `${actorName}: ${text}`).sort(),
    ).toEqual([
      'Sam Staff: Changed the bins from 2 trash to 1 yard',
      'Sam Staff: Changed the gate code',
      'Sam Staff: Changed the phone to (404) 555-0123',
    ]);
    expect((await staff.try.patch(path, { taxExempt: true })).status).toBe(403);
  });

  it('shuts out whoever had the old email, but nobody for a new name', async () => {
    const { owner, path, customer } = await withCustomer();
    const self = await signInAs(server, customer);

    await owner.patch(path, { name: 'Ann Lee', language: 'es' });

    expect(await self.get('/me')).toMatchObject({
      name: 'Ann Lee',
      language: 'es',
    });

    await owner.patch(path, { email: 'right@example.com' });

    expect((await self.try.get('/me')).status).toBe(401);
  });

  it("doesn't carry consent to texts over to a new number", async () => {
    const { owner, path, customer } = await withCustomer({
      phone: '4045550123',
      smsConsent: true,
    });

    await owner.patch(path, { phone: '4045550124' });

    expect(customer.smsConsent).toBe(true);
    expect((await owner.get(path)).smsConsent).toBe(false);
  });
});

describe('a signed-in customer', () => {
  it("edits their own details, and sees nothing of the office's or of others", async () => {
    const { customer, path, ...company } = await withCustomer({
      notes: 'Slow to pay',
      tags: ['Watch'],
    });
    const neighbour = `C/customers/${(await addCustomer(company)).id}`;
    const self = await signInAs(server, customer);

    const answers = [
      await self.patch(path, { gateCode: 'sesame' }),
      await self.get(path),
    ];

    expect(answers[1].hasGateCode).toBe(true);
    expect(JSON.stringify(answers)).not.toMatch(/sesame|Slow to pay|Watch/);

    for (const changes of [
      { notes: '' },
      { tags: [] },
      { taxExempt: true },
      { bins: [{ type: 'trash', count: 9 }] },
      { address: '9 Elm St 30301' },
    ]) {
      expect((await self.try.patch(path, changes)).status).toBe(403);
    }

    expect((await self.try.get(neighbour)).status).toBe(404);
    expect((await self.try.patch(neighbour, { name: 'Me' })).status).toBe(404);
  });

  it('sets their pin from GPS only with a sharp fix', async () => {
    const { customer, path } = await withCustomer();
    const self = await signInAs(server, customer);
    const here = { lat: customer.lat + 0.001, lng: customer.lng };

    const blurred = await self.try.put(`${path}/pin`, {
      ...here,
      accuracy: 900,
    });
    const sharp = await self.put(`${path}/pin`, { ...here, accuracy: 8 });

    expect(blurred.body.code).toBe('poor_fix');
    expect(sharp).toMatchObject({ ...here, pinSource: 'customer_gps' });
  });
});

describe('deleting a customer', () => {
  it('waits for the plan to end, then leaves nothing personal', async () => {
    const { owner, path, customer } = await withCustomer({
      name: 'Ann Zephyr',
      phone: '4045550123',
    });
    const self = await signInAs(server, customer);

    expect((await owner.try.delete(path)).body.code).toBe('has_plan');

    await owner.patch(path, { name: 'Anne Zephyr' });
    await owner.post(`${path}/cancel`, { reason: 'moving' });
    await owner.delete(path);

    const left = [await owner.get(path), await owner.get(`${path}/activity`)];

    expect(JSON.stringify(left)).not.toMatch(
      /Zephyr|Maple|4045550123|@example/,
    );
    expect((await owner.get('C/customers')).total).toBe(0);
    expect((await self.try.get(path)).status).toBe(401);
    expect((await owner.try.patch(path, { name: 'Back' })).status).toBe(409);
  });
});
