import type { Load } from '@city/contract';
import { linkTo, TRANSACTION_KIND_NAMES, type Localised } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { unlessMissing } from '../../platform/refusal.ts';
import { factLine, helpAnswer, type RecordReader } from '../help/index.ts';
import { readLoad } from './read-accounts.ts';

const STANDINGS: Record<Load['status'], Localised> = {
  pending: {
    en: 'The recharge is paid for, and has not reached the card or account yet.',
    ar: 'قيمة التعبئة مدفوعة، ولم تصل إلى البطاقة أو الحساب بعد.',
  },
  inDoubt: {
    en: 'We do not know yet whether the recharge reached the card. One more tap will tell.',
    ar: 'لا نعلم بعد إن وصلت التعبئة إلى البطاقة. مرّرها مرة أخرى لنتأكد.',
  },
  loaded: { en: 'The operator has confirmed the recharge.', ar: 'أكّد المشغّل التعبئة.' },
  withdrawn: { en: 'The recharge was not made.', ar: 'لم تتم التعبئة.' },
};

const notArrived = helpAnswer(linkTo('/accounts'), {
  en: () => ({
    question: 'My recharge has not arrived',
    answer:
      'A nol recharge by card number reaches the card when you next tap it at a gate or a machine. If a recharge cannot be made at all, we refund it unasked.',
    action: 'Open Accounts',
  }),
  ar: () => ({
    question: 'لم تصل تعبئة رصيدي',
    answer:
      'تصل تعبئة نول برقم البطاقة عند تمريرها على بوابة أو جهاز. وإن تعذّرت التعبئة نعيد المبلغ تلقائيًا.',
    action: 'فتح الحسابات',
  }),
});

const explainLoad: RecordReader = async ({ db }, key) => {
  const load = await unlessMissing(readLoad(db, key));
  return (
    load && {
      title: factLine((locale, { code }) => [
        TRANSACTION_KIND_NAMES[load.kind === 'toll' ? 'toll' : 'recharge'][locale],
        code(load.number),
      ]),
      link: linkTo('/accounts/loads/:id', { id: load.id }),
      findings: [STANDINGS[load.status]],
    }
  );
};

const findByNumber = (db: Database, code: string) =>
  db.selectFrom('linked_accounts').select('user_id as userId').where('number', '=', code);

export const support = {
  helpAnswers: { missingRecharge: notArrived },
  helpRecords: [explainLoad],
  deskSearches: [findByNumber],
};
