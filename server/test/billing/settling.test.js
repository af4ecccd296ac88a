import { afterEach, describe, expect, it, vi } from 'vitest';

import { hire } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import {
  APPROVED,
  loseTouchAfterNextCall,
  processorLog,
  startStory,
} from './story.js';

const server = useServer();

afterEach(() => vi.restoreAllMocks());

async function visitWith({ gift, credit, card = APPROVED } = {}) {
  const story = await startStory(server, { card });

  if (credit) await story.giveCredit(credit);
  if (gift) await story.giveGift(gift);

  return { story, invoice: await story.visit() };
}

describe('gift money and credit', () => {
  it('pay in that order, without the processor', async () => {
    const { story, invoice } = await visitWith({ gift: 1500, credit: 1000 });
    const path = `C/customers/${story.customer.id}/wallet/changes`;

    expect((await story.read(invoice)).paidWith).toEqual([
      { method: 'gift', cents: 1500 },
      { method: 'credit', cents: 500 },
    ]);
    expect(await story.wallet()).toMatchObject({
      giftBalanceCents: 0,
      creditBalanceCents: 500,
    });
    expect(await processorLog(server)).toEqual([]);

    const first = await story.owner.get(path, { limit: 3 });
    const rest = await story.owner.get(path, { cursor: first.nextCursor });

    expect([...first.items, ...rest.items].map(({ cents }) => cents)).toEqual([
      -500, -1500, 1500, 1000,
    ]);
  });

  it('leave a remainder below the minimum to ride on the next charge', async () => {
    const { story, invoice } = await visitWith({ gift: 1970 });

    expect(await story.read(invoice)).toMatchObject({
      status: 'open',
      ridesNextCharge: true,
    });

    await story.visit();
    await story.act(invoice, 'refund', { cents: 30 });

    expect((await story.wallet()).owedCents).toBe(0);
    expect(await processorLog(server)).toEqual([
      'charge 2030 succeeded',
      'refund 30 succeeded',
    ]);
  });
});

describe('a refund', () => {
  it('returns each part to where it came from, the card first', async () => {
    const { story, invoice } = await visitWith({ gift: 700, credit: 300 });

    await story.act(invoice, 'refund', { cents: 1100 });
    expect(await story.wallet()).toMatchObject({
      giftBalanceCents: 0,
      creditBalanceCents: 100,
    });

    const { body } = await story.act(invoice, 'refund', { cents: 900 });

    expect(body.status).toBe('refunded');
    expect(await story.wallet()).toMatchObject({
      giftBalanceCents: 700,
      creditBalanceCents: 300,
    });
    expect(await processorLog(server)).toEqual([
      'charge 1000 succeeded',
      'refund 1000 succeeded',
    ]);
  });

  it('counts one that is still under way', async () => {
    const { story, invoice } = await visitWith();

    await story.act(invoice, 'refund', { cents: 500 });
    loseTouchAfterNextCall(server);
    await story.act(invoice, 'refund', { cents: 1000 });

    expect(await story.act(invoice, 'refund', { cents: 501 })).toMatchObject({
      status: 422,
      body: { message: 'Only $5.00 is left to refund' },
    });

    await story.act(invoice, 'refund', { cents: 400 });

    server.billing.isDown = false;
    await server.travelTo('2027-01-08 10:05');

    expect((await story.read(invoice)).refundedCents).toBe(1900);
    expect((await processorLog(server)).slice(1)).toEqual(
      [500, 1000, 400].map((cents) => `refund ${cents} succeeded`),
    );
  });

  it('has one effect when 50 race', async () => {
    const { story, invoice } = await visitWith();

    const answers = await Promise.all(
      Array.from({ length: 50 }, () =>
        story.act(invoice, 'refund', { cents: 2000 }),
      ),
    );

    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(await processorLog(server)).toEqual([
      'charge 2000 succeeded',
      'refund 2000 succeeded',
    ]);
  });

  it('is not repeated after a crash lost the saved answer', async () => {
    const { story, invoice } = await visitWith();
    const send = () =>
      story.act(
        invoice,
        'refund',
        { cents: 500 },
        { 'Idempotency-Key': 'one' },
      );

    await send();
    await server.ctx.database.sql('DELETE FROM answers');

    expect((await send()).body.refundedCents).toBe(500);
  });

  it('that the processor refuses can be tried again later', async () => {
    const { story, invoice } = await visitWith();
    const refund = () => story.act(invoice, 'refund', { cents: 2000 });

    vi.spyOn(server.billing, 'refund').mockResolvedValueOnce({
      status: 'declined',
      reason: 'Not settled yet',
    });

    expect((await refund()).body.message).toContain('Not settled yet');
    expect((await refund()).body.status).toBe('refunded');
  });
});

describe('cash and checks', () => {
  const check = (cents) => ({ method: 'check', cents });

  it('may pay part, and what is over goes to other invoices and credit', async () => {
    const { story, invoice } = await visitWith({ card: null });

    await story.visit();

    expect(
      (await story.act(invoice, 'payments', check(500))).body,
    ).toMatchObject({
      status: 'open',
      dueCents: 1500,
    });

    await story.act(invoice, 'payments', check(4000));

    expect(await story.wallet()).toMatchObject({
      owedCents: 0,
      creditBalanceCents: 500,
    });
    expect((await story.act(invoice, 'payments', check(1))).status).toBe(409);
  });

  it('can be taken back once, with the credit that they left', async () => {
    const { story, invoice } = await visitWith({ card: null });
    const { body } = await story.act(invoice, 'payments', check(20_000));
    const reverse = () =>
      story.act(invoice, `payments/${body.payments[0].id}/reverse`);

    expect((await reverse()).body).toMatchObject({
      status: 'open',
      paidWith: [],
    });
    expect((await reverse()).status).toBe(409);
    expect(await story.wallet()).toMatchObject({
      owedCents: 2000,
      creditBalanceCents: 0,
    });
    expect(await story.owner.get('C/invoices/summary')).toMatchObject({
      revenueThisMonthCents: 0,
    });
  });
});

describe('voiding', () => {
  it('keeps as credit what a card paid beside a check that bounced', async () => {
    const { story, invoice } = await visitWith({ card: null });
    const { body } = await story.act(invoice, 'payments', {
      method: 'check',
      cents: 500,
    });

    await story.giveCard(APPROVED);
    await story.act(invoice, `payments/${body.payments[0].id}/reverse`);
    await story.act(invoice, 'void');

    expect(await story.wallet()).toMatchObject({
      owedCents: 0,
      creditBalanceCents: 1500,
    });
  });

  it("is the owner's, and gives back what was paid so far", async () => {
    const { story, invoice } = await visitWith({ card: null, gift: 500 });
    const staff = await hire(server, story.owner, 'staff');
    const path = `C/invoices/${invoice.id}`;

    await staff.post(`${path}/payments`, { method: 'cash', cents: 300 });

    expect((await staff.try.post(`${path}/void`)).status).toBe(403);
    expect((await story.act(invoice, 'void')).body.status).toBe('void');
    expect(await story.wallet()).toMatchObject({
      owedCents: 0,
      giftBalanceCents: 500,
      creditBalanceCents: 300,
    });
  });

  it('is refused for a paid invoice', async () => {
    const { story, invoice } = await visitWith();

    expect((await story.act(invoice, 'void')).status).toBe(409);
  });
});
