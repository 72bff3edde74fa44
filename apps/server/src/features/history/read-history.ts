import type { HistoryEntry, HistoryPage, InputOf } from '@city/contract';
import { dubaiMonth, localise, purchaseStage } from '@city/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../platform/context.ts';
import { toPage } from '../../platform/database/pages.ts';
import {
  listPaymentsFor,
  selectFirstPaymentTime,
  selectMatching,
  selectTotal,
  summariseItem,
  type ListedPayment,
  type PaymentParts,
} from '../payments/index.ts';

const PAGE_SIZE = 30;

export type HistoryContext = Context & PaymentParts;

function toEntry({ clock, products }: HistoryContext, payment: ListedPayment): HistoryEntry {
  const { id, kind, item, amountFils, createdAt, receiptRef } = payment;
  const summary = localise((locale) => summariseItem(products, item, locale));
  return {
    id,
    kind,
    stage: purchaseStage(payment, clock.now()),
    title: localise((locale) => summary[locale].title),
    detail: localise((locale) => summary[locale].detail),
    amountFils,
    createdAt,
    receiptRef,
  };
}

/** The cursor is the id of the last entry on the page before. */
export async function readHistory(
  context: HistoryContext,
  userId: string,
  asked: InputOf<'GET /v1/history'>['query'],
): Promise<HistoryPage> {
  const { db, clock } = context;
  const month = asked.month ?? dubaiMonth(clock.now());
  const { rows, totalFils, firstAt } = await db
    .selectNoFrom([
      jsonArrayFrom(selectMatching(db, userId, asked).limit(sql.lit(PAGE_SIZE + 1))).as('rows'),
      selectTotal(db, userId, { ...asked, month }).as('totalFils'),
      selectFirstPaymentTime(db, userId).as('firstAt'),
    ])
    .executeTakeFirstOrThrow();

  const { page, nextCursor } = toPage(rows, PAGE_SIZE);
  return {
    entries: page.map((payment) => toEntry(context, payment)),
    nextCursor,
    month,
    totalFils: totalFils ?? 0,
    firstMonth: dubaiMonth(firstAt ?? clock.now()),
  };
}

export async function listReceipts(context: HistoryContext, userId: string, deliveredId: string) {
  return (await listPaymentsFor(context.db, userId, deliveredId)).map((payment) =>
    toEntry(context, payment),
  );
}
