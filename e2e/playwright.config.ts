import { defineConfig } from '@playwright/test';

import { executablePath } from './support/chromium';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // An English phone far from Damascus: the app must still open in Arabic, on Damascus time.
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    reducedMotion: 'reduce',
    // A worker's requests pass by `page.route`. The test of opening offline allows it.
    serviceWorkers: 'block',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
