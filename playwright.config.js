import { defineConfig } from '@playwright/test';

import { launchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.js',
  globalSetup: './server/test/support/template.js',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions,
    actionTimeout: 30_000,
    viewport: { width: 1280, height: 800 },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
