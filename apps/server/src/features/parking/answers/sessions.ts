import type { ParkingSession } from '@city/contract';
import {
  addMinutes,
  correctionDeadline,
  defineTexts,
  describeSequel,
  isCorrectable,
  MINUTE_MS,
  minutesLeftToBuy,
  msBetween,
  PARKING_STEP_MINUTES,
  plateText,
  readMeter,
  sequelOf,
  withPermits,
  type Sequel,
} from '@city/domain';
import type { Asking } from '../../assistant/index.ts';
import { selectPermitDays } from '../../permits/index.ts';
import { selectZoneTariff } from '../../zones/index.ts';
import { quoteExtension } from '../extend-session.ts';
import { selectActiveSessions } from '../read-sessions.ts';
import { readVehicleUse } from '../vehicle-holds.ts';
import { explainRounding } from './prices.ts';

const texts = defineTexts({
  en: {
    none: 'You have no parking running.',
    stay: (plate: string, zone: string) => `${plate} in zone ${zone}`,
    running: (stay: string, left: string, until: string) =>
      `${stay} has ${left} left, until ${until}.`,
    metered: (stay: string, limit: string, fee: string) =>
      `${stay} is covered until you stop, or until ${limit} at the latest. Stopping now costs ${fee}.`,
    canAdd: (duration: string) => `You can add up to ${duration}.`,
    priceOfMore: (duration: string, until: string, fee: string) =>
      `Adding ${duration}, until ${until}, costs ${fee}.`,
    paymentOpen: 'A payment for it is still open. Finish or cancel that first.',
    onlyStops: '“Until I leave” cannot be extended, only stopped.',
    howToEnd: 'It is still running: open the session to end it.',
    noRefund: 'Ending it early refunds nothing.',
    correctable: (stay: string, until: string) => `You can correct ${stay} until ${until}.`,
    uncorrectable: (stay: string) =>
      `${stay} can no longer be corrected. To be covered, pay for the right vehicle and zone. You can then write to us from Help.`,
  },
  ar: {
    none: 'ليست لديك جلسة وقوف سارية.',
    stay: (plate, zone) => `وقوف المركبة ${plate} في المنطقة ${zone}`,
    running: (stay, left, until) => `المتبقي من ${stay}: ${left}، حتى ${until}.`,
    metered: (stay, limit, fee) =>
      `يسري ${stay} حتى توقفه، أو حتى ${limit} على الأكثر. تكلفته إن أوقفته الآن ${fee}`,
    canAdd: (duration) => `أقصى ما يمكنك إضافته ${duration}.`,
    priceOfMore: (duration, until, fee) => `تكلفة إضافة ${duration}، حتى ${until}: ${fee}`,
    paymentOpen: 'هناك عملية دفع لم تكتمل لهذه الجلسة. أكملها أو ألغِها أولًا.',
    onlyStops: 'لا يمكن تمديد جلسة «حتى أغادر»، بل إيقافها فقط.',
    howToEnd: 'ما زال الوقوف ساريًا، ولإنهائه افتح الجلسة.',
    noRefund: 'لا يُردّ أي مبلغ عند الإنهاء المبكر.',
    correctable: (stay, until) => `يمكنك تصحيح ${stay} حتى ${until}.`,
    uncorrectable: (stay) =>
      `لم يعد ممكنًا تصحيح ${stay}. ادفع للمركبة والمنطقة الصحيحتين ليكون وقوفك نظاميًا، ثم راسلنا من صفحة المساعدة.`,
  },
});

const readRunning = ({ db, clock, userId }: Asking) =>
  selectActiveSessions(db, { userId, now: clock.now() }).execute();

const nameOf = ({ plate, zone }: ParkingSession, { locale, format: { code } }: Asking) =>
  texts[locale].stay(code(plateText(plate)), code(zone.id));

