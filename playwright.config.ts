import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.');

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/export-app.ts',
  fullyParallel: true,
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
    launchOptions: { executablePath, args: ['--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'en', use: { locale: 'en-GB', colorScheme: 'light' } },
    { name: 'ar', use: { locale: 'ar-AE', colorScheme: 'dark' }, grep: /check \d+:|@bilingual/ },
  ],
});
