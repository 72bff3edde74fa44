import {
  defineTexts,
  isConcession,
  MINUTE_MS,
  minutesLeftToBuy,
  msBetween,
  PARKING_STEP_MINUTES,
  plateText,
  priceStay,
} from '@city/domain';
import type { Answers, Asking } from '../assistant/index.ts';
import { listPermits } from '../permits/index.ts';
import { selectZoneTariff } from '../zones/index.ts';
import { selectActiveSessions } from './read-sessions.ts';

const texts = defineTexts({
  en: {
    check: 'Check the zone, the plate and the time, then pay.',
    hasPermit: (plate: string) => `Your permit covers ${plate}, so you need not pay for it.`,
    otherwise: 'For any other vehicle:',
    roundedUp: (step: string, duration: string) =>
      `Parking is sold in steps of ${step}, so I have filled in ${duration}.`,
    noZone: (code: string) => `There is no zone ${code}. Check the code on the sign.`,
    price: (duration: string, zone: string, fee: string) =>
      `${duration} in ${zone}, from now, costs ${fee}.`,
    cap: (fee: string) => `Each 24 hours cost at most ${fee}, events aside.`,
    maximum: (duration: string) => `The longest stay there is ${duration}.`,
    none: 'You have no parking running.',
    running: (plate: string, zone: string, left: string, until: string) =>
      `${plate} in zone ${zone} has ${left} left, until ${until}.`,
    canAdd: (duration: string) => `You can add up to ${duration}.`,
    atMaximum: 'It has reached the zone’s longest stay.',
  },
  ar: {
    check: 'تحقق من المنطقة واللوحة والمدة ثم ادفع.',
    hasPermit: (plate) => `تصريحك يعفي المركبة ${plate} من رسوم المواقف.`,
    otherwise: 'لأي مركبة أخرى:',
    roundedUp: (step, duration) => `يُحسب الوقوف بمضاعفات ${step}، لذا فالمدة المختارة ${duration}.`,
    noZone: (code) => `لا توجد منطقة بالرمز ${code}. تحقق من الرمز على اللافتة.`,
    price: (duration, zone, fee) => `${duration} في ${zone} ابتداءً من الآن: ${fee}`,
    cap: (fee) => `لا تتجاوز رسوم كل 24 ساعة ${fee}، عدا الفعاليات.`,
    maximum: (duration) => `الحد الأقصى للوقوف فيها ${duration}.`,
    none: 'ليست لديك جلسة وقوف سارية.',
    running: (plate, zone, left, until) =>
      `المتبقي للمركبة ${plate} في المنطقة ${zone}: ${left}، حتى ${until}.`,
    canAdd: (duration) => `أقصى ما يمكنك إضافته ${duration}.`,
    atMaximum: 'بلغت الجلسة الحد الأقصى للوقوف في المنطقة.',
  },
});

const explainRounding = ({
  isRoundedUp,
  locale,
  params: { minutes },
  format: { duration },
}: Asking) =>
  isRoundedUp && minutes
    ? [texts[locale].roundedUp(duration(PARKING_STEP_MINUTES), duration(minutes))]
    : [];

async function describeSessions(asking: Asking, { isExtending = false } = {}) {
  const { db, clock, userId, locale } = asking;
  const { code, duration, moment } = asking.format;
  const [t, now] = [texts[locale], clock.now()];
  const sessions = await selectActiveSessions(db, { userId, now }).execute();
  const lines = sessions.map(({ plate, zone, endsAt, durationMinutes }) => {
    const left = duration(Math.floor(msBetween(now, endsAt) / MINUTE_MS));
    const running = t.running(code(plateText(plate)), code(zone.id), left, moment(endsAt, now));
    const room = minutesLeftToBuy(zone.maxMinutes, durationMinutes);
    return isExtending
      ? `${running} ${room > 0 ? t.canAdd(duration(room)) : t.atMaximum}`
      : running;
  });
  if (isExtending && lines.length > 0) lines.push(...explainRounding(asking));
  return lines.length > 0 ? lines : [t.none];
}

async function describePermitCover({ db, clock, userId, locale, format, params }: Asking) {
  const lines = (await listPermits(db, userId, clock.now())).flatMap(
    ({ status, type, zone, plate }) =>
      plate && status === 'active' && (isConcession(type) || zone?.id === params.zone)
        ? texts[locale].hasPermit(format.code(plateText(plate)))
        : [],
  );
  return lines.length > 0 ? [...new Set(lines), texts[locale].otherwise] : [];
}

async function describePrice(asking: Asking) {
  const { db, clock, locale, format } = asking;
  const { zone: zoneId, minutes = 60 } = asking.params;
  const [t, from] = [texts[locale], clock.now()];
  if (!zoneId) return [...explainRounding(asking), t.check];
  const place = await selectZoneTariff(db, { zoneId, from }).executeTakeFirst();
  if (!place) return [t.noZone(format.code(zoneId))];

  const maximum = t.maximum(format.duration(place.zone.maxMinutes));
  if (minutes > place.zone.maxMinutes) return [maximum];
  const { amountFils, capFils } = priceStay(place.tariff, from, minutes);
  const fee = format.money(amountFils);
  const price = t.price(format.duration(minutes), place.zone.name[locale], fee);
  const cap = capFils ? [t.cap(format.money(capFils))] : [];
  return [...explainRounding(asking), price, ...cap, maximum];
}

export const parkingAnswers = {
  'parking.map': {
    en: 'The map shows each zone’s tariff, and how full it is expected to be.',
    ar: 'تعرض الخريطة تعرفة كل منطقة والإشغال المتوقع فيها.',
  },
  'parking.session': describeSessions,
  'parking.extend': (asking) => describeSessions(asking, { isExtending: true }),
  'parking.start': async (asking) => [
    ...(await describePermitCover(asking)),
    ...(await describePrice(asking)),
  ],
} satisfies Partial<Answers>;
