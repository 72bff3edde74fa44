import { firstOverlap, type PaidPeriod } from '@city/domain';
import { Refusal } from '../../platform/refusal.ts';

/** Puts one day's periods in order, and refuses any that run backwards or overlap. */
export function checkPeriods(given: PaidPeriod[]): PaidPeriod[] {
  const periods = given.toSorted((a, b) => a.from.localeCompare(b.from));
  const wrong = periods.find(({ from, to }) => from >= to) ?? firstOverlap(periods);
  if (wrong) throw new Refusal('invalidPaidHours', { from: wrong.from, to: wrong.to });
  return periods;
}
