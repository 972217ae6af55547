import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './support/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.results/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: 20_000,
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    // Keeping the whole app takes seconds, so only the tests that open it offline allow this.
    serviceWorkers: 'block',
  },
});
