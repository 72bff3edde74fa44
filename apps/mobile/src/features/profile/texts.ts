import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    setup: 'Profile setup',
    profile: 'Profile',
    fromUaePass: 'From UAE PASS, read-only',
    emiratesId: 'Emirates ID',
    dob: 'Date of birth',
    limitedAccount: {
      basic:
        'You can park, recharge and report. Fines, licence, permit and registration services find your records by Emirates ID: verify your account in the UAE PASS app, then sign in again.',
      visitor:
        'As a visitor you can park, recharge and report. Fines, licence, permit and registration services find your records by Emirates ID, which a visitor’s account does not have.',
    },
    personaQuestion: 'How do you mostly travel?',
    personas: {
      driver: { title: 'Driver', detail: 'Parking, tolls and my car' },
      rider: { title: 'Rider', detail: 'Metro, tram and bus' },
      permit: { title: 'Permit holder', detail: 'I park with a permit' },
    },
    language: 'Language',
    notifications: 'Notification settings',
    privacy: 'Privacy and data',
    saveAndContinue: 'Save and continue',
    notYou: 'Not you? Sign out',
    signOut: 'Sign out',
    signOutQuestion: 'Sign out?',
    signOutConsequence:
      'Your details are removed from this device. Parking that you have paid for keeps running.',
    staySignedIn: 'Stay signed in',
  },
  ar: {
    setup: 'إعداد الملف الشخصي',
    profile: 'الملف الشخصي',
    fromUaePass: 'من الهوية الرقمية، للقراءة فقط',
    emiratesId: 'الهوية الإماراتية',
    dob: 'تاريخ الميلاد',
    limitedAccount: {
      basic:
        'يمكنك دفع رسوم المواقف وتعبئة الرصيد وتقديم البلاغات. خدمات المخالفات والرخصة والتصاريح والملكية تتطلب الهوية الإماراتية: وثّق حسابك في تطبيق الهوية الرقمية ثم سجّل الدخول من جديد.',
      visitor:
        'بصفتك زائرًا يمكنك دفع رسوم المواقف وتعبئة الرصيد وتقديم البلاغات. خدمات المخالفات والرخصة والتصاريح والملكية تتطلب الهوية الإماراتية، وهي غير متوفرة في حساب الزائر.',
    },
    personaQuestion: 'كيف تتنقل عادةً؟',
    personas: {
      driver: { title: 'سائق', detail: 'المواقف وسالك ومركبتي' },
      rider: { title: 'راكب', detail: 'المترو والترام والحافلات' },
      permit: { title: 'حامل تصريح', detail: 'أستخدم تصريح مواقف' },
    },
    language: 'اللغة',
    notifications: 'إعدادات الإشعارات',
    privacy: 'الخصوصية والبيانات',
    saveAndContinue: 'حفظ ومتابعة',
    notYou: 'ليس حسابك؟ سجّل الخروج',
    signOut: 'تسجيل الخروج',
    signOutQuestion: 'هل تريد تسجيل الخروج؟',
    signOutConsequence: 'ستُحذف بياناتك من هذا الجهاز. يبقى الوقوف الذي دفعت رسومه ساريًا.',
    staySignedIn: 'البقاء في الحساب',
  },
});
