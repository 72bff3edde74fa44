import { Day } from '@city/contract';
import { normaliseDigits, ownDirection } from '@city/domain';
import { Value } from 'typebox/value';
import { asText, quote, ReadError, refuse, suchAs } from './fields.ts';

const EXAMPLE = '2030-12-02';
const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const monthNumber = (month: string) =>
  /^[a-z]{3,}$/.test(month)
    ? String(MONTHS.findIndex((name) => name.startsWith(month)) + 1)
    : month;

const toDay = (year: string, month: string, day: string) =>
  [year, monthNumber(month).padStart(2, '0'), day.padStart(2, '0')].join('-');

/** Any spelling that can mean only one day. A spreadsheet's date cell arrives as midnight in UTC. */
export function readDay(value: unknown): string {
  const text = value instanceof Date ? value.toJSON()?.slice(0, 10) : value;
  const parts = normaliseDigits(asText(text))
    .trim()
    .toLowerCase()
    .split(/[\s/.,-]+/);
  const [first = '', second = '', third = ''] = parts.length === 3 ? parts : [];
  const [day, other] = new Set(
    [toDay(first, second, third), toDay(third, second, first), toDay(third, first, second)].filter(
      (reading) => Value.Check(Day, reading) && reading >= '2000',
    ),
  );
  if (other)
    throw new ReadError({
      en: `is ${quote(value)}, which could be ${day} or ${other}: write it as one of those`,
      ar: `قيمته ${ownDirection(quote(value))} وتحتمل ${ownDirection(`${day} / ${other}`)}: اكتبها بأحد هذين الشكلين`,
    });
  return day ?? refuse(suchAs({ en: 'a date', ar: 'تاريخًا' }, EXAMPLE), value);
}
