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
/** Days stand before the hours or after them. */
const RULE = /^([a-z,-]*?):? ?(closed|off|\d.*(?:\d|[ap]\.?m\.?))(?:[ ,]([a-z,-]+))?$/;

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

function readPeriod(text: string): Period {
  const [start = '', end = '', ...rest] = text.split('-');
  const [from, to] = [readTime(start), readTime(end).replace('00:00', '24:00')];
  // `9:00-5:00` and `4:00-8:00pm` lean on a reader's sense of when shops open.
  const isVague = /m/.test(start) !== /m/.test(end) || (to < from && /^\d[:.]\d\d$/.test(end));
  return rest.length > 0 || from === to || isVague ? giveUp() : { from, to };
}

function readRules(written: string): Map<Weekday, Period[]> {
  const text = tidyHours(written).replace(ALL_HOURS, '00:00-24:00').replace(EVERY_DAY, 'mon-sun');
  const named = new Map<Weekday, Period[]>();
  for (const rule of text.split(/;|(?<=\d|\d ?[ap]m|closed),(?=[a-z,-]+:? )/).filter(Boolean)) {
    const [, before, hours = '', after] = RULE.exec(rule) ?? giveUp();
    if ((before && after) || (!before && !after && named.size > 0)) giveUp();
    const periods = /\d/.test(hours) ? hours.split(',').map(readPeriod) : [];
    const days = (before || after || 'mon-sun').split(',').flatMap(readDays);
    // A later rule is an exception to an earlier one.
    for (const day of days) named.set(day, periods);
  }
  return named;
}

/** Hours that run past midnight go on into the next day. */
function periodsOn(day: Weekday, named: Map<Weekday, Period[]>): Period[] {
  const isOvernight = ({ from, to }: Period) => to < from;
  const yesterday = named.get(WEEKDAYS.at(WEEKDAYS.indexOf(day) - 1) as Weekday) ?? [];
  const periods = [
    ...yesterday.filter(isOvernight).map(({ to }) => ({ from: '00:00', to })),
    ...(named.get(day) ?? []).map((one) => (isOvernight(one) ? { ...one, to: '24:00' } : one)),
  ].sort((a, b) => a.from.localeCompare(b.from));
  return firstOverlap(periods) ? giveUp() : periods;
}

/** Null unless every word is understood, since a wrong "open now" is worse than none. */
export function readOpeningHours(written: string): WeeklySchedule | null {
  try {
    const named = readRules(written);
    return named.size > 0 ? weeklySchedule((day) => periodsOn(day, named)) : null;
  } catch (error) {
    if (error instanceof ReadError) return null;
    throw error;
  }
}
