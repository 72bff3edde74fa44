import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, endOfDubaiDay, lastDayOfTerm, startOfDubaiDay } from '../../basics/calendar.ts';
import { addMs } from '../../basics/time.ts';
import { isGrantable, isRenewable, permitStatus } from './rules.ts';

test.each([
  ['2027-01-08', 60, '2032-01-07'],
  ['2027-01-01', 12, '2027-12-31'],
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-02-29', 12, '2029-02-28'],
])('a term from %s of %i months ends on %s', (firstDay, months, lastDay) => {
  expect(lastDayOfTerm(firstDay, months)).toBe(lastDay);
});

test('any permit changes exactly at Dubai’s midnights, and its last day is included', async () => {
  const days = fc.nat(4000).map((count) => addDays('2027-01-01', count));
  await fc.assert(
    fc.asyncProperty(days, fc.integer({ min: 2, max: 120 }), async (validFrom, months) => {
      const validTo = lastDayOfTerm(validFrom, months);
      const permit = { status: 'approved' as const, validFrom, validTo, renewalId: null };
      const across = (midnight, ask) => [ask(permit, addMs(midnight, -1)), ask(permit, midnight)];

      expect(isGrantable(permit, null, startOfDubaiDay(validFrom))).toBe(true);
      expect(across(startOfDubaiDay(validFrom), permitStatus)).toEqual(['approved', 'active']);
      expect(across(endOfDubaiDay(validTo), permitStatus)).toEqual(['active', 'expired']);
      expect(across(startOfDubaiDay(addDays(validTo, -30)), isRenewable)).toEqual([false, true]);
      expect(across(endOfDubaiDay(validTo), isRenewable)).toEqual([true, false]);
    }),
  );
});
