import { defineTexts, nextReward } from '@city/domain';
import type { Answers } from '../assistant/index.ts';
import { readFees } from '../fees/index.ts';
import { pointsOf } from './ledger.ts';

const texts = defineTexts({
  en: {
    points: (count: string) => `Your reward points: ${count}.`,
    earning: 'You earn a point for each dirham of parking, while a nol card is linked.',
    worth: (points: number, credit: string) =>
      `Points turn into nol credit, starting at ${credit} for ${points} of them.`,
    notYet: 'Points cannot be spent yet.',
  },
  ar: {
    points: (count) => `نقاط مكافآتك: ${count}.`,
    earning: 'تكسب نقطة عن كل درهم تدفعه للمواقف ما دامت بطاقة نول مربوطة.',
    worth: (points, credit) =>
      `تُحوَّل النقاط إلى رصيد نول، ابتداءً من ${credit} مقابل ${points} من نقاطك.`,
    notYet: 'استبدال النقاط غير متاح بعد.',
  },
});

export const rewardAnswers = {
  async rewards({ db, userId, locale, format, mentions }) {
    const t = texts[locale];
    const { points } = await db
      .selectNoFrom(pointsOf({ userId }).as('points'))
      .executeTakeFirstOrThrow();
    const { pointValueFils, leastRewardFils } = await readFees(db);
    const least =
      pointValueFils &&
      nextReward({ points: 0, pendingPoints: 0 }, { pointValueFils, leastRewardFils });
    const worth = least ? t.worth(least.points, format.money(least.creditFils)) : t.notYet;
    const balance = t.points(format.code(String(points)));
    if (mentions('redeem', 'change', 'fareCard')) return [worth, balance];
    return mentions('earn', 'apply') && !mentions('howMuch', 'own')
      ? [t.earning, balance]
      : [balance, worth];
  },
} satisfies Partial<Answers>;
