import {
  addMinutes,
  DAY_MINUTES,
  dubaiDate,
  dubaiTime,
  startOfMinute,
  type Instant,
} from '../basics/time.ts';
import { termsOn, type DatedHours, type DayRange, type Tariff } from './tariffs.ts';
import { minuteOfDay, weekdayOf, type PaidPeriod } from './weekly-schedules.ts';

export const TIME_KINDS = ['steps', 'peak', 'event', 'free'] as const;
export type TimeKind = (typeof TIME_KINDS)[number];

/** Minutes that are charged in one way. `to` is the first that is not. */
export interface Span {
  from: number;
  to: number;
  kind: TimeKind;
  /** Undefined where the steps set the price. */
  rateFilsPerHour?: number;
}

const ALL_DAY = [{ from: '00:00', to: '24:00' }];
const FREE = { kind: 'free', rateFilsPerHour: 0 } as const;
const HORIZON_MINUTES = 60 * DAY_MINUTES;

const includesDay = ({ firstDay, lastDay }: DayRange, day: string) =>
  firstDay <= day && day <= lastDay;

export const appliesOn = (exception: DayRange & Pick<DatedHours, 'days'>, day: string) =>
  includesDay(exception, day) && (exception.days?.includes(weekdayOf(day)) ?? true);

const toSpan = ({ from, to, rateFilsPerHour }: PaidPeriod, kind: TimeKind): Span => ({
  from: minuteOfDay(from),
  to: minuteOfDay(to),
  kind,
  rateFilsPerHour,
});

/** A whole day, from midnight. With no periods to go by, all of it is paid. */
export function spansOfDay(periods: PaidPeriod[] = ALL_DAY, events: PaidPeriod[] = []): Span[] {
  const layers = [
    ...events.map((event) => toSpan(event, 'event')),
    ...periods.map((period) => toSpan(period, period.rateFilsPerHour ? 'peak' : 'steps')),
  ];
  const edges = new Set([0, DAY_MINUTES, ...layers.flatMap(({ from, to }) => [from, to])]);
  const cuts = [...edges].sort((a, b) => a - b);
  return cuts.slice(1).map((to, index) => {
    const { kind, rateFilsPerHour } = layers.find((one) => one.from < to && to <= one.to) ?? FREE;
    return { from: cuts[index] as number, to, kind, rateFilsPerHour };
  });
}

function spansOn(tariff: Tariff, day: string): Span[] {
  if (tariff.freeDays?.some((range) => includesDay(range, day))) return spansOfDay([]);
  const { schedule } = termsOn(tariff, day);
  const exceptions = tariff.exceptions.filter((exception) => appliesOn(exception, day));
  const replacement = exceptions.find(({ periods }) => periods)?.periods;
  return spansOfDay(
    schedule ? (replacement ?? schedule[weekdayOf(day)]) : undefined,
    exceptions.flatMap(({ events }) => events),
  );
}

/** Some time, in minutes from the whole one in which it starts. Each day follows its own version. */
export function* spansFrom(tariff: Tariff, start: Instant, minutes: number): Generator<Span> {
  for (let midnight = -minuteOfDay(dubaiTime(start)); midnight < minutes; midnight += DAY_MINUTES) {
    for (const span of spansOn(tariff, dubaiDate(addMinutes(start, midnight)))) {
      const [from, to] = [Math.max(0, midnight + span.from), Math.min(minutes, midnight + span.to)];
      if (from < to) yield { ...span, from, to };
    }
  }
}

/** The moment at which a span of `spansFrom` begins. */
export const minuteAfter = (start: Instant, minutes: number) =>
  addMinutes(startOfMinute(start), minutes).toISOString();

/** The free parts of some time. One that passes midnight is one part. */
export function freeTimeOf(tariff: Tariff, start: Instant, minutes: number): Span[] {
  const parts: Span[] = [];
  for (const span of spansFrom(tariff, start, minutes)) {
    if (span.kind !== 'free') continue;
    const last = parts.at(-1);
    if (last?.to === span.from) last.to = span.to;
    else parts.push(span);
  }
  return parts;
}

export const isFreeAt = (tariff: Tariff, start: Instant, minutes = 1) =>
  [...spansFrom(tariff, start, minutes)].every(({ kind }) => kind === 'free');

/** Null when none comes within sixty days. */
export function firstMinute(tariff: Tariff, start: Instant, isWanted: (span: Span) => boolean) {
  for (const span of spansFrom(tariff, start, HORIZON_MINUTES)) {
    if (isWanted(span)) return minuteAfter(start, span.from);
  }
  return null;
}

export const nextPaidMinute = (tariff: Tariff, from: Instant) =>
  firstMinute(tariff, from, ({ kind }) => kind !== 'free');
