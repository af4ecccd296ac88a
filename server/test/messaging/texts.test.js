import { expect, it } from 'vitest';

import { useServer } from '../support/use-server.js';
import {
  addCorrespondent,
  alertsOf,
  lastIn,
  messagesOf,
  openInbox,
  PHONE,
  say,
  textsOf,
} from './crew.js';

const server = useServer();

const textBack = ({ companyId }, text, from = PHONE) =>
  server.notifier.reply({ companyId, from, text });

it('makes one message and one text when an answer is lost and it is sent again', async () => {
  const { owner, thread } = await openInbox(server);
  const send = () =>
    say(
      owner,
      thread,
      { text: 'We are close', channel: 'sms' },
      { 'Idempotency-Key': 'one-tap' },
    );

  const first = await send();

  expect(first.deliveryStatus).toBe('queued');
  expect((await send()).id).toBe(first.id);
  expect(textsOf(await server.textsTo(PHONE))).toEqual([
    'Sparkle Bins: We are close',
  ]);
  expect(
    await messagesOf(owner, thread, { afterRevision: first.revision }),
  ).toMatchObject([{ id: first.id, deliveryStatus: 'sent' }]);
  expect(await messagesOf(owner, thread)).toHaveLength(1);
  expect((await owner.try.delete(`C/messages/${first.id}`)).status).toBe(403);
});

it('shows a refused text as failed, and retries it at the corrected number', async () => {
  const { owner, customer, thread } = await openInbox(server, {
    phone: '404-555-0000',
  });
  const { id } = await say(owner, thread, { text: 'Hello', channel: 'sms' });

  await server.finishJobs();

  expect(await lastIn(owner, thread)).toMatchObject({
    deliveryStatus: 'failed',
    deliveries: [{ reason: 'sms_refused' }],
  });

  await owner.patch(`C/customers/${customer.id}`, {
    phone: PHONE,
    smsConsent: true,
  });
  await owner.post(`C/messages/${id}/retry`);

  expect(await server.textsTo(PHONE)).toHaveLength(1);
  expect((await lastIn(owner, thread)).deliveryStatus).toBe('sent');
  expect((await owner.try.post(`C/messages/${id}/retry`)).status).toBe(409);
});

it('puts replies by text in the thread, and stops texting after "Cancel"', async () => {
  const { owner, thread } = await openInbox(server);

  await textBack(owner, 'They are out now', '(404) 555-0142');
  await textBack(owner, ' Cancel. ');

  expect(await messagesOf(owner, thread)).toMatchObject([
    { text: 'They are out now', channel: 'sms', senderName: 'Casey Lind' },
    { details: { keyword: 'stop' } },
  ]);
  expect(await owner.get(`C/threads/${thread.id}`)).toMatchObject({
    needsReply: true,
    textBarrier: 'opted_out',
  });

  await say(owner, thread, { text: 'Texts or service?', channel: 'sms' });

  expect(textsOf(await server.textsTo(PHONE)).join()).not.toContain('service?');
  expect(await lastIn(owner, thread)).toMatchObject({
    deliveryStatus: 'failed',
    deliveries: [{ reason: 'opted_out' }],
  });
});

it("gives a reply to the home last texted, and a stranger's text to the bell", async () => {
  const inbox = await openInbox(server);
  const { owner, thread } = inbox;
  const rental = await addCorrespondent(server, inbox);

  await say(owner, thread, { text: 'Bins out?', channel: 'sms' });
  await server.finishJobs();
  await say(owner, rental.thread, 'In the app only');
  await textBack(owner, 'Yes');
  await textBack(owner, 'How much is a clean?', '+14045550199');

  expect((await lastIn(owner, thread)).text).toBe('Yes');
  expect(await alertsOf(server, owner)).toContainEqual(
    expect.objectContaining({
      title: 'Text from (404) 555-0199, who is not a customer',
      body: 'How much is a clean?',
    }),
  );
});
