import { groupCode } from '@curbloop/domain/rewards/gift-cards';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';

import { startStory } from '../billing/story.js';
import { hire, signUp } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { issueBatch, issueCard, redeem } from './gifts.js';

const server = useServer();

const FOR_PAT = {
  recipientEmail: 'pat@example.com',
  recipientName: 'Pat',
  senderName: 'June {{code}}',
  message: '<b>Happy</b> {{amount}} & more',
};

const idsFound = async (client, query) =>
  (await client.get('C/gift-cards', query)).items.map(({ id }) => id);

describe('a digital gift card', () => {
  it("is emailed with its code, its link and the giver's words as typed", async () => {
    const owner = await signUp(server);
    const { id, code, link } = await issueCard(owner, FOR_PAT);
    const [{ subject, text }] = await server.emailsTo('pat@example.com');

    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{12}$/);
    expect(subject).toBe('June {{code}} sent you a gift card worth $25');
    expect(text).toContain(FOR_PAT.message);
    expect(text).toContain(groupCode(code));
    expect(text).toContain(link);
    expect((await owner.get(`C/gift-cards/${id}`)).history).toMatchObject([
      { kind: 'issued' },
      { kind: 'emailed', status: 'sent', recipient: 'pat@example.com' },
    ]);
  });

  it('shows a refused address as failed, and can be sent to the right one', async () => {
    const owner = await signUp(server);
    const { id } = await issueCard(owner, {
      recipientEmail: 'pat@example.invalid',
    });

    await server.finishJobs();
    await owner.post(`C/gift-cards/${id}/resend`, {
      recipientEmail: 'Pat@Example.com',
    });

    expect(await server.emailsTo('pat@example.com')).toHaveLength(1);
    expect((await owner.get(`C/gift-cards/${id}`)).history).toMatchObject([
      { kind: 'issued' },
      { status: 'failed', reason: 'email_refused' },
      { status: 'sent' },
    ]);
  });

  it('keeps its code from staff, who can find and resend it but not redirect it', async () => {
    const owner = await signUp(server);
    const staff = await hire(server, owner, 'staff');
    const { id, code } = await issueCard(owner, FOR_PAT);
    const resend = (body) => staff.try.post(`C/gift-cards/${id}/resend`, body);

    const seen = [await staff.get('C/gift-cards'), (await resend()).body];

    expect(JSON.stringify(seen)).not.toContain(code);
    expect(await server.emailsTo('pat@example.com')).toHaveLength(2);
    expect((await resend({ recipientEmail: staff.email })).status).toBe(403);

    for (const q of [groupCode(code), code.slice(-4), 'PAT@example']) {
      expect(await idsFound(staff, { q })).toEqual([id]);
    }

    expect(await idsFound(staff, { q: code.slice(-6) })).toEqual([]);
    expect(await idsFound(owner, { q: code.slice(-6) })).toEqual([id]);
  });

  it('forgets who it was for when their account is deleted', async () => {
    const story = await startStory(server, {
      details: { email: 'pat@example.com' },
    });
    const { id, code } = await issueCard(story.owner, FOR_PAT);

    await redeem(story, code);
    await story.post('cancel', { reason: 'moving' });
    await story.owner.delete(`C/customers/${story.customer.id}`);

    const card = await story.owner.get(`C/gift-cards/${id}`);

    expect(card.balanceCents).toBe(2500);
    expect(JSON.stringify(card)).not.toMatch(/Pat|pat@|June|Happy/);
  });
});

describe('a batch that starts inactive', () => {
  it('has cards that work only once sold, and voids only the unsold', async () => {
    const story = await startStory(server);
    const { owner } = story;
    const staff = await hire(server, owner, 'staff');
    const batch = await issueBatch(owner);
    const [sold, lost] = batch.cards;
    const activate = ({ id }) => staff.try.post(`C/gift-cards/${id}/activate`);

    expect((await redeem(story, sold.code)).body.code).toBe('gift_inactive');
    expect((await activate(sold)).body.stage).toBe('issued');
    expect((await activate(sold)).body.code).toBe('gift_sold');
    expect(
      await idsFound(owner, { stage: 'issued', batchId: batch.id }),
    ).toEqual([sold.id]);
    expect((await owner.get('C/gift-card-batches')).items).toMatchObject([
      { count: 3, stockCount: 2 },
    ]);
    expect(await owner.get('C/gift-cards/summary')).toMatchObject({
      unsold: { count: 2 },
      issued: { count: 1, cents: 2500 },
    });

    await owner.post(`C/gift-card-batches/${batch.id}/void`);

    expect((await activate(lost)).body.code).toBe('gift_void');
    expect((await redeem(story, sold.code)).status).toBe(200);
    expect(await idsFound(staff, { q: story.customer.name })).toEqual([
      sold.id,
    ]);
  });

  it('holds up to 500 different codes', async () => {
    const owner = await signUp(server);
    const { cards } = await issueBatch(owner, { count: 500 });

    expect(new Set(cards.map(({ code }) => code)).size).toBe(500);
    await expect(issueBatch(owner, { count: 501 })).rejects.toThrow('1 to 500');
  });
});

it('exports each sold card once: as itself, or in the balance that it became', async () => {
  const story = await startStory(server, { details: { name: 'Ana Lopez' } });
  const { owner } = story;

  const issue = (initialCents) => issueCard(owner, { initialCents });
  const [kept, claimed, voided] = [
    await issue(1000),
    await issue(2000),
    await issue(4000),
  ];

  await issueBatch(owner);

  server.clock.set('2027-01-09T15:00:00Z');

  await redeem(story, claimed.code);
  await owner.post(`C/gift-cards/${voided.id}/void`);

  const heldOn = async (to) =>
    parse(await owner.get('C/books/balances', { to }), { columns: true }).map(
      (row) => `${row.Customer} ${row['Gift money']}`,
    );
  const nameOf = ({ code }) =>
    `Unredeemed gift card ending in ${code.slice(-4)}`;

  expect(await heldOn('2027-01-07')).toEqual([]);
  expect(await heldOn('2027-01-08')).toEqual([
    `${nameOf(kept)} 10.00`,
    `${nameOf(claimed)} 20.00`,
    `${nameOf(voided)} 40.00`,
  ]);
  expect(await heldOn('2027-01-09')).toEqual([
    'Ana Lopez 20.00',
    `${nameOf(kept)} 10.00`,
  ]);
});
