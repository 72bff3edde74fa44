import { formats } from '../basics/formats.ts';
import type { Locale } from '../basics/language.ts';
import { FEE_LIMITS, type FeeSetting } from '../services/define-service.ts';
import { DECLARED } from '../services/index.ts';
import { TRANSACTION_KINDS, type TransactionKind } from './payments.ts';

function vatOn(kind: TransactionKind): FeeSetting {
  const {
    name: { en, ar },
    initialVatPercent: initial,
  } = DECLARED.transactionKinds[kind];
  return {
    unit: 'percent',
    initial,
    name: { en: `VAT: ${en}`, ar: `ضريبة القيمة المضافة: ${ar}` },
  };
}

const VAT_SETTINGS = Object.fromEntries(
  TRANSACTION_KINDS.map((kind) => [`${kind}VatPercent`, vatOn(kind)]),
) as Record<`${TransactionKind}VatPercent`, FeeSetting>;

/** The fees and terms that administrators set. */
export const FEE_SETTINGS = { ...DECLARED.fees, ...VAT_SETTINGS };

export type FeeKey = keyof typeof FEE_SETTINGS;
export const FEE_KEYS = Object.keys(FEE_SETTINGS) as FeeKey[];
export type Fees = {
  [Key in FeeKey]: (typeof FEE_SETTINGS)[Key]['initial'] extends null ? number | null : number;
};

/** It has no official figure, so it starts unset, and can be unset again. */
export const isOptionalFee = (key: FeeKey) => FEE_SETTINGS[key].initial === null;

export const NOT_OFFERED = { en: 'not offered', ar: 'غير متاح' };

export function feeLimits(key: FeeKey) {
  const { unit, min = FEE_LIMITS[unit].min }: FeeSetting = FEE_SETTINGS[key];
  return { ...FEE_LIMITS[unit], min };
}

export function formatFee(key: FeeKey, value: number | null, locale: Locale): string {
  if (value === null) return NOT_OFFERED[locale];
  const { code, duration, money, months } = formats[locale];
  const percent = (rate: number) => code(`${rate}%`);
  return { fils: money, minutes: duration, months, percent }[FEE_SETTINGS[key].unit](value);
}
