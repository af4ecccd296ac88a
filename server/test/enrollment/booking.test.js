import { describe, expect, it } from 'vitest';

import { createClient } from '../support/client.js';
import { addCustomer, TUESDAYS, uploadPhoto } from '../support/company.js';
import { signUp } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { ANA, BEN, issueGift, openForm } from './visitor.js';

const server = useServer();

describe('signing up', () => {
  it('schedules the home, saves the card, signs them in and sends the terms', async () => {
    const form = await openForm(server);

    await form.owner.patch('C/enrollment', { terms: 'No paint, please.' });

    const { customer, job, signIn, ...rest } = await form.enroll({
      cardSetupId: await form.saveCard(),
      phone: '404 555 0142',
      smsConsent: true,
    });

    expect(customer.status).toBe('active');
    expect(job).toMatchObject({ date: '2027-01-12', amountCents: 2000 });
    expect(rest.needsCard).toBe(false);
    expect(rest.referral.link).toContain(`?ref=${customer.referralCode}`);
    expect(rest.calendarFile).toContain('DTSTART;VALUE=DATE:20270112');

    const me = await createClient(server.url, signIn).get('/me');
    const [welcome, ...others] = await server.emailsTo(ANA.email);

    expect(me.customerId).toBe(customer.id);
    expect(others).toEqual([]);
    expect(welcome.text).toContain('charge $20.00 after each visit');
    expect(welcome.text).toContain('No paint, please.');
    expect(await server.textsTo('+14045550142')).toHaveLength(1);
  });

  it('sends no text without consent', async () => {
    const form = await openForm(server);

    await form.enroll({ phone: '404 555 0142' });

    expect(await server.textsTo('+14045550142')).toEqual([]);
  });

  it("adds the stop to that day's route", async () => {
    const form = await openForm(server);
    const date = '2027-01-12';

    await addCustomer(form);
    await form.owner.post('C/routes/auto-assign', { date });

    const { job } = await form.enroll();
    const { items } = await form.owner.get('C/routes', { date });

    expect(items[0].stopIds).toContain(job.id);
  });

  it('sets the pin from a fix at home, and not from one far away', async () => {
    const form = await openForm(server);
    const position = { lat: 33.8, lng: -84.4, accuracy: 8 };

    const near = await form.enroll({ position });
    const far = await form.enroll({
      ...BEN,
      position: { ...position, lat: 40 },
    });

    expect(near.customer).toMatchObject({
      lat: 33.8,
      pinSource: 'customer_gps',
    });
    expect(far.customer.pinSource).toBe('postcode');
  });

  it.each([
    [
      'no bins',
      { bins: [{ type: 'trash', count: 0 }] },
      'bins',
      /at least one/,
    ],
    ['40 bins', { bins: [{ type: 'trash', count: 40 }] }, 'bins', /contact us/],
    [
      'a PO box',
      { address: 'PO Box 12, Atlanta, GA 30301' },
      'address',
      /PO box/,
    ],
    ['no plan', { planId: undefined }, 'planId', /Choose a plan/],
    ['unticked terms', { acceptTerms: false }, 'acceptTerms', /Agree/],
  ])(
    'explains what is wrong with %s, and saves nothing',
    async (_name, changes, field, message) => {
      const form = await openForm(server);
      const { status, body } = await form.tryEnroll(changes);

      expect(status).toBe(422);
      expect(body.fields[field]).toMatch(message);
      expect(await form.customers()).toEqual([]);
    },
  );

  it('offers no plan that is hidden from the page', async () => {
    const form = await openForm(server, { plan: { soldOnline: false } });

    expect((await server.nobody.get(form.at('enrollment'))).plans).toEqual([]);
    expect((await form.tryEnroll()).body.code).toBe('not_offered');
  });
});

describe('the address', () => {
  it('is read as people type it and as browsers fill it', async () => {
    const form = await openForm(server);
    const read = async (typed) =>
      (
        await server.nobody.post(form.at('address-checks'), {
          postcode: '30301',
          ...typed,
        })
      ).address;

    expect(
      await read({ street: '418 maple ave', postcode: '30301-1234' }),
    ).toBe(ANA.address);
    expect(await read({ street: ANA.address })).toBe(ANA.address);
    expect(await read({ street: '418 Maple Ave, Atlanta', unit: 'b' })).toBe(
      '418 Maple Ave Unit B, Atlanta, GA 30301',
    );
  });

  it('needs the trash day where a ZIP has several', async () => {
    const form = await openForm(server);
    const fridays = await form.owner.post('C/zones', {
      ...TUESDAYS,
      serviceWeekday: 5,
    });

    const asked = await server.nobody.try.post(form.at('address-checks'), {
      street: '418 Maple Ave',
      postcode: '30301',
    });

    expect(asked.body.fields).toEqual({ zoneId: 'Choose the trash day' });
    expect((await form.enroll({ zoneId: fridays.id })).job.date).toBe(
      '2027-01-15',
    );
  });

  it("is never completed from a customer's", async () => {
    const form = await openForm(server);

    await form.enroll();

    expect(
      await server.nobody.get(form.at('addresses'), {
        q: '418 Map',
        postcode: '30301',
      }),
    ).toMatchObject({ town: 'Atlanta, GA', suggestions: [] });
  });

  it('joins the waitlist outside every zone, or where there are no plans yet', async () => {
    const { owner } = await openForm(server);
    const newOwner = await signUp(server);

    for (const [{ slug }, address] of [
      [owner, '9 Far Rd, 99999'],
      [newOwner, ANA.address],
    ]) {
      const answer = await server.nobody.post(`/public/${slug}/enrollments`, {
        ...ANA,
        address,
      });

      expect(answer).toEqual({
        customer: expect.objectContaining({ status: 'waitlist' }),
      });
    }
  });
});

