import type { Explanations } from '@city/client';

export const refusals = {
  invalidEmail: {
    en: 'We cannot send mail to that address. Check its spelling.',
    ar: 'تعذّر الإرسال إلى هذا العنوان. تحقق من كتابته.',
  },
  wrongCode: {
    en: 'That is not the code we sent. Check the latest message.',
    ar: 'هذا ليس الرمز الذي أرسلناه. راجع أحدث رسالة.',
  },
  codeExpired: {
    en: 'That code has expired, or was tried too often. Ask for a new one.',
    ar: 'انتهت صلاحية الرمز أو تكررت المحاولات. اطلب رمزًا جديدًا.',
  },
} satisfies Partial<Explanations>;
