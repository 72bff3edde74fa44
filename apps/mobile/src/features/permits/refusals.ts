import type { Explanations } from '@city/client';
import { PERMIT_RENEWAL_DAYS } from '@city/domain';

export const refusals = {
  notEligible: {
    en: 'Government records do not list you as eligible for this permit.',
    ar: 'لا تُظهر السجلات الحكومية استحقاقك لهذا التصريح.',
  },
  permitIncomplete: {
    en: 'An application needs a vehicle, a zone and at least one document.',
    ar: 'يحتاج الطلب إلى مركبة ومنطقة ومستند واحد على الأقل.',
  },
  permitAlreadySubmitted: {
    en: 'This application has already been submitted. You will find it in My permits.',
    ar: 'سبق تقديم هذا الطلب، وتجده في «تصاريحي».',
  },
  permitAlreadyHeld: {
    en: 'This vehicle already has this permit, or an application for it. You will find it in My permits.',
    ar: 'لهذه المركبة تصريح مماثل أو طلب للحصول عليه، وتجده في «تصاريحي».',
  },
  permitNotCancellable: {
    en: 'Its status has changed, so it was not cancelled.',
    ar: 'تغيّرت حالة التصريح، لذلك لم يتم إلغاؤه.',
  },
  permitRenewalNotOpen: {
    en: (_, { days }) => `A permit can be renewed once, in its last ${days(PERMIT_RENEWAL_DAYS)}.`,
    ar: (_, { days }) => `يُجدَّد التصريح مرة واحدة خلال آخر ${days(PERMIT_RENEWAL_DAYS)} من مدته.`,
  },
  tooManyApplications: {
    en: ({ maxApplications }) =>
      `You can submit up to ${maxApplications} applications a day. Your draft is saved: submit it tomorrow.`,
    ar: ({ maxApplications }) =>
      `الحد الأقصى لعدد الطلبات في اليوم هو ${maxApplications}. حُفظت مسودتك، ويمكنك تقديمها غدًا.`,
  },
  tooManyDrafts: {
    en: ({ maxDrafts }) => `You can keep up to ${maxDrafts} drafts. Submit or discard one first.`,
    ar: ({ maxDrafts }) => `الحد الأقصى لعدد المسودات هو ${maxDrafts}. قدّم إحداها أو احذفها أولًا.`,
  },
} satisfies Partial<Explanations>;
