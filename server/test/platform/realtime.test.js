import { expect, it } from 'vitest';

import { hire, signUp } from '../support/people.js';
import { connectSocket, nextEvent } from '../support/sockets.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

const OWNERS = { roles: ['owner'] };

/** Events arrive in order, so once a marker has, nothing is still coming. */
async function notesHeardBy(socket, person) {
  const ctx = await server.contextOf(person);
  const marker = nextEvent(socket, 'marker');

  await ctx.publish({ userIds: [person.userId] }, 'marker', {});
  await marker;

  return socket.heard
    .filter(([name]) => name === 'note')
    .map(([, note]) => note);
}

it('reaches only the audience, in its own company', async () => {
  const owner = await signUp(server);
  const people = [
    owner,
    await hire(server, owner, 'driver'),
    await signUp(server),
  ];
  const sockets = await Promise.all(
    people.map((each) => connectSocket(server, each)),
  );
  const ctx = await server.contextOf(owner);

  await ctx.publish(OWNERS, 'note', 'for the owner');
  await ctx.publish({ userIds: [] }, 'note', 'for nobody');

  const heard = await Promise.all(
    sockets.map((socket, index) => notesHeardBy(socket, people[index])),
  );

  expect(heard).toEqual([['for the owner'], [], []]);
});

it('says nothing of a rollback, and carries a long payload whole', async () => {
  const owner = await signUp(server);
  const socket = await connectSocket(server, owner);
  const ctx = await server.contextOf(owner);
  const long = '🗑'.repeat(9000);

  const rolledBack = ctx.transaction(async () => {
    await ctx.publish(OWNERS, 'note', 'never happened');

    throw new Error('Roll back');
  });

  await expect(rolledBack).rejects.toThrow('Roll back');
  await ctx.publish(OWNERS, 'note', long);

  expect(await notesHeardBy(socket, owner)).toEqual([long]);
});

it('makes apps reconnect after it may have missed events', async () => {
  const socket = await connectSocket(server, await signUp(server));
  const dropped = nextEvent(socket, 'disconnect');

  // The listening connection's last query is its LISTEN, or a later ping.
  await server.ctx.database.sql(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND query ~ '^(LISTEN .+|SELECT)$'`,
  );

  expect(await dropped).toBe('transport close');
});
