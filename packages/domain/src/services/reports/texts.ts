import type { Localised } from '../../basics/language.ts';
import type { ReportCategory, ReportStatus, ReportType } from './rules.ts';

export const REPORT_TYPE_NAMES: Record<ReportType, Localised> = {
  violation: { en: 'Road violation', ar: 'مخالفة مرورية' },
  issue: { en: 'Public issue', ar: 'مشكلة عامة' },
};

export const REPORT_CATEGORY_NAMES: Record<ReportCategory, Localised> = {
  illegalParking: { en: 'Illegal parking', ar: 'وقوف مخالف' },
  accessibleBay: { en: 'Accessible bay misuse', ar: 'إشغال موقف أصحاب الهمم' },
  recklessDriving: { en: 'Reckless driving', ar: 'قيادة متهورة' },
  redLight: { en: 'Running a red light', ar: 'تجاوز الإشارة الحمراء' },
  phoneUse: { en: 'Phone at the wheel', ar: 'الهاتف أثناء القيادة' },
  laneMisuse: { en: 'Lane misuse', ar: 'عدم الالتزام بالمسار' },
  otherViolation: { en: 'Other violation', ar: 'مخالفة أخرى' },
  pothole: { en: 'Pothole', ar: 'حفرة في الطريق' },
  signal: { en: 'Traffic signal', ar: 'إشارة ضوئية' },
  sign: { en: 'Sign or marking', ar: 'لافتة أو تخطيط' },
  lighting: { en: 'Street lighting', ar: 'إنارة الشارع' },
  flooding: { en: 'Flooding', ar: 'تجمع مياه' },
  footpath: { en: 'Footpath', ar: 'رصيف المشاة' },
  obstruction: { en: 'Obstruction', ar: 'عائق في الطريق' },
  parkingMeter: { en: 'Parking meter', ar: 'جهاز المواقف' },
  otherIssue: { en: 'Other issue', ar: 'مشكلة أخرى' },
};

export const REPORT_STATUS_NAMES: Record<ReportStatus, Localised> = {
  received: { en: 'Received', ar: 'تم الاستلام' },
  inProgress: { en: 'In progress', ar: 'قيد المعالجة' },
  resolved: { en: 'Resolved', ar: 'تمت المعالجة' },
  rejected: { en: 'Rejected', ar: 'مرفوض' },
};
