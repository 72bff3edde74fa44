import { expect, test } from 'vitest';
import { maskNationalIds } from './national-ids.ts';

test.each([
  ['ID 784-1990-1234567-1.', 'ID 784-••••-•••••••-•.'],
  ['784199012345671 and 784 1990 1234567 1', '784•••••••••••• and 784 •••• ••••••• •'],
  ['هويتي ٧٨٤١٩٩٠١٢٣٤٥٦٧١', 'هويتي ٧٨٤••••••••••••'],
  ['plate 784, card 7841234567', 'plate 784, card 7841234567'],
  ['1784199012345671 7841990123456712', '1784199012345671 7841990123456712'],
])('%s is stored as %s', (typed, stored) => {
  expect(maskNationalIds(typed)).toBe(stored);
});
