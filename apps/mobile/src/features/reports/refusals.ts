import type { Explanations } from '@city/client';
import { REOPENING_DAYS } from '@city/domain';

export const refusals = {
  outsideCity: {
    en: 'That place is outside Dubai. Choose one inside the emirate.',
    ar: 'هذا الموقع خارج دبي. اختر موقعًا داخل الإمارة.',
  },
  descriptionRequired: { en: 'Say in a few words what it is.', ar: 'صِف ما رأيته بكلمات قليلة.' },
  descriptionTooLong: {
    en: ({ maxLength }) => `Shorten the description to ${maxLength} characters.`,
    ar: ({ maxLength }) => `اختصر الوصف إلى ${maxLength} حرف.`,
  },
  seenTooLongAgo: {
    en: ({ maxDays }, { days }) => `A violation can be reported for up to ${days(maxDays)}.`,
    ar: ({ maxDays }, { days }) => `يمكن الإبلاغ عن المخالفة خلال ${days(maxDays)} من وقوعها.`,
  },
  notAPhoto: {
    en: 'One of the files is not a photo. Remove it.',
    ar: 'أحد الملفات ليس صورة. يرجى إزالته.',
  },
  tooManyReports: {
    en: ({ maxReports }) => `You can send ${maxReports} reports a day. Send this one tomorrow.`,
    ar: ({ maxReports }) => `الحد اليومي للبلاغات هو ${maxReports}. أرسل هذا البلاغ غدًا.`,
  },
  reportNotReopenable: {
    en: (_, { days }) =>
      `A report can be reopened once, within ${days(REOPENING_DAYS)} of being resolved.`,
    ar: (_, { days }) => `يُعاد فتح البلاغ مرة واحدة خلال ${days(REOPENING_DAYS)} من معالجته.`,
  },
} satisfies Partial<Explanations>;
