import { addDays, lastDayOfMonth, WEEKDAYS, weekdayOf, type Format } from '@city/domain';
import type { Period } from '../assistant/index.ts';

/** Both days are included. */
interface Days {
  first: string;
  last: string;
  name: (format: Format) => string;
}

const between = (first: string, last: string): Days => ({
  first,
  last,
  name: (format) => format.dateRange(first, last),
});

function monthOf(day: string): Days {
  const month = day.slice(0, 7);
  return { first: `${month}-01`, last: lastDayOfMonth(month), name: (format) => format.month(day) };
}

function yearOf(day: string): Days {
  const year = day.slice(0, 4);
  return { first: `${year}-01-01`, last: `${year}-12-31`, name: () => year };
}

/** A week starts on Monday, as Dubai's working week does. */
export function daysOf(period: Period, today: string): Days {
  const ago = (days: number) => addDays(today, -days);
  const sinceMonday = WEEKDAYS.indexOf(weekdayOf(today));
  return {
    today: between(today, today),
    yesterday: between(ago(1), ago(1)),
    dayBeforeYesterday: between(ago(2), ago(2)),
    thisWeek: between(ago(sinceMonday), today),
    lastWeek: between(ago(sinceMonday + 7), ago(sinceMonday + 1)),
    thisMonth: monthOf(today),
    lastMonth: monthOf(addDays(monthOf(today).first, -1)),
    thisYear: yearOf(today),
    lastYear: yearOf(addDays(yearOf(today).first, -1)),
  }[period];
}
