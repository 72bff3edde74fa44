import type { Permit } from '@city/contract';
import {
  defineTexts,
  formats,
  localise,
  plateText,
  type NotificationText,
  type PermitStatus,
} from '@city/domain';

export type News =
  | Exclude<PermitStatus, 'draft'>
  | 'renewalOpen'
  | 'lastDay'
  | 'extended'
  | 'cancelledUnused'
  | 'withdrawn';

/** What a new day brings at midnight, with nobody acting. */
export const CALENDAR_NEWS: News[] = ['active', 'renewalOpen', 'lastDay', 'extended', 'expired'];

type Wording = (days: { from: string; to: string }) => [title: string, detail: string];

const texts = defineTexts<Record<News, Wording>>({
  en: {
    submitted: () => ['Application received', 'We will tell you when an officer has decided.'],
    underReview: () => ['Application under review', 'An officer is checking your documents.'],
    approved: ({ from, to }) => ['Permit approved', `It is valid from ${from} to ${to}.`],
    rejected: () => ['Application rejected', 'You can read why in the app, and apply again.'],
    active: ({ to }) => ['Your permit is active', `Its last day is ${to}.`],
    renewalOpen: ({ to }) => ['You can renew your permit', `Its last day is ${to}.`],
    lastDay: ({ to }) => [
      'Your permit ends tonight',
      `Its last day is ${to}. Pay for parking after that.`,
    ],
    expired: ({ to }) => ['Permit expired', `Its last day was ${to}. Pay for parking from now on.`],
    cancelled: () => ['Permit cancelled', 'It no longer covers any parking.'],
    cancelledUnused: ({ from, to }) => [
      'Permit cancelled',
      `It would have run from ${from} to ${to}, and now covers none of those days.`,
    ],
    withdrawn: () => ['Application cancelled', 'No officer will review it.'],
    extended: () => [
      'You are still covered',
      'Your permit goes on until we have decided its renewal.',
    ],
  },
  ar: {
    submitted: () => ['استلمنا طلبك', 'سنخبرك فور صدور القرار.'],
    underReview: () => ['طلبك قيد المراجعة', 'يراجع الموظف المختص مستنداتك.'],
    approved: ({ from, to }) => ['تمت الموافقة على التصريح', `يسري من ${from} إلى ${to}.`],
    rejected: () => ['رُفض الطلب', 'يمكنك معرفة السبب وإعادة تقديم الطلب في التطبيق.'],
    active: ({ to }) => ['بدأ سريان تصريحك', `آخر يوم لسريانه ${to}.`],
    renewalOpen: ({ to }) => ['يمكنك تجديد تصريحك', `آخر يوم لسريانه ${to}.`],
    lastDay: ({ to }) => [
      'ينتهي تصريحك الليلة',
      `آخر يوم لسريانه ${to}. ادفع رسوم المواقف بعد ذلك.`,
    ],
    expired: ({ to }) => [
      'انتهت صلاحية التصريح',
      `كان آخر يوم لسريانه ${to}. ادفع رسوم المواقف من الآن.`,
    ],
    cancelled: () => ['أُلغي التصريح', 'لم يعد يعفيك من رسوم المواقف.'],
    cancelledUnused: ({ from, to }) => [
      'أُلغي التصريح',
      `كان سيسري من ${from} إلى ${to}، ولم يعد يشمل أيًا من هذه الأيام.`,
    ],
    withdrawn: () => ['أُلغي الطلب', 'لن تتم مراجعته.'],
    extended: () => ['تصريحك ما زال ساريًا', 'يستمر سريانه حتى نبتّ في طلب تجديده.'],
  },
});

/** It names the plate and not the type, which would show a disability on a locked screen. */
export function permitNews(
  { plate, validFrom, validTo, extendedTo }: Permit,
  news: News,
): NotificationText {
  return localise((locale) => {
    const { date, code } = formats[locale];
    const [title, detail] = texts[locale][news]({
      from: validFrom ? date(validFrom) : '',
      to: validTo ? date(extendedTo ?? validTo) : '',
    });
    return { title, body: plate ? `${code(plateText(plate))}: ${detail}` : detail };
  });
}
