import { afterEach, describe, expect, it, vi } from 'vitest';

import { useServer } from '../support/use-server.js';
import {
  APPROVED,
  DECLINING,
  loseTouchAfterNextCall,
  processorLog,
  startStory,
} from './story.js';

const server = useServer();

const CHARGED = 'charge 2000 succeeded';

afterEach(() => vi.restoreAllMocks());

async function chargeWithoutAnswer(card = APPROVED) {
  const story = await startStory(server, { card });

  loseTouchAfterNextCall(server);

  return { story, invoice: await story.visit() };
}

describe('an outage', () => {
  it('is no decline, and is waited out however long it lasts', async () => {
    const story = await startStory(server, { card: APPROVED });

    server.billing.isDown = true;

    const invoice = await story.visit();

    expect(invoice.nextRetryAt).toMatch(/^2027-01-08T15:0/);

    for (const day of ['09', '11', '15'])
      await server.travelTo(`2027-01-${day} 10:05`);

    expect(await story.read(invoice)).toMatchObject({
      status: 'open',
      collection: 'outage',
      attempts: 0,
    });
    expect((await story.subscription()).status).toBe('active');

    server.billing.isDown = false;
    await server.travelTo('2027-01-15 10:20');

    expect(await processorLog(server)).toEqual([CHARGED]);
  });
});

describe('a charge whose answer is lost', () => {
  it('is taken once when staff retry, and nobody is past due', async () => {
    const { story, invoice } = await chargeWithoutAnswer();

    expect(invoice).toMatchObject({ status: 'open', collection: 'confirming' });
    expect((await story.subscription()).status).toBe('active');

    server.billing.isDown = false;

    expect((await story.act(invoice, 'retry')).body.status).toBe('paid');
    expect((await story.act(invoice, 'retry')).body.attempts).toBe(1);
    expect(await processorLog(server)).toEqual([CHARGED]);
  });

  it('is looked up at once, even where it had to be sent again', async () => {
    const story = await startStory(server, { card: APPROVED });

    vi.spyOn(server.billing, 'charge').mockResolvedValueOnce({
      status: 'unknown',
    });
    server.billing.losesAnswer = () => true;

    expect(await story.visit()).toMatchObject({ status: 'paid', attempts: 1 });
    expect(await processorLog(server)).toEqual([CHARGED]);
  });

  it('blocks every other way of settling until it is looked up', async () => {
    const { story, invoice } = await chargeWithoutAnswer();
    const cash = { method: 'cash', cents: 2000 };

    for (const action of ['payments', 'void']) {
      expect((await story.act(invoice, action, cash)).body.code).toBe(
        'charge_pending',
      );
    }

    await story.giveGift(500);
    await story.giveCredit(300);

    server.billing.isDown = false;
    await server.travelTo('2027-01-08 10:05');

    expect(await story.wallet()).toMatchObject({
      owedCents: 0,
      giftBalanceCents: 500,
      creditBalanceCents: 300,
    });
    expect(await processorLog(server)).toEqual([CHARGED]);
  });

  it('counts and is announced once when its decline is reported twice', async () => {
    const { story, invoice } = await chargeWithoutAnswer(DECLINING);
    const answers = [];

    // Neither lookup is answered until both have been made.
    vi.spyOn(server.billing, 'lookup').mockImplementation(
      () =>
        new Promise((resolve) => {
          if (answers.push(resolve) < 2) return;

          for (const answer of answers) answer({ status: 'declined' });
        }),
    );

    await Promise.all([
      story.act(invoice, 'retry'),
      story.act(invoice, 'retry'),
    ]);

    const emails = await server.emailsTo(story.customer.email);

    expect(await story.read(invoice)).toMatchObject({
      status: 'failed',
      attempts: 1,
    });
    expect(
      emails.filter(({ subject }) => /go through/.test(subject)),
    ).toHaveLength(1);
  });

  it('fails no invoice whose rest has become too small to charge', async () => {
    const { story, invoice } = await chargeWithoutAnswer(DECLINING);

    await story.giveGift(1980);
    server.billing.isDown = false;
    await server.travelTo('2027-01-08 10:30');

    expect(await story.read(invoice)).toMatchObject({
      status: 'open',
      dueCents: 20,
    });
    expect((await story.subscription()).status).toBe('active');
  });

  it('leaves a card that was saved meanwhile its own try', async () => {
    const { story } = await chargeWithoutAnswer(DECLINING);

    server.billing.isDown = false;
    await story.giveCard(APPROVED);

    expect(await processorLog(server)).toEqual([
      'charge 2000 declined',
      CHARGED,
    ]);
  });
});

describe('a charge that never reached the processor', () => {
  const keysOf = (spy) => new Set(spy.mock.calls.map(([, { key }]) => key));

  it('is sent again with the same key', async () => {
    const story = await startStory(server, { card: APPROVED });
    const charge = vi
      .spyOn(server.billing, 'charge')
      .mockRejectedValueOnce(new Error('socket hang up'));

    expect((await story.visit()).status).toBe('paid');
    expect(charge).toHaveBeenCalledTimes(2);
    expect([...keysOf(charge)]).toEqual([expect.stringMatching(/^\w{20}$/)]);
    expect(charge.mock.calls[0][1].companyId).toBe(story.owner.companyId);
  });

  it('goes to a new card, where the old one only ever gives errors', async () => {
    const story = await startStory(server, { card: APPROVED });
    const send = server.billing.charge.bind(server.billing);
    let brokenRef;

    const charge = vi
      .spyOn(server.billing, 'charge')
      .mockImplementation(async (invoiceId, options) => {
        brokenRef ??= options.customerRef;

        if (options.customerRef === brokenRef) throw new Error('No such card');

        return send(invoiceId, options);
      });

    await story.visit();
    await story.visit();
    await story.owner.delete(`C/customers/${story.customer.id}/card`);
    await story.giveCard(APPROVED);

    expect(await processorLog(server)).toEqual([CHARGED, CHARGED]);
    expect(keysOf(charge).size).toBe(2);
  });

  it('keeps its key through an outage, as it may yet arrive', async () => {
    const story = await startStory(server, { card: APPROVED });
    const charge = vi
      .spyOn(server.billing, 'charge')
      .mockResolvedValueOnce({ status: 'unknown' })
      .mockResolvedValueOnce({ status: 'unavailable' });

    const invoice = await story.visit();

    await server.billing.charge(...charge.mock.calls[0]);
    await server.travelTo('2027-01-08 10:30');

    expect((await story.read(invoice)).status).toBe('paid');
    expect(await processorLog(server)).toEqual([CHARGED]);
  });
});
