import type { Localised } from '../../basics/language.ts';
import type { PermitStatus, PermitType } from './rules.ts';

export const PERMIT_NAMES: Record<PermitType, Localised> = {
  senior: { en: 'Senior citizen permit', ar: 'تصريح كبار المواطنين' },
  determination: { en: 'People of determination permit', ar: 'تصريح أصحاب الهمم' },
  resident: { en: 'Resident permit', ar: 'تصريح السكان' },
  commercial: { en: 'Commercial permit', ar: 'التصريح التجاري' },
};

export const PERMIT_STATUS_NAMES: Record<PermitStatus, Localised> = {
  draft: { en: 'Draft', ar: 'مسودة' },
  submitted: { en: 'Submitted', ar: 'مُقدَّم' },
  underReview: { en: 'Under review', ar: 'قيد المراجعة' },
  approved: { en: 'Approved', ar: 'معتمد' },
  rejected: { en: 'Rejected', ar: 'مرفوض' },
  active: { en: 'Active', ar: 'ساري المفعول' },
  expired: { en: 'Expired', ar: 'منتهي الصلاحية' },
  cancelled: { en: 'Cancelled', ar: 'ملغى' },
};

export const PERMIT_HOLDERS: Record<PermitType, Localised> = {
  senior: { en: 'For Emiratis aged 60 or over', ar: 'للمواطنين الذين بلغوا 60 عامًا' },
  determination: { en: 'For registered people of determination', ar: 'للمسجلين من أصحاب الهمم' },
  resident: { en: 'For people who live in a paid zone', ar: 'لمن يسكن في منطقة خاضعة للرسوم' },
  commercial: {
    en: 'For businesses based in a paid zone',
    ar: 'للمنشآت الواقعة في منطقة خاضعة للرسوم',
  },
};

const REGISTRATION = {
  en: 'Vehicle registration, if it is not in your name',
  ar: 'ملكية المركبة، إن لم تكن مسجلة باسمك',
};

const PROOFS: Record<PermitType, Localised[]> = {
  senior: [],
  determination: [],
  resident: [{ en: 'Tenancy contract or title deed', ar: 'عقد الإيجار أو سند الملكية' }],
  commercial: [{ en: 'Trade licence', ar: 'الرخصة التجارية' }],
};

/** Only what the registry cannot confirm. It knows the applicant, their flags and their vehicles. */
export const permitDocuments = (type: PermitType, ownsVehicle = false) =>
  ownsVehicle ? PROOFS[type] : [...PROOFS[type], REGISTRATION];
