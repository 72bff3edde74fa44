import type { Locale } from '@city/domain';
import { expect, type Page, type Route } from '@playwright/test';
import { texts as staff } from '../../../apps/console/src/features/staff/texts.ts';
import type { City } from '../../support/start-city.ts';
import { createAppDriver } from './app-driver.ts';

/** Uses the console as a member of staff would. */
export function createDeskDriver(page: Page, city: City, locale: Locale) {
  const driver = createAppDriver(page, city, locale);
  const open = (path = '/') => page.goto(city.settings.CONSOLE_URL + path);

  return {
    ...driver,
    open,
    press: (key: string) => page.keyboard.press(key),
    returnToTab: () => page.evaluate(() => dispatchEvent(new Event('focus'))),
    reconnect: () => page.evaluate(() => dispatchEvent(new Event('online'))),
    field: (label: string) => page.getByLabel(label, { exact: true }),

    /** The next such request reaches the server, and its reply is lost. */
    loseReply: (url: string | RegExp) =>
      page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 }),

    /** Holds the request that `act` causes, and gives the function that lets it go. */
    async hold(url: string | RegExp, act: () => Promise<unknown>) {
      const request = Promise.withResolvers<Route>();
      await page.route(url, request.resolve, { times: 1 });
      await act();
      const route = await request.promise;
      return () => route.continue();
    },

    /** Opens a link, and signs in as the employee with that key. */
    async enter(employee: string, path?: string) {
      await open(path);
      await driver.role('link', driver.t(staff).signIn).click();
      await page.locator(`button[value="${employee}"]`).click();
      await expect(page.locator('#root main')).toBeVisible();
    },
  };
}

export type Desk = ReturnType<typeof createDeskDriver>;
