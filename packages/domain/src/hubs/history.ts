import { endOfDubaiDay, lastDayOfTerm, startOfDubaiDay } from '../basics/calendar.ts';
import { sum } from '../basics/money.ts';
import { dubaiDate, type Instant } from '../basics/time.ts';
import type { Standing } from './documents.ts';
import type { PurchaseStage, TransactionKind } from './payments.ts';

export const PURCHASE_STANDINGS: Record<PurchaseStage, Standing> = {
  waiting: {
    tone: 'warning',
    name: { en: 'Pending, not confirmed', ar: 'معلّقة، بانتظار التأكيد' },
  },
  cancelling: { tone: 'warning', name: { en: 'Being cancelled', ar: 'قيد الإلغاء' } },
  delivered: { tone: 'good', name: { en: 'Paid', ar: 'مدفوعة' } },
  failed: { tone: 'bad', name: { en: 'Failed, not charged', ar: 'فشلت، لم يُخصم المبلغ' } },
  refunding: { tone: 'warning', name: { en: 'Being refunded', ar: 'قيد الاسترداد' } },
  refunded: { tone: 'bad', name: { en: 'Refunded', ar: 'أُعيد المبلغ' } },
  authorised: { tone: 'warning', name: { en: 'Held, not charged yet', ar: 'محجوز، لم يُخصم بعد' } },
  released: { tone: 'good', name: { en: 'Nothing charged', ar: 'لم يُخصم أي مبلغ' } },
};

/** What was paid for a line and is not going back. */
export const paidFils = (line: {
  stage: PurchaseStage;
  amountFils: number;
  refunds: { amountFils: number }[];
}) =>
  line.stage === 'delivered'
    ? line.amountFils - sum(line.refunds.map(({ amountFils }) => amountFils))
    : 0;

export const MONTH_PATTERN = /^2\d{3}-(0[1-9]|1[0-2])$/;

/** `YYYY-MM` */
export const dubaiMonth = (instant: Instant) => dubaiDate(instant).slice(0, 7);

export const lastDayOfMonth = (month: string) => lastDayOfTerm(`${month}-01`, 1);

export const periodOfMonth = (month: string) => ({
  from: startOfDubaiDay(`${month}-01`),
  until: endOfDubaiDay(lastDayOfMonth(month)),
});

const monthNumber = (month: string) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;

/** Both ends included, the latest first. */
export function monthsBetween(first: string, last: string): string[] {
  return Array.from({ length: monthNumber(last) - monthNumber(first) + 1 }, (_, back) => {
    const number = monthNumber(last) - back;
    return `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}`;
  });
}

export interface HistoryFilter {
  kind?: TransactionKind;
  month?: string;
  /** As `plateKey` gives it. */
  plate?: string;
}

export const EXPORT_FORMATS = ['csv', 'pdf'] as const;
export const MAX_STATEMENT_ROWS = 1000;

export const exportFileName = ({
  month = 'all-months',
  kind,
  plate,
  format = 'csv',
}: HistoryFilter & { format?: (typeof EXPORT_FORMATS)[number] }) =>
  `${['City-Transport', month, kind, plate].filter(Boolean).join('-')}.${format}`;

export const booksFileName = (book: 'invoices' | 'credit-notes', month: string) =>
  `${book}-${month}.csv`;
