import { expect, it } from 'vitest';

import { addCustomer, openCompany, uploadPhoto } from '../support/company.js';
import { hire, signInAs } from '../support/people.js';
import { connectSocket, nextEvent } from '../support/sockets.js';
import { useServer } from '../support/use-server.js';
import {
  addCorrespondent,
  alertsOf,
  lastIn,
  messagesOf,
  openInbox,
  PHONE,
  say,
  search,
  textsOf,
  threadsOf,
} from './crew.js';

const server = useServer();

it('shares what is unread and unanswered across the office', async () => {
  const { owner, casey, thread } = await openInbox(server);
  const sam = await hire(server, owner, 'staff');
  const counts = () => sam.get('C/threads/unread');

  expect(await threadsOf(sam, { filter: 'conversations' })).toEqual([]);

  await say(casey, thread, 'Can you come Monday?');

  expect(await counts()).toMatchObject({ customers: 1, needsReply: 1 });
  expect(await threadsOf(sam, { filter: 'unread' })).toMatchObject([
    { name: 'Casey Lind', unreadCount: 1, needsReply: true },
  ]);
  expect(await alertsOf(server, sam)).toMatchObject([{ title: 'Casey Lind' }]);

  const note = await say(owner, thread, { kind: 'note', text: 'Ask Dee' });

  await owner.post(`C/threads/${thread.id}/read`, { seq: note.seq });

  expect(await counts()).toMatchObject({ customers: 0, needsReply: 1 });

  await say(owner, thread, 'Yes, we can');

  expect(await threadsOf(sam, { filter: 'needsReply' })).toEqual([]);
  expect((await casey.get('C/threads/unread')).messages).toBe(1);
});

it('never lets an internal note reach the customer', async () => {
  const { owner, casey, customer, thread } = await openInbox(server);
  const socket = await connectSocket(server, casey);
  const secret = { kind: 'note', text: 'Always haggles' };

  const note = await say(owner, thread, secret);

  await owner.patch(`C/messages/${note.id}`, { text: 'Often haggles' });
  await expect(
    say(owner, thread, { ...secret, channel: 'sms' }),
  ).rejects.toThrow('not_textable');
  await expect(
    say(owner, thread, { text: 'Hi', replyToId: note.id }),
  ).rejects.toThrow('quotes_note');
  await expect(
    say(casey, thread, { text: 'Hi', replyToId: note.id }),
  ).rejects.toThrow('404');

  const marker = nextEvent(socket, 'message.new');

  await say(owner, thread, 'Hello');
  await marker;
  await say(owner, thread, secret);

  const seen = [
    socket.heard,
    await threadsOf(casey),
    await messagesOf(casey, thread),
    await messagesOf(casey, thread, { afterRevision: 0 }),
    await search(casey, 'haggles'),
    (await casey.try.get(`C/messages/${note.id}`)).body,
    await alertsOf(server, casey),
  ];

  await server.travelTo('2027-01-08 10:30');
  seen.push(await server.emailsTo(customer.email), await server.textsTo(PHONE));

  expect(JSON.stringify(seen)).toContain('Hello');
  expect(JSON.stringify(seen)).not.toContain('haggles');
});

it('emails once what is left unread, but not what was read, texted or deleted', async () => {
  const { owner, casey, customer, thread } = await openInbox(server);
  const seen = await say(owner, thread, 'Seen in time');

  await casey.post(`C/threads/${thread.id}/read`, { seq: seen.seq });
  await say(owner, thread, { text: 'By text', channel: 'sms' });
  await owner.delete(`C/messages/${(await say(owner, thread, 'Oops')).id}`);
  await say(owner, thread, 'Monday works');
  await say(owner, thread, 'See you then');
  await server.travelTo('2027-01-08 10:09');

  expect(await server.emailsTo(customer.email)).toEqual([]);

  await server.travelTo('2027-01-08 10:12');
  await server.travelTo('2027-01-08 11:00');

  const emails = await server.emailsTo(customer.email);

  expect(emails).toMatchObject([{ subject: 'New message from Sparkle Bins' }]);
  expect(emails[0].text).toMatch(/Monday works\s+See you then/);
  expect(emails[0].text).not.toMatch(/Seen in time|By text|Oops/);
});

