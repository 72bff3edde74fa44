import {
  periodOfMonth,
  plateOfKey,
  type HistoryFilter,
  type Plate,
  type TransactionKind,
} from '@city/domain';
import { sql, type InferResult, type NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../../platform/database/connection.ts';
import { isoText, type Operand } from '../../../platform/database/expressions.ts';
import { leftFilsOfLine, selectLines, statusOfLine } from './lines.ts';
import { selectRefundsOf } from './read-refunds.ts';

export const selectListed = (db: Database) =>
  selectLines(db)
    .select((eb) => [
      'line.id',
      'transaction_id as purchaseId',
      'kind',
      statusOfLine.as('status'),
      'item',
      'line.amount_fils as amountFils',
      'vat_percent as vatPercent',
      sql<number | null>`included_vat(line.amount_fils, vat_percent)`.as('vatFils'),
      'receipt_ref as receiptRef',
      'line.refund_reason as refundReason',
      isoText(eb.ref('created_at')).as('createdAt'),
      isoText(eb.ref('dated_at')).as('datedAt'),
      isoText(eb.ref('held_until')).as('heldUntil'),
      'plate',
      'zone_id as zoneId',
      isoText(eb.ref('covered_from')).as('coveredFrom'),
      isoText(eb.ref('covered_until')).as('coveredUntil'),
      jsonArrayFrom(selectRefundsOf(db, eb.ref('line.id'))).as('refunds'),
    ])
    .$narrowType<{ item: NotNull }>();

/** A line of a Transaction, as History and its receipt show it. */
export type ListedLine = InferResult<ReturnType<typeof selectListed>>[number];

const selectNewestFirst = (db: Database, userId: string) =>
  selectListed(db)
    .where('line.user_id', '=', userId)
    .orderBy('dated_at', 'desc')
    .orderBy('line.id', 'desc');

export const listPaymentsFor = (db: Database, userId: string, deliveredId: string) =>
  selectNewestFirst(db, userId)
    .select([
      'card_digits as cardDigits',
      sql<string | null>`(select scheme from saved_cards where id = saved_card_id)`.as(
        'cardScheme',
      ),
    ])
    .where('delivered_id', '=', deliveredId)
    .execute();

/** Whole Transactions, the latest first. */
export const selectReceipts = (db: Database, userId: Operand<string>) =>
  db
    .selectFrom('transaction_lines as first')
    .innerJoin('transactions as receipt', 'receipt.id', 'first.id')
    .select((eb) => [
      'receipt.id',
      'status',
      'held_until as heldUntil',
      'receipt.refund_reason as refundReason',
      'receipt.amount_fils as amountFils',
      'receipt_ref as receiptRef',
      'dated_at as datedAt',
      'supplier',
      jsonArrayFrom(
        selectListed(db).where('transaction_id', '=', eb.ref('receipt.id')).orderBy('position'),
      ).as('lines'),
    ])
    .where('first.user_id', '=', userId)
    .orderBy('dated_at', 'desc')
    .orderBy('first.id', 'desc');

export type Receipt = InferResult<ReturnType<typeof selectReceipts>>[number];

type Span = ReturnType<typeof periodOfMonth>;

const isDatedIn = ({ from, until }: Span) =>
  sql<boolean>`dated_at >= ${from} and dated_at < ${until}`;

/** The kind is a literal, because a prepared plan can use a partial index only when it sees the value. */
function matches({ kind, month, plate }: HistoryFilter) {
  const conditions = [
    sql`true`,
    kind && sql`kind = ${sql.lit(kind)}`,
    month && isDatedIn(periodOfMonth(month)),
    plate && sql`plate = ${plateOfKey(plate)}`,
  ];
  return sql<boolean>`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

/** In the order of their dates, from past the line that `cursor` names. */
export function selectMatching(
  db: Database,
  userId: string,
  { cursor, ...filter }: HistoryFilter & { cursor?: string },
  direction: 'asc' | 'desc',
) {
  const isPastCursor = sql<boolean>`(dated_at, line.id) ${sql.raw(direction === 'asc' ? '>' : '<')} (
    select dated_at, id from transaction_lines where id = ${cursor} and user_id = ${userId})`;
  return selectListed(db)
    .where('line.user_id', '=', userId)
    .where(matches(filter))
    .$if(cursor !== undefined, (query) => query.where(isPastCursor))
    .orderBy('dated_at', direction)
    .orderBy('line.id', direction);
}

/** For `selectMatching`: what was paid and not refunded, and the VAT in that. */
export const leftOfLineColumns = [
  leftFilsOfLine.as('leftFils'),
  sql<number>`coalesce(included_vat(${leftFilsOfLine}, vat_percent), 0)`.as('leftVatFils'),
] as const;

const ownLines = (db: Database, userId: string) =>
  db.selectFrom('transaction_lines as line').where('user_id', '=', userId);

/** What was paid and not refunded. */
const totalFils = sql<number>`sum(${leftFilsOfLine})::bigint`;

export const selectTotal = (db: Database, userId: string, filter: HistoryFilter) =>
  ownLines(db, userId).select(totalFils.as('fils')).where(matches(filter));

/** The largest first, without the kinds that nothing was paid for. */
export const listTotalsByKind = (db: Database, userId: string, span: Span) =>
  ownLines(db, userId)
    .select(['kind', totalFils.as('fils')])
    .where(isDatedIn(span))
    .groupBy('kind')
    .having(totalFils, '>', 0)
    .orderBy('fils', 'desc')
    .orderBy('kind')
    .execute();

/** The last payment for that kind of which something was kept. */
export const findLastPaid = (db: Database, userId: string, kind: TransactionKind) =>
  ownLines(db, userId)
    .select(['dated_at as datedAt', totalFils.as('fils')])
    .where(matches({ kind }))
    .groupBy(['dated_at', 'transaction_id'])
    .having(totalFils, '>', 0)
    .orderBy('dated_at', 'desc')
    .limit(1)
    .executeTakeFirst();

export const selectFirstPaymentTime = (db: Database, userId: string) =>
  ownLines(db, userId).select('dated_at').orderBy('dated_at').limit(sql.lit(1));

/** Every plate that the user has paid for. It hops through the index, a step for each plate. */
export const platesPaidFor = (userId: string) => sql<Plate[]>`to_jsonb(array(
  with recursive seen as (
    (select plate from transaction_lines where user_id = ${userId} and plate is not null order by plate limit 1)
    union all
    select (select plate from transaction_lines where user_id = ${userId} and plate > seen.plate order by plate limit 1)
    from seen where plate is not null)
  select plate from seen where plate is not null))`;
