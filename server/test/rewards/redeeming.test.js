import { groupCode } from '@curbloop/domain/rewards/gift-cards';
import { describe, expect, it } from 'vitest';

import {
  APPROVED,
  joinStory,
  processorLog,
  startStory,
} from '../billing/story.js';
import { signInAs } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { issueCard, redeem } from './gifts.js';

const server = useServer();

const WRONG_CODE = 'AAAA-BBBB-CCCC';

const countStatuses = (answers) =>
  answers.reduce(
    (counts, { status }) => ({
      ...counts,
      [status]: (counts[status] ?? 0) + 1,
    }),
    {},
  );

describe('redeeming a gift code', () => {
  it('pays an open invoice, keeps the rest, and is refused a second time', async () => {
    const story = await startStory(server);
    const invoice = await story.visit();
    const customer = await signInAs(server, story.customer);
    const card = await issueCard(story.owner);
    const code = groupCode(card.code).toLowerCase().replace('-', ' ');

    expect(card).toMatchObject({ status: 'issued', balanceCents: 2500 });
    expect(await customer.post('C/gift-cards/redeem', { code })).toMatchObject({
      status: 'active',
      balanceCents: 500,
    });
    expect((await story.read(invoice)).status).toBe('paid');

    const again = await customer.try.post('C/gift-cards/redeem', { code });

    expect(again).toMatchObject({ status: 422, body: { code: 'gift_used' } });
    expect((await story.wallet()).giftBalanceCents).toBe(500);
  });

  it('leaves a card that is spent, and is in use again after a refund', async () => {
    const story = await startStory(server, { card: APPROVED });
    const { id, link } = await issueCard(story.owner);
    const read = () => story.owner.get(`C/gift-cards/${id}`);

    await redeem(story, link);

    const first = await story.visit();

    await story.visit();

    expect(await processorLog(server)).toEqual(['charge 1500 succeeded']);
    expect(await read()).toMatchObject({ status: 'redeemed', balanceCents: 0 });
    expect((await redeem(story, link)).body.code).toBe('gift_used');

    await story.act(first, 'refund', { cents: 700 });

    expect(await read()).toMatchObject({
      status: 'active',
      balanceCents: 700,
      customerName: story.customer.name,
      history: [
        { kind: 'issued', actorName: 'Olive Owner' },
        { kind: 'claimed', actorName: 'Olive Owner' },
        { kind: 'spent', cents: 2000, invoiceNumber: 1 },
        { kind: 'spent', cents: 500, invoiceNumber: 2 },
        { kind: 'returned', cents: 700, invoiceNumber: 1 },
      ],
    });
  });

  it('has one effect when 50 redemptions race', async () => {
    const stories = [await startStory(server)];

    while (stories.length < 5)
      stories.push(await joinStory(server, stories[0]));

    const { code } = await issueCard(stories[0].owner);

    const answers = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        redeem(stories[index % 5], code),
      ),
    );
    const wallets = await Promise.all(stories.map((story) => story.wallet()));

    expect(countStatuses(answers)).toEqual({ 200: 1, 422: 49 });
    expect(wallets.map((wallet) => wallet.giftBalanceCents).sort()).toEqual([
      0, 0, 0, 0, 2500,
    ]);
  });

  it('either wins or loses against a void, and never both', async () => {
    const story = await startStory(server);
    const { owner } = story;
    let wonCents = 0;

    for (let round = 0; round < 5; round += 1) {
      const { id, code } = await issueCard(owner);

      const answers = await Promise.all([
        redeem(story, code),
        owner.try.post(`C/gift-cards/${id}/void`),
      ]);

      expect(countStatuses(answers)).toEqual({ 200: 1, 422: 1 });

      if (answers[0].status === 200) wonCents += 2500;
    }

    expect((await story.wallet()).giftBalanceCents).toBe(wonCents);
  });

  it("is refused for a void card, a short code, another company's, or another customer", async () => {
    const story = await startStory(server);
    const neighbor = await signInAs(
      server,
      (await joinStory(server, story)).customer,
    );
    const { id, code } = await issueCard(story.owner);
    const forAnother = { code, customerId: story.customer.id };

    expect(
      (await neighbor.try.post('C/gift-cards/redeem', forAnother)).status,
    ).toBe(404);
    expect((await redeem(await startStory(server), code)).body.code).toBe(
      'unknown_code',
    );
    expect((await redeem(story, code.slice(1))).body.fields).toEqual({
      code: 'A gift code has 12 letters and numbers',
    });

    await story.owner.post(`C/gift-cards/${id}/void`, { reason: 'Lost' });

    expect((await redeem(story, code)).body.code).toBe('gift_void');
    expect((await story.wallet()).giftBalanceCents).toBe(0);
  });
});

describe('wrong codes', () => {
  it('are limited to ten for a customer, even at once, which stops nobody else', async () => {
    const story = await startStory(server);
    const guesser = await signInAs(server, story.customer);
    const { code } = await issueCard(story.owner);
    const guess = (typed) =>
      guesser.try.post('C/gift-cards/redeem', { code: typed });

    const answers = await Promise.all(Array(15).fill(WRONG_CODE).map(guess));

    expect(countStatuses(answers)).toEqual({ 422: 10, 429: 5 });
    expect((await guess(code)).status).toBe(429);
    expect((await redeem(story, code)).status).toBe(200);
  });

  it("are limited on a card's public page, where a right one is free and changes nothing", async () => {
    const story = await startStory(server);
    const { code } = await issueCard(story.owner, {
      recipientEmail: 'pat@example.com',
      senderName: 'June',
    });
    const look = (typed) =>
      server.nobody.try.get(`/public/${story.owner.slug}/gift-card`, {
        code: typed,
      });

    for (let looks = 0; looks < 10; looks += 1) {
      expect((await look(code)).body).toEqual({
        companyName: 'Sparkle Bins',
        code,
        balanceCents: 2500,
        senderName: 'June',
        message: null,
      });
      expect((await look(WRONG_CODE)).status).toBe(422);
    }

    expect((await look(WRONG_CODE)).status).toBe(429);
    expect((await redeem(story, code)).status).toBe(200);
  });
});
