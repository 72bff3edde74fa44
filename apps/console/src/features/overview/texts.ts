import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    overview: 'Overview',
    hint: 'How things stand now. It refreshes every minute.',
    outsideServices: 'Outside services',
    working: 'Working',
    notCalled: 'Not called yet',
    failingSince: (moment: string) => `No answer since ${moment}`,
    waiting: (count: number) => `${count} waiting`,
  },
  ar: {
    overview: 'نظرة عامة',
    hint: 'الوضع الحالي، ويُحدَّث كل دقيقة.',
    outsideServices: 'الخدمات الخارجية',
    working: 'تعمل',
    notCalled: 'لم تُستدعَ بعد',
    failingSince: (moment) => `لا رد منذ ${moment}`,
    waiting: (count) => `في الانتظار: ${count}`,
  },
});
