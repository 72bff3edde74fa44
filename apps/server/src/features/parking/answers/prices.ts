import {
  defineTexts,
  isConcession,
  PARKING_STEP_MINUTES,
  plateText,
  priceStay,
} from '@city/domain';
import type { Asking } from '../../assistant/index.ts';
import { listPermits } from '../../permits/index.ts';
import { zoneAskedAbout } from './zone-asked-about.ts';

const texts = defineTexts({
  en: {
    check: 'Check the zone, the plate and the time, then pay.',
    hasPermit: (plate: string) => `Your permit covers ${plate}, so you need not pay for it.`,
    otherwise: 'For any other vehicle:',
    roundedUp: (step: string, duration: string) =>
      `Parking is sold in steps of ${step}, so I have filled in ${duration}.`,
    price: (duration: string, zone: string, fee: string) =>
      `${duration} in ${zone}, from now, costs ${fee}.`,
    cap: (fee: string) => `Each 24 hours cost at most ${fee}, events aside.`,
    maximum: (zone: string, duration: string) => `The longest stay in ${zone} is ${duration}.`,
  },
  ar: {
    check: 'تحقق من المنطقة واللوحة والمدة ثم ادفع.',
    hasPermit: (plate) => `تصريحك يعفي المركبة ${plate} من رسوم المواقف.`,
    otherwise: 'لأي مركبة أخرى:',
    roundedUp: (step, duration) => `يُحسب الوقوف بمضاعفات ${step}، لذا فالمدة المختارة ${duration}.`,
    price: (duration, zone, fee) => `${duration} في ${zone} ابتداءً من الآن: ${fee}`,
    cap: (fee) => `لا تتجاوز رسوم كل 24 ساعة ${fee}، عدا الفعاليات.`,
    maximum: (zone, duration) => `الحد الأقصى للوقوف في ${zone}: ${duration}.`,
  },
});

export const explainRounding = ({
  isRoundedUp,
  locale,
  params: { minutes },
  format: { duration },
}: Asking) =>
  isRoundedUp && minutes
    ? [texts[locale].roundedUp(duration(PARKING_STEP_MINUTES), duration(minutes))]
    : [];

export async function describePermitCover(
  { db, clock, userId, locale, format }: Asking,
  zoneId: string | undefined,
) {
  const lines = (await listPermits(db, userId, clock.now())).flatMap(
    ({ status, type, zone, plate }) =>
      plate && status === 'active' && (isConcession(type) || zone?.id === zoneId)
        ? texts[locale].hasPermit(format.code(plateText(plate)))
        : [],
  );
  return lines.length > 0 ? [...new Set(lines), texts[locale].otherwise] : [];
}

export async function describePrice(asking: Asking) {
  const { clock, locale, format, params, mentions } = asking;
  const t = texts[locale];
  if (!params.zone && !mentions('cost', 'howMuch', 'limit'))
    return [...explainRounding(asking), t.check];
  const place = await zoneAskedAbout(asking);
  if (typeof place === 'string') return [place];

  const { zone, name, tariff } = place;
  const minutes = params.minutes ?? Math.min(60, zone.maxMinutes);
  const maximum = t.maximum(format.code(zone.id), format.duration(zone.maxMinutes));
  if (minutes > zone.maxMinutes) return [maximum];
  const { amountFils, capFils } = priceStay(tariff, clock.now(), minutes);
  const prices = [
    t.price(format.duration(minutes), name, format.money(amountFils)),
    ...explainRounding(asking),
    ...(capFils ? [t.cap(format.money(capFils))] : []),
  ];
  return mentions('limit') ? [maximum, ...prices] : [...prices, maximum];
}
