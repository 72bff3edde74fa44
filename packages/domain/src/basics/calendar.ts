// Days are `YYYY-MM-DD`, and so compare as text.

const shifted = (day: string, months: number, days: number) => {
  const [year, month, date] = day.split('-').map(Number) as [number, number, number];
  return new Date(Date.UTC(year, month - 1 + months, date + days)).toISOString().slice(0, 10);
};

export const addDays = (day: string, days: number) => shifted(day, 0, days);

export const startOfDubaiDay = (day: string) => new Date(`${day}T00:00:00+04:00`);
export const endOfDubaiDay = (day: string) => startOfDubaiDay(addDays(day, 1));

/** A year from 8 January ends on 7 January, and a month from 31 January on February's last day. */
export function lastDayOfTerm(firstDay: string, months: number): string {
  const dayBefore = shifted(firstDay, months, -1);
  const endOfMonth = shifted(`${firstDay.slice(0, 7)}-01`, months + 1, -1);
  return dayBefore < endOfMonth ? dayBefore : endOfMonth;
}
