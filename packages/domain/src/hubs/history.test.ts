import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dubaiMonth, includedVatFils, monthsBetween } from './history.ts';

test('included VAT is within half a fils of the exact share', async () => {
  expect(includedVatFils(630, 5)).toBe(30);
  await fc.assert(
    fc.property(fc.nat(1e9), fc.nat(100), (fils, percent) => {
      const errorTimesDivisor = includedVatFils(fils, percent) * (100 + percent) - fils * percent;
      return 2 * Math.abs(errorTimesDivisor) <= 100 + percent;
    }),
  );
});

test('months are Dubai’s, and run across the new year', () => {
  expect(dubaiMonth('2026-12-31T20:00:00Z')).toBe('2027-01');
  expect(monthsBetween('2026-11', '2027-01')).toEqual(['2027-01', '2026-12', '2026-11']);
});
