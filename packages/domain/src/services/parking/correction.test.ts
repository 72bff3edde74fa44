import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceCorrection } from './correction.ts';
import { readMeter } from './meter.ts';
import { durationsUpTo } from './rules.ts';

const minutes = fc.integer({ min: 1, max: 48 }).map((steps) => steps * 30);
const atRate = (min: number) =>
  fc.integer({ min, max: 12 }).map((dirhams) => (length: number) => (dirhams * 100 * length) / 60);
const circumstances = fc.record({
  formerPriceOf: atRate(1),
  priceOf: atRate(0),
  maxMinutes: minutes,
  wasChecked: fc.boolean(),
  hasSpentRefunds: fc.boolean(),
});

test('a corrected stay costs its new price, unless the plan says what is kept', async () => {
  await fc.assert(
    fc.property(minutes, circumstances, (durationMinutes, given) => {
      const feeFils = given.formerPriceOf(durationMinutes);
      const plan = priceCorrection({ durationMinutes, feeFils, meter: null }, given);
      const chargedFils = feeFils + plan.differenceFils;
      expect(chargedFils).toBe(plan.kept?.amountFils ?? given.priceOf(plan.durationMinutes));
      expect(chargedFils).toBeGreaterThanOrEqual(given.wasChecked ? given.formerPriceOf(30) : 0);
      expect(plan.durationMinutes).toBeLessThanOrEqual(Math.min(durationMinutes, given.maxMinutes));
      expect(plan.isRefunding && given.hasSpentRefunds).toBe(false);
    }),
  );
});

test('a corrected meter never charges more than is held, nor less than the time covered costs', async () => {
  await fc.assert(
    fc.property(minutes, circumstances, fc.nat(2000), (durationMinutes, given, parkedMinutes) => {
      const heldFils = given.formerPriceOf(durationMinutes);
      const meter = { heldFils, feesFils: durationsUpTo(durationMinutes).map(given.formerPriceOf) };
      const plan = priceCorrection({ durationMinutes, feeFils: 0, meter }, given);
      const { feeFils } = readMeter(plan.meter, new Date(0), new Date(parkedMinutes * 60_000));
      expect(feeFils).toBeLessThanOrEqual(heldFils);
      expect(feeFils).toBeGreaterThanOrEqual(
        given.priceOf(Math.min(parkedMinutes, plan.durationMinutes)),
      );
    }),
  );
});
