import { describe, expect, it } from 'vitest';

import { giveCard } from '../support/cards.js';
import { createClient } from '../support/client.js';
import { addCustomer, uploadPhoto } from '../support/company.js';
import { useServer } from '../support/use-server.js';
import { ANA, BEN, issueGift, openForm } from './visitor.js';

const server = useServer();

const byStatus = async (attempts) =>
  (await Promise.all(attempts)).toSorted(
    (one, other) => one.status - other.status,
  );

/** The statuses of so many tries, made one after another. */
async function statusesOf(length, attempt) {
  const statuses = [];

  while (statuses.length < length)
    statuses.push((await attempt(statuses.length)).status);

  return statuses;
}

describe('two requests at once', () => {
  it('give one customer and the same answer, with one key', async () => {
    const form = await openForm(server);
    const send = () =>
      server.nobody.post(form.at('enrollments'), form.order(), {
        'Idempotency-Key': 'tap',
      });

    const [first, second] = await Promise.all([send(), send()]);

    expect(second).toEqual(first);
    expect(await form.customers()).toHaveLength(1);
  });

  it('give one customer with no key too', async () => {
    const form = await openForm(server);
    const [won, lost] = await byStatus([form.tryEnroll(), form.tryEnroll()]);

    expect([won.status, lost.body.code]).toEqual([201, 'known_email']);
    expect(await form.customers()).toHaveLength(1);
  });

  it("give a day's last place to one, and offer the other the next day", async () => {
    const form = await openForm(server, {
      plan: { frequency: 'every_4_weeks' },
      zone: { dailyCapacity: 1 },
    });
    const [won, lost] = await byStatus(
      [ANA, BEN].map((person) =>
        form.tryEnroll({ ...person, firstDate: '2027-01-12' }),
      ),
    );

    expect(won.body.job.date).toBe('2027-01-12');
    expect(lost.body.message).toBe(
      'That day is no longer available. We can start on Tuesday, January 19.',
    );
  });

  it('send the other to the waitlist where that fills every day', async () => {
    const form = await openForm(server, { zone: { dailyCapacity: 1 } });
    const [, lost] = await byStatus([form.tryEnroll(), form.tryEnroll(BEN)]);
    const home = await server.nobody.post(form.at('address-checks'), {
      street: '5 Elm St',
      postcode: '30301',
    });

    expect([lost.body.code, home.waitReason]).toEqual([
      'zone_full',
      'zone_full',
    ]);
  });

  it('give a gift code to one, and book nothing for the other', async () => {
    const form = await openForm(server);
    const { code: giftCode } = await issueGift(form.owner);
    const [won, lost] = await byStatus(
      [ANA, BEN].map((person) => form.tryEnroll({ ...person, giftCode })),
    );

    expect([won.status, lost.body.code]).toEqual([201, 'gift_used']);
    expect(lost.body.fields).toHaveProperty('giftCode');
    expect(await form.customers()).toHaveLength(1);
  });
});

describe('a known email', () => {
  it('is shown nothing, and changes nothing, without its code', async () => {
    const form = await openForm(server);

    await addCustomer(form, ANA);
    await server.finishJobs();

    const before = await form.customers();
    const { body } = await form.tryEnroll({ ...BEN, email: 'ANA@example.com' });
    const guess = await server.nobody.try.post(form.at('sign-ins'), {
      email: BEN.email,
      code: '123456',
    });

    expect(body).toEqual({ code: 'known_email', message: expect.any(String) });
    expect(guess.body.code).toBe('wrong_code');
    expect(await form.customers()).toEqual(before);
  });

  it('comes back to its own record', async () => {
    const form = await openForm(server);
    const { id } = await addCustomer(form, { ...ANA, phone: '404 555 0142' });

    await form.owner.post(`C/customers/${id}/cancel`, {});
    await form.tryEnroll();

    const { customer, job } = await form.enroll({}, await form.proveEmail(ANA));

    expect(customer).toMatchObject({
      id,
      status: 'active',
      phone: '+14045550142',
    });
    expect(job.date).toBe('2027-01-12');
  });

  it('may add another address, and not a second plan at the first', async () => {
    const form = await openForm(server);

    await addCustomer(form, ANA);
    await form.tryEnroll();

    const ana = await form.proveEmail(ANA);

    expect((await form.tryEnroll({}, ana)).body.code).toBe('already_enrolled');

    await form.enroll({ address: BEN.address }, ana);

    expect(
      (await form.customers()).map(({ address }) => address).sort(),
    ).toEqual([ANA.address, BEN.address]);
  });

  it('cannot cancel and start again to get around a failed payment', async () => {
    const form = await openForm(server);
    const { owner } = form;
    const { customer, job, signIn } = await form.enroll();
    const ana = createClient(server.url, signIn);

    await giveCard(ana, customer, { declines: true });
    await owner.post(`C/jobs/${job.id}/complete`, {
      photoPaths: [await uploadPhoto(owner)],
    });
    await server.finishJobs();
    await owner.post(`C/customers/${customer.id}/cancel`, {});

    for (const { address } of [ANA, BEN]) {
      expect((await form.tryEnroll({ address }, ana)).body.code).toBe('unpaid');
    }
  });

  it('is not proved by being signed in as someone else', async () => {
    const form = await openForm(server);
    const ben = createClient(server.url, (await form.enroll(BEN)).signIn);

    await addCustomer({ ...form, plan: {} }, ANA);

    for (const other of [ben, form.owner]) {
      expect((await form.tryEnroll({}, other)).body.code).toBe('known_email');
    }
  });
});

describe('rate limits', () => {
  it('stop guesses at codes, right ones too', async () => {
    const form = await openForm(server);
    const gift = await issueGift(form.owner);
    const check = (code) =>
      server.nobody.try.post(form.at('code-checks'), { code });

    expect(
      new Set(await statusesOf(30, (index) => check(`NO${index}`))),
    ).toEqual(new Set([422]));
    expect((await check(gift.code)).status).toBe(429);
    expect((await form.tryEnroll({ giftCode: gift.code })).status).toBe(429);
  });

  it('stop guesses at emails, known or not', async () => {
    const form = await openForm(server);
    const check = (person) =>
      server.nobody.try.post(form.at('detail-checks'), person);

    await addCustomer(form, ANA);
    await statusesOf(30, () => check(ANA));

    expect((await check(BEN)).status).toBe(429);
  });

  it('stop card attempts', async () => {
    const form = await openForm(server);
    const statuses = await statusesOf(41, () =>
      server.nobody.try.post(form.at('card-setups')),
    );

    expect(statuses.slice(-2)).toEqual([201, 429]);
  });

  it('let a stall sign up 20 homes in a row', async () => {
    const form = await openForm(server, { plan: { frequency: 'one_time' } });

    const statuses = await statusesOf(20, (index) =>
      form.tryEnroll({
        email: `home${index}@example.com`,
        address: `${index + 1} Fair St, 30301`,
      }),
    );

    expect(new Set(statuses)).toEqual(new Set([201]));
  });
});
