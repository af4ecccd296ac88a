import { describe, expect, it, vi } from 'vitest';

import { backUp } from '../support/backups.js';
import { useServer } from '../support/use-server.js';
import { APPROVED, DECLINING, processorLog, startStory } from './story.js';

const server = useServer();

const CHARGED = 'charge 2000 succeeded';
const DECLINED = 'charge 2000 declined';

describe('after a restore', () => {
  it('a month that is billed again is not charged again, nor its receipt sent', async () => {
    const story = await startStory(server, {
      card: APPROVED,
      plan: { billingMode: 'monthly' },
    });
    const restore = await backUp(server);

    await server.travelTo('2027-01-12 09:00');

    const [lost] = await story.invoices();

    await restore();

    // Until the processor can say what it has taken, nothing is sent.
    server.billing.isDown = true;
    await server.travelTo('2027-01-14 09:00');

    server.billing.isDown = false;
    await server.travelTo('2027-01-14 09:05');

    const [remade] = await story.invoices();
    const emails = await server.emailsTo(story.customer.email);

    expect(remade.id).not.toBe(lost.id);
    expect(remade).toMatchObject({
      status: 'paid',
      paymentRef: lost.paymentRef,
    });
    expect(await processorLog(server)).toEqual([CHARGED]);
    expect(
      emails.filter(({ subject }) => /receipt/.test(subject)),
    ).toHaveLength(1);
  });

  it('a last retry passes the lost declines, and finds the payment behind them', async () => {
    const story = await startStory(server, { card: DECLINING });
    const invoice = await story.visit();
    const restore = await backUp(server);

    await story.act(invoice, 'retry');
    await story.act(invoice, 'retry');
    await story.giveCard(APPROVED);
    await restore();
    await server.travelTo('2027-01-16 10:00');

    expect((await story.read(invoice)).status).toBe('paid');
    expect((await story.subscription()).status).toBe('active');
    expect(await processorLog(server)).toEqual([
      DECLINED,
      DECLINED,
      DECLINED,
      CHARGED,
    ]);
  });

  it.each([
    ['more', { lostCredit: 0, newCredit: 500 }, [CHARGED], 500],
    [
      'less',
      { lostCredit: 500, newCredit: 0 },
      ['charge 1500 succeeded', 'charge 500 succeeded'],
      0,
    ],
  ])(
    'a visit that was charged %s than is now due comes out even',
    async (_, { lostCredit, newCredit }, charges, creditBalanceCents) => {
      const story = await startStory(server, { card: APPROVED });
      const restore = await backUp(server);

      if (lostCredit) await story.giveCredit(lostCredit);

      await story.visit();
      await restore();

      story.photoPath = null;

      if (newCredit) await story.giveCredit(newCredit);

      await story.visit();

      expect(await processorLog(server)).toEqual(charges);
      expect(await story.wallet()).toMatchObject({
        owedCents: 0,
        creditBalanceCents,
      });
    },
  );

  it('a key that had gone on to take another amount is booked at that amount', async () => {
    const story = await startStory(server, { card: APPROVED });
    const charge = server.billing.charge.bind(server.billing);

    const spy = vi
      .spyOn(server.billing, 'charge')
      .mockImplementationOnce((id, asked) =>
        charge(id, { ...asked, cents: 1500 }),
      );

    await story.visit();
    spy.mockRestore();

    expect(await processorLog(server)).toEqual([
      'charge 1500 succeeded',
      'charge 500 succeeded',
    ]);
    expect(await story.wallet()).toMatchObject({ owedCents: 0 });
  });

  it('charges that are entered again in another order take only what is new', async () => {
    const story = await startStory(server, { card: APPROVED });
    const restore = await backUp(server);

    const bill = (cents) =>
      story.owner.post('C/invoices', {
        customerId: story.customer.id,
        description: 'New bin',
        cents,
      });

    await bill(4000);
    await restore();
    await bill(1000);
    await bill(4000);

    expect(await processorLog(server)).toEqual([
      'charge 4000 succeeded',
      'charge 1000 succeeded',
    ]);
    expect(await story.wallet()).toMatchObject({
      owedCents: 0,
      creditBalanceCents: 0,
    });
  });

  it.each([
    [500, [], 500],
    [300, [], 500],
    [800, ['refund 300 succeeded'], 800],
  ])(
    'a lost refund of 500 counts toward one of %i',
    async (cents, further, refundedCents) => {
      const story = await startStory(server, { card: APPROVED });
      const invoice = await story.visit();
      const restore = await backUp(server);

      await story.act(invoice, 'refund', { cents: 500 });
      await restore();
      await story.act(invoice, 'refund', { cents });

      expect(await story.read(invoice)).toMatchObject({ refundedCents });
      expect(await processorLog(server)).toEqual([
        CHARGED,
        'refund 500 succeeded',
        ...further,
      ]);
    },
  );
});
