import { addDays, startOfDubaiDay } from '../../basics/calendar.ts';
import type { Localised } from '../../basics/language.ts';
import {
  addMinutes,
  dubaiDate,
  hasPassed,
  MINUTE_MS,
  msBetween,
  type Instant,
} from '../../basics/time.ts';
import { minuteOfDay } from '../../places/weekly-schedules.ts';
import { openingPeriods, type OpeningHours } from '../locations/rules.ts';

export const SLOT_MINUTES = 30;
export const BOOKING_DAYS_AHEAD = 30;
export const CANCEL_NOTICE_HOURS = 24;
/** How long after its slot begins a pass is still taken. */
export const LATE_ARRIVAL_MINUTES = 60;

export const BOOKING_STATUSES = ['booked', 'cancelled', 'done', 'noShow'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const BOOKING_STATUS_NAMES: Record<BookingStatus, Localised> = {
  booked: { en: 'Booked', ar: 'محجوز' },
  cancelled: { en: 'Cancelled', ar: 'ملغى' },
  done: { en: 'Checked in', ar: 'تم الحضور' },
  noShow: { en: 'Missed', ar: 'فات الموعد' },
};

export const bookableDays = (now: Instant) =>
  Array.from({ length: BOOKING_DAYS_AHEAD + 1 }, (_, ahead) => addDays(dubaiDate(now), ahead));

/** Slots keep to the hour and half hour, so that those sold under other hours cannot overlap them. */
const SLOTS_OF_A_DAY = Array.from({ length: (24 * 60) / SLOT_MINUTES }, (_, n) => {
  const offsetMs = n * SLOT_MINUTES * MINUTE_MS;
  return { offsetMs, time: new Date(offsetMs).toISOString().slice(11, 16) };
});

export function slotsOn(hours: OpeningHours, day: string) {
  const midnightMs = startOfDubaiDay(day).getTime();
  return openingPeriods(hours, day)
    .flatMap(({ from, to }) =>
      SLOTS_OF_A_DAY.slice(
        Math.ceil(minuteOfDay(from) / SLOT_MINUTES),
        Math.floor(minuteOfDay(to) / SLOT_MINUTES),
      ),
    )
    .map(({ offsetMs, time }) => ({ time, startsAtMs: midnightMs + offsetMs }));
}

export function isSlotOf(hours: OpeningHours, slot: Instant): boolean {
  const wantedMs = new Date(slot).getTime();
  return slotsOn(hours, dubaiDate(slot)).some(({ startsAtMs }) => startsAtMs === wantedMs);
}

export const cancelDeadline = (slot: Instant) => addMinutes(slot, -CANCEL_NOTICE_HOURS * 60);
export const canCancelTest = (slot: Instant, now: Instant) =>
  msBetween(now, cancelDeadline(slot)) >= 0;

/** Nobody is held to a place that they did not choose. */
export const canCancelBooking = (
  {
    status,
    slot,
    hasCentreMoved,
  }: { status: BookingStatus; slot: Instant; hasCentreMoved: boolean },
  now: Instant,
) => status === 'booked' && (hasCentreMoved || canCancelTest(slot, now));

/** On the slot's day, or just before it for a slot soon after midnight. */
export const hasCheckInOpened = (slot: Instant, now: Instant) =>
  dubaiDate(now) === dubaiDate(slot) || hasPassed(addMinutes(slot, -60), now);

export function bookingAsOf<Booking extends { status: BookingStatus; slot: Instant }>(
  booking: Booking,
  now: Instant,
): Booking {
  const isMissed =
    booking.status === 'booked' && hasPassed(addMinutes(booking.slot, LATE_ARRIVAL_MINUTES), now);
  return isMissed ? { ...booking, status: 'noShow' } : booking;
}

/** Digits only, which a scanner types alike under an English and an Arabic keyboard layout. */
export const PASS_CODE_DIGITS = 20;
export const formatPassCode = (code: string) => code.replace(/\d{4}(?=\d)/g, '$& ');

export const BOOKING_STATUS_TONES = {
  booked: 'primary',
  cancelled: 'muted',
  done: 'good',
  noShow: 'bad',
} as const;
