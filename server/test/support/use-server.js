import { afterAll, afterEach, expect, test } from 'vitest';

import { startTestServer } from './test-server.js';

let running;

/** Frees its connections and timers. The next file to need one starts it. */
export async function stopSharedServer() {
  const last = running;

  running = null;

  await last?.close();
}

const inWorker = test.extend({
  startSharedServer: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires a pattern.
    async ({}, use) => {
      // Only `travelTo` sweeps, so none lands in the middle of a test.
      await use(async (options) => {
        running ??= await startTestServer({ ...options, sweepsOnTimer: false });
      });
      await stopSharedServer();
    },
    { scope: 'worker' },
  ],
});

/**
 * The worker's server, emptied after each test. With options, the file gets a
 * new one. A test fails where the server logged an error that the test didn't
 * take with `takeErrors()`.
 */
export function useServer(options) {
  const server = {};

  inWorker.beforeAll(async ({ startSharedServer }) => {
    if (options) await stopSharedServer();

    await startSharedServer(options);

    Object.assign(server, running);
  });

  afterEach(async () => {
    await server.reset();

    expect(server.takeErrors()).toEqual([]);
  });

  if (options) afterAll(stopSharedServer);

  return server;
}
