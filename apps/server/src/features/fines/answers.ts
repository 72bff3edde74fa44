import {
  arabicPlural,
  defineTexts,
  englishPlural,
  fineTotalFils,
  isCancelled,
  isWithOfficer,
  sum,
} from '@city/domain';
import type { Answers, Asking } from '../assistant/index.ts';
import { hasNationalId } from '../profile/index.ts';
import { refreshFines } from './fine-copies.ts';
import { listFines } from './read-fines.ts';

const texts = defineTexts({
  en: {
    needsEmiratesId: 'Fines are found by Emirates ID, and your account has none.',
    registryDown:
      'I could not reach the fine records just now, so there may be fines that I cannot see.',
    onlyOwn: 'I know the amounts only of fines that you have been given.',
    none: 'You have no unpaid fines.',
    count: englishPlural({ one: '# unpaid fine', other: '# unpaid fines' }),
    unpaid: (count: string, total: string) => `You have ${count}, for ${total} in all.`,
    latest: (facts: string) => `Your latest fine: ${facts}.`,
    blackPoints: (count: number) => `Black points on the fines listed for you: ${count}.`,
    withOfficer: (number: string) => `An officer is reviewing fine ${number}.`,
    howToDispute:
      'To dispute a parking fine, open it in Fines. Any other is disputed with the authority that issued it.',
  },
  ar: {
    needsEmiratesId: 'يُستدل على المخالفات بالهوية الإماراتية، وحسابك غير مرتبط بها.',
    registryDown: 'تعذّر الوصول إلى سجلات المخالفات الآن، وقد توجد مخالفات لا أراها.',
    onlyOwn: 'لا أعرف إلا قيمة المخالفات المسجلة عليك.',
    none: 'ليست عليك مخالفات غير مدفوعة.',
    count: arabicPlural({
      zero: '# مخالفة',
      one: 'مخالفة واحدة',
      two: 'مخالفتان',
      few: '# مخالفات',
      many: '# مخالفة',
      other: '# مخالفة',
    }),
    unpaid: (count, total) => `عليك ${count} بانتظار الدفع، بمجموع ${total}`,
    latest: (facts) => `آخر مخالفة عليك: ${facts}.`,
    blackPoints: (count) => `النقاط المرورية في المخالفات المسجلة عليك: ${count}.`,
    withOfficer: (number) => `المخالفة ${number} قيد المراجعة لدى موظف مختص.`,
    howToDispute:
      'للاعتراض على مخالفة وقوف افتحها في صفحة المخالفات. أما غيرها فيُعترض عليها لدى الجهة التي أصدرتها.',
  },
});

/** For a question that the list of fines does not answer. */
async function explain({ locale, mentions, helpOn }: Asking): Promise<string[]> {
  const asksForPrice = mentions('cost') || (mentions('howMuch') && mentions('is'));
  if (asksForPrice && !mentions('my', 'own', 'owing', 'holding')) return [texts[locale].onlyOwn];
  if (
    mentions('paid', 'permit', 'current') &&
    mentions('fined', 'parking', 'parked', 'but', 'permit')
  )
    return [await helpOn('paidYetFined')];
  return mentions('dispute', 'mistake', 'cancel', 'refund') && !mentions('status')
    ? [texts[locale].howToDispute]
    : [];
}

export const fineAnswers = {
  async fines(asking) {
    const { db, userId, locale, format, mentions } = asking;
    const t = texts[locale];
    if (!(await hasNationalId(db, userId))) return [t.needsEmiratesId];
    const isFresh = (await refreshFines(asking, userId)) !== undefined;
    const fines = await listFines(db, userId);
    const unpaid = fines.filter(({ status }) => status === 'unpaid');

    const owed =
      unpaid.length > 0
        ? [t.unpaid(t.count(unpaid.length), format.money(sum(unpaid.map(fineTotalFils))))]
        : [];
    if (!isFresh) owed.push(t.registryDown);
    if (owed.length === 0) owed.push(t.none);
    if (mentions('blackPoints'))
      return [
        t.blackPoints(sum(fines.map((fine) => (isCancelled(fine) ? 0 : fine.blackPoints)))),
        ...owed,
      ];

    const reviews = fines
      .filter(isWithOfficer)
      .map(({ number }) => t.withOfficer(format.code(number)));
    const causes = fines
      .slice(0, mentions('why') ? 1 : 0)
      .map(({ description, place, issuedAt }) =>
        t.latest([description[locale], place[locale], format.dateTime(issuedAt)].join(' · ')),
      );
    return [
      ...(await explain(asking)),
      ...causes,
      ...(mentions('dispute') ? [...reviews, ...owed] : [...owed, ...reviews]),
    ];
  },
} satisfies Partial<Answers>;
