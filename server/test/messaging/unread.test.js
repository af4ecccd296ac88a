import { expect, it } from 'vitest';

import { signInAs } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { alertsOf, openCrew, say, startShift } from './crew.js';

const server = useServer();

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
