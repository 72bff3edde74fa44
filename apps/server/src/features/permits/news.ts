import type { Permit } from '@city/contract';
import {
  defineTexts,
  formats,
  localise,
  plateText,
  type NotificationText,
  type PermitStatus,
} from '@city/domain';

export type News = Exclude<PermitStatus, 'draft'> | 'renewalOpen';

type Wording = (days: { from: string; to: string }) => [title: string, detail: string];

const texts = defineTexts<Record<News, Wording>>({
  en: {
    submitted: () => ['Application received', 'We will tell you when an officer has decided.'],
    underReview: () => ['Application under review', 'An officer is checking your documents.'],
    approved: ({ from, to }) => ['Permit approved', `It is valid from ${from} to ${to}.`],
    rejected: () => ['Application rejected', 'Open it to see why, and to send it again.'],
    active: ({ to }) => ['Your permit is active', `Its last day is ${to}.`],
    renewalOpen: ({ to }) => ['You can renew your permit', `Its last day is ${to}.`],
    expired: ({ to }) => ['Permit expired', `Its last day was ${to}.`],
    cancelled: () => ['Permit cancelled', 'It does not cover any parking.'],
  },
  ar: {
    submitted: () => ['استلمنا طلبك', 'سنخبرك فور صدور القرار.'],
    underReview: () => ['طلبك قيد المراجعة', 'يراجع الموظف المختص مستنداتك.'],
    approved: ({ from, to }) => ['تمت الموافقة على التصريح', `يسري من ${from} إلى ${to}.`],
    rejected: () => ['رُفض الطلب', 'افتحه لمعرفة السبب وإعادة تقديمه.'],
    active: ({ to }) => ['بدأ سريان تصريحك', `آخر يوم لسريانه ${to}.`],
    renewalOpen: ({ to }) => ['يمكنك تجديد تصريحك', `آخر يوم لسريانه ${to}.`],
    expired: ({ to }) => ['انتهت صلاحية التصريح', `كان آخر يوم لسريانه ${to}.`],
    cancelled: () => ['أُلغي التصريح', 'لا يغطي هذا التصريح أي وقوف.'],
  },
});

/** It names the plate and not the type, which would show a disability on a locked screen. */
export function permitNews({ plate, validFrom, validTo }: Permit, news: News): NotificationText {
  return localise((locale) => {
    const { date, code } = formats[locale];
    const [title, detail] = texts[locale][news]({
      from: validFrom ? date(validFrom) : '',
      to: validTo ? date(validTo) : '',
    });
    return { title, body: plate ? `${code(plateText(plate))}: ${detail}` : detail };
  });
}
