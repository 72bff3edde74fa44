import { addMinutes, hasPassed, type Instant } from '../../basics/time.ts';

export const PARKING_STEP_MINUTES = 30;
/** Thirty days, the longest stay that any car park in the city allows. */
export const LONGEST_STAY_MINUTES = 30 * 24 * 60;

export const SESSION_STATUSES = ['active', 'ended', 'expired'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export const CORRECTION_MINUTES = 5;

export const correctionDeadline = ({ startsAt }: { startsAt: Instant }) =>
  addMinutes(startsAt, CORRECTION_MINUTES);

/** A session's vehicle or zone can be put right once, in its first minutes. */
export function isCorrectable(
  session: { status: SessionStatus; startsAt: Instant; correctedAt: Instant | null },
  now: Instant,
): boolean {
  const isInTime = !hasPassed(correctionDeadline(session), now);
  return isInTime && session.status === 'active' && !session.correctedAt;
}

/** The most that can still be bought, in whole steps. */
export function minutesLeftToBuy(maxMinutes: number, paidMinutes: number): number {
  const steps = Math.floor((maxMinutes - paidMinutes) / PARKING_STEP_MINUTES);
  return Math.max(0, steps) * PARKING_STEP_MINUTES;
}

export const durationsUpTo = (maxMinutes: number) =>
  Array.from(
    { length: Math.floor(maxMinutes / PARKING_STEP_MINUTES) },
    (_, index) => (index + 1) * PARKING_STEP_MINUTES,
  );

/** The shortest duration on sale that is as long as wanted, or else the longest. */
export function fitDuration(wantedMinutes: number, maxMinutes: number): number {
  const steps = Math.max(1, Math.ceil(wantedMinutes / PARKING_STEP_MINUTES));
  return Math.min(steps * PARKING_STEP_MINUTES, minutesLeftToBuy(maxMinutes, 0));
}

/** Reads right from the moment that time runs out, before any job has recorded it. */
export function sessionStatus(
  session: { status: SessionStatus; endsAt: Instant },
  now: Instant,
): SessionStatus {
  return session.status === 'active' && hasPassed(session.endsAt, now) ? 'expired' : session.status;
}

/** What a parking payment that failed means at the kerb, in the app and in its notification. */
export const PARKING_FAILURE_TITLES = {
  parking: { en: 'You are not covered', ar: 'وقوفك غير مدفوع' },
  parkingExtension: { en: 'Your parking was not extended', ar: 'لم يتم تمديد وقوفك' },
  parkingCorrection: { en: 'Your parking was not moved', ar: 'لم يتم نقل وقوفك' },
};
