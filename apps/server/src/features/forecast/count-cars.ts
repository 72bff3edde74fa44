import { HOUR_MS } from '@city/domain';
import { at } from './model/history.ts';

/** How many hours ahead the cars that are already paid for are counted. */
export const PAID_AHEAD_HOURS = 3;

export interface Stay {
  startsMs: number;
  /** The end of all that was ever paid for. */
  endsMs: number;
  endedEarlyMs: number | null;
  /** Oldest first. */
  extensions: { atMs: number; formerEndMs: number }[];
}

/** The end as it was known at a moment. Later extensions and early ends must not leak into the past. */
function endAsOf({ endsMs, endedEarlyMs, extensions }: Stay, momentMs: number): number {
  if (endedEarlyMs !== null && endedEarlyMs <= momentMs) return endedEarlyMs;
  return extensions.find(({ atMs }) => atMs > momentMs)?.formerEndMs ?? endsMs;
}

/**
 * A day as rows of 24 hours. Row 0 has the mean number of cars in each hour. Row `k` has the cars
 * that were paid into the hour `k` later, as things stood when that hour ended.
 */
export function countCars(stays: Stay[], dayStartMs: number): Float32Array {
  const cars = new Float32Array(24 * (1 + PAID_AHEAD_HOURS));
  for (const stay of stays) {
    for (
      let hour = Math.max(0, Math.floor((stay.startsMs - dayStartMs) / HOUR_MS));
      hour < 24;
      hour++
    ) {
      const hourStartMs = dayStartMs + hour * HOUR_MS;
      const endMs = endAsOf(stay, hourStartMs + HOUR_MS);
      if (endMs <= hourStartMs) break;
      for (let lead = 0; lead <= PAID_AHEAD_HOURS; lead++) {
        const fromMs = hourStartMs + lead * HOUR_MS;
        const overlapMs = Math.min(endMs, fromMs + HOUR_MS) - Math.max(stay.startsMs, fromMs);
        cars[24 * lead + hour] = at(cars, 24 * lead + hour) + Math.max(0, overlapMs) / HOUR_MS;
      }
    }
  }
  return cars;
}
