import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClient } from '../support/client.js';
import { hire } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { ANA, BEN, emailedLink, openForm } from './visitor.js';

const server = useServer();

async function followEmail(person) {
  const token = (await emailedLink(server, person)).split('/').at(-1);

  return createClient(
    server.url,
    await server.nobody.post('/auth/links/redeem', { token }),
  );
}

const giveDetails = (form, changes) =>
  server.nobody.post(
    form.at('detail-checks'),
    form.order({ signupId: randomUUID(), ...changes }),
  );

describe('a form that is left after its details', () => {
  it('becomes a lead, whose one email leads back to it', async () => {
    const form = await openForm(server);

    await giveDetails(form);
    await giveDetails(form, { source: 'door-hanger' });

    await server.travelTo('2027-01-08 10:50');
    expect(await form.customers()).toEqual([]);

    await server.travelTo('2027-01-08 11:10');
    await server.travelTo('2027-01-10 11:10');

    const [lead, ...others] = await form.customers();

    expect([lead.status, others]).toEqual(['lead', []]);
    expect(await server.emailsTo(ANA.email)).toHaveLength(1);

    const ana = await followEmail(ANA);

    expect(await ana.get('C/enrollment/saved-form')).toMatchObject({
      street: '418 Maple Ave',
      planId: form.plan.id,
      bins: [{ type: 'trash', count: 2 }],
      source: 'door-hanger',
    });
    expect((await form.enroll({}, ana)).customer.id).toBe(lead.id);
  });

  it('is forgotten once they have booked, on any device', async () => {
    const form = await openForm(server);

    await giveDetails(form);
    await form.enroll();
    await server.travelTo('2027-01-08 12:00');

    expect(await form.customers()).toHaveLength(1);
    expect(await server.emailsTo(ANA.email)).toHaveLength(1);
  });
});

it('counts each visitor once at every step that they reached, by source', async () => {
  const form = await openForm(server);
  const [booked, left, waiting] = [randomUUID(), randomUUID(), randomUUID()];
  const reach = (id, step, source) =>
    server.nobody.put(form.at(`signups/${id}`), { step, source });

  await reach(booked, 'address', 'flyer');
  await form.enroll({ signupId: booked });
  await reach(left, 'plan', 'flyer');
  await reach(left, 'address', 'flyer');
  await reach(waiting, 'address');
  await form.enroll({ ...BEN, address: '9 Far Rd, 99999', signupId: waiting });

  expect(await form.owner.get('C/enrollment/funnel')).toMatchObject({
    reached: { address: 3, plan: 2, details: 1, review: 1, done: 1 },
    waitlisted: 1,
    sources: [
      { source: 'flyer', reached: { address: 2, done: 1 } },
      { source: null, reached: { address: 1, done: 0 } },
    ],
  });

  await server.travelTo('2027-01-09 09:00');

  expect(
    await form.owner.get('C/enrollment/funnel', { days: 1 }),
  ).toMatchObject({
    reached: { address: 0 },
    sources: [],
  });
});

it('invites the waitlist once its ZIP is served, and only once', async () => {
  const form = await openForm(server);
  const { owner, zone } = form;
  const address = '12 Orchard Row, Atlanta, GA 30316';
  const { customer } = await form.enroll({ address });

  const invite = async () =>
    (
      await owner.post('C/customers/waitlist/invitations', {
        postcodes: ['30316'],
      })
    ).invited;

  expect(await invite()).toBe(0);

  await owner.patch(`C/zones/${zone.id}`, { postcodes: ['30301', '30316'] });
  await server.finishJobs();

  expect((await owner.get('C/customers/waitlist')).items).toMatchObject([
    { postcode: '30316', isServed: true, waiting: 1, invitable: 1 },
  ]);
  expect([await invite(), await invite()]).toEqual([1, 0]);

  const booking = await form.enroll({ address }, await followEmail(ANA));

  expect(booking.customer).toMatchObject({ id: customer.id, status: 'active' });
});

it('invites nobody to a full zone until it has room', async () => {
  const form = await openForm(server, { zone: { dailyCapacity: 1 } });
  const { owner, zone } = form;

  const invite = () =>
    owner.post('C/customers/waitlist/invitations', { postcodes: ['30301'] });

  await form.enroll({ cardSetupId: await form.saveCard() });
  await form.enroll({
    address: '9 Elm St, Atlanta, GA 30301',
    email: 'cy@example.com',
    waitlist: true,
  });

  expect((await owner.get('C/customers/waitlist')).items).toMatchObject([
    { isFull: true, waiting: 1, invitable: 0 },
  ]);
  expect(await invite()).toMatchObject({ invited: 0 });

  await owner.patch(`C/zones/${zone.id}`, { dailyCapacity: 2 });

  expect(await invite()).toMatchObject({ invited: 1 });
});

it('names every missing detail at once, online and by phone', async () => {
  const { owner, order, at } = await openForm(server);
  const blank = order({ name: '', email: '', phone: '' });

  const answers = [
    await server.nobody.try.post(at('detail-checks'), blank),
    await owner.try.post('C/phone-orders/detail-checks', blank),
  ];

  for (const { body } of answers) {
    expect(Object.keys(body.fields).sort()).toEqual(['email', 'name']);
  }
});

describe('a phone order', () => {
  it('can be for any plan and any number of bins, and sends a link for the card', async () => {
    const form = await openForm(server, { plan: { soldOnline: false } });
    const staff = await hire(server, form.owner, 'staff');

    const { customer, job, signIn } = await staff.post(
      'C/phone-orders',
      form.order({ bins: [{ type: 'trash', count: 40 }] }),
    );

    expect([customer.origin, job.amountCents, signIn]).toEqual([
      'phone',
      21_000,
      undefined,
    ]);
    expect((await server.emailsTo(ANA.email))[0].text).toContain('add a card');
    expect((await followEmail(ANA)).next).toBe('/setup');
  });

  it('needs some way to reach the caller, and books a home once', async () => {
    const { owner, order } = await openForm(server);
    const take = (phone) =>
      owner.try.post('C/phone-orders', order({ email: '', phone }));

    expect((await take('')).body.fields).toHaveProperty('email');
    expect((await take('404 555 0142')).status).toBe(201);
    expect((await take('(404) 555-0142')).body.code).toBe('already_enrolled');
  });
});
