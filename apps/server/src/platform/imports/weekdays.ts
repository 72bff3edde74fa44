import { normaliseDigits, WEEKDAYS, type Weekday } from '@city/domain';
import { asText, refuse, suchAs, textUpTo } from './fields.ts';

const MAX_LENGTH = 2000;
const DAY = '((?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|mo|tu|we|th|fr|sa|su)';
const DAYS = new RegExp(`^${DAY}(?:-${DAY})?$`);

/** Evens out the letter case, digits, dashes and spaces in written days and hours. */
export function tidyHours(value: unknown): string {
  const text = normaliseDigits(asText(value));
  if (text === '' || text.length > MAX_LENGTH) refuse(textUpTo(MAX_LENGTH), value);
  return text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/\p{Dash}| to /gu, '-')
    .replace(/ ?([-,;@]) ?/g, '$1')
    .trim();
}

/** A range may run over the week's end, as `sat-thu` does. */
export function readDays(text: string): Weekday[] {
  const [, first = '', last = first] =
    DAYS.exec(text) ?? refuse(suchAs({ en: 'led by days', ar: 'مبدوءًا بأيام' }, 'Mon-Sat'), text);
  const named = (name: string) =>
    WEEKDAYS.find((day) => name.startsWith(day.slice(0, 2))) as Weekday;
  const fortnight = [...WEEKDAYS, ...WEEKDAYS];
  const start = fortnight.indexOf(named(first));
  return fortnight.slice(start, fortnight.indexOf(named(last), start) + 1);
}