describe('a quote', () => {
  it('is shown again where the price or the terms have changed', async () => {
    const form = await openForm(server);
    const quote = await server.nobody.post(form.at('quotes'), form.order());
    const shown = { quotedCents: quote.totalCents, quotedTerms: quote.terms };

    await form.owner.patch('C/enrollment', { terms: 'No paint, please.' });
    expect((await form.tryEnroll(shown)).body.code).toBe('terms_changed');

    await form.owner.patch(`C/plans/${form.plan.id}`, { priceCents: 1800 });
    expect((await form.tryEnroll(shown)).body).toMatchObject({
      code: 'price_changed',
      quote: { totalCents: 2300 },
    });

    expect(await form.customers()).toEqual([]);
    expect((await form.enroll({ quotedCents: 2300 })).job.amountCents).toBe(
      2300,
    );
  });

  it('is shown again once the cutoff has taken its date', async () => {
    const form = await openForm(server);
    const firstDate = '2027-01-12';

    await form.owner.patch('C/enrollment', { cutoff: { days: 1, hour: 18 } });

    await server.travelTo('2027-01-11 17:58');
    expect((await form.enroll({ firstDate })).job.date).toBe(firstDate);

    await server.travelTo('2027-01-11 18:00');
    expect((await form.tryEnroll({ ...BEN, firstDate })).body).toMatchObject({
      code: 'date_changed',
      quote: { firstDate: '2027-01-19' },
    });
  });
});

describe('the card', () => {
  it('is asked for later when the payment service is down', async () => {
    const form = await openForm(server);
    const cardSetupId = await form.saveCard();

    server.billing.isDown = true;

    const page = await server.nobody.try.post(form.at('card-setups'));
    const { job, needsCard } = await form.enroll({ cardSetupId });
    const [welcome] = await server.emailsTo(ANA.email);

    expect([page.status, job.date, needsCard]).toEqual([
      503,
      '2027-01-12',
      true,
    ]);
    expect(welcome.text).toContain('add a card');
  });

  it('must have been saved, and serves one customer', async () => {
    const form = await openForm(server);
    const left = await server.nobody.post(form.at('card-setups'));
    const cardSetupId = await form.saveCard();

    expect((await form.tryEnroll({ cardSetupId: left.id })).body.code).toBe(
      'card_missing',
    );

    await form.enroll({ cardSetupId });

    expect((await form.tryEnroll({ ...BEN, cardSetupId })).body.code).toBe(
      'card_used',
    );
    expect(await form.customers()).toHaveLength(1);
  });
});

describe('codes', () => {
  it('are told apart by one box, and both kinds can apply', async () => {
    const form = await openForm(server);
    const friend = await addCustomer(form);
    const gift = await issueGift(form.owner);
    const check = (code) =>
      server.nobody.post(form.at('code-checks'), {
        code: ` ${code.toLowerCase()}`,
      });

    expect(await check(gift.code)).toEqual({
      field: 'giftCode',
      code: gift.code,
      cents: 2500,
    });
    expect(await check(friend.referralCode)).toMatchObject({
      field: 'referralCode',
      cents: 1000,
    });

    const { customer } = await form.enroll({
      referralCode: friend.referralCode,
      giftCode: gift.code,
    });

    expect(customer.referredBy).toBe(friend.id);
    expect(await form.owner.get(`C/customers/${customer.id}`)).toMatchObject({
      referredBy: friend.id,
      giftBalanceCents: 2500,
    });
  });

  it('with a $25 gift, charge nothing for the first visit and $15 for the second', async () => {
    const form = await openForm(server);
    const { owner } = form;
    const { customer } = await form.enroll({
      giftCode: (await issueGift(owner)).code,
      cardSetupId: await form.saveCard(),
    });
    const { items: jobs } = await owner.get('C/jobs', {
      customerId: customer.id,
    });

    async function chargesAfter({ id, date }) {
      await server.travelTo(`${date} 11:00`);
      await owner.post(`C/jobs/${id}/complete`, {
        photoPaths: [await uploadPhoto(owner)],
      });
      await server.finishJobs();

      return (await server.nobody.get('/dev/charges')).items.map(
        ({ cents }) => cents,
      );
    }

    expect(await chargesAfter(jobs[0])).toEqual([]);
    expect(await chargesAfter(jobs[1])).toEqual([1500]);
  });
});
