import { test as base, expect } from '@playwright/test';
import { startCity, type City } from '../../support/start-city.ts';
import { createAppDriver, type App } from './app-driver.ts';
import { WEB_APP_DIR } from './export-app.ts';

/** Chromium's own remarks, on refused requests and on drawing WebGL without a graphics card. */
const BROWSER_NOISE = /Failed to load resource|GL Driver Message/;

export const test = base.extend<{ city: City; app: App }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  city: async ({}, provide) => {
    const city = await startCity({ isLive: true, settings: { WEB_APP_DIR } });
    await provide(city);
    await city.stop();
  },

  app: async ({ city, context, page }, provide, testInfo) => {
    const complaints: string[] = [];
    context.on('weberror', (error) => complaints.push(String(error.error())));
    context.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !BROWSER_NOISE.test(message.text()))
        complaints.push(message.text());
    });
    // No test reaches beyond this machine, so the map shows its bundled outline.
    await context.route(/^https:/, (route) => route.abort());

    await provide(createAppDriver(page, city, testInfo.project.name));
    await context.close();
    expect(complaints).toEqual([]);
  },
});

export { expect };
