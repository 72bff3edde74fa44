import type { DisputeOutcome, Localised } from '@city/domain';

export const READY_NOTES: Record<DisputeOutcome, Localised[]> = {
  upheld: [
    { en: 'You had paid, but for another zone.', ar: 'كنت قد دفعت، ولكن عن منطقة أخرى.' },
    { en: 'You had paid, but mistyped the plate.', ar: 'كنت قد دفعت، ولكن مع خطأ في رقم اللوحة.' },
    { en: 'A permit or ticket covered your vehicle.', ar: 'كانت مركبتك مشمولة بتصريح أو تذكرة.' },
    { en: 'The fine was issued in error.', ar: 'حُرّرت المخالفة عن طريق الخطأ.' },
  ],
  rejected: [
    { en: 'We found no payment for that time and place.', ar: 'لم نجد دفعة عن ذلك الوقت والمكان.' },
    {
      en: 'Your parking had ended before the check.',
      ar: 'انتهت مدة وقوفك قبل التحقق من المركبة.',
    },
    {
      en: 'The payment or permit came only after the check.',
      ar: 'جاء الدفع أو التصريح بعد التحقق من المركبة.',
    },
    { en: 'The photo shows your vehicle at that place.', ar: 'تُظهر الصورة مركبتك في ذلك المكان.' },
  ],
};
