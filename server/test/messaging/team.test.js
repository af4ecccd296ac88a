import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { uploadPhoto } from '../support/company.js';
import { hire, signInAs } from '../support/people.js';
import { connectSocket, nextEvent } from '../support/sockets.js';
import { useServer } from '../support/use-server.js';
import {
  alertsOf,
  messagesOf,
  openCrew,
  say,
  search,
  startShift,
  textsOf,
  threadNamed,
  threadsOf,
} from './crew.js';

const server = useServer();

const typesFor = async (client) =>
  (await threadsOf(client)).map(({ type }) => type).sort();

it('puts people in threads by their role, and moves them with it', async () => {
  const { owner, sam, dee, everyone } = await openCrew(server);

  expect(await typesFor(dee)).toEqual(['drivers', 'everyone', 'route']);
  expect(await typesFor(sam)).toEqual(['everyone', 'office', 'route', 'route']);
  expect(everyone.participantIds).toHaveLength(4);

  const office = await threadNamed(owner, 'Office');

  await say(owner, office, { kind: 'announcement', text: 'Payroll is due' });
  await say(owner, everyone, 'Before your time');
  await owner.patch(`C/members/${sam.memberId}`, { role: 'driver' });

  const samDriving = await signInAs(server, sam);

  expect(await typesFor(samDriving)).toEqual(['drivers', 'everyone', 'route']);
  expect((await samDriving.get('C/announcements')).items).toEqual([]);
  expect(await search(samDriving, 'payroll')).toEqual([]);

  const newcomer = await hire(server, owner, 'driver');

  expect((await newcomer.get('C/threads/unread')).messages).toBe(0);
  expect(await messagesOf(newcomer, everyone)).toHaveLength(1);
});

it('keeps a direct message from everyone else, the owner too', async () => {
  const { owner, dee, rafa, everyone } = await openCrew(server);
  const socket = await connectSocket(server, owner);

  const direct = await dee.post('C/threads/direct', {
    memberId: rafa.memberId,
  });
  const again = await rafa.post('C/threads/direct', { memberId: dee.memberId });
  const photoPath = await uploadPhoto(dee);
  const secret = await say(dee, direct, { text: 'Surprise party', photoPath });

  await rafa.post(`C/threads/${direct.id}/read`, { seq: 1 });

  const marker = nextEvent(socket, 'message.new');

  await say(dee, everyone, 'Morning');

  expect((await marker).text).toBe('Morning');
  expect(JSON.stringify(socket.heard)).not.toContain(direct.id);
  expect(again).toMatchObject({ id: direct.id, name: 'Dee Walker' });
  expect(await search(rafa, 'surprise')).toEqual(['Surprise party']);
  expect(await search(owner, 'surprise')).toEqual([]);
  expect(await typesFor(owner)).not.toContain('direct');

  const attempts = await Promise.all([
    owner.try.get(`C/threads/${direct.id}/messages`),
    owner.try.get(`C/messages/${secret.id}`),
    owner.try.delete(`C/messages/${secret.id}`),
    owner.try.post(`C/threads/${direct.id}/messages`, { text: 'Hello?' }),
    owner.try.post(`C/threads/${everyone.id}/messages`, {
      text: 'What is this?',
      replyToId: secret.id,
    }),
  ]);

  expect(attempts.map(({ status }) => status)).toEqual(Array(5).fill(404));
  expect(
    await socket.emitWithAck('typing', { threadId: direct.id }),
  ).toMatchObject({ code: 'not_found' });
});

it('lets a group be renamed, joined and left', async () => {
  const { sam, dee, rafa } = await openCrew(server);

  const group = await dee.post('C/threads', {
    name: 'East side',
    memberIds: [rafa.memberId],
  });
  const path = `C/threads/${group.id}`;

  expect((await rafa.try.patch(path, { name: 'Mine' })).status).toBe(403);

  await dee.patch(path, { name: 'Saturdays', memberIds: [sam.memberId] });
  await dee.post(`${path}/leave`);

  expect((await rafa.try.get(path)).status).toBe(404);
  expect((await dee.try.get(path)).status).toBe(404);
  expect(await sam.get(path)).toMatchObject({
    name: 'Saturdays',
    participantIds: [sam.userId],
  });
  expect(
    (await messagesOf(sam, group)).map(({ details }) => details.event),
  ).toEqual([
    'group_started',
    'people_removed',
    'people_added',
    'group_renamed',
    'person_left',
  ]);
});

