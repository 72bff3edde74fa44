import type { InputOf } from '@city/contract';
import {
  dubaiDate,
  dubaiTime,
  filsToDecimal,
  includedVatFils,
  PURCHASE_STANDINGS,
  purchaseStage,
  statementFileName,
} from '@city/domain';
import { csvFile } from '../../platform/csv-file.ts';
import { selectMatching, summariseItem } from '../payments/index.ts';
import type { HistoryContext } from './read-history.ts';
import { texts } from './texts.ts';

/** Excel draws them as boxes. */
const DIRECTION_MARKS = /[\u2066\u2069]/g;

/** The Paid column adds up to the month's total. */
export async function exportMonth(
  { db, clock, products }: HistoryContext,
  userId: string,
  { month, kind, locale }: InputOf<'GET /v1/history/export'>['query'],
) {
  const now = clock.now();
  const payments = (await selectMatching(db, userId, { month, kind }).execute()).toReversed();
  return csvFile(statementFileName(month), texts[locale].columns, payments, (payment) => {
    const { title, detail } = summariseItem(products, payment.item, locale);
    const stage = purchaseStage(payment, now);
    const paidFils = stage === 'delivered' ? payment.amountFils : 0;
    const vatFils = includedVatFils(paidFils, payment.vatPercent ?? 0);
    return [
      dubaiDate(payment.createdAt),
      dubaiTime(payment.createdAt),
      payment.receiptRef,
      title,
      detail.replace(DIRECTION_MARKS, ''),
      PURCHASE_STANDINGS[stage].name[locale],
      ...[payment.amountFils, paidFils, vatFils].map(filsToDecimal),
    ];
  });
}
