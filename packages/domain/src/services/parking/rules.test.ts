import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dirhamsToFils, filsToDecimal } from '../../basics/money.ts';
import { priceStay } from '../../places/price-stay.ts';
import { tariffOf } from '../../places/tariffs.ts';
import { fitDuration, minutesLeftToBuy, sessionStatus } from './rules.ts';

const flatFee = (rateFilsPerHour: number, duration: number) =>
  priceStay(tariffOf({ rateFilsPerHour }, { exceptions: [] }), '2030-01-07', duration).amountFils;

const rate = fc.integer({ min: 1, max: 100_000 });
const minutes = fc.integer({ min: 1, max: 43_200 });

test('90 minutes cost 6.00 at AED 4, and 4.73 at AED 3.15, where floating point gives 4.72', () => {
  expect(flatFee(400, 90)).toBe(600);
  expect(flatFee(315, 90)).toBe(473);
});

test('a fee is the exact product rounded half up', async () => {
  await fc.assert(
    fc.property(rate, minutes, (rateFils, duration) => {
      const sixtieths = BigInt(rateFils) * BigInt(duration);
      const expected = sixtieths / 60n + (sixtieths % 60n >= 30n ? 1n : 0n);
      expect(flatFee(rateFils, duration)).toBe(Number(expected));
    }),
  );
});

test('any amount survives being printed and read back, and a fraction of a fils is refused', async () => {
  await fc.assert(
    fc.property(fc.nat(1e9), (fils) => {
      expect(dirhamsToFils(Number(filsToDecimal(fils)))).toBe(fils);
    }),
  );
  expect(dirhamsToFils(3.155)).toBeUndefined();
});

test('what is left to buy is the largest whole step that fits', async () => {
  await fc.assert(
    fc.property(minutes, minutes, (max, paid) => {
      const left = minutesLeftToBuy(max, paid);
      expect(left % 30).toBe(0);
      expect(left === 0 || paid + left <= max).toBe(true);
      expect(paid + left + 30).toBeGreaterThan(max);
    }),
  );
});

test('a wanted duration rounds up to a step, within the zone’s maximum', () => {
  expect([-5, 30, 31, 1e9].map((wanted) => fitDuration(wanted, 100))).toEqual([30, 30, 60, 90]);
});

test('a session expires at its end to the millisecond, unless it was ended', () => {
  const endsAt = '2030-01-07T06:00:00.000Z';
  expect(sessionStatus({ status: 'active', endsAt }, '2030-01-07T05:59:59.999Z')).toBe('active');
  expect(sessionStatus({ status: 'active', endsAt }, endsAt)).toBe('expired');
  expect(sessionStatus({ status: 'ended', endsAt }, endsAt)).toBe('ended');
});
