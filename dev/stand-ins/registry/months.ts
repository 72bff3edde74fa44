import { addDays, lastDayOfTerm } from '@city/domain';

export const addMonths = (day: string, months: number) => addDays(lastDayOfTerm(day, months), 1);

/** How many months have begun since a last day. */
export function monthsLate(lastDay: string, today: string): number {
  let months = 0;
  while (addMonths(lastDay, months) < today) months++;
  return months;
}
