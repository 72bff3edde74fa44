import { addDays } from '../basics/calendar.ts';
import type { Localised } from '../basics/language.ts';
import { dubaiDate, type Instant } from '../basics/time.ts';
import { normaliseCode, normaliseLine, textLength } from '../basics/typed-input.ts';

export const EXPIRY_NOTICE_DAYS = 30;

/** A licence, registration or eye test holds to the end of its last day in Dubai. */
export const hasExpired = (lastDay: string, now: Instant) => lastDay < dubaiDate(now);

/** Stays true after the expiry. */
export const needsRenewing = (lastDay: string, now: Instant) =>
  lastDay <= addDays(dubaiDate(now), EXPIRY_NOTICE_DAYS);

export const DELIVERY_METHODS = ['digital', 'kiosk', 'courier'] as const;
export type DeliveryMethod = (typeof DELIVERY_METHODS)[number];

export const DELIVERY_NAMES: Record<DeliveryMethod, Localised> = {
  digital: { en: 'Digital only', ar: 'نسخة رقمية فقط' },
  kiosk: { en: 'Collection at a kiosk', ar: 'الاستلام من كشك ذكي' },
  courier: { en: 'Courier', ar: 'التوصيل إلى عنوانك' },
};

/** As it stands in the names of its delivery fees. */
export type RenewedCard = 'Licence' | 'Registration';

export const deliveryFeeFils = (
  card: RenewedCard,
  method: DeliveryMethod,
  fees: Record<`${DeliveryMethod}${RenewedCard}FeeFils`, number>,
) => fees[`${method}${card}FeeFils`];

export const RENEWAL_STATUSES = ['inProgress', 'renewed', 'refused'] as const;
export type RenewalStatus = (typeof RENEWAL_STATUSES)[number];

export const ADDRESS_LENGTH = { min: 10, max: 200 };

export function isAddress(typed: string): boolean {
  const length = textLength(normaliseLine(typed));
  return length >= ADDRESS_LENGTH.min && length <= ADDRESS_LENGTH.max;
}

/** A UAE mobile number, however it is written, as `+971501234567`. */
export function readMobileNumber(typed: string): string | undefined {
  const digits = normaliseCode(typed).replace(/[().]/g, '');
  const [, national] = /^(?:(?:\+|00)?971)?0?(5\d{8})$/.exec(digits) ?? [];
  return national && `+971${national}`;
}
