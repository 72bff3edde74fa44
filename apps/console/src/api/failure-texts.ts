import { explainFailure, useLocale, useParts, type Explanations } from '@city/client';
import type { StaffRefusalCode } from '@city/contract';
import { STAFF_ROLE_NAMES } from '@city/domain';

const general = {
  offline: {
    en: 'The server cannot be reached. Check the connection and try again.',
    ar: 'تعذّر الوصول إلى الخادم. تحقق من الاتصال وحاول مرة أخرى.',
  },
  timedOut: {
    en: 'The server did not answer in time. Reload to see whether anything was saved.',
    ar: 'لم يستجب الخادم في الوقت المحدد. أعد تحميل الصفحة لمعرفة ما تم حفظه.',
  },
  serverFault: {
    en: 'The server failed. Try again in a moment.',
    ar: 'حدث خطأ في الخادم. حاول مرة أخرى بعد قليل.',
  },
  serviceUnavailable: {
    en: 'An outside service is not answering. Try again in a few minutes.',
    ar: 'إحدى الجهات الخارجية لا تستجيب. حاول مرة أخرى بعد دقائق.',
  },
  invalidRequest: {
    en: ({ detail }) => `The server could not accept this: ${detail}`,
    ar: ({ detail }, { code }) => `تعذّر قبول الطلب: ${code(detail)}`,
  },
  requestTooLarge: { en: 'That is too large to send.', ar: 'الحجم أكبر من أن يُرسل.' },
  notFound: { en: 'There is no such record.', ar: 'لا يوجد سجل بهذه البيانات.' },
  signInRequired: { en: 'Your sign-in has ended.', ar: 'انتهت جلسة الدخول.' },
  roleRequired: {
    en: ({ role }) => `This needs the role “${STAFF_ROLE_NAMES[role].en}”.`,
    ar: ({ role }) => `يتطلب هذا دور «${STAFF_ROLE_NAMES[role].ar}».`,
  },
  wrongOrigin: {
    en: 'Changes can be made only at the console’s own address.',
    ar: 'لا يمكن إجراء التغييرات إلا من عنوان المنصة نفسه.',
  },
  caseChanged: {
    en: 'Someone changed this case after you opened it, or an earlier try of yours did arrive. Nothing was saved this time.',
    ar: 'غيّر أحدهم هذه المعاملة بعد أن فتحتها، أو وصلت محاولة سابقة منك. لم يُحفظ شيء هذه المرة.',
  },
  recordChanged: {
    en: ({ current }) =>
      `Someone changed this after you opened it, or an earlier try of yours did arrive. Nothing was saved this time.${current ? ` It now reads: ${current.en}.` : ''}`,
    ar: ({ current }) =>
      `غيّر أحدهم هذا السجل بعد أن فتحته، أو وصلت محاولة سابقة منك. لم يُحفظ شيء هذه المرة.${current ? ` وهو الآن: ${current.ar}.` : ''}`,
  },
  confirmationRequired: {
    en: 'This changes what people have already booked. Agree to that first.',
    ar: 'هذا يغيّر حجوزات قائمة. وافق على ذلك أولًا.',
  },
  exportTooLarge: {
    en: ({ maxRows }) => `An export holds up to ${maxRows} rows. Filter the queue first.`,
    ar: ({ maxRows }) => `الحد الأقصى للتصدير ${maxRows} صف. ضيّق نطاق البحث أولًا.`,
  },
  fileTooLarge: {
    en: ({ maxMegabytes }) => `The file is larger than ${maxMegabytes} MB.`,
    ar: ({ maxMegabytes }) => `حجم الملف يتجاوز ${maxMegabytes} ميغابايت.`,
  },
  reasonRequired: { en: 'Give a reason.', ar: 'اذكر السبب.' },
} satisfies Partial<Explanations>;

export interface RefusalParts {
  /** A refusal meant for staff that has no text fails the type check. */
  refusals: Partial<Explanations> &
    Pick<Explanations, Exclude<StaffRefusalCode, keyof typeof general>>;
}

export function useFailureText() {
  const locale = useLocale();
  const { refusals } = useParts<RefusalParts>();
  return (error: unknown) => explainFailure({ ...general, ...refusals }, error, locale);
}
