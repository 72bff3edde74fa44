import { formats } from '../basics/formats.ts';
import { localise, type Locale, type Localised } from '../basics/language.ts';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const WEEKDAY_NAMES: Record<Weekday, Localised> = {
  mon: { en: 'Mon', ar: 'الاثنين' },
  tue: { en: 'Tue', ar: 'الثلاثاء' },
  wed: { en: 'Wed', ar: 'الأربعاء' },
  thu: { en: 'Thu', ar: 'الخميس' },
  fri: { en: 'Fri', ar: 'الجمعة' },
  sat: { en: 'Sat', ar: 'السبت' },
  sun: { en: 'Sun', ar: 'الأحد' },
};

/** Part of one day, as `HH:mm` up to `24:00`. Without a rate of its own, the zone's rate or steps apply. */
export interface PaidPeriod {
  from: string;
  to: string;
  rateFilsPerHour?: number;
}

/** Each day's periods are in order and do not overlap. The time between them is free. */
export type WeeklySchedule = Record<Weekday, PaidPeriod[]>;

export const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
export const timeOfDay = (minute: number) =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
export const weekdayOf = (day: string) => WEEKDAYS[(new Date(day).getUTCDay() + 6) % 7] as Weekday;

export const weeklySchedule = (periodsOf: (day: Weekday) => PaidPeriod[]) =>
  Object.fromEntries(WEEKDAYS.map((day) => [day, periodsOf(day)])) as WeeklySchedule;

/** Neighbouring days with the same hours, under a name such as `Mon–Fri`. */
export function dayRuns(schedule: WeeklySchedule) {
  const runs: { first: Weekday; last: Weekday; periods: PaidPeriod[] }[] = [];
  for (const day of WEEKDAYS) {
    const run = runs.at(-1);
    if (run && JSON.stringify(run.periods) === JSON.stringify(schedule[day])) run.last = day;
    else runs.push({ first: day, last: day, periods: schedule[day] });
  }
  return runs.map(({ first, last, periods }) => ({
    days: localise((locale) =>
      [...new Set([first, last])].map((day) => WEEKDAY_NAMES[day][locale]).join('–'),
    ),
    periods,
  }));
}

/** Of one day's periods in order, the first that begins before the one before it has ended. */
export const firstOverlap = (periods: PaidPeriod[]) =>
  periods.find(({ from }, index) => from < (periods[index - 1]?.to ?? ''));

const AN_HOUR: Localised = { en: 'an hour', ar: 'للساعة' };

/** `08:00–10:00 (AED 6.00 an hour), 10:00–22:00` */
export function periodsInWords(periods: PaidPeriod[], locale: Locale): string {
  const { code, money, list } = formats[locale];
  return list(
    periods.map(
      ({ from, to, rateFilsPerHour: rate }) =>
        `${code(from)}–${code(to)}${rate ? ` (${money(rate)} ${AN_HOUR[locale]})` : ''}`,
    ),
  );
}
