import type { HistoryEntry, HistoryPage, InputOf } from '@city/contract';
import { dubaiMonth, localise, purchaseStage, type Locale } from '@city/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../platform/context.ts';
import { toPage } from '../../platform/database/pages.ts';
import {
  correctionsOf,
  listPaymentsFor,
  platesPaidFor,
  selectFirstPaymentTime,
  selectMatching,
  selectTotal,
  summariseItem,
  type ListedLine,
  type PaymentParts,
  type Products,
} from '../payments/index.ts';
import { texts } from './texts.ts';

const PAGE_SIZE = 30;

export type HistoryContext = Context & PaymentParts;

export function correctionText(products: Products, line: ListedLine, locale: Locale): string {
  const values = correctionsOf(products, line, locale).map(([, value]) => value);
  return values.length > 0 ? texts[locale].correctedTo(values.join(' · ')) : '';
}

function toEntry({ clock, products }: HistoryContext, line: ListedLine): HistoryEntry {
  const { id, purchaseId, kind, amountFils, createdAt, datedAt, receiptRef, plate, refunds } = line;
  const summary = localise((locale) => summariseItem(products, line.item, locale));
  return {
    id,
    purchaseId,
    kind,
    stage: purchaseStage(line, clock.now()),
    title: localise((locale) => summary[locale].title),
    detail: localise((locale) => summary[locale].detail),
    correction: localise((locale) => correctionText(products, line, locale)),
    amountFils,
    createdAt,
    datedAt,
    receiptRef,
    plate,
    refunds,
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
  const { rows, totalFils, firstAt, plates } = await db
    .selectNoFrom([
      jsonArrayFrom(selectMatching(db, userId, asked, 'desc').limit(sql.lit(PAGE_SIZE + 1))).as(
        'rows',
      ),
      selectTotal(db, userId, { ...asked, month }).as('totalFils'),
      selectFirstPaymentTime(db, userId).as('firstAt'),
      platesPaidFor(userId).as('plates'),
    ])
    .executeTakeFirstOrThrow();

  const { page, nextCursor } = toPage(rows, PAGE_SIZE);
  return {
    entries: page.map((payment) => toEntry(context, payment)),
    nextCursor,
    month,
    totalFils: totalFils ?? 0,
    firstMonth: dubaiMonth(firstAt ?? clock.now()),
    plates,
  };
}

export async function listReceipts(context: HistoryContext, userId: string, deliveredId: string) {
  return (await listPaymentsFor(context.db, userId, deliveredId)).map((payment) => ({
    ...toEntry(context, payment),
    card: payment.cardDigits
      ? { scheme: payment.cardScheme, lastDigits: payment.cardDigits }
      : null,
  }));
}
