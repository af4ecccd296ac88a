import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { signInAs } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import {
  alertsOf,
  messagesOf,
  openCrew,
  say,
  search,
  textsOf,
} from './crew.js';

const server = useServer();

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
