import type { Explanations } from '@city/client';

export const refusals = {
  fineAlreadyPaid: { en: 'That fine has been paid already.', ar: 'سبق سداد هذه المخالفة.' },
  fineCancelled: { en: 'That fine has been cancelled.', ar: 'أُلغيت هذه المخالفة.' },
  notOursToJudge: {
    en: 'Only the authority that issued this fine can review it.',
    ar: 'لا تراجع هذه المخالفة إلا الجهة التي حرّرتها.',
  },
  alreadyDisputed: {
    en: 'This fine has been disputed already.',
    ar: 'سبق الاعتراض على هذه المخالفة.',
  },
  explanationRequired: { en: 'Tell us what happened.', ar: 'أخبرنا بما حدث.' },
} satisfies Partial<Explanations>;
