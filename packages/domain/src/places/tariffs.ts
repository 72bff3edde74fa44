import type { PaidPeriod, Weekday, WeeklySchedule } from './weekly-schedules.ts';

export const MAX_RATE_FILS = 100_000;
/** For a step's total and for a cap, which can cover many hours. */
export const MAX_PRICE_FILS = 1_000_000;
export const MAX_PRICE_STEPS = 48;
/** No date is accepted before it, so terms that begin then have always applied. */
export const EARLIEST_DAY = '2000-01-01';

/** What a stay of so many paid minutes costs in all. */
export interface PriceStep {
  minutes: number;
  totalFils: number;
}

/** One version of a named tariff, or a zone's own rate and hours. */
export interface Terms {
  /** Null for a zone's own. */
  versionId: number | null;
  firstDay: string;
  /** Shortest first, and never empty. */
  prices: PriceStep[];
  /** Without one, every minute is paid, on holidays too. */
  schedule: WeeklySchedule | null;
  maxMinutes: number;
  /** The most that each 24 hours of a stay cost, events aside. */
  capFils: number | null;
}

export interface DayRange {
  firstDay: string;
  lastDay: string;
}

/** A holiday, a season or an event. */
export interface DatedHours extends DayRange {
  /** Null for every day of the week. */
  days: Weekday[] | null;
  /** They take the schedule's place. Null leaves it as it is. */
  periods: PaidPeriod[] | null;
  /** They lie on top of the day. */
  events: Required<PaidPeriod>[];
}

/** All that prices a zone. */
export interface Tariff {
  /** Earliest first, and never empty. */
  versions: Terms[];
  /** Of two that claim the same time, the earlier in this list applies. */
  exceptions: DatedHours[];
  /** A permit's, on which nothing is charged. */
  freeDays?: DayRange[];
}

/** Of versions in order, the one in force on a day. */
export const versionOn = <Version extends { firstDay: string }>(versions: Version[], day: string) =>
  versions.filter(({ firstDay }) => firstDay <= day).pop();

/** The first version also answers for the days before it. */
export const termsOn = ({ versions }: Tariff, day: string) =>
  (versionOn(versions, day) ?? versions[0]) as Terms;

interface PricedZone extends Pick<Terms, 'schedule' | 'maxMinutes'> {
  id: string;
  tariffId: string | null;
  rateFilsPerHour: number;
}

type Scope = Record<'zoneIds' | 'tariffIds', string[] | null>;

/** An exception that names neither zones nor tariffs is for them all. */
export function isInScope(
  { zoneIds, tariffIds }: Scope,
  { id, tariffId }: Pick<PricedZone, 'id' | 'tariffId'>,
): boolean {
  if (!zoneIds && !tariffIds) return true;
  return Boolean(zoneIds?.includes(id) || (tariffId && tariffIds?.includes(tariffId)));
}

/** Picks a zone's tariff from the city's. Undefined where the zone names one that is not among them. */
export function tariffOf(
  zone: PricedZone,
  city: { versions: (Terms & { tariffId: string })[]; exceptions: (DatedHours & Scope)[] },
): Tariff | undefined {
  const own = {
    versionId: null,
    firstDay: EARLIEST_DAY,
    prices: [{ minutes: 60, totalFils: zone.rateFilsPerHour }],
    schedule: zone.schedule,
    maxMinutes: zone.maxMinutes,
    capFils: null,
  };
  const versions = zone.tariffId
    ? city.versions.filter(({ tariffId }) => tariffId === zone.tariffId)
    : [own];
  const exceptions = city.exceptions.filter((exception) => isInScope(exception, zone));
  return versions.length > 0 ? { versions, exceptions } : undefined;
}
