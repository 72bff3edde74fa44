import {
  firstOverlap,
  WEEKDAYS,
  weeklySchedule,
  type Weekday,
  type WeeklySchedule,
} from '@city/domain';
import { ReadError } from '../../platform/imports/fields.ts';
import { readDays, tidyHours } from '../../platform/imports/weekdays.ts';

interface Period {
  from: string;
  to: string;
}

const EVERY_DAY = /\b(daily|every ?day|(all )?7 days( a week)?|all week)\b/g;
const ALL_HOURS = /\b(open )?(24\/7|24 ?(hours|hrs|h))\b/g;
const TIME = /^(\d\d?)(?:[:.]([0-5]\d))? ?(?:([ap])\.?m\.?)?$/;
/** Only the 24-hour clock has a leading zero, or an hour past 12. */
const TIME_OF_24_HOURS = /(?<![\d.]|\d:)(0\d?|1[3-9]|2[0-4])[:.]\d\d/;
/** Days stand before the hours or after them. */
const RULE = /^([a-z,-]*?):? ?(closed|off|\d.*(?:\d|[ap]\.?m\.?))(?:[ ,]([a-z,-]+))?$/;

/** A comma or a space parts two rules where hours end and days begin. */
const BETWEEN_RULES =
  /(?<=\d|\d ?[ap]m|closed|off)[, ](?=(?:mo|tu|we|th|fr|sa|su)[a-z,-]*:? (?:\d|closed|off))/;

interface Rule {
  days: Set<Weekday>;
  periods: Period[];
  /** Rules that no semicolon parts have the same number. */
  clause: number;
}

function giveUp(): never {
  throw new ReadError({ en: 'cannot be understood', ar: 'غير مفهوم' });
}

/** A bare number is not a time: `9-5` could end in the morning or the evening. */
function readTime(text: string): string {
  const [, hour, minutes, half] = TIME.exec(text) ?? giveUp();
  if (half ? Number(hour) > 12 : !minutes) giveUp();
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  const time = `${String(hours).padStart(2, '0')}:${minutes ?? '00'}`;
  return time <= '24:00' ? time : giveUp();
}

function readPeriod(text: string, isOf24Hours: boolean): Period {
  const [start = '', end = '', ...rest] = text.split('-');
  const [from, to] = [readTime(start), readTime(end).replace('00:00', '24:00')];
  // `9:00-5:00`, `2:00-6:00` and `4:00-8:00pm` lean on a reader's sense of when shops open.
  const mayEndLater = isOf24Hours ? to < from && /^\d[:.]\d\d$/.test(end) : to < '12:00';
  const isVague = /m/.test(end) ? !/m/.test(start) : /m/.test(start) || mayEndLater;
  return rest.length > 0 || from === to || isVague ? giveUp() : { from, to };
}

function readRules(written: string): Rule[] {
  const text = tidyHours(written)
    .replace(ALL_HOURS, '00:00-24:00')
    .replace(EVERY_DAY, 'mon-sun')
    .replace(/ (and|&) /g, ',');
  const isOf24Hours = TIME_OF_24_HOURS.test(tidyHours(written));
  const rules: Rule[] = [];
  for (const [clause, words] of text.split(';').entries()) {
    for (const rule of words.split(BETWEEN_RULES).filter(Boolean)) {
      const [, before, hours = '', after] = RULE.exec(rule) ?? giveUp();
      if ((before && after) || (!before && !after && rules.length > 0)) giveUp();
      rules.push({
        days: new Set((before || after || 'mon-sun').split(',').flatMap(readDays)),
        periods: /\d/.test(hours)
          ? hours.split(',').map((one) => readPeriod(one, isOf24Hours))
          : [],
        clause,
      });
    }
  }
  return rules;
}

const isOvernight = ({ from, to }: Period) => to < from;
const untilMidnight = (one: Period) => (isOvernight(one) ? { ...one, to: '24:00' } : one);
const inOrder = (periods: Period[]) => periods.toSorted((a, b) => a.from.localeCompare(b.from));

/** Two rules for one day. The second names no more days than the first. */
function combine(usual: Rule, other: Rule): Rule {
  const isNarrower = other.days.size < usual.days.size;
  const periods = [...usual.periods, ...other.periods];
  const contradicts =
    usual.periods.length === 0 ||
    other.periods.length === 0 ||
    firstOverlap(inOrder(periods.map(untilMidnight)));
  if (contradicts) return isNarrower ? other : giveUp();
  // `Daily 08:00-12:00; Fri 14:00-18:00` may give Friday a second shift, or another in its place.
  return isNarrower && other.clause !== usual.clause ? giveUp() : { ...other, periods };
}

/** A rule adds a shift to another, or is an exception to one that names more days. */
function periodsByDay(rules: Rule[]): Map<Weekday, Period[]> {
  const widestFirst = rules.toSorted((a, b) => b.days.size - a.days.size);
  return new Map(
    WEEKDAYS.map((day) => {
      const own = widestFirst.filter(({ days }) => days.has(day));
      return [day, own.length > 0 ? own.reduce(combine).periods : []];
    }),
  );
}

/** Hours that run past midnight go on into the next day. */
function periodsOn(day: Weekday, named: Map<Weekday, Period[]>): Period[] {
  const yesterday = named.get(WEEKDAYS.at(WEEKDAYS.indexOf(day) - 1) as Weekday) ?? [];
  const periods = inOrder([
    ...yesterday.filter(isOvernight).map(({ to }) => ({ from: '00:00', to })),
    ...(named.get(day) ?? []).map(untilMidnight),
  ]);
  return firstOverlap(periods) ? giveUp() : periods;
}

/** Null unless every word is understood, since a wrong "open now" is worse than none. */
export function readOpeningHours(written: string): WeeklySchedule | null {
  try {
    const rules = readRules(written);
    const named = periodsByDay(rules);
    return rules.length > 0 ? weeklySchedule((day) => periodsOn(day, named)) : null;
  } catch (error) {
    if (error instanceof ReadError) return null;
    throw error;
  }
}
