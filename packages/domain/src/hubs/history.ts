import { divideRoundingHalfUp } from '../basics/money.ts';
import { dubaiDate, type Instant } from '../basics/time.ts';
import type { Standing } from './documents.ts';
import type { PurchaseStage } from './payments.ts';

export const PURCHASE_STANDINGS: Record<PurchaseStage, Standing> = {
  waiting: { tone: 'warning', name: { en: 'Pending, not paid', ar: 'معلّقة، لم تُدفع' } },
  cancelling: { tone: 'warning', name: { en: 'Being cancelled', ar: 'قيد الإلغاء' } },
  delivered: { tone: 'good', name: { en: 'Paid', ar: 'مدفوعة' } },
  failed: { tone: 'bad', name: { en: 'Failed, not charged', ar: 'فشلت، لم يُخصم المبلغ' } },
  refunding: { tone: 'warning', name: { en: 'Being refunded', ar: 'قيد الاسترداد' } },
  refunded: { tone: 'bad', name: { en: 'Refunded', ar: 'أُعيد المبلغ' } },
};

/** The part of a price that is VAT. */
export const includedVatFils = (amountFils: number, vatPercent: number) =>
  divideRoundingHalfUp(amountFils * vatPercent, 100 + vatPercent);

export const MONTH_PATTERN = /^2\d{3}-(0[1-9]|1[0-2])$/;

/** `YYYY-MM` */
export const dubaiMonth = (instant: Instant) => dubaiDate(instant).slice(0, 7);

const monthNumber = (month: string) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;

/** Both ends included, the latest first. */
export function monthsBetween(first: string, last: string): string[] {
  return Array.from({ length: monthNumber(last) - monthNumber(first) + 1 }, (_, back) => {
    const number = monthNumber(last) - back;
    return `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}`;
  });
}

export const statementFileName = (month: string) => `City-Transport-${month}.csv`;
