import { randomUUID } from 'node:crypto';

import {
  isBehind,
  withChanges,
  withLiveMessage,
} from '@curbloop/domain/messaging/transcript';
import { io } from 'socket.io-client';
import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { createClient } from '../support/client.js';
import { hire, signUp } from '../support/people.js';
import { startTestServer } from '../support/test-server.js';
import { stopSharedServer } from '../support/use-server.js';
import { say, textsOf, threadNamed } from './crew.js';
import { forkServer } from './fork-server.js';

const WRITERS = 10;
const MESSAGES_EACH = 100;
const TOTAL = WRITERS * MESSAGES_EACH;
const HEARD_PER_CONNECTION = 40;
const DROPS_AT = [300, 700];
const PATIENCE_MS = 300_000;

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

const untilItWorks = (attempt) => vi.waitFor(attempt, { timeout: PATIENCE_MS });

/** Follows a thread by the app's rules, hanging up and changing server often. */
function startReader(urls, signIn, thread) {
  const reader = { shown: [], connections: 0 };

  let transcript = { items: [], revision: 0 };
  let socket;
  let catchingUp = Promise.resolve();

  function show(next) {
    reader.shown.push(...next.items.slice(transcript.items.length));
    transcript = next;
  }

  async function catchUp(url) {
    const page = await untilItWorks(() =>
      createClient(url, signIn).get(`C/threads/${thread.id}/messages`, {
        afterRevision: transcript.revision,
      }),
    );
    const { revision } = page.nextCursor ? page.items.at(-1) : page;

    show(withChanges(transcript, { items: page.items, revision }));

    if (page.nextCursor) await catchUp(url);
  }

  function hear(url, message) {
    catchingUp = catchingUp.then(() =>
      !message || isBehind(transcript, message)
        ? catchUp(url)
        : show(withLiveMessage(transcript, message)),
    );
  }

  function connect() {
    const url = urls[(reader.connections += 1) % urls.length];
    let heard = 0;

    socket?.off().close();
    socket = io(url, {
      transports: ['websocket'],
      auth: { token: signIn.accessToken },
      reconnection: false,
      forceNew: true,
    });

    socket.on('connect', () => hear(url));
    socket.on('connect_error', connect).on('disconnect', connect);
    socket.on('message.new', (message) => {
      hear(url, message);

      if ((heard += 1) === HEARD_PER_CONNECTION) connect();
    });
  }

  connect();

  reader.stop = async () => {
    socket.off().close();
    await catchingUp;
  };

  return reader;
}

const dropDatabaseConnections = (server) =>
  untilItWorks(() =>
    server.ctx.database.sql(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND pid <> pg_backend_pid()
         AND backend_type = 'client backend'`,
    ),
  );

beforeAll(stopSharedServer);

it(
  'gives a reconnecting reader 1,000 messages once and in order, through dropped database connections',
  { timeout: PATIENCE_MS },
  async () => {
    const server = await startTestServer();

    onTestFinished(server.close);

    const owner = await signUp(server);
    const thread = await threadNamed(owner, 'Everyone');
    const writers = await Promise.all(
      upTo(WRITERS).map(() => hire(server, owner, 'driver')),
    );

    const second = await forkServer(server);
    const urls = [server.url, second.url];
    const reader = startReader(urls, owner, thread);

    onTestFinished(second.stop);
    onTestFinished(reader.stop);

    async function write(writer, index) {
      const client = createClient(urls[index % urls.length], writer);

      for (const number of upTo(MESSAGES_EACH)) {
        const message = { id: randomUUID(), text: String(number) };
        const { seq } = await untilItWorks(() => say(client, thread, message));

        if (DROPS_AT.includes(seq)) await dropDatabaseConnections(server);
      }
    }

    await Promise.all(writers.map(write));
    await untilItWorks(() =>
      expect(reader.shown.at(-1).seq).toBeGreaterThanOrEqual(TOTAL),
    );

    expect(reader.connections).toBeGreaterThan(DROPS_AT.length);
    expect(reader.shown.map(({ seq }) => seq)).toEqual(upTo(TOTAL));

    for (const { userId } of writers) {
      const own = reader.shown.filter(({ senderId }) => senderId === userId);

      expect(textsOf(own)).toEqual(upTo(MESSAGES_EACH).map(String));
    }
  },
);
