import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../basics/time.ts';
import { isInEmirate } from '../../places/emirate.ts';
import { canPlaceReport, descriptionLength, normaliseDescription } from './rules.ts';

test.each([
  ['Burj Khalifa', 25.1972, 55.2744, true],
  ['the crescent of Palm Jumeirah', 25.1304, 55.1171, true],
  ['Bluewaters', 25.0797, 55.1222, true],
  ['Al Maktoum Bridge', 25.2517, 55.3212, true],
  ['Al Mamzar Park', 25.3195, 55.3465, true],
  ['Al Nahda, on Dubai’s side', 25.2925, 55.3755, true],
  ['Jebel Ali port', 25.0, 55.06, true],
  ['Al Qudra', 24.84, 55.36, true],
  ['Hatta', 24.8, 56.12, true],
  ['Al Nahda, on Sharjah’s side', 25.3035, 55.3745, false],
  ['Al Majaz in Sharjah', 25.326, 55.386, false],
  ['University City in Sharjah', 25.295, 55.48, false],
  ['Al Madam, on the way to Hatta', 24.96, 55.78, false],
  ['Ghantoot in Abu Dhabi', 24.86, 54.87, false],
  ['the open sea', 25.25, 55.05, false],
  ['where a failed fix lands', 0, 0, false],
])('whether %s is in the emirate', (_, latitude, longitude, isInside) => {
  expect(isInEmirate({ latitude, longitude })).toBe(isInside);
});

test.each([
  [10, 1000, true],
  [2000, 1000, false],
  [10, HOUR_MS, false],
])('a fix good to %i m and %i ms old places a report: %s', (accuracyMetres, ageMs, canPlace) => {
  expect(canPlaceReport({ accuracyMetres, ageMs })).toBe(canPlace);
});

test('the counter counts what will be stored', async () => {
  const unit = fc.constantFrom('a', 'ح', '🚗', ' ', '\t', '\r', '\n', '\0');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (typed) => {
      const stored = normaliseDescription(typed);
      expect(normaliseDescription(stored)).toBe(stored);
      expect(stored).not.toContain('\0');
      expect(descriptionLength(typed)).toBe(Array.from(stored).length);
    }),
  );
});