it('shows automatic messages with their true status, outside the inbox', async () => {
  const company = await openCompany(server);
  const { owner } = company;
  const { id: customerId } = await addCustomer(company, {
    phone: '404-555-0000',
    smsConsent: true,
  });
  const [job] = (await owner.get('C/jobs', { customerId })).items;

  await owner.post(`C/jobs/${job.id}/skip`, { reason: 'Weather' });
  await server.finishJobs();

  const [thread] = await threadsOf(owner, { customerId });

  expect(await lastIn(owner, thread)).toMatchObject({
    kind: 'notice',
    text: expect.stringContaining('Weather'),
    deliveryStatus: 'failed',
    deliveries: [
      { channel: 'email', status: 'sent' },
      { channel: 'sms', status: 'failed' },
    ],
  });
  expect(await threadsOf(owner, { filter: 'conversations' })).toEqual([]);
});

it('messages many customers, each by name, texting only those who agreed', async () => {
  const inbox = await openInbox(server);
  const { owner, casey, customer, thread } = inbox;
  const quiet = await addCorrespondent(server, inbox, {
    name: 'Quinn Ray',
    phone: '+14045550143',
    smsConsent: false,
  });

  await say(casey, thread, 'A question');
  await expect(
    owner.post('C/customer-messages', {
      customerIds: [customer.id],
      text: 'Late today, {{name}}',
    }),
  ).rejects.toThrow('Only the first name can be filled in');

  expect(
    await owner.post('C/customer-messages', {
      customerIds: [customer.id, quiet.customer.id, customer.id],
      text: 'Late today, {{firstName}}',
      channel: 'sms',
    }),
  ).toEqual({ customers: 2, texts: 1 });
  expect((await owner.get('C/threads/unread')).needsReply).toBe(1);

  await server.travelTo('2027-01-08 10:03');

  expect(textsOf(server.notifier.texts)).toEqual([
    'Sparkle Bins: Late today, Casey',
  ]);
  expect(await server.emailsTo(customer.email)).toEqual([]);
  expect(textsOf(await server.emailsTo(quiet.customer.email))).toEqual([
    expect.stringContaining('Late today, Quinn'),
  ]);
});

it("keeps drivers and other customers out of a customer's thread", async () => {
  const inbox = await openInbox(server);
  const { owner, casey, thread } = inbox;
  const photoPath = await uploadPhoto(casey);

  await say(casey, thread, { text: 'My lid broke', photoPath });

  for (const outsider of [
    await hire(server, owner, 'driver'),
    await signInAs(server, await addCustomer(inbox)),
  ]) {
    const [own] = await threadsOf(outsider);

    await expect(messagesOf(outsider, thread)).rejects.toThrow('404');
    await expect(say(outsider, own, { photoPath })).rejects.toThrow('422');
    expect(await search(outsider, 'lid')).toEqual([]);
    expect(await threadsOf(outsider, { filter: 'unread' })).toEqual([]);
  }
});

it('forgets the thread, its photos and its alerts with the account', async () => {
  const { owner, casey, customer, thread } = await openInbox(server);
  const photoPath = await uploadPhoto(casey);
  const { photo } = await say(casey, thread, { text: 'My house', photoPath });

  await server.finishJobs();
  await owner.delete(`C/customers/${customer.id}`);

  expect(await alertsOf(server, owner)).toEqual([]);
  expect(await search(owner, 'house')).toEqual([]);
  expect((await owner.get('C/threads/unread')).needsReply).toBe(0);
  expect((await server.nobody.try.get(photo.url)).status).toBe(404);
});
