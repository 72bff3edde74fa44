export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;

/** Dubai keeps UTC+4 all year, so no time zone database is needed. */
const DUBAI_OFFSET_MS = 4 * HOUR_MS;

/** A moment: a Date, or the ISO text in which the API carries one. */
export type Instant = Date | string;

const epochMs = (instant: Instant) => new Date(instant).getTime();
const dubaiWallClock = (instant: Instant) => new Date(epochMs(instant) + DUBAI_OFFSET_MS);

export const addMs = (instant: Instant, ms: number) => new Date(epochMs(instant) + ms);
export const addMinutes = (instant: Instant, minutes: number) =>
  addMs(instant, minutes * MINUTE_MS);
export const startOfMinute = (instant: Instant) => addMs(instant, -(epochMs(instant) % MINUTE_MS));
export const msBetween = (from: Instant, to: Instant) => epochMs(to) - epochMs(from);
export const hasPassed = (deadline: Instant, now: Instant) => msBetween(deadline, now) >= 0;

/** `YYYY-MM-DD` */
export const dubaiDate = (instant: Instant) => dubaiWallClock(instant).toISOString().slice(0, 10);
/** `HH:mm` */
export const dubaiTime = (instant: Instant) => dubaiWallClock(instant).toISOString().slice(11, 16);
export const dubaiHour = (instant: Instant) => dubaiWallClock(instant).getUTCHours();

/** The next whole multiple of a period on Dubai's clock: for a day, the coming midnight. */
export function nextDubaiBoundary(instant: Instant, periodMs: number): Date {
  return addMs(instant, periodMs - (dubaiWallClock(instant).getTime() % periodMs));
}
