import { describe, expect, it } from 'vitest';

import { addCustomer, uploadPhoto } from '../support/company.js';
import { useServer } from '../support/use-server.js';
import { ANA, BEN, issueGift, openForm } from './visitor.js';

const server = useServer();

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
