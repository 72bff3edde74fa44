/** Hourly series for a city's zones. An index is an hour, and NaN is an hour with no reading. */
export interface History {
  /** The local hour of the week at each index: 0 is the first hour of Monday. */
  hourOfWeek: Uint8Array;
  zones: ZoneHistory[];
}

export interface ZoneHistory {
  id: string;
  /** Occupancy, from 0 to 100. */
  percent: Float32Array;
  /** `paidAhead[k][t]`: the occupancy of hour `t + k + 1` that was paid for when hour `t` ended. */
  paidAhead: Float32Array[];
}

/** Outside a series there is no reading. */
export const at = (series: Float32Array, index: number): number => series[index] ?? NaN;

export const orElse = (value: number, fallback: number) => (Number.isNaN(value) ? fallback : value);

export const clampPercent = (percent: number) => Math.min(100, Math.max(0, percent));

/** From a Date whose UTC fields show the local time. */
export const hourOfWeekAt = (wallClock: Date) =>
  ((wallClock.getUTCDay() + 6) % 7) * 24 + wallClock.getUTCHours();
