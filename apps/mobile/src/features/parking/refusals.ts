import type { Explanations } from '@city/client';

export const refusals = {
  zoneNotFound: {
    en: ({ zoneId }) => `There is no zone ${zoneId}. Check the code on the sign.`,
    ar: ({ zoneId }, { code }) =>
      `لا توجد منطقة بالرمز ${code(zoneId)}. تحقق من الرمز على اللافتة.`,
  },
  stayTooLong: {
    en: ({ maxMinutes, availableMinutes }, { duration }) =>
      `The maximum stay in this zone is ${duration(maxMinutes)}. ` +
      (availableMinutes > 0
        ? `You can add up to ${duration(availableMinutes)}.`
        : 'No more time can be added.'),
    ar: ({ maxMinutes, availableMinutes }, { duration }) =>
      `الحد الأقصى للوقوف في هذه المنطقة ${duration(maxMinutes)}. ` +
      (availableMinutes > 0
        ? `أقصى ما يمكنك إضافته ${duration(availableMinutes)}.`
        : 'لا يمكن إضافة وقت آخر.'),
  },
  vehicleAlreadyParked: {
    en: 'This vehicle already has a running session. Extend it, move it in its first 5 minutes, or end it to park elsewhere.',
    ar: 'لهذه المركبة جلسة وقوف سارية. مدّدها، أو انقلها خلال أول 5 دقائق، أو أنهِها للوقوف في مكان آخر.',
  },
  permitInUse: {
    en: ({ until }, { dateTime }) =>
      `This permit pays for part of the parking that is running on its present vehicle. Switch after ${dateTime(until)}, or end that parking first in My parking.`,
    ar: ({ until }, { dateTime }) =>
      `يغطي هذا التصريح جزءًا من جلسة وقوف سارية لمركبته الحالية. بدّل المركبة بعد ${dateTime(until)}، أو أنهِ الجلسة أولًا من «جلسات الوقوف».`,
  },
  sessionNotActive: {
    en: 'This session is over. Start a new one to stay covered.',
    ar: 'انتهت هذه الجلسة. ابدأ جلسة جديدة ليبقى وقوفك مدفوعًا.',
  },
  correctionClosed: {
    en: 'A session can be corrected once, in its first 5 minutes. End this one and start again.',
    ar: 'يمكن تصحيح الجلسة مرة واحدة خلال أول 5 دقائق. أنهِ هذه الجلسة وابدأ من جديد.',
  },
  correctionPriceDiffers: {
    en: 'The figures have just changed, so nothing was moved. Check them and try again.',
    ar: 'تغيّرت المبالغ للتو، فلم يتم النقل. راجعها وحاول مرة أخرى.',
  },
  meteredLimitTooLong: {
    en: ({ maxMinutes }, { duration }) =>
      maxMinutes > 0
        ? `“Until I leave” can run for up to ${duration(maxMinutes)}.`
        : '“Until I leave” is not offered just now. Choose a fixed time.',
    ar: ({ maxMinutes }, { duration }) =>
      maxMinutes > 0
        ? `أقصى مدة لخيار «حتى أغادر» هي ${duration(maxMinutes)}.`
        : 'خيار «حتى أغادر» غير متاح حاليًا. اختر مدة محددة.',
  },
  sessionMetered: {
    en: 'This session runs until you stop it. To stay past its limit, stop it and start again.',
    ar: 'تستمر هذه الجلسة حتى توقفها. للبقاء بعد حدّها الأقصى، أوقفها وابدأ جلسة جديدة.',
  },
} satisfies Partial<Explanations>;
