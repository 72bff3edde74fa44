import { divideRoundingHalfUp } from './money.ts';
import { hasPassed, type Instant } from './time.ts';

export const PARKING_STEP_MINUTES = 30;
/** Thirty days, the longest stay that any car park in the city allows. */
export const LONGEST_STAY_MINUTES = 30 * 24 * 60;

export const SESSION_STATUSES = ['active', 'ended', 'expired'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export function parkingFeeFils(rateFilsPerHour: number, durationMinutes: number): number {
  return divideRoundingHalfUp(rateFilsPerHour * durationMinutes, 60);
}

/** The most that can still be bought, in whole steps. */
export function minutesLeftToBuy(maxMinutes: number, paidMinutes: number): number {
  const steps = Math.floor((maxMinutes - paidMinutes) / PARKING_STEP_MINUTES);
  return Math.max(0, steps) * PARKING_STEP_MINUTES;
}

/** Reads right from the moment that time runs out, before any job has recorded it. */
export function sessionStatus(
  session: { status: SessionStatus; endsAt: Instant },
  now: Instant,
): SessionStatus {
  return session.status === 'active' && hasPassed(session.endsAt, now) ? 'expired' : session.status;
}
