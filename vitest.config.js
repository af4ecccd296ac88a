import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/test/**/*.test.js'],
    globalSetup: 'server/test/support/template.js',
    // Each file has a database and a server of its own, and no module keeps state.
    isolate: false,
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
