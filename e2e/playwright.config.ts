import { defineConfig } from '@playwright/test';

import { executablePath, headlessShellPath } from './support/chromium';

/** In the headless shell, the app is not told when the connection goes. */
const HEARS_THE_LINE = /@connection/;

export default defineConfig({
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'whole', grep: HEARS_THE_LINE, use: { launchOptions: { executablePath } } },
    {
      name: 'shell',
      grepInvert: HEARS_THE_LINE,
      use: { launchOptions: { executablePath: headlessShellPath } },
    },
  ],
  use: {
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