it('takes a message once, however and whenever it is sent again', async () => {
  const { dee, rafa, everyone } = await openCrew(server);
  const message = { id: randomUUID(), text: 'On my way' };

  const answers = await Promise.all(
    Array.from({ length: 5 }, () => say(dee, everyone, message)),
  );
  const taken = await rafa.try.post(
    `C/threads/${everyone.id}/messages`,
    message,
  );

  expect(answers.map(({ seq }) => seq)).toEqual([1, 1, 1, 1, 1]);
  expect(taken.status).toBe(409);
  expect(textsOf(await messagesOf(rafa, everyone))).toEqual(['On my way']);
});

it('fills a gap with what was sent, edited, deleted and reacted to', async () => {
  const { sam, dee, everyone } = await openCrew(server);

  const typo = await say(sam, everyone, 'Start at 7');
  const mistake = await say(sam, everyone, 'Wrong chat');
  const reply = await say(dee, everyone, {
    text: 'Eh?',
    replyToId: mistake.id,
  });
  const joke = await say(dee, everyone, 'Bin there');

  await say(dee, everyone, 'Untouched');

  const { revision } = await dee.get(`C/threads/${everyone.id}/messages`);

  await server.travelTo('2027-01-08 10:02');
  await say(sam, everyone, 'Are you there?');
  await sam.patch(`C/messages/${typo.id}`, { text: 'Start at 8' });
  await sam.delete(`C/messages/${mistake.id}`);
  await sam.put(`C/messages/${joke.id}/reaction`, {
    reaction: 'laugh',
    on: true,
  });
  await server.travelTo('2027-01-08 10:20');

  const missed = await messagesOf(await signInAs(server, dee), everyone, {
    afterRevision: revision,
  });

  expect(missed).toMatchObject([
    { seq: 6, text: 'Are you there?' },
    { id: typo.id, text: 'Start at 8', editedAt: expect.any(String) },
    { id: reply.id, replyTo: { text: '', deletedAt: expect.any(String) } },
    { id: mistake.id, text: '', deletedAt: expect.any(String) },
    { id: joke.id, reactions: { laugh: [sam.userId] } },
  ]);
});

it('lets people change only their own words, and leaves none behind', async () => {
  const { owner, dee, rafa, everyone } = await openCrew(server);
  const { id } = await say(dee, everyone, '@Rafa you are slow');
  const path = `C/messages/${id}`;

  await rafa.put(`${path}/pin`, { on: true });

  expect(await messagesOf(rafa, everyone, { pinned: true })).toHaveLength(1);
  expect(await alertsOf(server, rafa)).toHaveLength(1);
  expect((await rafa.try.delete(path)).status).toBe(403);
  expect((await owner.try.patch(path, { text: 'Nice' })).status).toBe(403);

  await owner.delete(path);

  expect(await messagesOf(rafa, everyone, { pinned: true })).toEqual([]);
  expect(await alertsOf(server, rafa)).toEqual([]);
  expect(await search(rafa, 'slow')).toEqual([]);
  expect((await rafa.get('C/threads/unread')).messages).toBe(0);
});

it('agrees on what is unread across devices, and shows who has read', async () => {
  const { sam, dee, everyone } = await openCrew(server);
  const tablet = await signInAs(server, dee);
  const path = `C/threads/${everyone.id}`;

  for (const text of ['One', 'Two', 'Three, @dee'])
    await say(sam, everyone, text);

  expect(await tablet.get(path)).toMatchObject({
    unreadCount: 3,
    mentionCount: 1,
    lastMessage: { text: 'Three, @dee', senderName: 'Sam Okafor' },
  });

  await dee.post(`${path}/read`, { seq: 1 });

  expect((await tablet.get('C/threads/unread')).messages).toBe(2);

  await dee.put(`${path}/mute`, { on: true });

  expect((await tablet.get('C/threads/unread')).messages).toBe(1);

  await dee.post(`${path}/read`, { seq: 999 });
  await tablet.post(`${path}/read`, { seq: 2 });

  expect((await tablet.get('C/threads/unread')).messages).toBe(0);
  expect((await sam.get(path)).reads[dee.userId]).toBe(3);
  expect(await alertsOf(server, dee)).toEqual([]);
});

