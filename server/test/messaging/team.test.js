import { expect, it } from 'vitest';

import { uploadPhoto } from '../support/company.js';
import { hire, signInAs } from '../support/people.js';
import { connectSocket, nextEvent } from '../support/sockets.js';
import { useServer } from '../support/use-server.js';
import {
  messagesOf,
  openCrew,
  say,
  search,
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
