import type { Explanations } from '@city/client';

export const refusals = {
  zoneNotFound: {
    en: ({ zoneId }) => `There is no zone ${zoneId}.`,
    ar: ({ zoneId }, { code }) => `لا توجد منطقة بالرمز ${code(zoneId)}.`,
  },
  invalidPaidHours: {
    en: ({ from, to }) =>
      `${from}–${to} overlaps other hours, or does not end later on the same day.`,
    ar: ({ from, to }, { code }) =>
      `الفترة ${code(`${from}–${to}`)} تتداخل مع غيرها، أو لا تنتهي في وقت لاحق من اليوم نفسه.`,
  },
  invalidException: {
    en: 'Check the names and the years. The last day cannot come before the first.',
    ar: 'تحقق من الاسمين والسنة. لا يمكن أن يسبق اليومُ الأخير اليومَ الأول.',
  },
  zoneNotScheduled: {
    en: ({ zoneId }) => `${zoneId} is not a zone with a weekly schedule.`,
    ar: ({ zoneId }, { code }) => `${code(zoneId)} ليست منطقة ذات جدول أسبوعي.`,
  },
} satisfies Partial<Explanations>;
