import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.js',
  globalSetup: './server/test/support/template.js',
  fullyParallel: true,
  // A worker can hold two servers, and PostgreSQL allows 100 connections.
  workers: Math.min(3, availableParallelism()),
  // Node runs our modules as they are, with no need of Babel.
  build: { external: ['**/{dev,domain,server}/**'] },
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions,
    actionTimeout: 30_000,
    viewport: { width: 1280, height: 800 },
    contextOptions: { reducedMotion: 'reduce' },
    // It copies the whole app in each new browser, so a spec must ask for it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
