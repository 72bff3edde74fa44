import type { Explanations } from '@city/client';

export const refusals = {
  invalidValidity: {
    en: 'A permit starts today or within a year, and runs from one day to ten years.',
    ar: 'يبدأ التصريح اليوم أو خلال سنة، وتتراوح مدته بين يوم وعشر سنوات.',
  },
} satisfies Partial<Explanations>;
