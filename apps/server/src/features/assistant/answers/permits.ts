import {
  defineTexts,
  PERMIT_DOCUMENTS,
  PERMIT_HOLDERS,
  PERMIT_NAMES,
  PERMIT_RENEWAL_DAYS,
  PERMIT_STATUS_NAMES,
  PERMIT_TYPES,
  permitTerms,
  type PermitType,
} from '@city/domain';
import { readFees } from '../../fees/index.ts';
import { listPermits } from '../../permits/index.ts';
import type { Answers } from './answer.ts';

const PERMITS_TOLD = 3;

const texts = defineTexts({
  en: {
    free: 'free',
    terms: (name: string, fee: string, term: string) => `${name}: ${fee}, for ${term}.`,
    bring: (documents: string[]) => `You need: ${documents.join(', ')}.`,
    none: 'You have no permits or applications.',
    until: (day: string) => `, until ${day}`,
    renewal: `Renewal opens ${PERMIT_RENEWAL_DAYS} days before a permit ends.`,
  },
  ar: {
    free: 'مجاني',
    terms: (name, fee, term) => `${name}: ${fee}، ومدته ${term}.`,
    bring: (documents) => `المستندات المطلوبة: ${documents.join('، ')}.`,
    none: 'ليست لديك تصاريح أو طلبات.',
    until: (day) => `، حتى ${day}`,
    renewal: `يُتاح التجديد قبل انتهاء التصريح بـ ${PERMIT_RENEWAL_DAYS} يومًا.`,
  },
});

export const permitAnswers = {
  async 'permit.apply'({ db, locale, format, params }) {
    const [t, fees] = [texts[locale], await readFees(db)];
    const termsOf = (type: PermitType) => {
      const { feeFils, termMonths } = permitTerms(type, fees);
      return t.terms(
        PERMIT_NAMES[type][locale],
        feeFils > 0 ? format.money(feeFils) : t.free,
        format.months(termMonths),
      );
    };
    const type = PERMIT_TYPES.find((known) => known === params.type);
    if (!type) return PERMIT_TYPES.map(termsOf);
    return [
      termsOf(type),
      `${PERMIT_HOLDERS[type][locale]}.`,
      t.bring(PERMIT_DOCUMENTS[type].map((name) => name[locale])),
    ];
  },

  async 'permit.list'(asking) {
    const { userId, locale, format, mentions } = asking;
    const t = texts[locale];
    const lines = (await listPermits(asking.db, userId, asking.clock.now()))
      .slice(0, PERMITS_TOLD)
      .map(({ type, status, validTo }) => {
        const until = status === 'active' && validTo ? t.until(format.date(validTo)) : '';
        return `${PERMIT_NAMES[type][locale]}: ${PERMIT_STATUS_NAMES[status][locale]}${until}.`;
      });
    if (lines.length === 0) return [t.none];
    return mentions('renew', 'expired', 'extend') ? [...lines, t.renewal] : lines;
  },
} satisfies Partial<Answers>;
