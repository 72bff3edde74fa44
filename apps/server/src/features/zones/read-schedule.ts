import {
  normaliseDigits,
  WEEKDAYS,
  weeklySchedule,
  type PaidPeriod,
  type Weekday,
  type WeeklySchedule,
} from '@city/domain';
import { asText, FieldError, readRate, refuse } from './zone-fields.ts';

const MAX_LENGTH = 2000;
const PERIOD = /^(\d?\d:[0-5]\d)-(\d?\d:[0-5]\d)(?:@(.+))?$/;
const DAY = '(mon|tue|wed|thu|fri|sat|sun)[a-z]*';
const DAYS = new RegExp(`^${DAY}(?:-${DAY})?$`);

function tidy(value: unknown): string {
  const text = normaliseDigits(asText(value));
  if (text === '' || text.length > MAX_LENGTH)
    refuse(`text of up to ${MAX_LENGTH} characters`, value);
  return text
    .toLowerCase()
    .replace(/\p{Dash}/gu, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([-,;@]) ?/g, '$1')
    .trim();
}

function readPeriod(text: string): PaidPeriod {
  const [, start, end, rate] = PERIOD.exec(text) ?? [];
  if (!start || !end) refuse('hours such as 08:00-22:00 or 08:00-10:00 @ 6', text);
  const [from, to] = [start.padStart(5, '0'), end.padStart(5, '0').replace('00:00', '24:00')];
  if (from >= to || to > '24:00') refuse('hours that end later on the same day, by 24:00', text);
  return { from, to, ...(rate !== undefined && { rateFilsPerHour: readRate(rate) }) };
}

/** One day's hours: `08:00-10:00 @ 6, 10:00-22:00`, or `free`. */
export function readPaidHours(value: unknown): PaidPeriod[] {
  const text = tidy(value);
  if (text === 'free') return [];
  // A comma that no time follows is a rate's decimal mark.
  const periods = text
    .split(/,(?=\d+:)/)
    .map(readPeriod)
    .sort((a, b) => a.from.localeCompare(b.from));
  const clash = periods.find(({ from }, index) => from < (periods[index - 1]?.to ?? ''));
  if (clash) throw new FieldError(`has hours that overlap at ${clash.from}`);
  return periods;
}

/** A range may run over the week's end, as `sat-thu` does. */
function readDays(text: string): Weekday[] {
  const [, first, last = first] = DAYS.exec(text) ?? refuse('led by days such as Mon-Sat', text);
  const fortnight = [...WEEKDAYS, ...WEEKDAYS];
  const start = fortnight.indexOf(first as Weekday);
  return fortnight.slice(start, fortnight.indexOf(last as Weekday, start) + 1);
}

/** `Mon-Fri 08:00-10:00 @ 6, 10:00-22:00; Sat 08:00-22:00`. A day that is not named is free. */
export function readSchedule(value: unknown): WeeklySchedule {
  const named = new Map<Weekday, PaidPeriod[]>();
  for (const rule of tidy(value).replace(/;$/, '').split(';')) {
    const [, days, hours] = /^(\S+?):? (.+)$/.exec(rule) ?? [];
    if (!days) refuse('days and hours such as Mon-Sat 08:00-22:00', rule);
    for (const day of days.split(',').flatMap(readDays)) {
      if (named.has(day)) throw new FieldError(`names ${day} twice`);
      named.set(day, readPaidHours(hours));
    }
  }
  return weeklySchedule((day) => named.get(day) ?? []);
}
