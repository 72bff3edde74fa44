import type { Explanations } from '@city/client';

export const refusals = {
  invalidValidity: {
    en: 'A permit starts today or within a year, and runs from one day to ten years.',
    ar: 'يبدأ التصريح اليوم أو خلال سنة، وتتراوح مدته بين يوم وعشر سنوات.',
  },
  permitZoneRetired: {
    en: 'Its zone has been retired, so the application was rejected and any fee is being refunded.',
    ar: 'أُوقف العمل بمنطقته، لذلك رُفض الطلب وتُعاد رسومه إن وُجدت.',
  },
} satisfies Partial<Explanations>;
