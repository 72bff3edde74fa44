import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMobileNumber } from '../hubs/renewals.ts';
import { leftToRight, ownDirection } from './language.ts';
import { normaliseCode, normaliseLine } from './typed-input.ts';

const INVISIBLE = Array.from(
  '\u2060\u00AD\u200B\u200D\u200F\u061C\u202A\u2066\uFEFF\uFE0F\u034F\u3164',
);

const pasted = (clean: string) =>
  fc
    .tuple(...Array.from(clean, () => fc.constantFrom('', ...INVISIBLE)))
    .map((marks) => marks.map((mark, at) => mark + clean[at]).join(''));

test('what cannot be seen makes no difference to a pasted number', async () => {
  await fc.assert(
    fc.property(pasted('012 345 6789'), pasted('+971 50 123 4567'), (card, mobile) => {
      expect(normaliseCode(card)).toBe('0123456789');
      expect(readMobileNumber(mobile)).toBe('+971501234567');
    }),
  );
});

test.each([
  ['Omar \u202EHaddad', 'Omar Haddad'],
  ['\u2067\u200B \u2060', ''],
  ['علی\u200Cرضا', 'علی\u200Cرضا'],
  ['👩\u200D🔧', '👩\u200D🔧'],
])('the line %j is kept as %j', (typed, kept) => expect(normaliseLine(typed)).toBe(kept));

test('no mark in a text can end its isolation', () => {
  expect(leftToRight('a\u2069\u202Eb')).toBe('\u2066ab\u2069');
  expect(ownDirection(`\u2067${leftToRight('D 1')}\u2069`)).toBe('\u2068\u2066D 1\u2069\u2069');
});
