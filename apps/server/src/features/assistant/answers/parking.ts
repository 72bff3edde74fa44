import {
  defineTexts,
  MINUTE_MS,
  minutesLeftToBuy,
  msBetween,
  parkingFeeFils,
  plateText,
  stretchesOf,
} from '@city/domain';
import { selectActiveSessions } from '../../parking/index.ts';
import { selectZoneTariff } from '../../zones/index.ts';
import { orElse, saying, type Answers, type Asking } from './answer.ts';

const texts = defineTexts({
  en: {
    check: 'Check the zone, the plate and the time, then pay.',
    noZone: (code: string) => `There is no zone ${code}. Check the code on the sign.`,
    price: (duration: string, zone: string, fee: string) =>
      `${duration} in ${zone}, from now, costs ${fee}.`,
    maximum: (duration: string) => `The longest stay there is ${duration}.`,
    none: 'You have no parking running.',
    running: (plate: string, zone: string, left: string, until: string) =>
      `${plate} in zone ${zone} has ${left} left, until ${until}.`,
    canAdd: (duration: string) => `You can add up to ${duration}.`,
    atMaximum: 'It has reached the zone’s longest stay.',
  },
  ar: {
    check: 'تحقق من المنطقة واللوحة والمدة ثم ادفع.',
    noZone: (code) => `لا توجد منطقة بالرمز ${code}. تحقق من الرمز على اللافتة.`,
    price: (duration, zone, fee) => `${duration} في ${zone} ابتداءً من الآن: ${fee}`,
    maximum: (duration) => `الحد الأقصى للوقوف فيها ${duration}.`,
    none: 'ليست لديك جلسة وقوف سارية.',
    running: (plate, zone, left, until) =>
      `المتبقي للمركبة ${plate} في المنطقة ${zone}: ${left}، حتى ${until}.`,
    canAdd: (duration) => `أقصى ما يمكنك إضافته ${duration}.`,
    atMaximum: 'بلغت الجلسة الحد الأقصى للوقوف في المنطقة.',
  },
});

const describeSessions =
  (isExtending: boolean) =>
  async ({ db, clock, userId, locale, format: { code, duration, moment } }: Asking) => {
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
    return orElse(lines, t.none);
  };

export const parkingAnswers = {
  'parking.map': saying({
    en: 'The map shows each zone’s tariff, and how full it is expected to be.',
    ar: 'تعرض الخريطة تعرفة كل منطقة والإشغال المتوقع فيها.',
  }),
  'parking.session': describeSessions(false),
  'parking.extend': describeSessions(true),

  async 'parking.start'({ db, clock, locale, format, params: { zone: zoneId, minutes = 60 } }) {
    const [t, from] = [texts[locale], clock.now()];
    if (!zoneId) return [t.check];
    const place = await selectZoneTariff(db, { zoneId, from }).executeTakeFirst();
    if (!place) return [t.noZone(format.code(zoneId))];

    const maximum = t.maximum(format.duration(place.zone.maxMinutes));
    if (minutes > place.zone.maxMinutes) return [maximum];
    const fee = format.money(parkingFeeFils(stretchesOf(place.tariff, from, minutes)));
    return [t.price(format.duration(minutes), place.zone.name[locale], fee), maximum];
  },
} satisfies Partial<Answers>;
