import type { Explanations } from '@city/client';

export const refusals = {
  invalidPlate: {
    en: 'That emirate issues no such plate.',
    ar: 'لا تصدر هذه الإمارة لوحة بهذا الشكل.',
  },
} satisfies Partial<Explanations>;
