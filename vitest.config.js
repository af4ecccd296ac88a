import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/test/**/*.test.js'],
    globalSetup: 'server/test/support/template.js',
    // Node runs our modules as they are, faster than through Vite.
    server: { deps: { external: [/(?<!\.test)\.js$/] } },
    // A worker's files share its modules and its server.
    isolate: false,
    // A fourth could take the run past PostgreSQL's default 100 connections.
    maxWorkers: Math.min(3, availableParallelism() + 1),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    teardownTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
