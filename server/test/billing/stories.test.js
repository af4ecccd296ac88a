import { sumCents } from '@curbloop/domain/billing/bills';
import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { useServer } from '../support/use-server.js';
import { APPROVED, loseTouchAfterNextCall, startStory } from './story.js';

const server = useServer();

const STORIES = Number(process.env.STORIES ?? 6);

// Amounts near an invoice's $21.78 leave remainders too small to charge.
const amount = fc.oneof(
  fc.integer({ min: 1, max: 3000 }),
  fc.integer({ min: 2130, max: 2178 }),
);

async function wait(hours) {
  server.clock.set(addHours(server.clock.now(), hours));

  await server.runDueWork();
}

/** Acts on one of the invoices in a status. A refusal is a fair answer. */
async function actOn(story, status, choice, action, bodyFor = () => ({})) {
  const { items } = await story.owner.get('C/invoices', { status });
  const invoice = items[choice % items.length];

  if (!invoice) return;

  const answer = await story.act(invoice, action, bodyFor(invoice));

  expect([200, 409, 422]).toContain(answer.status);
}

const EVENTS = {
  async visit(story) {
    const [job] = await story.jobs();

    if (job) await story.visit(job.id);
  },

  async reopen(story) {
    const job = (await story.jobs('done')).at(-1);

    if (job) await story.owner.try.post(`C/jobs/${job.id}/reopen`);
  },

  async card(story, { choice }) {
    const declines = choice % 2 === 0;

    await story
      .giveCard({ declines })
      .catch(({ message }) => expect(message).toContain('503'));
  },

  gift: (story, { cents }) => story.giveGift(cents),
  credit: (story, { cents }) => story.giveCredit(cents),
  retry: (story, { choice }) => actOn(story, 'unpaid', choice, 'retry'),
  void: (story, { choice }) => actOn(story, 'unpaid', choice, 'void'),

  cash: (story, { choice, cents }) =>
    actOn(story, 'unpaid', choice, 'payments', () => ({
      method: 'cash',
      cents,
    })),

  refund: (story, { choice, cents }) =>
    actOn(story, 'paid', choice, 'refund', ({ amountCents }) => ({
      cents: Math.min(cents, amountCents),
    })),

  outage: () => (server.billing.isDown = true),
  lostAnswer: () => loseTouchAfterNextCall(server),
  recovery: () => (server.billing.isDown = false),
  wait: (_story, { choice }) => wait(1 + choice * 20),
};

const event = fc.record({
  name: fc.constantFrom(
    ...Object.keys(EVENTS),
    'visit',
    'visit',
    'visit',
    'refund',
    'recovery',
  ),
  cents: amount,
  choice: fc.nat(9),
});

/** The events of a step race each other. */
const steps = fc.array(fc.array(event, { minLength: 1, maxLength: 3 }), {
  minLength: 10,
  maxLength: 12,
});

async function expectSoundBooks(story, { isSettled }) {
  const invoices = await story.invoices();
  const entries = await server.ctx.database.sql('SELECT * FROM ledger_entries');
  const taken = await server.billing.movements({ status: 'succeeded' });

  const sum = (rows, match) =>
    sumCents(
      rows.filter((row) =>
        Object.entries(match).every(([field, value]) => row[field] === value),
      ),
    );
  const balance = (place, match) =>
    sum(entries, { ...match, target: place }) -
    sum(entries, { ...match, source: place });

  expect(balance('credit')).toBeGreaterThanOrEqual(0);

  for (const card of (await story.owner.get('C/gift-cards')).items) {
    const left = balance('gift', { gift_card_id: card.id });

    expect(left).toBeGreaterThanOrEqual(0);
    expect(card).toMatchObject({
      balanceCents: left,
      status: left > 0 ? 'active' : 'redeemed',
    });
  }

  for (const {
    id,
    status,
    amountCents,
    paidCents,
    refundedCents,
  } of invoices) {
    expect(balance('invoice', { invoice_id: id })).toBe(
      paidCents - refundedCents,
    );
    expect(paidCents === amountCents).toBe(
      ['paid', 'refunded'].includes(status),
    );
  }

  const numbers = invoices.map(({ number }) => number).filter(Boolean);

  expect(Math.max(0, ...numbers)).toBe(numbers.length);
  expect((await story.subscription()).status === 'active').toBe(
    invoices.every(({ status }) => status !== 'failed'),
  );

  // While an answer is missing, the ledger may lag behind the processor.
  const matches = isSettled ? 'toBe' : 'toBeLessThanOrEqual';

  expect(sum(entries, { source: 'card' }))[matches](
    sum(taken, { kind: 'charge' }),
  );
  expect(sum(entries, { target: 'card' }))[matches](
    sum(taken, { kind: 'refund' }),
  );
}

async function tell(plot) {
  await server.reset();

  const story = await startStory(server, {
    card: APPROVED,
    details: { email: null },
  });

  await story.owner.put('C/sales-tax', { percent: 8.875 });

  for (const events of plot) {
    await Promise.all(events.map((each) => EVENTS[each.name](story, each)));
    await expectSoundBooks(story, { isSettled: false });
  }

  Object.assign(server.billing, { isDown: false, losesAnswer: () => false });

  await wait(1);
  await story.giveCard(APPROVED);
  await expectSoundBooks(story, { isSettled: true });

  expect((await story.wallet()).owedCents).toBeLessThan(
    server.billing.minChargeCents,
  );
  expect(server.takeErrors()).toEqual([]);
}

it(
  'keeps the ledger equal to the processor, and every balance at or above zero',
  { timeout: STORIES * 30_000 },
  () =>
    fc.assert(fc.asyncProperty(steps, tell), {
      seed: 2027,
      numRuns: STORIES,
      endOnFailure: true,
      unbiased: true,
    }),
);
