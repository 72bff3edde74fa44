import { explainFailure, useParts, type Explanations } from '@city/client';
import type { StaffRefusalCode } from '@city/contract';
import { useLocale } from '../i18n/index.ts';

export const unexpected = {
  en: 'The app sent something that we could not accept. Go back and try again, or update the app.',
  ar: 'أرسل التطبيق طلبًا تعذّر قبوله. ارجع وحاول مرة أخرى، أو حدّث التطبيق.',
};

const general = {
  offline: {
    en: 'There is no connection. Check your internet and try again.',
    ar: 'لا يوجد اتصال. تحقق من الإنترنت وحاول مرة أخرى.',
  },
  timedOut: {
    en: 'This is taking too long. Check your internet and try again.',
    ar: 'استغرق الطلب وقتًا طويلًا. تحقق من الإنترنت وحاول مرة أخرى.',
  },
  serverFault: {
    en: 'Something went wrong on our side. Try again in a moment.',
    ar: 'حدث خطأ من جهتنا. حاول مرة أخرى بعد قليل.',
  },
  serviceUnavailable: {
    en: 'A service that we depend on is not answering. Try again in a few minutes.',
    ar: 'إحدى الجهات التي نعتمد عليها لا تستجيب. حاول مرة أخرى بعد دقائق.',
  },
  invalidRequest: unexpected,
  returnUrlNotAllowed: unexpected,
  machineKeyRequired: unexpected,
  updateRequired: {
    en: 'This version of the app is too old to work with our services. Update it to continue.',
    ar: 'هذا الإصدار من التطبيق قديم ولم يعد يعمل مع خدماتنا. حدّثه للمتابعة.',
  },
  tooNew: {
    en: 'This is newer than your app. Update the app to see it.',
    ar: 'هذا أحدث من إصدار تطبيقك. حدّث التطبيق لعرضه.',
  },
  tooManyRequests: {
    en: 'That was too many requests. Wait a minute and try again.',
    ar: 'الطلبات كثيرة. انتظر دقيقة وحاول مرة أخرى.',
  },
  requestTooLarge: { en: 'That is too large to send.', ar: 'الحجم أكبر من أن يُرسل.' },
  notFound: { en: 'We could not find this in your account.', ar: 'لم نعثر على هذا في حسابك.' },
  signInRequired: {
    en: 'Your sign-in has ended. Sign in again to continue.',
    ar: 'انتهت جلسة الدخول. سجّل الدخول مرة أخرى للمتابعة.',
  },
  // UAE PASS prescribes this wording.
  signInFailed: {
    en: 'Something went wrong during the login, please try again later!',
    ar: 'حدث خطأ ما أثناء تسجيل الدخول، يرجى المحاولة مرة أخرى لاحقًا!',
  },
  emiratesIdRequired: {
    en: 'Government records are found by Emirates ID, and your UAE PASS account has none.',
    ar: 'يُستدل على السجلات الحكومية بالهوية الإماراتية، وحسابك في الهوية الرقمية غير مرتبط بها.',
  },
  deletionMustWait: {
    en: 'Something on your account has not finished yet. Close this to see what it is.',
    ar: 'في حسابك أمر لم ينتهِ بعد. أغلق هذه النافذة لمعرفته.',
  },
} satisfies Partial<Explanations>;

export interface RefusalParts {
  /** A code without a text in both languages fails the type check. */
  refusals: Omit<Explanations, StaffRefusalCode | keyof typeof general>;
}

export function useFailureText() {
  const locale = useLocale();
  const { refusals } = useParts<RefusalParts>();
  return (error: unknown) => explainFailure({ ...general, ...refusals }, error, locale);
}
