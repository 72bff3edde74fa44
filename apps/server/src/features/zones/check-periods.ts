import { firstOverlap, weeklySchedule, type PaidPeriod, type WeeklySchedule } from '@city/domain';
import { Refusal } from '../../platform/refusal.ts';

/** Puts one day's periods in order, and refuses any that run backwards or overlap. */
export function checkPeriods<Period extends PaidPeriod>(given: Period[]): Period[] {
  const periods = given.toSorted((a, b) => a.from.localeCompare(b.from));
  const wrong = periods.find(({ from, to }) => from >= to) ?? firstOverlap(periods);
  if (wrong) throw new Refusal('invalidPaidHours', { from: wrong.from, to: wrong.to });
  return periods;
}

export const checkSchedule = (given: WeeklySchedule | null) =>
  given && weeklySchedule((day) => checkPeriods(given[day]));
