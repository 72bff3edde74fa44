import type { Fine } from '@city/contract';
import {
  defineTexts,
  FINE_STATUS_NAMES,
  FINE_STATUS_TONES,
  fineTotalFils,
  formats,
  linkTo,
  localise,
  plateName,
  type Plate,
} from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { NOBODY } from '../../platform/database/owners.ts';
import { latestBefore } from '../../platform/database/pages.ts';
import { unlessMissing } from '../../platform/refusal.ts';
import { factLine, helpAnswer, type RecordReader, type TimelineSource } from '../help/index.ts';
import { readFine, selectFines, toFine } from './read-fines.ts';

const texts = defineTexts({
  en: {
    fine: (number: string) => `Fine ${number}`,
    issued: (amount: string, moment: string, status: string) =>
      `A fine of ${amount} was issued on ${moment}. Its status: ${status}.`,
  },
  ar: {
    fine: (number) => `المخالفة ${number}`,
    issued: (amount, moment, status) =>
      `صدرت مخالفة بمبلغ ${amount} في ${moment}. حالتها: ${status}.`,
  },
});

const titleOf = ({ number }: Fine) =>
  localise((locale) => texts[locale].fine(formats[locale].code(number)));

const paidYetFined = helpAnswer(linkTo('/fines'), {
  en: () => ({
    question: 'I paid for parking and was still fined',
    answer:
      'We compare each parking fine with our records, and cancel it unasked if you were covered. If it still stands, open it and dispute it. That is free, also after paying.',
    action: 'Open my fines',
  }),
  ar: () => ({
    question: 'دفعت رسوم الوقوف ومع ذلك خولفت',
    answer:
      'نقارن كل مخالفة وقوف بسجلاتنا ونلغيها تلقائيًا إن كان وقوفك نظاميًا. إن بقيت قائمة فافتحها واعترض عليها. الاعتراض مجاني حتى بعد الدفع.',
    action: 'فتح مخالفاتي',
  }),
});

const explainFine: RecordReader = async ({ db }, key) => {
  const fine = await unlessMissing(readFine(db, key));
  if (!fine) return undefined;
  const issued = localise((locale) => {
    const { dateTime, money } = formats[locale];
    return texts[locale].issued(
      money(fineTotalFils(fine)),
      dateTime(fine.issuedAt),
      FINE_STATUS_NAMES[fine.status][locale],
    );
  });
  return {
    title: titleOf(fine),
    link: linkTo('/fines/:id', { id: fine.id }),
    findings: fine.cancelReason ? [issued, fine.cancelReason] : [issued],
  };
};

/** Agents see every fine of a plate, so a person's are only those that the registry gives them. */
const fineEvents: TimelineSource = {
  group: 'parking',
  async read({ db }, { userId, plate }, page) {
    const rows = await selectFines(db, NOBODY)
      .where(
        userId ? sql<boolean>`user_id = ${userId}` : sql<boolean>`details -> 'plate' = ${plate}`,
      )
      .$call(latestBefore(sql`(details ->> 'issuedAt')::timestamptz`, page))
      .execute();
    return rows.map(toFine).map((fine) => ({
      at: fine.issuedAt,
      title: titleOf(fine),
      detail: factLine((locale, { code }) => [
        fine.description[locale],
        plateName(fine.plate, locale),
        fine.zoneId && code(fine.zoneId),
        fine.cancelReason?.[locale],
      ]),
      amountFils: fineTotalFils(fine),
      standing: { name: FINE_STATUS_NAMES[fine.status], tone: FINE_STATUS_TONES[fine.status] },
      sighting: fine.zoneId
        ? { plate: fine.plate, zoneId: fine.zoneId, at: fine.issuedAt }
        : undefined,
    }));
  },
};

const findByNumber = (db: Database, code: string) =>
  db
    .selectFrom('fines')
    .select(['user_id as userId', sql<Plate>`details -> 'plate'`.as('plate')])
    .where('number', '=', code);

export const support = {
  helpAnswers: { paidYetFined },
  helpRecords: [explainFine],
  timelines: [fineEvents],
  deskSearches: [findByNumber],
};
