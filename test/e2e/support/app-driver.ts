import { formats, type Locale, type Localised } from '@city/domain';
import { expect, type Locator, type Page } from '@playwright/test';
import { texts as auth } from '../../../apps/mobile/src/features/auth/texts.ts';
import { texts as profile } from '../../../apps/mobile/src/features/profile/texts.ts';
import type { City } from '../../support/start-city.ts';
import { inspect } from './inspect.ts';

import { texts as payments } from '../../../apps/mobile/src/features/payments/texts.ts';

/** Uses the app as a person would, by the words on screen, in the language under test. */
export function createAppDriver(page: Page, city: City, locale: Locale) {
  const t = <T>(texts: Localised<T>) => texts[locale];
  const role = (name: Parameters<Page['getByRole']>[0], label?: string | RegExp) =>
    page.getByRole(name, { name: label, exact: true });
  const button = (label: string | RegExp) => role('button', label);

  /** Taps what opens a stand-in's page, and gives that page. */
  const openPopup = async (opener: Locator) =>
    (await Promise.all([page.waitForEvent('popup'), opener.click()]))[0];

  const answerPopup = async (opener: Locator, choice: string) => {
    const popup = await openPopup(opener);
    await Promise.all([
      popup.waitForEvent('close'),
      popup.locator(`button[value="${choice}"]`).dispatchEvent('click'),
    ]);
  };

  const open = (path = '/') => page.goto(city.apiUrl + path);

  return {
    page,
    locale,
    format: formats[locale],
    t,
    role,
    button,
    text: (text: string) =>
      page
        .getByText(text)
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({ visible: true }),
    open,
    openPopup,
    answerPopup,

    /** Opens a link, signs in as the person with that key, saves Profile setup, and lets the screen load. */
    async enter(personKey: string, path?: string, { isNew = true } = {}) {
      await open(path);
      await answerPopup(button(t(auth).signIn), personKey);
      if (isNew) await button(t(profile).saveAndContinue).click();
      await expect(role('heading', t(profile).setup).or(role('progressbar'))).toHaveCount(0);
      // The other screens' scripts follow Home, and each one's element goes when it has loaded.
      await expect(page.locator('head script[src]')).toHaveCount(0);
    },

    async setInsets(insets: object) {
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    },
    payButton: (fils: number) => button(t(payments).payAmount(formats[locale].money(fils))),
    /** The names of what the browser has stored in one of its databases. */
    storedKeys: (database = 'city-transport', store = 'records') =>
      page.evaluate(
        ([databaseName, storeName]) =>
          new Promise<string>((resolve) => {
            indexedDB.open(databaseName).addEventListener('success', ({ target }) => {
              const keys = target.result.transaction(storeName).objectStore(storeName).getAllKeys();
              keys.addEventListener('success', () => resolve(keys.result.join(' ')));
            });
          }),
        [database, store],
      ),
    inspect: (name: string) => inspect(page, `${name}.${locale}`),
  };
}

export type App = ReturnType<typeof createAppDriver>;
