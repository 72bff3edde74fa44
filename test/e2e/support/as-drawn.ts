import type { Locator } from '@playwright/test';

/** An element's Latin letters and digits as they lie on the screen: by line, from left to right. */
export const asDrawn = (text: Locator) =>
  text.evaluate(({ firstChild }) =>
    Array.from(firstChild.textContent.matchAll(/\w/g), ({ 0: sign, index }) => {
      const range = new Range();
      range.setStart(firstChild, index);
      range.setEnd(firstChild, index + 1);
      return { sign, box: range.getBoundingClientRect() };
    })
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ sign }) => sign)
      .join(''),
  );
