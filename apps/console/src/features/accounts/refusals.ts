import type { Explanations } from '@city/client';

export const refusals = {
  loadNotInDoubt: {
    en: 'The card, the operator or a colleague has settled this meanwhile. Nothing was changed.',
    ar: 'حُسمت هذه التعبئة للتو من البطاقة أو المشغّل أو أحد الزملاء، ولم يتغير شيء.',
  },
} satisfies Partial<Explanations>;
