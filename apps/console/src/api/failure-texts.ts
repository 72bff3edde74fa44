import { explainFailure, useLocale, type Explanations } from '@city/client';
import type { StaffRefusalCode } from '@city/contract';
import { BOOKING_STATUS_NAMES, STAFF_ROLE_NAMES } from '@city/domain';

/** A refusal meant for staff that has no text here fails the type check. */
const explanations: Partial<Explanations> & Pick<Explanations, StaffRefusalCode | 'serverFault'> = {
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
  invalidWorkEmail: { en: 'That is not an email address.', ar: 'هذا ليس عنوان بريد إلكتروني.' },
  staffAlreadyAdded: {
    en: 'This address is already on the list. Change its roles there.',
    ar: 'هذا العنوان موجود في القائمة. غيّر أدواره منها.',
  },
  lastAdministrator: {
    en: 'Make someone else an administrator first.',
    ar: 'عيّن مسؤول نظام آخر أولًا.',
  },
  caseChanged: {
    en: 'Someone else changed this case while you had it open. Your decision was not saved.',
    ar: 'غيّر شخص آخر هذه المعاملة أثناء فتحك لها، ولم يُحفظ قرارك.',
  },
  exportTooLarge: {
    en: ({ maxRows }) => `An export holds up to ${maxRows} rows. Filter the queue first.`,
    ar: ({ maxRows }) => `الحد الأقصى للتصدير ${maxRows} صف. ضيّق نطاق البحث أولًا.`,
  },
  invalidValidity: {
    en: 'A permit starts today or within a year, and runs from one day to ten years.',
    ar: 'يبدأ التصريح اليوم أو خلال سنة، وتتراوح مدته بين يوم وعشر سنوات.',
  },
  invalidPlate: {
    en: 'That emirate issues no such plate.',
    ar: 'لا تصدر هذه الإمارة لوحة بهذا الشكل.',
  },
  zoneNotFound: {
    en: ({ zoneId }) => `There is no zone ${zoneId}.`,
    ar: ({ zoneId }, { code }) => `لا توجد منطقة بالرمز ${code(zoneId)}.`,
  },
  invalidPaidHours: {
    en: ({ from, to }) =>
      `${from}–${to} overlaps other hours, or does not end later on the same day.`,
    ar: ({ from, to }, { code }) =>
      `الفترة ${code(`${from}–${to}`)} تتداخل مع غيرها، أو لا تنتهي في وقت لاحق من اليوم نفسه.`,
  },
  invalidException: {
    en: 'Check the names and the years. The last day cannot come before the first.',
    ar: 'تحقق من الاسمين والسنة. لا يمكن أن يسبق اليومُ الأخير اليومَ الأول.',
  },
  zoneNotScheduled: {
    en: ({ zoneId }) => `${zoneId} is not a zone with a weekly schedule.`,
    ar: ({ zoneId }, { code }) => `${code(zoneId)} ليست منطقة ذات جدول أسبوعي.`,
  },
  fileTooLarge: {
    en: ({ maxMegabytes }) => `The file is larger than ${maxMegabytes} MB.`,
    ar: ({ maxMegabytes }) => `حجم الملف يتجاوز ${maxMegabytes} ميغابايت.`,
  },
  notRefundable: {
    en: 'What this bought has been used, or sent to an outside system, so it cannot be refunded.',
    ar: 'ما اشتُري بهذه الدفعة استُخدم أو أُرسل إلى جهة خارجية، فلا يمكن ردّها.',
  },
  loadNotInDoubt: {
    en: 'The card, the operator or a colleague has settled this meanwhile. Nothing was changed.',
    ar: 'حُسمت هذه التعبئة للتو من البطاقة أو المشغّل أو أحد الزملاء، ولم يتغير شيء.',
  },
  unknownPass: {
    en: 'No booking has this code. Check it against the pass.',
    ar: 'لا يوجد حجز بهذا الرمز. طابقه مع بطاقة الموعد.',
  },
  passSpent: {
    en: ({ status }) =>
      `This pass cannot be used. It is marked “${BOOKING_STATUS_NAMES[status].en}”.`,
    ar: ({ status }) =>
      `لا يمكن استخدام هذه البطاقة، فحالتها «${BOOKING_STATUS_NAMES[status].ar}».`,
  },
  passNotDueHere: {
    en: ({ centre, slot }, { dateTime }) =>
      `This pass is for ${centre.en} on ${dateTime(slot)}. It can be checked in only there, on that day.`,
    ar: ({ centre, slot }, { dateTime }) =>
      `هذه البطاقة لموعد في ${centre.ar} بتاريخ ${dateTime(slot)}، ولا يُسجَّل الحضور إلا هناك في ذلك اليوم.`,
  },
  reasonRequired: { en: 'Give a reason.', ar: 'اذكر السبب.' },
};

export function useFailureText() {
  const locale = useLocale();
  return (error: unknown) => explainFailure(explanations, error, locale);
}
