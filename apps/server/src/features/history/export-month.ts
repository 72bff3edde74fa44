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
import type { Database } from '../../platform/database/connection.ts';
import { summariseItem } from './describe-item.ts';
import { listMonth } from './read-history.ts';
import { texts } from './texts.ts';

/** Excel draws them as boxes. */
const DIRECTION_MARKS = /[\u2066\u2069]/g;

/** The Paid column adds up to the month's total. */
export async function exportMonth(
  db: Database,
  userId: string,
  { month, kind, locale }: InputOf<'GET /v1/history/export'>['query'],
  now: Date,
) {
  const payments = (await listMonth(db, userId, month, kind)).toReversed();
  return csvFile(statementFileName(month), texts[locale].columns, payments, (payment) => {
    const { title, detail } = summariseItem(payment.item, locale);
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
