import type { Explanations } from '@city/client';

export const refusals = {
  invalidPlate: {
    en: 'No such plate is issued there.',
    ar: 'لا تصدر هذه الجهة لوحة بهذا الشكل.',
  },
} satisfies Partial<Explanations>;
