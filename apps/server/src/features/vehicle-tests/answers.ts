import { canCancelBooking, CANCEL_NOTICE_HOURS, defineTexts, plateText } from '@city/domain';
import type { Answers } from '../assistant/index.ts';
import { readFees } from '../fees/index.ts';
import { selectComingTests } from './read-bookings.ts';

const texts = defineTexts({
  en: {
    testFee: (amount: string) => `A vehicle test costs ${amount}.`,
    cancelling: `A booking can be cancelled, with a refund, until ${CANCEL_NOTICE_HOURS} hours before it, or later if its centre has moved.`,
    centreMoved: (plate: string) =>
      `The centre for ${plate} has moved, so you can cancel that booking now for a full refund.`,
    tooLate: (plate: string) => `It is too late to cancel the booking for ${plate}.`,
    needs: 'You need a booking, and its code to show when you arrive at the centre.',
    noTest: 'You have no vehicle test coming.',
  },
  ar: {
    testFee: (amount) => `رسوم الفحص الفني ${amount}`,
    cancelling: `يمكن إلغاء الحجز واسترداد رسومه قبل موعده بـ ${CANCEL_NOTICE_HOURS} ساعة على الأقل، أو بعد ذلك إن انتقل مركزه.`,
    centreMoved: (plate) =>
      `انتقل مركز فحص المركبة ${plate}، فيمكنك إلغاء حجزها الآن واسترداد الرسوم كاملة.`,
    tooLate: (plate) => `فات وقت إلغاء حجز المركبة ${plate}.`,
    needs: 'تحتاج إلى حجز موعد، وإلى إبراز رمزه عند وصولك إلى المركز.',
    noTest: 'ليس لديك موعد فحص قادم.',
  },
});

export const testAnswers = {
  async 'test.book'({ db, locale, format, mentions }) {
    const { testFee, needs, cancelling } = texts[locale];
    const fee = testFee(format.money((await readFees(db)).vehicleTestFeeFils));
    return mentions('cost', 'howMuch') ? [fee, cancelling] : [needs, fee, cancelling];
  },
  async 'test.list'({ db, clock, userId, locale, format, mentions, helpOn }) {
    const [t, now] = [texts[locale], clock.now()];
    const bookings = await selectComingTests(db, { userId, now })
      .select('has_centre_moved as hasCentreMoved')
      .execute();
    const lines = bookings.map(({ plate, slot, centre }) =>
      [format.code(plateText(plate)), format.dateTime(slot), centre.name[locale]].join(' · '),
    );
    const exceptions = bookings.flatMap((booking) => {
      const plate = format.code(plateText(booking.plate));
      if (!canCancelBooking(booking, now)) return t.tooLate(plate);
      return booking.hasCentreMoved ? t.centreMoved(plate) : [];
    });

    const coming = lines.length > 0 ? lines : [t.noTest];
    if (exceptions.length === 0 && mentions('cancel', 'refund') && mentions('can', 'refund'))
      return [await helpOn('testBookings'), ...coming];
    if (lines.length > 0 && mentions('cancel', 'refund', 'reschedule', 'change'))
      return [...exceptions, t.cancelling, ...lines];
    if (mentions('requirements', 'documents')) return [t.needs, ...coming];
    return lines.length > 0 ? [...lines, t.cancelling] : coming;
  },
} satisfies Partial<Answers>;
