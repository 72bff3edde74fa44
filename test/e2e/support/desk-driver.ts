import type { Locale } from '@city/domain';
import { expect, type Page } from '@playwright/test';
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
