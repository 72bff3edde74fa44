import { addMinutes, addMs, MINUTE_MS, msBetween, type Instant } from '../../basics/time.ts';
import { PARKING_STEP_MINUTES } from './rules.ts';

/** "Until I leave": the limit's price is held on the card, and the half hours begun are charged. */
export interface Meter {
  heldFils: number;
  /** The whole charge for one half hour, for two, and so on up to the limit. */
  feesFils: number[];
}

const STEP_MS = PARKING_STEP_MINUTES * MINUTE_MS;

/** How far back a Stop that was sent late can count. */
export const LATE_STOP_MINUTES = 15;

/** What stopping at a moment is charged, for how many minutes, and until when that stays so. */
export function readMeter({ feesFils }: Meter, startsAt: Instant, at: Instant) {
  const begun = Math.ceil(msBetween(startsAt, at) / STEP_MS);
  const steps = Math.min(Math.max(1, begun), feesFils.length);
  const minutes = steps * PARKING_STEP_MINUTES;
  return { feeFils: feesFils[steps - 1] ?? 0, minutes, until: addMinutes(startsAt, minutes) };
}

/** When a Stop counts from. `notBefore` is the last moment at which the session was relied on. */
export function stopTime(tappedAt: Instant, arrivedAt: Date, notBefore: Instant): Date {
  const backMs = Math.min(
    msBetween(tappedAt, arrivedAt),
    LATE_STOP_MINUTES * MINUTE_MS,
    msBetween(notBefore, arrivedAt),
  );
  return addMs(arrivedAt, -Math.max(0, backMs));
}
