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
    en: 'This vehicle already has a running session. Extend it, or end it to park elsewhere.',
    ar: 'لهذه المركبة جلسة وقوف سارية. مدّدها، أو أنهِها للوقوف في مكان آخر.',
  },
  sessionNotActive: {
    en: 'This session is over. Start a new one to stay covered.',
    ar: 'انتهت هذه الجلسة. ابدأ جلسة جديدة ليبقى وقوفك مدفوعًا.',
  },
  correctionClosed: {
    en: 'A session can be corrected once, in its first 5 minutes. End this one and start again.',
    ar: 'يمكن تصحيح الجلسة مرة واحدة خلال أول 5 دقائق. أنهِ هذه الجلسة وابدأ من جديد.',
  },
  correctionTooLong: {
    en: ({ maxMinutes }, { duration }) =>
      `That zone allows only ${duration(maxMinutes)}. End this session and start a new one there.`,
    ar: ({ maxMinutes }, { duration }) =>
      `الحد الأقصى في تلك المنطقة ${duration(maxMinutes)}. أنهِ هذه الجلسة وابدأ جلسة جديدة هناك.`,
  },
  correctionPriceDiffers: {
    en: ({ amountFils }, { money }) =>
      `For that vehicle and zone this stay costs ${money(amountFils)}. End this session and start a new one.`,
    ar: ({ amountFils }, { money }) =>
      `سعر هذه المدة لتلك المركبة والمنطقة مختلف (${money(amountFils)}). أنهِ هذه الجلسة وابدأ جلسة جديدة.`,
  },
} satisfies Partial<Explanations>;
