import {
  defineTexts,
  dubaiDate,
  endOfDubaiDay,
  startOfDubaiDay,
  sum,
  TRANSACTION_KIND_NAMES,
} from '@city/domain';
import type { Answers, Asking, Period } from '../assistant/index.ts';
import { listTotalsByKind } from '../payments/index.ts';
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

export const historyAnswers = {
  async history(asking) {
    const { locale, mentions, periods } = asking;
    const { contents, leftOut } = texts[locale];
    if (periods.length === 0 && !mentions('howMuch', 'paid')) return [contents];
    const asked = periods.length > 0 ? periods : UNLESS_ASKED;
    const spending = await Promise.all(asked.map((period) => tellSpending(asking, period)));
    return [...spending.flat(), `${leftOut} ${contents}`];
  },
} satisfies Partial<Answers>;
