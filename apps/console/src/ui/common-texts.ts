import { defineTexts } from '@city/domain';

export const commonTexts = defineTexts({
  en: {
    consoleName: 'Officer console',
    sections: 'Sections',
    signOut: 'Sign out',
    loading: 'Loading',
    tryAgain: 'Try again',
    crashed: 'Something went wrong',
    crashedHint: 'Everything that you had saved or decided is safe on the server.',
    startAgain: 'Start again',
    showMore: 'Show more',
    cancel: 'Cancel',
    save: 'Save',
    saved: 'Saved.',
    between: (min: string, max: string) => `Enter a value from ${min} to ${max}.`,
  },
  ar: {
    consoleName: 'منصة الموظفين',
    sections: 'الأقسام',
    signOut: 'تسجيل الخروج',
    loading: 'جارٍ التحميل',
    tryAgain: 'حاول مرة أخرى',
    crashed: 'حدث خطأ ما',
    crashedHint: 'كل ما حفظته أو قررته محفوظ على الخادم.',
    startAgain: 'ابدأ من جديد',
    showMore: 'عرض المزيد',
    cancel: 'إلغاء',
    save: 'حفظ',
    saved: 'تم الحفظ.',
    between: (min, max) => `أدخل قيمة من ${min} إلى ${max}.`,
  },
});
