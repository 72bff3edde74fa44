import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    title: 'Services',
    search: 'Search services',
    noMatch: 'No service matches',
    noMatchHint: 'Try a shorter or a different word.',
    showAll: 'Show all services',
    quickAccess: 'Quick access',
  },
  ar: {
    title: 'الخدمات',
    search: 'ابحث في الخدمات',
    noMatch: 'لا توجد خدمة مطابقة',
    noMatchHint: 'جرّب كلمة أقصر أو كلمة أخرى.',
    showAll: 'عرض كل الخدمات',
    quickAccess: 'وصول سريع',
  },
});