function describe(session: ParkingSession, asking: Asking): string {
  const { duration, moment, money } = asking.format;
  const { meter, startsAt, endsAt } = session;
  const [t, now, name] = [texts[asking.locale], asking.clock.now(), nameOf(session, asking)];
  return meter
    ? t.metered(name, moment(endsAt, now), money(readMeter(meter, startsAt, now).feeFils))
    : t.running(
        name,
        duration(Math.floor(msBetween(now, endsAt) / MINUTE_MS)),
        moment(endsAt, now),
      );
}

export async function describeSessions(asking: Asking): Promise<string[]> {
  const [t, sessions] = [texts[asking.locale], await readRunning(asking)];
  if (sessions.length === 0) return [t.none];
  const lines = sessions.map((session) => describe(session, asking));
  const { mentions } = asking;
  if (mentions('refund') && sessions.every(({ meter }) => !meter)) return [t.noRefund, ...lines];
  // Or someone who typed "stop" might drive off with the meter running.
  const wantsToEnd = mentions('end', 'cancel') && !mentions('when', 'remaining');
  return wantsToEnd ? [t.howToEnd, ...lines] : lines;
}

async function readSequel(session: ParkingSession, { db, clock }: Asking) {
  const [zoneId, now] = [session.zone.id, clock.now()];
  const place = await selectZoneTariff(db, { zoneId, from: now }).executeTakeFirst();
  const permits = await selectPermitDays(db, {
    vehicleId: session.vehicleId,
    zoneId,
    now,
  }).execute();
  return sequelOf(session, place && withPermits(place.tariff, permits));
}

/** The quote that the Extend screen would show. */
async function priceMoreTime(session: ParkingSession, durationMinutes: number, asking: Asking) {
  const { db, clock, userId, locale, format } = asking;
  const [t, now] = [texts[locale], clock.now()];
  if ((await readVehicleUse(db, session.vehicleId, now)).purchaseId) return t.paymentOpen;
  const order = { sessionId: session.id, durationMinutes };
  const { amountFils } = await quoteExtension(db, userId, order, now);
  return t.priceOfMore(
    format.duration(durationMinutes),
    format.moment(addMinutes(session.endsAt, durationMinutes), now),
    format.money(amountFils),
  );
}

async function describeMoreTime(session: ParkingSession, sequel: Sequel, asking: Asking) {
  const { clock, locale, format } = asking;
  const [t, stay] = [texts[locale], describe(session, asking)];
  if (sequel.step === 'extend') {
    const room = minutesLeftToBuy(session.zone.maxMinutes, session.durationMinutes);
    const minutes = Math.min(asking.params.minutes ?? PARKING_STEP_MINUTES, room);
    const price = await priceMoreTime(session, minutes, asking);
    return [`${stay} ${t.canAdd(format.duration(room))} ${price}`];
  }
  const next = describeSequel(sequel, session.endsAt, clock.now(), locale);
  if (sequel.step === 'zoneRetired') return [next, stay];
  return [session.meter ? `${t.onlyStops} ${stay}` : stay, next];
}

export async function describeExtension(asking: Asking): Promise<string[]> {
  const sessions = await readRunning(asking);
  if (sessions.length === 0) return [texts[asking.locale].none];
  const stays = await Promise.all(
    sessions.map(async (session) => {
      const sequel = await readSequel(session, asking);
      return { sequel, lines: await describeMoreTime(session, sequel, asking) };
    }),
  );
  return [
    ...stays.flatMap(({ lines }) => lines),
    ...(stays.some(({ sequel }) => sequel.step === 'extend') ? explainRounding(asking) : []),
  ];
}

export async function describeCorrection(asking: Asking): Promise<string[]> {
  const { clock, locale, format, helpOn } = asking;
  const [t, sessions] = [texts[locale], await readRunning(asking)];
  const open = sessions.filter((session) => isCorrectable(session, clock.now()));
  if (sessions.length > 0 && open.length === 0)
    return sessions.map((session) => t.uncorrectable(nameOf(session, asking)));
  const lines = open.map((session) =>
    t.correctable(nameOf(session, asking), format.time(correctionDeadline(session))),
  );
  return [...(lines.length > 0 ? lines : [t.none]), await helpOn('wrongParking')];
}
