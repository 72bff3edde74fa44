import { formats } from './formats.ts';
import type { Locale, Localised } from './language.ts';
import { TRANSACTION_KIND_NAMES, type TransactionKind } from './payments.ts';

export const FEE_LIMITS = {
  fils: { min: 0, max: 10_000_000 },
  months: { min: 1, max: 120 },
  percent: { min: 0, max: 100 },
};

interface FeeSetting {
  unit: keyof typeof FEE_LIMITS;
  /** What holds until an administrator changes it. */
  initial: number;
  /** For what can be had only by paying. */
  min?: number;
  name: Localised;
}

function vatOn(kind: TransactionKind, initial: number): FeeSetting {
  const { en, ar } = TRANSACTION_KIND_NAMES[kind];
  return {
    unit: 'percent',
    initial,
    name: { en: `VAT: ${en}`, ar: `ضريبة القيمة المضافة: ${ar}` },
  };
}

/** The fees and terms that administrators set. A new entry appears in the console by itself. */
export const FEE_SETTINGS = {
  residentPermitFeeFils: {
    unit: 'fils',
    initial: 30_000,
    name: { en: 'Resident permit fee', ar: 'رسوم تصريح السكان' },
  },
  commercialPermitFeeFils: {
    unit: 'fils',
    initial: 240_000,
    name: { en: 'Commercial permit fee', ar: 'رسوم التصريح التجاري' },
  },
  residentPermitTermMonths: {
    unit: 'months',
    initial: 12,
    name: { en: 'Resident permit term', ar: 'مدة تصريح السكان' },
  },
  commercialPermitTermMonths: {
    unit: 'months',
    initial: 12,
    name: { en: 'Commercial permit term', ar: 'مدة التصريح التجاري' },
  },
  determinationPermitTermMonths: {
    unit: 'months',
    initial: 36,
    name: { en: 'People of determination permit term', ar: 'مدة تصريح أصحاب الهمم' },
  },
  seniorPermitTermMonths: {
    unit: 'months',
    initial: 60,
    name: { en: 'Senior citizen permit term', ar: 'مدة تصريح كبار المواطنين' },
  },
  digitalLicenceFeeFils: {
    unit: 'fils',
    initial: 0,
    name: { en: 'Digital licence fee', ar: 'رسوم الرخصة الرقمية' },
  },
  kioskLicenceFeeFils: {
    unit: 'fils',
    initial: 0,
    name: { en: 'Licence collection fee', ar: 'رسوم استلام الرخصة من الكشك' },
  },
  courierLicenceFeeFils: {
    unit: 'fils',
    initial: 2000,
    name: { en: 'Licence courier fee', ar: 'رسوم توصيل الرخصة' },
  },
  vehicleTestFeeFils: {
    unit: 'fils',
    initial: 17_000,
    min: 100,
    name: { en: 'Vehicle test fee', ar: 'رسوم الفحص الفني' },
  },
  parkingVatPercent: vatOn('parking', 5),
  permitVatPercent: vatOn('permit', 5),
  licenceVatPercent: vatOn('licence', 0),
  testVatPercent: vatOn('test', 0),
  rechargeVatPercent: vatOn('recharge', 0),
  tollVatPercent: vatOn('toll', 0),
} satisfies Record<string, FeeSetting>;

export type FeeKey = keyof typeof FEE_SETTINGS;
export const FEE_KEYS = Object.keys(FEE_SETTINGS) as FeeKey[];
export type Fees = Record<FeeKey, number>;

export function feeLimits(key: FeeKey) {
  const { unit, min = FEE_LIMITS[unit].min }: FeeSetting = FEE_SETTINGS[key];
  return { ...FEE_LIMITS[unit], min };
}

export function formatFee(key: FeeKey, value: number, locale: Locale): string {
  const { code, money, months } = formats[locale];
  const percent = (rate: number) => code(`${rate}%`);
  return { fils: money, months, percent }[FEE_SETTINGS[key].unit](value);
}
