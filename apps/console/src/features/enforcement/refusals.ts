import type { Explanations } from '@city/client';

export const refusals = {
  invalidPlate: {
    en: 'No such plate is issued there. Check its emirate, code and number.',
    ar: 'لا تصدر هذه الجهة لوحة بهذا الشكل. تحقق من الإمارة والرمز والرقم.',
  },
} satisfies Partial<Explanations>;
