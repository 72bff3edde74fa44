import { expect, test as base, type BrowserContext } from '@playwright/test';
import { startCity, type City } from '../../support/start-city.ts';
import { createAppDriver, type App } from './app-driver.ts';
import { createDeskDriver, type Desk } from './desk-driver.ts';
import { CONSOLE_DIR, WEB_APP_DIR } from './export-app.ts';
import { watchRequests } from './watch-requests.ts';

/** Chromium's own remarks, on refused requests and on drawing WebGL without a graphics card. */
const BROWSER_NOISE = /Failed to load resource|GL Driver Message|blocked by Playwright/;

/** Gives a function that closes the pages, and fails if they complained or kept requesting. */
async function watch(context: BrowserContext) {
  const runaways = await watchRequests(context);
  const complaints: string[] = [];
  context.on('weberror', (error) => complaints.push(String(error.error())));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !BROWSER_NOISE.test(message.text()))
      complaints.push(message.text());
  });
  return async () => {
    await context.close();
    expect(complaints).toEqual([]);
    expect([...runaways], 'Requested again and again, unasked').toEqual([]);
  };
}

const NOTCH_AND_HOME_BAR = { top: 59, bottom: 34 };
const DESKTOP = {
  viewport: { width: 1440, height: 800 },
  isMobile: false,
  hasTouch: false,
  // A toast fades on a timer of its own, and axe would measure its contrast halfway.
  reducedMotion: 'reduce',
} as const;

export const test = base.extend<{ city: City; app: App; desk: Desk }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  city: async ({}, provide) => {
    const city = await startCity({ isLive: true, settings: { WEB_APP_DIR, CONSOLE_DIR } });
    await provide(city);
    await city.stop();
  },

  app: async ({ city, context, page }, provide, testInfo) => {
    const close = await watch(context);
    const app = createAppDriver(page, city, testInfo.project.name);
    await app.setInsets(NOTCH_AND_HOME_BAR);
    await provide(app);
    await close();
  },

  desk: async ({ city, browser }, provide, testInfo) => {
    const context = await browser.newContext(DESKTOP);
    const close = await watch(context);
    await provide(createDeskDriver(await context.newPage(), city, testInfo.project.name));
    await close();
  },
});

export { expect };
