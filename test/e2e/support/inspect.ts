import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { RUNS_SWEEPS } from '../../support/sweeps.ts';

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

/** Runs in the page. Only the violations cross back, since axe's whole report is slow to carry. */
async function wcagViolations() {
  const { violations } = await window.axe.run({
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    resultTypes: ['violations'],
    reporter: 'no-passes',
    selectors: false,
  });
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Runs in the page. What is meant to scroll sideways is left out. */
function wordsCutOff() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir]:not(:has(*))')]
    .filter((words) => {
      const { left, right } = words.getBoundingClientRect();
      const isPastTheEdge = left < -1 || right > document.documentElement.clientWidth + 1;
      const endsInDots =
        getComputedStyle(words).textOverflow === 'ellipsis' &&
        words.scrollWidth > words.clientWidth;
      return endsInDots || (isPastTheEdge && !scrollsSideways(words));
    })
    .map(({ textContent }) => textContent);
}

/** Runs in the page. Gives the words and buttons that lie under a notch, a status bar or a home bar. */
function outsideSafeArea() {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.position = 'fixed';
  for (const side of ['top', 'right', 'bottom', 'left'])
    probe.style[side] = `env(safe-area-inset-${side})`;
  const safe = probe.getBoundingClientRect();
  probe.remove();

  return [...document.querySelectorAll('[role=button], [role=tab], h1')]
    .filter((element) => {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      const [x, y] = [(left + right) / 2, (top + bottom) / 2];
      const isUnsafe = x < safe.left || x > safe.right || y < safe.top || y > safe.bottom;
      return isUnsafe && element.contains(document.elementFromPoint(x, y));
    })
    .map(({ textContent, ariaLabel }) => ariaLabel ?? textContent);
}

/** Runs in the page. */
async function transitionsEnded() {
  const finite = document
    .getAnimations()
    .filter(({ effect }) => effect?.getTiming().iterations === 1);
  await Promise.allSettled(finite.map(({ finished }) => finished));
}

/** Holds the screen to its safe area and, in sweeps, to WCAG 2.2 AA. Saves a picture in SCREENSHOTS, if set. */
export async function inspect(page: Page, name: string) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(transitionsEnded);
  if (process.env.SCREENSHOTS) {
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
  }
  expect.soft(await page.evaluate(wordsCutOff), name).toEqual([]);
  expect.soft(await page.evaluate(outsideSafeArea), name).toEqual([]);
  if (!RUNS_SWEEPS) return;
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  expect.soft(await page.evaluate(wcagViolations), name).toEqual([]);
}
