import { addDays, defineTexts, dubaiMonth } from '@city/domain';
import type { Answers } from '../assistant/index.ts';
import { selectTotal } from '../payments/index.ts';

const texts = defineTexts({
  en: {
    totals: (soFar: string, before: string) =>
      `For all services, you have paid ${soFar} this month and ${before} last month.`,
    contents: 'History has every payment, with its receipt and each month’s total.',
  },
  ar: {
    totals: (soFar, before) => `دفعت لجميع الخدمات ${soFar} هذا الشهر و${before} الشهر الماضي.`,
    contents: 'في السجل كل مدفوعاتك مع إيصالاتها ومجموع كل شهر.',
  },
});

export const historyAnswers = {
  async history({ db, clock, userId, locale, format, mentions }) {
    const t = texts[locale];
    if (!mentions('howMuch', 'paid')) return [t.contents];
    const month = dubaiMonth(clock.now());
    const { soFar, before } = await db
      .selectNoFrom([
        selectTotal(db, userId, { month }).as('soFar'),
        selectTotal(db, userId, { month: addDays(`${month}-01`, -1).slice(0, 7) }).as('before'),
      ])
      .executeTakeFirstOrThrow();
    return [t.totals(format.money(soFar ?? 0), format.money(before ?? 0)), t.contents];
  },
} satisfies Partial<Answers>;
