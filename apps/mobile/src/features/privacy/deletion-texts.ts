import { defineTexts } from '@city/domain';

export const deletionTexts = defineTexts({
  en: {
    title: 'Delete account',
    waitsFor: 'These must finish first',
    whatHappens: 'What happens',
    deleted: {
      title: 'Deleted for good',
      detail:
        'Your profile, vehicles, saved cards, linked accounts, points, permits, reports, documents and messages. Export your data first if you want a copy.',
    },
    kept: {
      title: 'Kept without your name',
      detail:
        'Each payment’s amount, date and receipt number, and when a car stood in a zone. Patrols’ plate checks stay for their usual time.',
    },
    untouched: {
      title: 'Not affected',
      detail: 'Your UAE PASS, licence, registrations and fines, and your nol and Salik balances.',
    },
    delete: 'Delete my account',
    question: 'Delete your account for good?',
    consequence:
      'This cannot be undone. You will be signed out everywhere, and signing in again starts an empty account.',
    deleteNow: 'Delete for good',
    keep: 'Keep my account',
  },
  ar: {
    title: 'حذف الحساب',
    waitsFor: 'يجب أن ينتهي ما يلي أولًا',
    whatHappens: 'ماذا سيحدث',
    deleted: {
      title: 'يُحذف نهائيًا',
      detail:
        'ملفك الشخصي ومركباتك وبطاقاتك المحفوظة وحساباتك المرتبطة ونقاطك وتصاريحك وبلاغاتك ومستنداتك ورسائلك. صدّر بياناتك أولًا إن أردت نسخة منها.',
    },
    kept: {
      title: 'يبقى دون اسمك',
      detail:
        'مبلغ كل دفعة وتاريخها ورقم إيصالها، وأوقات إشغال المواقف. وتبقى سجلات تفتيش اللوحات لمدتها المعتادة.',
    },
    untouched: {
      title: 'لا يتأثر',
      detail: 'هويتك الرقمية ورخصتك وملكية مركباتك ومخالفاتك، ورصيدك في نول وسالك.',
    },
    delete: 'حذف حسابي',
    question: 'هل تريد حذف حسابك نهائيًا؟',
    consequence:
      'لا يمكن التراجع عن الحذف. سيُسجَّل خروجك من كل الأجهزة، وإن سجّلت الدخول لاحقًا فستبدأ بحساب فارغ.',
    deleteNow: 'حذف نهائي',
    keep: 'الاحتفاظ بحسابي',
  },
});
