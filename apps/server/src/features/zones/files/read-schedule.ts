import {
  firstOverlap,
  WEEKDAY_NAMES,
  weeklySchedule,
  type PaidPeriod,
  type Weekday,
  type WeeklySchedule,
} from '@city/domain';
import { ReadError, refuse, suchAs } from '../../../platform/imports/fields.ts';
import { readDays, tidyHours } from '../../../platform/imports/weekdays.ts';
import { readRate } from './zone-fields.ts';

const PERIOD = /^(\d?\d:[0-5]\d)-(\d?\d:[0-5]\d)(?:@(.+))?$/;
/** A comma parts two rules where hours end and days begin. */
const BETWEEN_RULES = /;|(?<=\d|free),(?=[a-z])/;

function readPeriod(text: string): PaidPeriod {
  const [, start, end, rate] = PERIOD.exec(text) ?? [];
  if (!start || !end)
    refuse(suchAs({ en: 'hours', ar: 'ساعات' }, '08:00-10:00 @ 6, 10:00-22:00'), text);
  const [from, to] = [start.padStart(5, '0'), end.padStart(5, '0').replace('00:00', '24:00')];
  if (from >= to || to > '24:00')
    refuse(
      {
        en: 'hours that end later on the same day, by 24:00',
        ar: 'فترة تنتهي بعد بدايتها وفي اليوم نفسه',
      },
      text,
    );
  return { from, to, ...(rate !== undefined && { rateFilsPerHour: readRate(rate) }) };
}

/** One day's hours: `08:00-10:00 @ 6, 10:00-22:00`, or `free`. */
export function readPaidHours(value: unknown): PaidPeriod[] {
  const text = tidyHours(value);
  if (text === 'free') return [];
  // A comma that no time follows is a rate's decimal mark.
  const periods = text
    .split(/,(?=\d+:)/)
    .map(readPeriod)
    .sort((a, b) => a.from.localeCompare(b.from));
  const clash = firstOverlap(periods);
  if (clash)
    throw new ReadError({
      en: `has hours that overlap at ${clash.from}`,
      ar: `فيه فترات متداخلة عند ${clash.from}`,
    });
  return periods;
}

function readRule(rule: string) {
  const [, days, hours] = /^(\S+?):? (.+)$/.exec(rule) ?? [];
  if (!days)
    refuse(suchAs({ en: 'days and hours', ar: 'أيامًا وساعات' }, 'Mon-Sat 08:00-22:00'), rule);
  return { days, hours };
}

/** `Mon-Fri 08:00-10:00 @ 6, 10:00-22:00; Sat 08:00-22:00`. A day that is not named is free. */
export function readSchedule(value: unknown): WeeklySchedule {
  const named = new Map<Weekday, PaidPeriod[]>();
  const rules = tidyHours(value).replace(/;$/, '').split(BETWEEN_RULES).map(readRule);
  // Rules for the very same days are shifts. Any other repeat could add hours or replace them.
  for (const [days, shifts] of Map.groupBy(rules, (rule) => rule.days)) {
    const hours = shifts.map((shift) => shift.hours).join();
    for (const day of days.split(',').flatMap(readDays)) {
      if (named.has(day))
        throw new ReadError({
          en: `names ${day} twice`,
          ar: `يذكر ${WEEKDAY_NAMES[day].ar} مرتين`,
        });
      named.set(day, readPaidHours(hours));
    }
  }
  return weeklySchedule((day) => named.get(day) ?? []);
}
