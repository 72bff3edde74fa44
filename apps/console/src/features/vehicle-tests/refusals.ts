import type { Explanations } from '@city/client';
import { BOOKING_STATUS_NAMES } from '@city/domain';

export const refusals = {
  unknownPass: {
    en: 'No booking has this code. Check it against the pass.',
    ar: 'لا يوجد حجز بهذا الرمز. طابقه مع بطاقة الموعد.',
  },
  passSpent: {
    en: ({ status }) =>
      `This pass cannot be used. It is marked “${BOOKING_STATUS_NAMES[status].en}”.`,
    ar: ({ status }) =>
      `لا يمكن استخدام هذه البطاقة، فحالتها «${BOOKING_STATUS_NAMES[status].ar}».`,
  },
  passNotDueHere: {
    en: ({ centre, slot }, { dateTime }) =>
      `This pass is for ${centre.en} on ${dateTime(slot)}. It can be checked in only there, on that day.`,
    ar: ({ centre, slot }, { dateTime }) =>
      `هذه البطاقة لموعد في ${centre.ar} بتاريخ ${dateTime(slot)}، ولا يُسجَّل الحضور إلا هناك في ذلك اليوم.`,
  },
} satisfies Partial<Explanations>;