it('alerts someone off shift only by mention, direct message or announcement', async () => {
  const { sam, dee, rafa, everyone } = await openCrew(server);
  const titlesFor = async (client) =>
    (await alertsOf(server, client)).map(({ title }) => title).sort();

  await startShift(server, dee);
  await say(sam, everyone, 'Donuts at the depot');

  expect(await titlesFor(dee)).toEqual(['Sam Okafor in Everyone']);
  expect(await titlesFor(rafa)).toEqual([]);

  const direct = await sam.post('C/threads/direct', {
    memberId: rafa.memberId,
  });

  await say(sam, everyone, 'Saved you one, @rafa nunez');
  await say(sam, direct, 'Can you work Monday?');
  await say(sam, everyone, { kind: 'announcement', text: 'Start at 9:30' });

  expect(await titlesFor(rafa)).toEqual([
    'Announcement from Sam Okafor',
    'Sam Okafor',
    'Sam Okafor mentioned you',
  ]);
});

it('rings once for a burst of chatter, and loses no mention inside it', async () => {
  const { sam, dee, everyone } = await openCrew(server);
  const texts = ['One', 'Two', `Call me, @${dee.name}`, 'Four', 'Five', 'Six'];

  await startShift(server, dee);
  await Promise.all(texts.map((text) => say(sam, everyone, text)));

  const alerts = await alertsOf(server, dee);

  expect(alerts.map(({ kind }) => kind).sort()).toEqual(['mention', 'message']);

  await say(sam, everyone, 'Seven');

  expect(await alertsOf(server, dee)).toContainEqual(
    expect.objectContaining({ kind: 'message', body: 'Seven' }),
  );
});

it('keeps an announcement waiting until each person acknowledges it', async () => {
  const { owner, sam, dee, rafa, everyone } = await openCrew(server);
  const announcement = { kind: 'announcement', text: 'Freeze until 9' };
  const { id } = await say(owner, everyone, announcement);

  await dee.post(`C/messages/${id}/acknowledge`);
  await dee.post(`C/messages/${id}/acknowledge`);
  await sam.post(`C/messages/${id}/acknowledge`);
  await rafa.post(`C/threads/${everyone.id}/read`, { seq: 1 });

  expect((await dee.get('C/announcements')).items).toEqual([]);
  expect((await rafa.get('C/announcements')).items).toMatchObject([{ id }]);
  expect(await owner.post(`C/messages/${id}/remind`)).toMatchObject({
    acknowledgedIds: [dee.userId, sam.userId],
    awaitingIds: [rafa.userId],
  });
  expect(await alertsOf(server, rafa)).toMatchObject([
    { body: 'Freeze until 9' },
  ]);
  await expect(say(dee, everyone, announcement)).rejects.toThrow('403');
});

it("closes a removed member's socket, and keeps their messages", async () => {
  const { owner, dee, everyone } = await openCrew(server);
  const closed = nextEvent(await connectSocket(server, dee), 'disconnect');
  const direct = await owner.post('C/threads/direct', {
    memberId: dee.memberId,
  });

  await say(dee, everyone, 'Goodbye');
  await say(owner, everyone, { kind: 'announcement', text: 'New hours' });
  await owner.delete(`C/members/${dee.memberId}`);

  const [goodbye, announcement] = await messagesOf(owner, everyone);

  expect(await closed).toBe('io server disconnect');
  expect(goodbye.senderName).toBe('Dee Walker');
  expect(announcement.awaitingIds).not.toContain(dee.userId);
  await expect(say(owner, direct, 'Hello?')).rejects.toThrow('left the team');
});

it('finds words by their beginnings, whatever their case, accents or order', async () => {
  const { dee, everyone } = await openCrew(server);
  const text = "Café on O'Neil St has 100% full bins";

  await say(dee, everyone, text);
  await say(dee, everyone, 'Cabins are locked');

  for (const typed of ['CAFE', 'oneil caf', 'bin', '100%']) {
    expect(await search(dee, typed), typed).toEqual([text]);
  }

  expect(await search(dee, '%')).toEqual([]);
});
