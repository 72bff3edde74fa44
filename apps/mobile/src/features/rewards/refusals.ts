import type { Explanations } from '@city/client';

export const refusals = {
  notEnoughPoints: {
    en: 'You no longer have that many points to spend.',
    ar: 'لم يعد لديك هذا العدد من النقاط القابلة للاستبدال.',
  },
  rewardChanged: {
    en: 'What points are worth has changed, so none were spent.',
    ar: 'تغيّرت قيمة النقاط، لذلك لم يُخصم منها شيء.',
  },
  fareCardRequired: {
    en: 'Link a nol card to receive the credit.',
    ar: 'اربط بطاقة نول لتحصل على الرصيد.',
  },
} satisfies Partial<Explanations>;
