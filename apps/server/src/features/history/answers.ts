import {
  defineTexts,
  dubaiDate,
  endOfDubaiDay,
  startOfDubaiDay,
  sum,
  TRANSACTION_KIND_CONCEPTS,
  TRANSACTION_KIND_NAMES,
  TRANSACTION_KINDS,
  type TransactionKind,
} from '@city/domain';
import type { Answers, Asking, Period } from '../assistant/index.ts';
import { findLastPaid, listTotalsByKind } from '../payments/index.ts';
import { daysOf } from './periods.ts';

const texts = defineTexts({
  en: {
    today: 'Today',
    yesterday: 'Yesterday',
    dayBeforeYesterday: 'The day before yesterday',
    thisWeek: 'This week',
    lastWeek: 'Last week',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    thisYear: 'This year',
    lastYear: 'Last year',
    paid: (period: string, amount: string) => `${period}, you paid ${amount} for all services:`,
    paidNothing: (period: string) => `${period}, you paid nothing.`,
    lastPaid: (amount: string, day: string) => `you last paid ${amount}, on ${day}.`,
    neverPaid: 'you have paid nothing in this app.',
    leftOut: 'Refunds, and amounts that are only held, are not counted.',
    contents: 'History has every payment, with its receipt and each month’s total.',
  },
  ar: {
    today: 'اليوم',
    yesterday: 'أمس',
    dayBeforeYesterday: 'أول أمس',
    thisWeek: 'هذا الأسبوع',
    lastWeek: 'الأسبوع الماضي',
    thisMonth: 'هذا الشهر',
    lastMonth: 'الشهر الماضي',
    thisYear: 'هذه السنة',
    lastYear: 'السنة الماضية',
    paid: (period, amount) => `دفعت ${period} ${amount} لجميع الخدمات:`,
    paidNothing: (period) => `لم تدفع شيئًا ${period}.`,
    lastPaid: (amount, day) => `آخر ما دفعته ${amount} في ${day}.`,
    neverPaid: 'لم تدفع شيئًا عبر هذا التطبيق.',
    leftOut: 'لا تُحتسب المبالغ المستردة ولا المحجوزة.',
    contents: 'في السجل كل مدفوعاتك مع إيصالاتها ومجموع كل شهر.',
  },
});

const UNLESS_ASKED: Period[] = ['thisMonth', 'lastMonth'];

/** Each service has its own line, so that the total is never taken for the one that was asked about. */
async function tellSpending({ db, clock, userId, locale, format }: Asking, period: Period) {
  const t = texts[locale];
  const { first, last, name } = daysOf(period, dubaiDate(clock.now()));
  const totals = await listTotalsByKind(db, userId, {
    from: startOfDubaiDay(first),
    until: endOfDubaiDay(last),
  });
  const when = `${t[period]} (${name(format)})`;
  if (totals.length === 0) return [t.paidNothing(when)];
  return [
    t.paid(when, format.money(sum(totals.map(({ fils }) => fils)))),
    ...totals.map(
      ({ kind, fils }) => `${TRANSACTION_KIND_NAMES[kind][locale]} · ${format.money(fils)}`,
    ),
  ];
}

async function tellLastPaid({ db, userId, locale, format }: Asking, kind: TransactionKind) {
  const t = texts[locale];
  const last = await findLastPaid(db, userId, kind);
  const told = last
    ? t.lastPaid(format.money(last.fils), format.date(dubaiDate(last.datedAt)))
    : t.neverPaid;
  return `${TRANSACTION_KIND_NAMES[kind][locale]}: ${told}`;
}

export const historyAnswers = {
  async history(asking) {
    const { locale, mentions, periods } = asking;
    const { contents, leftOut } = texts[locale];
    const hasPeriod = periods.length > 0;
    if (!hasPeriod && !mentions('howMuch', 'paid', 'whatWasPaid')) return [contents];
    // A permit or a licence was seldom paid for within the last two months.
    const kinds = hasPeriod
      ? []
      : TRANSACTION_KINDS.filter((kind) => mentions(...TRANSACTION_KIND_CONCEPTS[kind]));
    const lines = await Promise.all([
      ...kinds.map((kind) => tellLastPaid(asking, kind)),
      ...(hasPeriod ? periods : UNLESS_ASKED).map((period) => tellSpending(asking, period)),
    ]);
    return [...lines.flat(), `${leftOut} ${contents}`];
  },
} satisfies Partial<Answers>;
