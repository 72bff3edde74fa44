import { defineTexts, hasExpired, renewalObstacle } from '@city/domain';
import type { Answers } from '../assistant/index.ts';
import { hasNationalId } from '../profile/index.ts';
import { readFreshLicence } from './licence-copy.ts';

const texts = defineTexts({
  en: {
    needsEmiratesId: 'A licence is found by Emirates ID, and your account has none.',
    registryDown: 'I could not reach the licence records just now.',
    noLicence: 'The records show no driving licence in your name.',
    expires: (day: string) => `Your licence expires on ${day}.`,
    expired: (day: string) => `Your licence expired on ${day}.`,
    conditions: 'To renew, you need a valid eye test, and to pay any fines.',
    eyeTest: 'You need a new eye test before you can renew.',
    fines: (amount: string) => `You have ${amount} in fines, which you can pay with the renewal.`,
    fee: (amount: string) => `Renewing costs ${amount}, before delivery.`,
    opens: (day: string) => `Renewal opens on ${day}, and its fee is shown then.`,
  },
  ar: {
    needsEmiratesId: 'يُستدل على الرخصة بالهوية الإماراتية، وحسابك غير مرتبط بها.',
    registryDown: 'تعذّر الوصول إلى سجلات الرخص الآن.',
    noLicence: 'لا تظهر في السجلات رخصة قيادة باسمك.',
    expires: (day) => `تنتهي رخصتك في ${day}.`,
    expired: (day) => `انتهت رخصتك في ${day}.`,
    conditions: 'يلزم للتجديد فحص نظر ساري المفعول ودفع جميع المخالفات.',
    eyeTest: 'تحتاج إلى فحص نظر جديد قبل التجديد.',
    fines: (amount) => `عليك مخالفات بقيمة ${amount}، ويمكنك دفعها مع التجديد.`,
    fee: (amount) => `رسوم التجديد ${amount} دون التوصيل.`,
    opens: (day) => `يُتاح التجديد في ${day}، وتظهر رسومه حينها.`,
  },
});

export const licenceAnswers = {
  async 'licence.renew'(asking) {
    const { db, clock, userId, locale, format, mentions } = asking;
    const t = texts[locale];
    if (!(await hasNationalId(db, userId))) return [t.needsEmiratesId];
    const reading = await readFreshLicence(asking, userId);
    if (!reading.licence) return [reading.isStale ? t.registryDown : t.noLicence];

    const { expiry, renewal } = reading.licence;
    const lines = [(hasExpired(expiry, clock.now()) ? t.expired : t.expires)(format.date(expiry))];
    const offer = renewal.state === 'open' ? renewal : 'offer' in renewal && renewal.offer;
    if (offer) lines.push(t.fee(format.money(offer.feeFils + offer.lateFeeFils)));
    if (renewal.state === 'tooEarly') lines.push(t.opens(format.date(renewal.opensOn)));
    if (mentions('cost', 'howMuch') && !mentions('remaining')) lines.reverse();
    if (renewal.state === 'finesUnpaid') lines.push(t.fines(format.money(renewal.finesFils)));
    if (mentions('requirements', 'documents', 'eyeTest', 'fine')) lines.unshift(t.conditions);
    if (renewalObstacle(reading.licence, clock.now())?.code === 'eyeTestRequired')
      lines.push(t.eyeTest);
    return lines;
  },
} satisfies Partial<Answers>;
