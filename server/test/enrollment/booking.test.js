import { describe, expect, it } from 'vitest';

import { createClient } from '../support/client.js';
import { addCustomer } from '../support/company.js';
import { useServer } from '../support/use-server.js';
import { ANA, BEN, openForm } from './visitor.js';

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
