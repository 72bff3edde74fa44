import { divideRoundingHalfUp } from '../basics/money.ts';
import { addMinutes, dubaiDate, dubaiTime, MINUTE_MS, type Instant } from '../basics/time.ts';
import {
  minuteOfDay,
  weekdayOf,
  weeklySchedule,
  type PaidPeriod,
  type WeeklySchedule,
} from './weekly-schedules.ts';

export const MAX_RATE_FILS = 100_000;

/** Takes the schedule's place from its first day to its last. */
export interface DatedHours {
  firstDay: string;
  lastDay: string;
  periods: PaidPeriod[];
}

export interface Tariff {
  rateFilsPerHour: number;
  /** Without one, every minute is paid at the flat rate and no exception applies. */
  schedule: WeeklySchedule | null;
  /** Of two that share a day, the earlier in this list applies. */
  exceptions: DatedHours[];
}

/** Part of a stay at one rate, which is zero where parking is free. */
export interface Stretch {
  startsAt: string;
  minutes: number;
  rateFilsPerHour: number;
}

const END_OF_DAY = '24:00';
const ALL_DAY = [{ from: '00:00', to: END_OF_DAY }];
const HORIZON_MINUTES = 60 * 24 * 60;

function periodsOn({ schedule, exceptions }: Tariff, day: string): PaidPeriod[] {
  if (!schedule) return ALL_DAY;
  const exception = exceptions.find(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
  return exception?.periods ?? schedule[weekdayOf(day)];
}

/** The rate at a moment, and for how many minutes of that day it holds. */
function rateAt(tariff: Tariff, moment: Date) {
  const time = dubaiTime(moment);
  const next = periodsOn(tariff, dubaiDate(moment)).find(({ to }) => time < to);
  const isPaid = next !== undefined && next.from <= time;
  return {
    rateFilsPerHour: isPaid ? (next.rateFilsPerHour ?? tariff.rateFilsPerHour) : 0,
    holdsMinutes: minuteOfDay(isPaid ? next.to : (next?.from ?? END_OF_DAY)) - minuteOfDay(time),
  };
}

function* piecesOf(tariff: Tariff, start: Instant, durationMinutes: number): Generator<Stretch> {
  const wholeMinute = new Date(Math.floor(new Date(start).getTime() / MINUTE_MS) * MINUTE_MS);
  for (let done = 0; done < durationMinutes;) {
    const moment = addMinutes(wholeMinute, done);
    const { rateFilsPerHour, holdsMinutes } = rateAt(tariff, moment);
    const minutes = Math.min(holdsMinutes, durationMinutes - done);
    yield { startsAt: moment.toISOString(), minutes, rateFilsPerHour };
    done += minutes;
  }
}

/** Splits a stay wherever its rate changes, counting from the whole minute in which it starts. */
export function stretchesOf(tariff: Tariff, start: Instant, durationMinutes: number): Stretch[] {
  const stretches: Stretch[] = [];
  for (const piece of piecesOf(tariff, start, durationMinutes)) {
    const last = stretches.at(-1);
    if (last?.rateFilsPerHour === piece.rateFilsPerHour) last.minutes += piece.minutes;
    else stretches.push(piece);
  }
  return stretches;
}

/** The hourly rate × minutes ÷ 60 of each stretch, rounded once for the whole stay. */
export function parkingFeeFils(stretches: Omit<Stretch, 'startsAt'>[]): number {
  const sixtieths = stretches.reduce((sum, part) => sum + part.rateFilsPerHour * part.minutes, 0);
  return divideRoundingHalfUp(sixtieths, 60);
}

function firstMinute(
  tariff: Tariff,
  from: Instant,
  isWanted: (rateFilsPerHour: number) => boolean,
) {
  for (const { startsAt, rateFilsPerHour } of piecesOf(tariff, from, HORIZON_MINUTES)) {
    if (isWanted(rateFilsPerHour)) return startsAt;
  }
  return null;
}

/** The first paid minute from a moment on, or null when none comes within sixty days. */
export const nextPaidMinute = (tariff: Tariff, from: Instant) =>
  firstMinute(tariff, from, (rate) => rate > 0);

/** The rate at a moment, and when it next changes: null if not within sixty days. */
export function currentRate(tariff: Tariff, now: Instant) {
  const { rateFilsPerHour } = rateAt(tariff, new Date(now));
  return { rateFilsPerHour, until: firstMinute(tariff, now, (rate) => rate !== rateFilsPerHour) };
}

export const isFreeAt = (tariff: Tariff, moment: Instant) =>
  rateAt(tariff, new Date(moment)).rateFilsPerHour === 0;

/** The tariff as it is for someone who pays nothing on certain days. */
export function withFreeDays(tariff: Tariff, days: Omit<DatedHours, 'periods'>[]): Tariff {
  if (days.length === 0) return tariff;
  return {
    ...tariff,
    schedule: tariff.schedule ?? weeklySchedule(() => ALL_DAY),
    exceptions: [...days.map((range) => ({ ...range, periods: [] })), ...tariff.exceptions],
  };
}
