import { formats } from './formats.ts';
import type { Localised } from './language.ts';
import { plateText, type Plate } from './plates.ts';
import { addMinutes, type Instant } from './time.ts';
import { normaliseDigits } from './typed-input.ts';

export type NotificationText = Localised<{ title: string; body: string }>;

export const EMAIL_CODE_DIGITS = 6;
export const EMAIL_CODE_MINUTES = 10;

/** Pasting from an Arabic message brings invisible direction marks along. */
export const normaliseEmail = (typed: string) =>
  normaliseDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();

/** One plain address: no name, list or comment, so that it can stand in a header as it is. */
export function isEmail(typed: string): boolean {
  const address = normaliseEmail(typed);
  return address.length <= 254 && /^[\w.%+'-]+@[a-z\d-]+(\.[a-z\d-]+)+$/.test(address);
}

export const REMINDER_MINUTES = 10;

export const reminderTime = (endsAt: Instant) => addMinutes(endsAt, -REMINDER_MINUTES);

/** The server's reminder and a phone's own say the same. It names the time, as it may be read late. */
export function parkingReminder(session: {
  id: string;
  zoneId: string;
  plate: Plate;
  endsAt: Instant;
}) {
  const { id, zoneId, endsAt } = session;
  const { en, ar } = formats;
  const plate = plateText(session.plate);
  const text: NotificationText = {
    en: {
      title: `Parking ends at ${en.time(endsAt)}`,
      body: `${plate} in zone ${zoneId}. Extend it to stay covered.`,
    },
    ar: {
      title: `ينتهي الوقوف الساعة ${ar.time(endsAt)}`,
      body: `المركبة ${ar.code(plate)} في المنطقة ${ar.code(zoneId)}. مدّد الجلسة ليبقى وقوفك مدفوعًا.`,
    },
  };
  return { text, link: `/parking/sessions/${id}/extend` };
}
