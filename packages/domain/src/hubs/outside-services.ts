import { keysOf } from '../basics/gather.ts';
import type { Localised } from '../basics/language.ts';

export const OUTSIDE_SERVICE_NAMES = {
  bank: { en: 'Bank', ar: 'البنك' },
  uaePass: { en: 'UAE PASS', ar: 'الهوية الرقمية' },
  registry: { en: 'Registry', ar: 'السجل الرسمي' },
  fareCardIssuer: { en: 'nol', ar: 'نول' },
  tollOperator: { en: 'Salik', ar: 'سالك' },
  permitOffice: { en: 'Permit office', ar: 'مكتب التصاريح' },
  push: { en: 'Push notifications', ar: 'الإشعارات الفورية' },
  mail: { en: 'Mail', ar: 'البريد الإلكتروني' },
  fileStore: { en: 'File bucket', ar: 'مخزن الملفات' },
} satisfies Record<string, Localised>;

export const OUTSIDE_SERVICES = keysOf(OUTSIDE_SERVICE_NAMES);
export type OutsideService = (typeof OUTSIDE_SERVICES)[number];
