import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
    profile: 'Profile',
  },
  ar: {
    greetings: { morning: 'صباح الخير', afternoon: 'مساء الخير', evening: 'مساء الخير' },
    profile: 'الملف الشخصي',
  },
});
