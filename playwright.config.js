import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions } from './test/support/chromium.js';

const TOUR = 'every-screen.spec.js';

// A test's page is gone before optimized code has paid for itself.
const THRIFTY_V8 =
  '--js-flags=--disable-optimizing-compilers --single-threaded-gc';

export default defineConfig({
  testDir: 'test',
  // The long tour goes first, so that no core is idle at the end.
  projects: [
    { name: 'tour', testMatch: TOUR },
    { name: 'journeys', testMatch: '*.spec.js', testIgnore: TOUR },
  ],
  globalSetup: './server/test/support/template.js',
  fullyParallel: true,
  // A worker can hold two servers, and PostgreSQL allows 100 connections.
  workers: Math.min(3, availableParallelism() + 1),
  // Node runs our modules as they are, with no need of Babel.
  build: { external: ['**/{dev,domain,server}/**'] },
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      ...launchOptions,
      args: [...launchOptions.args, THRIFTY_V8],
    },
    actionTimeout: 30_000,
    viewport: { width: 1280, height: 800 },
    contextOptions: { reducedMotion: 'reduce' },
    // It copies the whole app in each new browser, so a spec must ask for it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
