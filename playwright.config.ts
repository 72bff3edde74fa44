import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium.ts';
import { RUNS_SWEEPS } from './test/support/sweeps.ts';
import { WORKERS } from './test/support/workers.ts';

/** With time for one language only, these run in Arabic, which is the likelier to break. */
const BILINGUAL = /check \d+:|@bilingual/;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: ['./test/support/migrate-once.ts', './test/e2e/support/export-app.ts'],
  fullyParallel: true,
  // One more, since a journey also waits for the app's own timeouts.
  workers: WORKERS + 1,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    // Far from Dubai, so that any use of the device's zone shows.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    // Each test would otherwise download the whole app. The offline tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions([
      // A page lives for seconds here, so optimising its scripts costs more than it saves.
      '--js-flags=--no-turbofan --no-maglev',
      // A stand-in's window then shares the app's process.
      '--disable-site-isolation-trials',
    ]),
  },
  projects: [
    {
      name: 'en',
      use: { locale: 'en-GB', colorScheme: 'light' },
      grepInvert: RUNS_SWEEPS ? undefined : [BILINGUAL, /@sweep/],
    },
    { name: 'ar', use: { locale: 'ar-AE', colorScheme: 'dark' }, grep: BILINGUAL },
  ],
});
