import { lookUpReferral } from '@curbloop/server/modules/referrals';
import { describe, expect, it } from 'vitest';

import {
  APPROVED,
  DECLINING,
  joinStory,
  processorLog,
  startStory,
} from '../billing/story.js';
import { signInAs } from '../support/people.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

const refer = (referrer, friend) =>
  referrer.owner.try.post('C/referrals', {
    referrerId: referrer.customer.id,
    refereeId: friend.customer.id,
  });

async function referredPair(friendsCard = APPROVED) {
  const ana = await startStory(server, { details: { name: 'Ana Lopez' } });
  const ben = await joinStory(server, ana, {
    card: friendsCard,
    details: { name: 'Ben Okafor' },
  });

  return { ana, ben, referral: (await refer(ana, ben)).body };
}

const creditsOf = (...stories) =>
  Promise.all(
    stories.map(async (story) => (await story.wallet()).creditBalanceCents),
  );

const rewardEmails = async ({ customer }) =>
  (await server.emailsTo(customer.email))
    .map(({ subject }) => subject)
    .filter((subject) => subject.includes('credit'));

describe('a referral', () => {
  it('credits and tells both sides once, toward their next invoices', async () => {
    const { ana, ben, referral } = await referredPair();

    expect(referral).toMatchObject({ status: 'pending', progress: 'booked' });
    expect(await creditsOf(ana, ben)).toEqual([0, 0]);

    await ben.visit();

    expect(await creditsOf(ana, ben)).toEqual([1000, 1000]);

    await ben.visit();
    await ben.visit();

    expect(await creditsOf(ana, ben)).toEqual([1000, 0]);
    expect(await processorLog(server)).toEqual([
      'charge 2000 succeeded',
      'charge 1000 succeeded',
      'charge 2000 succeeded',
    ]);
    expect(await rewardEmails(ana)).toEqual(['You earned $10 of credit']);
    expect(await rewardEmails(ben)).toEqual([
      'Your $10 referral credit is here',
    ]);
    expect(await ana.owner.get('C/referrals/summary')).toMatchObject({
      signups: 1,
      conversions: 1,
      givenCents: 2000,
    });
    expect(await ana.owner.get(`C/customers/${ben.customer.id}`)).toMatchObject(
      {
        referredBy: ana.customer.id,
      },
    );
  });

  it('waits through a decline and a part payment, and pays once when payments race', async () => {
    const { ana, ben, referral } = await referredPair(DECLINING);
    const invoices = [await ben.visit(), await ben.visit()];
    const payHalf = (invoice) =>
      ben.act(invoice, 'payments', { method: 'cash', cents: 1000 });

    await Promise.all(invoices.map(payHalf));

    expect(await creditsOf(ana, ben)).toEqual([0, 0]);
    expect(await ana.owner.get(`C/referrals/${referral.id}`)).toMatchObject({
      status: 'pending',
      progress: 'cleaned',
    });

    await Promise.all(invoices.map(payHalf));

    expect(await creditsOf(ana, ben)).toEqual([1000, 1000]);
  });

  it('pays the amounts that were on offer at sign-up', async () => {
    const { ana, ben } = await referredPair();

    await ana.owner.put('C/referrals/rewards', {
      referrerCents: 2500,
      refereeCents: 0,
    });

    const cal = await joinStory(server, ana, { card: APPROVED });

    await refer(ana, cal);
    await ben.visit();
    await cal.visit();

    expect(await creditsOf(ana, ben, cal)).toEqual([3500, 1000, 0]);
    expect(await rewardEmails(cal)).toEqual([]);
  });

  it("still credits the friend after the referrer's account is deleted", async () => {
    const { ana, ben } = await referredPair();

    await ana.post('cancel', { reason: 'moving' });
    await ana.owner.delete(`C/customers/${ana.customer.id}`);
    await ben.visit();

    expect(await creditsOf(ana, ben)).toEqual([0, 1000]);
    expect(JSON.stringify(await ana.owner.get('C/referrals'))).not.toContain(
      'Ana',
    );
  });
});

