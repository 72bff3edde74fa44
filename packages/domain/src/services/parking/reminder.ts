import { formats } from '../../basics/formats.ts';
import { defineTexts, localise, type Locale } from '../../basics/language.ts';
import { plateText, type Plate } from '../../basics/plates.ts';
import { addMinutes, type Instant } from '../../basics/time.ts';
import { linkTo } from '../../hubs/links.ts';
import type { NotificationText } from '../../hubs/notifications.ts';
import { isFreeAt, nextPaidMinute } from '../../places/paid-time.ts';
import type { Tariff } from '../../places/tariffs.ts';
import { readMeter, type Meter } from './meter.ts';
import { minutesLeftToBuy, PARKING_STEP_MINUTES } from './rules.ts';

export const REMINDER_MINUTES = 10;

export const reminderTime = (endsAt: Instant) => addMinutes(endsAt, -REMINDER_MINUTES);

interface Session {
  id: string;
  zone: { id: string; maxMinutes: number };
  isZoneRetired?: boolean;
  plate: Plate;
  durationMinutes: number;
  endsAt: Instant;
  meter?: Meter | null;
}

/** What a driver who stays past a session's end must do. */
export type Sequel =
  | { step: 'extend' | 'move' | 'startAgain' | 'zoneRetired' }
  | { step: 'nothing'; freeUntil: string | null };

/** Where the tariff is not known, the time after the end counts as paid. */
export function sequelOf(
  { zone, isZoneRetired, durationMinutes, endsAt, meter }: Session,
  tariff: Tariff | undefined,
): Sequel {
  if (isZoneRetired) return { step: 'zoneRetired' };
  if (tariff && isFreeAt(tariff, endsAt, PARKING_STEP_MINUTES))
    return { step: 'nothing', freeUntil: nextPaidMinute(tariff, endsAt) };
  if (minutesLeftToBuy(zone.maxMinutes, durationMinutes) === 0) return { step: 'move' };
  return { step: meter ? 'startAgain' : 'extend' };
}

const texts = defineTexts({
  en: {
    endsAt: (time: string) => `Parking ends at ${time}`,
    parked: (plate: string, zone: string) => `${plate} in zone ${zone}.`,
    extend: 'Extend it to stay covered.',
    startAgain: 'To stay longer, stop it and start again.',
    zoneRetired: 'Parking is no longer sold in this zone, so no more time can be added.',
    payBy: (time: string) => `Pay for parking by ${time}`,
    outageEnds: 'The free time that we gave you while the bank was down ends then.',
    stillRunning: 'Your parking is still running',
    soFar: (duration: string, amount: string) =>
      `${duration} so far, for ${amount}. Stop it when you leave.`,
    move: (time: string) => `Move your car by ${time}: that is the zone’s longest stay.`,
    free: (until: string | null) => `After that, parking is free${until ? ` until ${until}` : ''}.`,
  },
  ar: {
    endsAt: (time) => `ينتهي الوقوف الساعة ${time}`,
    parked: (plate, zone) => `المركبة ${plate} في المنطقة ${zone}.`,
    extend: 'مدّد الجلسة ليبقى وقوفك مدفوعًا.',
    startAgain: 'للبقاء مدة أطول، أوقف الجلسة وابدأ جلسة جديدة.',
    zoneRetired: 'لم يعد الوقوف متاحًا للشراء في هذه المنطقة، فلا يمكن إضافة وقت.',
    payBy: (time) => `ادفع رسوم الوقوف قبل ${time}`,
    outageEnds: 'تنتهي حينها المهلة المجانية التي منحناك إياها لتعطّل البنك.',
    stillRunning: 'ما زالت جلسة وقوفك سارية',
    soFar: (duration, amount) => `المدة حتى الآن ${duration} بمبلغ ${amount}. أوقفها عند مغادرتك.`,
    move: (time) => `حرّك مركبتك قبل ${time}، فهذا هو الحد الأقصى للوقوف في المنطقة.`,
    free: (until) => `الوقوف بعد ذلك مجاني${until ? ` حتى ${until}` : ''}.`,
  },
});

export function describeSequel(
  sequel: Sequel,
  endsAt: Instant,
  now: Instant,
  locale: Locale,
): string {
  const [t, { coming }] = [texts[locale], formats[locale]];
  if (sequel.step === 'nothing') return t.free(sequel.freeUntil && coming(sequel.freeUntil, now));
  return sequel.step === 'move' ? t.move(coming(endsAt, now)) : t[sequel.step];
}

/** The server's reminder and a phone's own say the same. It names the time, as it may be read late. */
export function parkingReminder(session: Session, tariff: Tariff | undefined) {
  const { id, zone, plate, endsAt } = session;
  const sequel = sequelOf(session, tariff);
  const text: NotificationText = localise((locale) => {
    const [t, { code, time }] = [texts[locale], formats[locale]];
    return {
      title: t.endsAt(time(endsAt)),
      body: `${t.parked(code(plateText(plate)), code(zone.id))} ${describeSequel(sequel, endsAt, endsAt, locale)}`,
    };
  });
  return {
    text,
    link: linkTo(
      sequel.step === 'extend' ? '/parking/sessions/:id/extend' : '/parking/sessions/:id',
      { id },
    ),
  };
}

/** For each whole hour of an "Until I leave" session. */
export function hourlyReminder(
  session: Session & { startsAt: Instant },
  meter: Meter,
  hours: number,
) {
  const { id, zone, plate, startsAt } = session;
  const at = addMinutes(startsAt, hours * 60);
  const text: NotificationText = localise((locale) => {
    const [t, { code, duration, money }] = [texts[locale], formats[locale]];
    const soFar = t.soFar(duration(hours * 60), money(readMeter(meter, startsAt, at).feeFils));
    return {
      title: t.stillRunning,
      body: `${t.parked(code(plateText(plate)), code(zone.id))} ${soFar}`,
    };
  });
  return { text, link: linkTo('/parking/sessions/:id', { id }) };
}

/** For a vehicle that is covered only because the bank could not be reached. */
export function outageReminder({
  zone,
  plate,
  vehicleId,
  endsAt,
}: Pick<Session, 'zone' | 'plate' | 'endsAt'> & { vehicleId: string }) {
  const text: NotificationText = localise((locale) => {
    const [t, { code, time }] = [texts[locale], formats[locale]];
    return {
      title: t.payBy(time(endsAt)),
      body: `${t.parked(code(plateText(plate)), code(zone.id))} ${t.outageEnds}`,
    };
  });
  return { text, link: linkTo('/parking/start', { zone: zone.id, vehicle: vehicleId }) };
}
