import { describe, expect, it } from 'vitest';

import { hire, signInAs } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { newCustomer } from './support.js';

const server = useServer();

describe('the checklist', () => {
  it('follows the records from sign-up to a first visit done and paid', async () => {
    const { owner, customer, checklist, finishSetup, clean } =
      await newCustomer(server);

    expect(await checklist()).toMatchObject({
      stage: 'needs_info',
      blockers: ['card', 'placementNote', 'pin'],
      firstVisitDate: '2027-01-12',
    });
    expect((await server.emailsTo(customer.email))[0].text).toContain(
      'Tuesday, January 12. Before then, please add a card, tell us',
    );

    await finishSetup();

    expect((await checklist()).stage).toBe('ready');

    await server.travelTo('2027-01-12 10:00');
    await clean();

    expect((await owner.get('C/onboarding')).items).toEqual([]);
    expect(await owner.get('C/onboarding/summary')).toMatchObject({
      counts: { complete: 1 },
      daysToFirstClean: 4,
      firstVisitsSucceeded: 1,
      firstVisitsDue: 1,
    });
  });

  it('reopens the card item when the card goes, until staff waive it', async () => {
    const { owner, customer, path, checklist, finishSetup } =
      await newCustomer(server);
    const staff = await hire(server, owner, 'staff');

    await finishSetup();
    await owner.delete(`C/customers/${customer.id}/card`);

    expect((await checklist()).blockers).toEqual(['card']);
    expect(
      await staff.put(`${path}/waivers/card`, { reason: 'Pays by check' }),
    ).toMatchObject({
      stage: 'ready',
      waivers: { card: { text: 'Pays by check', by: 'Test staff' } },
    });
    expect((await staff.delete(`${path}/waivers/card`)).blockers).toEqual([
      'card',
    ]);
  });

  it("keeps the office's notes and the gate code from the customer", async () => {
    const { owner, customer, path } = await newCustomer(server, {
      gateCode: 'GATE#77',
    });

    await owner.patch(path, { note: 'Hard to reach' });
    await owner.put(`${path}/waivers/card`, { reason: 'Bad credit' });

    const own = await (await signInAs(server, customer)).get(path);

    expect(own.tasks).toEqual(['placementNote', 'pin']);
    expect(JSON.stringify(own)).not.toMatch(/Hard to reach|Bad credit|GATE#77/);
  });

  it('shows a refused welcome as failed, until it goes to a corrected address', async () => {
    const { owner, path, checklist } = await newCustomer(server, {
      email: 'ana@example.invalid',
    });

    expect((await checklist()).states.welcome).toBe('failed');

    await owner.post(`${path}/welcome`, { email: 'ana@example.com' });

    expect((await checklist()).states.welcome).toBe('done');
    expect(await server.emailsTo('ana@example.com')).toHaveLength(1);
    expect((await owner.get('C/deliveries/failed')).items).toEqual([]);
  });

  it('waits for payment after a clean with no card, and reopens with the visit', async () => {
    const { owner, path, checklist, clean, firstJob } =
      await newCustomer(server);

    await server.travelTo('2027-01-12 10:00');
    await clean();

    expect((await checklist()).blockers).toEqual(['card', 'firstPayment']);

    await owner.put(`${path}/waivers/firstPayment`, { reason: 'On the house' });

    expect(
      (await owner.get('C/onboarding', { stage: 'complete' })).items,
    ).toHaveLength(1);

    await owner.post(`C/jobs/${(await firstJob()).id}/reopen`);

    expect((await owner.get('C/onboarding')).items).toMatchObject([
      { stage: 'at_risk' },
    ]);
  });
});

describe('someone who starts a plan again', () => {
  async function restart({ owner, customer, plan }) {
    await owner.post(`C/customers/${customer.id}/cancel`, {});
    await server.travelTo('2027-01-14 10:00');
    await owner.post(`C/customers/${customer.id}/subscription`, {
      planId: plan.id,
    });
  }

  it('is welcomed back, and has no second first visit', async () => {
    const ana = await newCustomer(server);

    await ana.finishSetup();
    await server.travelTo('2027-01-12 10:00');
    await ana.clean();
    await restart(ana);

    const { items } = await ana.owner.get('C/jobs', { status: 'scheduled' });

    expect(items[0]).toMatchObject({ date: '2027-01-19', isFirst: false });
    expect((await server.emailsTo(ana.customer.email)).at(-1).text).toMatch(
      /have you back.*Your next clean .* January 19/,
    );
    expect((await ana.owner.get('C/onboarding')).items).toEqual([]);
  });

  it('starts afresh where their only visit was missed', async () => {
    const ana = await newCustomer(server);

    await server.travelTo('2027-01-12 10:00');
    await ana.owner.post(`C/jobs/${(await ana.firstJob()).id}/skip`, {
      reason: 'Bins not out',
    });
    await restart(ana);

    expect(await ana.checklist()).toMatchObject({
      stage: 'needs_info',
      firstVisitDate: '2027-01-19',
    });
  });
});

describe('the first clean', () => {
  it('sends the photos, and only a poor rating alerts the office', async () => {
    const { owner, customer, path, clean } = await newCustomer(server, {
      name: 'Ana Ruiz',
    });
    const ana = await signInAs(server, customer);

    const alerts = async () =>
      (await owner.get('C/notifications')).items.filter(
        ({ kind }) => kind === 'poor_rating',
      );

    expect((await ana.try.put(`${path}/rating`, { rating: 5 })).status).toBe(
      409,
    );

    await server.travelTo('2027-01-12 10:00');
    await clean();

    expect(await server.emailsTo(customer.email)).toContainEqual(
      expect.objectContaining({
        subject: 'Your first clean is done',
        attachments: ['photo-1.jpg'],
      }),
    );
    expect((await ana.get(path)).asksForRating).toBe(true);

    await ana.put(`${path}/rating`, { rating: 4 });

    expect(await alerts()).toEqual([]);

    await ana.put(`${path}/rating`, { rating: 2 });
    await ana.put(`${path}/rating`, { rating: 2, comment: 'Lid still dirty' });

    expect(await alerts()).toMatchObject([
      {
        title: 'Ana Ruiz rated their first clean 2 of 5',
        body: 'Lid still dirty',
      },
    ]);
  });
});
