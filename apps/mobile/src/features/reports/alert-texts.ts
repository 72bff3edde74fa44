import { arabicPlural, defineTexts, englishPlural } from '@city/domain';

export const alertTexts = defineTexts({
  en: {
    unsentCount: englishPlural({
      one: '# report has not been sent',
      other: '# reports have not been sent',
    }),
    sendsByItself: 'The app keeps trying while it is open.',
    needsAttention: 'See what needs changing.',
    signOutWarning: 'Signing out deletes unsent reports and their photos.',
  },
  ar: {
    unsentCount: arabicPlural({
      zero: '# بلاغ لم يُرسل',
      one: 'بلاغ واحد لم يُرسل',
      two: 'بلاغان لم يُرسلا',
      few: '# بلاغات لم تُرسل',
      many: '# بلاغًا لم يُرسل',
      other: '# بلاغ لم يُرسل',
    }),
    sendsByItself: 'يواصل التطبيق المحاولة ما دام مفتوحًا.',
    needsAttention: 'اطّلع على ما يلزم تعديله.',
    signOutWarning: 'يحذف تسجيل الخروج البلاغات غير المرسلة وصورها.',
  },
});
