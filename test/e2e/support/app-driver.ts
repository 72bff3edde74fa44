import { AxeBuilder } from '@axe-core/playwright';
import { formats, type Locale, type Localised } from '@city/domain';
import { expect, type Locator, type Page } from '@playwright/test';
import { texts as auth } from '../../../apps/mobile/src/features/auth/texts.ts';
import { texts as profile } from '../../../apps/mobile/src/features/profile/texts.ts';
import type { City } from '../../support/start-city.ts';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. What is meant to scroll sideways is left out. */
function wordsPastTheEdge() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir]:not(:has(*))')]
    .filter((words) => {
      const { left, right } = words.getBoundingClientRect();
      return (
        (left < -1 || right > document.documentElement.clientWidth + 1) && !scrollsSideways(words)
      );
    })
    .map(({ textContent }) => textContent);
}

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

    /** Opens a link, signs in as the person with that key, and saves Profile setup. */
    async enter(personKey: string, path?: string) {
      await open(path);
      await answerPopup(button(t(auth).signIn), personKey);
      await button(t(profile).saveAndContinue).click();
      await expect(role('heading', t(profile).setup)).toBeHidden();
    },

    /** Holds the screen to WCAG 2.2 AA and to its width. Saves a picture in SCREENSHOTS, if set. */
    async inspect(name: string) {
      await expect(role('progressbar')).toHaveCount(0);
      await page.evaluate(() =>
        Promise.allSettled(
          document
            .getAnimations()
            .filter(({ effect }) => effect?.getTiming().iterations === 1)
            .map(({ finished }) => finished),
        ),
      );
      if (process.env.SCREENSHOTS) {
        await page.waitForTimeout(1000);
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.${locale}.png` });
      }
      expect.soft(await page.evaluate(wordsPastTheEdge), name).toEqual([]);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(WCAG_AA)
        .analyze();
      expect
        .soft(violations.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html}`))
        .toEqual([]);
    },
  };
}

export type App = ReturnType<typeof createAppDriver>;
