import { afterAll, afterEach, beforeAll, expect } from 'vitest';

import { startTestServer } from './test-server.js';

/**
 * One server for a file of tests, emptied after each. A test fails where the
 * server logged an error that the test didn't take with `takeErrors()`.
 */
export function useServer(options) {
  const server = {};

  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });

  afterEach(async () => {
    await server.reset();

    expect(server.takeErrors()).toEqual([]);
  });

  afterAll(() => server.close?.());

  return server;
}
