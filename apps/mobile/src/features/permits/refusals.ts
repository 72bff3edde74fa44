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
    en: 'This vehicle already has a permit for this zone, or an application for one. You will find it in My permits.',
    ar: 'لهذه المركبة تصريح يشمل هذه المنطقة أو طلب للحصول عليه، وتجده في «تصاريحي».',
  },
  permitFollowsHolder: {
    en: 'You already have such a permit, or have applied for one. Switch it to this car in My permits.',
    ar: 'لديك تصريح مماثل أو طلب للحصول عليه. يمكنك تبديل سيارته من «تصاريحي».',
  },
  permitNotOffered: {
    en: 'This type of permit is not offered at present.',
    ar: 'هذا النوع من التصاريح غير متاح حاليًا.',
  },
  permitDraftChanged: {
    en: 'This draft was changed elsewhere, so nothing was sent. Check it and try again.',
    ar: 'عُدّلت المسودة من مكان آخر، فلم يُرسل شيء. راجعها وحاول مرة أخرى.',
  },
  permitNotGranted: { en: 'This permit is not in force.', ar: 'هذا التصريح غير سارٍ.' },
  tooManyPermitVehicles: {
    en: ({ maxVehicles }) =>
      `This permit can list ${maxVehicles} at most. Take a vehicle off first.`,
    ar: ({ maxVehicles }) => `الحد الأقصى لمركبات التصريح هو ${maxVehicles}. أزل إحداها أولًا.`,
  },
  vehicleNotOwned: {
    en: 'Government records do not list this vehicle as yours.',
    ar: 'لا تُظهر السجلات الحكومية أن هذه المركبة مسجلة باسمك.',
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
