import type { Localised, ReportOutcome, ReportType } from '@city/domain';

const PRIVATE_LAND = {
  en: 'This place is on private land. Please tell its owner or manager.',
  ar: 'يقع هذا المكان ضمن ملكية خاصة. يرجى إبلاغ المالك أو الإدارة.',
};

export const READY_NOTES: Record<ReportType, Record<ReportOutcome, Localised[]>> = {
  issue: {
    resolved: [
      { en: 'It has been repaired. Thank you for telling us.', ar: 'تم الإصلاح. شكرًا لإبلاغنا.' },
      { en: 'The site has been cleared and made safe.', ar: 'تم تنظيف الموقع وتأمينه.' },
      {
        en: 'We made a temporary repair, and a full one is planned.',
        ar: 'أجرينا إصلاحًا مؤقتًا، وتمت جدولة الإصلاح الكامل.',
      },
    ],
    rejected: [
      { en: 'We inspected the site and found no fault.', ar: 'عاينّا الموقع ولم نجد خللًا.' },
      {
        en: 'We could not find it. Please report it again with a photo and an exact pin.',
        ar: 'لم نتمكن من العثور عليه. يرجى الإبلاغ مجددًا مع صورة وموقع دقيق.',
      },
      PRIVATE_LAND,
    ],
  },
  violation: {
    resolved: [
      {
        en: 'An inspector attended and took action. Thank you for telling us.',
        ar: 'حضر المفتش واتخذ الإجراء اللازم. شكرًا لإبلاغنا.',
      },
      { en: 'We have passed it to the police.', ar: 'أحلنا البلاغ إلى الشرطة.' },
      { en: 'The vehicle has been moved.', ar: 'تم إبعاد المركبة.' },
    ],
    rejected: [
      { en: 'There is not enough evidence to act on.', ar: 'الأدلة غير كافية لاتخاذ إجراء.' },
      { en: 'The vehicle could not be identified.', ar: 'تعذّر التعرف على المركبة.' },
      { en: 'What you describe is not a violation.', ar: 'ما وصفته لا يُعد مخالفة.' },
      PRIVATE_LAND,
    ],
  },
};
