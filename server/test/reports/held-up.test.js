import { expect, it } from 'vitest';

import {
  APPROVED,
  DECLINING,
  loseTouchAfterNextCall,
  startStory,
} from '../billing/story.js';
import { setUp } from '../notifications/support.js';
import { signUp } from '../support/people.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

const NOTHING = { charges: 0, refunds: 0, emails: 0, texts: 0 };

async function heldUpFor(owner) {
  await server.finishJobs();

  return owner.get('C/held-up');
}

it.each([
  ['emails', 'mail'],
  ['texts', 'notifier'],
])('counts %s for as long as their service is down', async (kind, service) => {
  const { owner, notify } = await setUp(server, { smsConsent: true });
  const stranger = await signUp(server);

  await server.finishJobs();

  server[service].isDown = true;
  await notify();
  await notify();

  expect(await heldUpFor(owner)).toEqual({ ...NOTHING, [kind]: 2 });
  expect(await heldUpFor(stranger)).toEqual(NOTHING);

  server[service].isDown = false;
  await server.travelTo('2027-01-08 10:05');

  expect(await heldUpFor(owner)).toEqual(NOTHING);
});

it('counts a charge once, however often an outage turns it away', async () => {
  const { owner, visit } = await startStory(server, { card: APPROVED });

  server.billing.isDown = true;
  await visit();

  expect(await heldUpFor(owner)).toEqual({ ...NOTHING, charges: 1 });
  expect(await heldUpFor(await signUp(server))).toEqual(NOTHING);

  await server.travelTo('2027-01-08 10:03');

  expect(await heldUpFor(owner)).toEqual({ ...NOTHING, charges: 1 });

  server.billing.isDown = false;
  await server.travelTo('2027-01-08 10:14');

  expect(await heldUpFor(owner)).toEqual(NOTHING);
});

it('counts a charge that has gone a minute without an answer', async () => {
  const { owner, visit } = await startStory(server, { card: APPROVED });

  loseTouchAfterNextCall(server);
  await visit();

  expect(await heldUpFor(owner)).toEqual(NOTHING);

  await server.travelTo('2027-01-08 10:03');

  expect(await heldUpFor(owner)).toEqual({ ...NOTHING, charges: 1 });

  server.billing.isDown = false;
  await server.travelTo('2027-01-08 10:06');

  expect(await heldUpFor(owner)).toEqual(NOTHING);
});

it('counts the invoices that are queued behind an unanswered charge', async () => {
  const { owner, visit } = await startStory(server, { card: APPROVED });

  loseTouchAfterNextCall(server);
  await visit();
  await visit();
  await server.travelTo('2027-01-08 10:03');

  expect(await heldUpFor(owner)).toEqual({ ...NOTHING, charges: 2 });

  server.billing.isDown = false;
  await server.travelTo('2027-01-08 10:06');

  expect(await heldUpFor(owner)).toEqual(NOTHING);
  expect(await server.billing.movements()).toHaveLength(2);
});

it('counts a refund that waits for the processor', async () => {
  const { owner, visit, act } = await startStory(server, { card: APPROVED });
  const invoice = await visit();

  server.billing.isDown = true;
  await act(invoice, 'refund', { cents: 500 });
  await server.travelTo('2027-01-08 10:03');

  expect(await heldUpFor(owner)).toEqual({ ...NOTHING, refunds: 1 });

  server.billing.isDown = false;
  await server.travelTo('2027-01-08 10:06');

  expect(await heldUpFor(owner)).toEqual(NOTHING);
});

it('takes a declined card for no outage', async () => {
  const { owner, visit } = await startStory(server, { card: DECLINING });

  expect((await visit()).status).toBe('failed');
  expect(await heldUpFor(owner)).toEqual(NOTHING);
});
