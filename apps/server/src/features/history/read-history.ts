import type { HistoryEntry, HistoryPage, InputOf } from '@city/contract';
import {
  dubaiMonth,
  endOfDubaiDay,
  lastDayOfTerm,
  localise,
  purchaseStage,
  startOfDubaiDay,
  TRANSACTION_KINDS,
  type TransactionKind,
} from '@city/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';
import { toPage } from '../../platform/database/pages.ts';
import { found } from '../../platform/refusal.ts';
import { summariseItem } from './describe-item.ts';
import { ownedBy, selectPayments, type Payment } from './read-payments.ts';

const PAGE_SIZE = 30;

type Period = { from: string; until: string };
type PageQuery = Period & {
  userId: string;
  cursor?: string;
  monthFrom: string;
  monthUntil: string;
};

const ALL_TIME: Period = { from: '-infinity', until: 'infinity' };

const periodOf = (month: string): Period => ({
  from: startOfDubaiDay(`${month}-01`).toISOString(),
  until: endOfDubaiDay(lastDayOfTerm(`${month}-01`, 1)).toISOString(),
});

/** The kind is a literal, because a prepared plan can use a partial index only when it sees the value. */
const matches = (kind: TransactionKind | undefined, { from, until }: Period) =>
  sql<boolean>`created_at >= ${from} and created_at < ${until} ${kind ? sql`and kind = ${sql.lit(kind)}` : sql``}`;

function toEntry(payment: Payment, now: Date): HistoryEntry {
  const { id, kind, item, amountFils, createdAt, receiptRef } = payment;
  const summary = localise((locale) => summariseItem(item, locale));
  return {
    id,
    kind,
    stage: purchaseStage(payment, now),
    title: localise((locale) => summary[locale].title),
    detail: localise((locale) => summary[locale].detail),
    amountFils,
    createdAt,
    receiptRef,
  };
}

const compilePage = (kind: TransactionKind | undefined) =>
  compileOnce((db, params: PageQuery) => {
    const { userId, cursor, monthFrom, monthUntil } = params;
    const isOlder = sql<boolean>`(created_at, id) <
      (select created_at, id from transactions where id = ${cursor} and user_id = ${userId})`;
    const page = selectPayments(db, params)
      .where(matches(kind, params))
      .$if(cursor !== undefined, (query) => query.where(isOlder))
      .limit(sql.lit(PAGE_SIZE + 1));
    const total = ownedBy(db, userId)
      .select(sql<number>`sum(amount_fils)`.as('fils'))
      .where(matches(kind, { from: monthFrom, until: monthUntil }))
      .where(sql<boolean>`status = 'paid' and refund_reason is null`);
    const first = ownedBy(db, userId).select('created_at').orderBy('created_at').limit(sql.lit(1));
    return db.selectNoFrom([
      jsonArrayFrom(page).as('rows'),
      total.as('totalFils'),
      first.as('firstAt'),
    ]);
  });

const pagesByKind = new Map(TRANSACTION_KINDS.map((kind) => [kind, compilePage(kind)]));
const pageOfAll = compilePage(undefined);

/** The cursor is the id of the last entry on the page before. */
export async function readHistory(
  db: Database,
  userId: string,
  asked: InputOf<'GET /v1/history'>['query'],
  now: Date,
): Promise<HistoryPage> {
  const month = asked.month ?? dubaiMonth(now);
  const period = periodOf(month);
  const selectPage = (asked.kind && pagesByKind.get(asked.kind)) ?? pageOfAll;
  const [answer] = await selectPage(db, {
    userId,
    ...(asked.cursor && { cursor: asked.cursor }),
    ...(asked.month ? period : ALL_TIME),
    monthFrom: period.from,
    monthUntil: period.until,
  });
  const { rows, totalFils, firstAt } = found(answer);
  const { page, nextCursor } = toPage(rows, PAGE_SIZE);
  return {
    entries: page.map((payment) => toEntry(payment, now)),
    nextCursor,
    month,
    totalFils: totalFils ?? 0,
    firstMonth: dubaiMonth(firstAt ?? now),
  };
}

const selectReceipts = compileOnce((db, params: { userId: string; deliveredId: string }) =>
  selectPayments(db, params).where('delivered_id', '=', params.deliveredId),
);

export async function listReceipts(db: Database, userId: string, deliveredId: string, now: Date) {
  const payments = await selectReceipts(db, { userId, deliveredId });
  return payments.map((payment) => toEntry(payment, now));
}

export const listMonth = (db: Database, userId: string, month: string, kind?: TransactionKind) =>
  selectPayments(db, { userId })
    .where(matches(kind, periodOf(month)))
    .execute();
