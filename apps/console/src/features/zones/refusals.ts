import type { Explanations } from '@city/client';

export const refusals = {
  zoneNotFound: {
    en: ({ zoneId }) => `There is no zone ${zoneId}. Check the code, as it is on the sign.`,
    ar: ({ zoneId }, { code }) =>
      `لا توجد منطقة بالرمز ${code(zoneId)}. تحقق من الرمز كما يظهر على اللافتة.`,
  },
  invalidPaidHours: {
    en: ({ from, to }) =>
      `${from}–${to} overlaps other hours, or does not end later on the same day.`,
    ar: ({ from, to }, { code }) =>
      `الفترة ${code(`${from}–${to}`)} تتداخل مع غيرها، أو لا تنتهي في وقت لاحق من اليوم نفسه.`,
  },
  invalidException: {
    en: 'Check the names and the years. The dates must be in order, and include one of the chosen days of the week. An event needs hours.',
    ar: 'تحقق من الاسمين والسنة. يجب أن يكون التاريخان مرتّبين وأن يشملا أحد أيام الأسبوع المختارة، وللفعالية ساعات.',
  },
  invalidTariff: {
    en: 'Check the steps. Each stay needs one total, which is no less than a shorter stay’s.',
    ar: 'تحقق من الشرائح. لكل مدة إجمالي واحد لا يقل عن إجمالي المدة الأقصر.',
  },
  tariffNotFound: {
    en: ({ tariffId }) => `No tariff ${tariffId} is in force.`,
    ar: ({ tariffId }, { code }) => `لا توجد تعرفة سارية بالرمز ${code(tariffId)}.`,
  },
  tariffDayPassed: {
    en: 'That day has already come. Make a new change, from today or later.',
    ar: 'حلّ ذلك اليوم بالفعل. أنشئ تغييرًا جديدًا يسري من اليوم أو بعده.',
  },
  zoneNotScheduled: {
    en: ({ zoneId }) => `${zoneId} is not a zone with a weekly schedule.`,
    ar: ({ zoneId }, { code }) => `${code(zoneId)} ليست منطقة ذات جدول أسبوعي.`,
  },
} satisfies Partial<Explanations>;
