import {
  BOOKING_STATUS_NAMES,
  CANCEL_NOTICE_HOURS,
  defineTexts,
  formats,
  linkTo,
  localise,
  TRANSACTION_KIND_NAMES,
} from '@city/domain';
import { unlessMissing } from '../../platform/refusal.ts';
import { helpAnswer, type RecordReader } from '../help/index.ts';
import { readBooking } from './read-bookings.ts';

const booked = defineTexts({
  en: (centre: string, moment: string, status: string) =>
    `The booking is for ${moment} at ${centre}. Its status: ${status}.`,
  ar: (centre, moment, status) => `الموعد في ${moment} لدى ${centre}. حالته: ${status}.`,
});

const cancelling = helpAnswer(linkTo('/vehicle-tests'), {
  en: (fees, { duration, money }) => ({
    question: 'Can I cancel a vehicle test?',
    answer: `Yes, until ${duration(CANCEL_NOTICE_HOURS * 60)} before it, or later if its centre has moved. The fee goes back to your card. A new booking costs ${money(fees.vehicleTestFeeFils)}.`,
    action: 'Open my bookings',
  }),
  ar: (fees, { duration, money }) => ({
    question: 'هل يمكنني إلغاء موعد الفحص؟',
    answer: `نعم، حتى ${duration(CANCEL_NOTICE_HOURS * 60)} قبل الموعد، أو بعد ذلك إن انتقل المركز، وتُعاد الرسوم إلى بطاقتك. رسوم الحجز الجديد ${money(fees.vehicleTestFeeFils)}.`,
    action: 'فتح مواعيدي',
  }),
});

const explainBooking: RecordReader = async ({ db, clock }, key) => {
  const booking = await unlessMissing(readBooking(db, key, clock.now()));
  return (
    booking && {
      title: TRANSACTION_KIND_NAMES.test,
      link: linkTo('/vehicle-tests/:id', { id: booking.id }),
      findings: [
        localise((locale) =>
          booked[locale](
            booking.centre.name[locale],
            formats[locale].dateTime(booking.slot),
            BOOKING_STATUS_NAMES[booking.status][locale],
          ),
        ),
      ],
    }
  );
};

export const support = { helpAnswers: { testBookings: cancelling }, helpRecords: [explainBooking] };
