import { describe, expect, it } from 'vitest';

import { signInAs } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import {
  APPROVED,
  DECLINING,
  joinStory,
  processorLog,
  startStory,
} from './story.js';

const server = useServer();

const DECLINED = 'charge 2000 declined';

async function declineOnJanuary12() {
  const story = await startStory(server, { card: DECLINING });

  server.clock.set('2027-01-12T15:00:00Z');

  return { story, invoice: await story.visit() };
}

async function passRetryDays() {
  for (const day of [13, 15, 19]) await server.travelTo(`2027-01-${day} 10:05`);
}

describe('a declined card', () => {
  it('is retried after 1, 3 and 7 days, and then pauses the plan', async () => {
    const { story, invoice } = await declineOnJanuary12();

    expect(invoice.status).toBe('failed');

    for (const day of ['2027-01-13', '2027-01-15', '2027-01-19']) {
      await server.travelTo(`${day} 09:55`);

      expect((await story.read(invoice)).nextRetryAt).toContain(`${day}T15:0`);
      expect((await story.subscription()).status).toBe('past_due');

      await server.travelTo(`${day} 10:05`);
    }

    expect(await story.read(invoice)).toMatchObject({
      attempts: 4,
      nextRetryAt: null,
    });
    expect(
      await story.owner.get(`C/customers/${story.customer.id}`),
    ).toMatchObject({
      status: 'paused',
      subscription: { status: 'paused' },
    });
    expect(await story.jobs()).toEqual([]);

    await story.giveCard(APPROVED);

    expect((await story.subscription()).status).toBe('active');
    expect(await story.jobs()).not.toEqual([]);
  });

  it('keeps its retry dates through manual retries', async () => {
    const { story, invoice } = await declineOnJanuary12();

    for (let tries = 0; tries < 3; tries += 1)
      await story.act(invoice, 'retry');

    expect(await processorLog(server)).toHaveLength(4);
    expect((await story.read(invoice)).nextRetryAt).toBe(invoice.nextRetryAt);
    expect((await story.subscription()).status).toBe('past_due');
  });

  it('gives way at once to a new card, and is not retried', async () => {
    const { story } = await declineOnJanuary12();

    await server.travelTo('2027-01-12 19:00');
    await story.giveCard(APPROVED);

    expect((await story.subscription()).status).toBe('active');

    await passRetryDays();

    expect(await processorLog(server)).toEqual([
      DECLINED,
      'charge 2000 succeeded',
    ]);
  });

  it.each([
    ['pause', 'paused'],
    ['cancel', 'cancelled'],
  ])(
    "does not undo the customer's own %s once paid",
    async (action, status) => {
      const { story, invoice } = await declineOnJanuary12();

      await story.post(action, { reason: 'Moving away' });
      await passRetryDays();
      await story.giveCard(APPROVED);

      expect((await story.read(invoice)).status).toBe('paid');
      expect((await story.subscription()).status).toBe(status);
    },
  );

  it('still leads to a pause when it is removed', async () => {
    const { story } = await declineOnJanuary12();
    const customer = await signInAs(server, story.customer);

    await customer.delete(`C/customers/${story.customer.id}/card`);
    await passRetryDays();

    expect(await processorLog(server)).toEqual([DECLINED]);
    expect((await story.subscription()).status).toBe('paused');
  });

  it('is tried once, not three times, after a week of downtime', async () => {
    await declineOnJanuary12();
    await server.travelTo('2027-01-20 10:00');

    expect(await processorLog(server)).toEqual([DECLINED, DECLINED]);
  });

  it('is retried with all the others, in the name of who asked', async () => {
    const { story, invoice } = await declineOnJanuary12();

    await (await joinStory(server, story, { card: DECLINING })).visit();

    expect(await story.owner.post('C/invoices/retry-failed')).toEqual({
      count: 2,
    });
    expect(await processorLog(server)).toHaveLength(4);
    expect((await story.read(invoice)).history.at(-1)).toMatchObject({
      kind: 'charge_declined',
      reason: 'Insufficient funds',
      by: 'Olive Owner',
    });
  });

  it('leaves a plan that the office starts again past due', async () => {
    const { story } = await declineOnJanuary12();

    await story.post('cancel', {});

    expect(
      await story.post('subscription', { planId: story.plan.id }),
    ).toMatchObject({ status: 'past_due' });

    await story.giveCard(APPROVED);

    expect((await story.subscription()).status).toBe('active');
  });

  it('has its retries ended by gift money', async () => {
    const { story, invoice } = await declineOnJanuary12();

    await story.giveGift(2500);

    expect(await story.read(invoice)).toMatchObject({
      status: 'paid',
      nextRetryAt: null,
    });
    expect((await story.subscription()).status).toBe('active');
  });
});
