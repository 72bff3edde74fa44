import {
  addMinutes,
  addMs,
  HOUR_MS,
  msBetween,
  nextDubaiBoundary,
  type Instant,
} from '../basics/time.ts';

export const FORECAST_HOURS = 24;
const FORECAST_LIFE_MS = 2 * HOUR_MS;

export const OCCUPANCY_LEVELS = ['green', 'amber', 'red'] as const;
export type OccupancyLevel = (typeof OCCUPANCY_LEVELS)[number];

/** Both ends count as amber. */
export const AMBER_PERCENT = { from: 60, to: 85 };

export function occupancyLevel(percent: number): OccupancyLevel {
  if (percent < AMBER_PERCENT.from) return 'green';
  return percent > AMBER_PERCENT.to ? 'red' : 'amber';
}

export const isForecastFresh = (madeAt: Instant, now: Instant) =>
  msBetween(madeAt, now) <= FORECAST_LIFE_MS;

export const startOfHour = (instant: Instant) =>
  addMs(nextDubaiBoundary(instant, HOUR_MS), -HOUR_MS);

/** The clock hour that holds most of the next sixty minutes. */
export const comingHour = (now: Instant) => startOfHour(addMinutes(now, 30));
