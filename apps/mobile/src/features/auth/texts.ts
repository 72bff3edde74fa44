import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    promise: 'Pay for parking and look after your driving in Dubai, all in one place.',
    signIn: 'Sign in with UAE PASS',
    whoCan: 'For citizens, residents and visitors',
    approving: 'Finish signing in on the UAE PASS page.',
    cancelled: 'Sign-in cancelled',
    deleted: 'Your account has been deleted.',
    blocked: 'The UAE PASS page could not open. Allow pop-ups and try again.',
  },
  ar: {
    promise: 'ادفع رسوم المواقف وأنجز معاملات القيادة في دبي من مكان واحد.',
    signIn: 'تسجيل الدخول بالهوية الرقمية',
    whoCan: 'للمواطنين والمقيمين والزوار',
    approving: 'أكمل تسجيل الدخول في صفحة الهوية الرقمية.',
    cancelled: 'تم إلغاء تسجيل الدخول',
    deleted: 'تم حذف حسابك.',
    blocked: 'تعذّر فتح صفحة الهوية الرقمية. اسمح بالنوافذ المنبثقة وحاول مرة أخرى.',
  },
});
