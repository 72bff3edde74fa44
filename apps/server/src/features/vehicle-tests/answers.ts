import { CANCEL_NOTICE_HOURS, defineTexts, plateText } from '@city/domain';
import type { Answers } from '../assistant/index.ts';
import { readFees } from '../fees/index.ts';
import { selectComingTests } from './read-bookings.ts';

const texts = defineTexts({
  en: {
    testFee: (amount: string) => `A vehicle test costs ${amount}.`,
    cancelling: `A booking can be cancelled, with a refund, until ${CANCEL_NOTICE_HOURS} hours before it.`,
    noTest: 'You have no vehicle test coming.',
  },
  ar: {
    testFee: (amount) => `رسوم الفحص الفني ${amount}`,
    cancelling: `يمكن إلغاء الحجز واسترداد رسومه قبل موعده بـ ${CANCEL_NOTICE_HOURS} ساعة على الأقل.`,
    noTest: 'ليس لديك موعد فحص قادم.',
  },
});

export const testAnswers = {
  async 'test.book'({ db, locale, format }) {
    return [
      texts[locale].testFee(format.money((await readFees(db)).vehicleTestFeeFils)),
      texts[locale].cancelling,
    ];
  },
  async 'test.list'({ db, clock, userId, locale, format, mentions, helpOn }) {
    const bookings = await selectComingTests(db, { userId, now: clock.now() }).execute();
    const lines = bookings.map(({ plate, slot, centre }) =>
      [format.code(plateText(plate)), format.dateTime(slot), centre.name[locale]].join(' · '),
    );
    const { cancelling, noTest } = texts[locale];
    if (mentions('cancel', 'refund') && mentions('can', 'refund'))
      return [await helpOn('testBookings'), ...(lines.length > 0 ? lines : [noTest])];
    if (lines.length === 0) return [noTest];
    return mentions('cancel', 'reschedule', 'change')
      ? [cancelling, ...lines]
      : [...lines, cancelling];
  },
} satisfies Partial<Answers>;
