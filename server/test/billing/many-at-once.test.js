import { afterEach, expect, it, vi } from 'vitest';

import { openCompany } from '../support/company.js';
import { useServer } from '../support/use-server.js';
import { APPROVED, DECLINING, joinStory, processorLog } from './story.js';

const server = useServer();

afterEach(() => vi.restoreAllMocks());

async function startMonthlyPlans(cards) {
  const company = await openCompany(server, {
    plan: { billingMode: 'monthly' },
  });

  return Promise.all(cards.map((card) => joinStory(server, company, { card })));
}

const collectionOf = (stories) =>
  Promise.all(
    stories.map(async (story) => {
      const [{ status, attempts }] = await story.invoices();

      return `${status} after ${attempts}`;
    }),
  );

it('gives each invoice of a billing day its own outcome', async () => {
  const stories = await startMonthlyPlans([
    APPROVED,
    DECLINING,
    APPROVED,
    APPROVED,
  ]);
  const [, , unanswered, unreached] = stories;

  // Credit makes their amounts differ, so that the processor can tell them apart.
  await unanswered.giveCredit(100);
  await unreached.giveCredit(200);

  const charge = server.billing.charge.bind(server.billing);

  vi.spyOn(server.billing, 'charge').mockImplementation(async (id, details) => {
    if (details.cents === 1800) return { status: 'unavailable' };

    const answer = await charge(id, details);

    return details.cents === 1900 ? { status: 'unknown' } : answer;
  });

  await server.travelTo('2027-01-12 09:00');

  expect(await collectionOf(stories)).toEqual([
    'paid after 1',
    'failed after 1',
    'paid after 1',
    'open after 0',
  ]);

  vi.restoreAllMocks();
  await server.travelTo('2027-01-12 09:05');

  expect((await processorLog(server)).sort()).toEqual([
    'charge 1800 succeeded',
    'charge 1900 succeeded',
    'charge 2000 declined',
    'charge 2000 succeeded',
  ]);
  expect(
    server.mail.emails.filter(({ subject }) => subject.includes('receipt')),
  ).toHaveLength(3);
});