describe('a referral code', () => {
  it('is found in any spelling or in its link, and only in its own company', async () => {
    const { owner, customer } = await startStory(server, {
      details: { name: 'Ana María Lopez' },
    });
    const { code, link } = await owner.get(
      `C/customers/${customer.id}/referrals`,
    );
    const ctx = await server.contextOf(owner);
    const spaced = ` ${code.slice(0, 4)} – ${code.slice(4)}\n`.toLowerCase();

    for (const typed of [code, spaced, link]) {
      expect(await lookUpReferral(ctx, typed)).toMatchObject({
        referrerName: 'Ana L.',
        rewardCents: 1000,
      });
    }

    const rival = await startStory(server);

    expect(
      await lookUpReferral(await server.contextOf(rival.owner), code),
    ).toBeNull();
  });

  it('is refused to its owner, and to their email, phone or address', async () => {
    const ana = await startStory(server, {
      details: {
        email: 'ana@example.com',
        phone: '404-555-0123',
        address: '12 Birch Lane, Atlanta, GA 30301',
      },
    });

    expect((await refer(ana, ana)).body.code).toBe('own_code');

    for (const details of [
      { email: 'ANA@example.com' },
      { phone: '(404) 555 0123' },
      { address: '12 birch ln., 30301' },
    ]) {
      const alias = await joinStory(server, ana, { details });

      expect((await refer(ana, alias)).body.code).toBe('own_code');
    }
  });

  it('is refused to someone who has paid before, and to a home that had a reward', async () => {
    const { ana, ben } = await referredPair();
    const { email, address } = ben.customer;

    await ben.visit();

    const sameEmail = await joinStory(server, ana, { details: { email } });
    const sameHome = await joinStory(server, ana, { details: { address } });

    for (const returning of [ben, sameEmail, sameHome]) {
      expect((await refer(ana, returning)).body.code).toBe('not_new');
    }
  });

  it('earns one reward for a person who signs up two homes', async () => {
    const { ana, ben } = await referredPair();
    const rental = await joinStory(server, ana, {
      card: APPROVED,
      details: { email: ben.customer.email },
    });

    await refer(ana, rental);
    await Promise.all([ben.visit(), rental.visit()]);

    const { items } = await ana.owner.get('C/referrals');

    expect(items.map(({ status }) => status).sort()).toEqual([
      'qualified',
      'rewarded',
    ]);
    expect(await creditsOf(ana)).toEqual([1000]);
  });
});

describe('the lists', () => {
  it("show a customer only their own friends' short names", async () => {
    const { ana, ben, referral } = await referredPair();
    const asAna = await signInAs(server, ana.customer);
    const asBen = await signInAs(server, ben.customer);

    expect((await asAna.get('C/referrals')).items).toMatchObject([
      { refereeName: 'Ben O.' },
    ]);
    expect((await asBen.get('C/referrals')).items).toEqual([]);
    expect((await asBen.try.get(`C/referrals/${referral.id}`)).status).toBe(
      404,
    );
    expect(
      await asBen.get(`C/customers/${ben.customer.id}/referrals`),
    ).toMatchObject({
      ownReferral: { referrerName: 'Ana L.' },
    });
  });

  it('page through every code, with the best referrers first', async () => {
    const { ana, ben } = await referredPair();
    const join = (name) => joinStory(server, ana, { details: { name } });
    const zoe = await join('Zoe');

    await refer(zoe, await join('Cal'));
    await refer(zoe, await join('Abe'));
    await ben.visit();

    const rows = [];

    for (let cursor = ''; cursor !== null;) {
      const page = await ana.owner.get('C/referrers', { limit: 1, cursor });

      rows.push(...page.items);
      cursor = page.nextCursor;
    }

    expect(rows).toMatchObject([
      { name: 'Zoe', signups: 2, conversions: 0, earnedCents: 0 },
      { name: 'Ana Lopez', signups: 1, conversions: 1, earnedCents: 1000 },
      { name: 'Abe', signups: 0 },
      { name: 'Ben Okafor', code: ben.customer.referralCode },
      { name: 'Cal' },
    ]);
    expect(
      (await ana.owner.get('C/referrers', { q: ben.customer.referralCode }))
        .items,
    ).toMatchObject([{ name: 'Ben Okafor' }]);
  });
});
