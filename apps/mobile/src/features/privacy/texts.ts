import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    title: 'Privacy and data',
    signIns: 'Where you are signed in',
    devices: {
      ios: 'iPhone or iPad',
      android: 'Android phone',
      web: 'Web browser',
      unknown: 'Unknown device',
    },
    thisDevice: 'This device',
    lastUsed: (moment: string) => `Last used ${moment}`,
    end: 'Sign out',
    endNamed: (device: string) => `Sign out of ${device}`,
    endQuestion: (device: string) => `Sign out of ${device}?`,
    endConsequence: (moment: string) =>
      `It signed in on ${moment}. It loses access at once, and your details are removed from it when it next connects.`,
    endNow: 'Sign it out',
    keepSignIn: 'Leave it signed in',
    yourData: 'Your data',
    exportHint:
      'Get all that we hold about you in one ZIP file, with the documents and photos that you sent. It is not locked, so keep it somewhere safe.',
    export: 'Export my data',
    deleteAccount: 'Delete account',
  },
  ar: {
    title: 'الخصوصية والبيانات',
    signIns: 'الأجهزة التي سجّلت الدخول منها',
    devices: {
      ios: 'آيفون أو آيباد',
      android: 'هاتف أندرويد',
      web: 'متصفح ويب',
      unknown: 'جهاز غير معروف',
    },
    thisDevice: 'هذا الجهاز',
    lastUsed: (moment) => `آخر استخدام ${moment}`,
    end: 'تسجيل الخروج',
    endNamed: (device) => `تسجيل الخروج من ${device}`,
    endQuestion: (device) => `تسجيل الخروج من ${device}؟`,
    endConsequence: (moment) =>
      `سُجّل الدخول منه في ${moment}. سيفقد الوصول فورًا، وتُحذف بياناتك منه عند اتصاله التالي.`,
    endNow: 'نعم، سجّل خروجه',
    keepSignIn: 'إبقاؤه في الحساب',
    yourData: 'بياناتك',
    exportHint:
      'احصل على كل ما نحتفظ به عنك في ملف مضغوط واحد، مع المستندات والصور التي أرسلتها. الملف غير محمي بكلمة مرور، فاحفظه في مكان آمن.',
    export: 'تصدير بياناتي',
    deleteAccount: 'حذف الحساب',
  },
});
