import { endOfDubaiDay, lastDayOfTerm, startOfDubaiDay, type TransactionKind } from '@city/domain';
import { sql, type InferResult, type NotNull } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import { isoText, type Operand } from '../../../platform/database/expressions.ts';
import type { Owner } from '../../../platform/database/owners.ts';
import { found } from '../../../platform/refusal.ts';

type Period = { from: Date; until: Date };

/** For a feature to join, as `payment`, to the record that a payment bought. */
export const paymentFacts = (db: Database) =>
  db
    .selectFrom('transactions')
    .select((eb) => [
      'id',
      'order',
      'amount_fils as amountFils',
      'delivered_id as deliveredId',
      eb.ref('receipt_ref').$notNull().as('receiptRef'),
      sql<'paid' | 'refunding' | 'refunded'>`case
        when status = 'paid' and refund_reason is not null then 'refunding' else status end`.as(
        'state',
      ),
    ])
    .as('payment');

const ownedBy = (db: Database, userId: Operand<string>) =>
  db.selectFrom('transactions').where('user_id', '=', userId);

export const selectPayments = (db: Database, { userId }: Owner) =>
  ownedBy(db, userId)
    .select((eb) => [
      'id',
      'kind',
      'status',
      'item',
      'amount_fils as amountFils',
      'vat_percent as vatPercent',
      'receipt_ref as receiptRef',
      'refund_reason as refundReason',
      isoText(eb.ref('created_at')).as('createdAt'),
      isoText(eb.ref('held_until')).as('heldUntil'),
    ])
    .$narrowType<{ item: NotNull }>()
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc');

/** A Transaction, as far as a list shows it. */
export type ListedPayment = InferResult<ReturnType<typeof selectPayments>>[number];

export async function readPayment(db: Database, userId: string, id: string) {
  return found(
    await selectPayments(db, { userId })
      .select(['supplier', 'paid_at as paidAt', 'refunded_at as refundedAt'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
}

export const listRecentReceipts = (db: Database, userId: string, count: number) =>
  selectPayments(db, { userId })
    .where('receipt_ref', 'is not', null)
    .limit(sql.lit(count))
    .execute();

export const listPaymentsFor = (db: Database, userId: string, deliveredId: string) =>
  selectPayments(db, { userId }).where('delivered_id', '=', deliveredId).execute();

const periodOf = (month: string): Period => ({
  from: startOfDubaiDay(`${month}-01`),
  until: endOfDubaiDay(lastDayOfTerm(`${month}-01`, 1)),
});

interface Filter {
  kind?: TransactionKind;
  month?: string;
}

/** The kind is a literal, because a prepared plan can use a partial index only when it sees the value. */
function matches({ kind, month }: Filter) {
  const period = month && periodOf(month);
  return sql<boolean>`${kind ? sql`kind = ${sql.lit(kind)}` : sql`true`}
    and ${period ? sql`created_at >= ${period.from} and created_at < ${period.until}` : sql`true`}`;
}

/** Newest first, from after the payment that `cursor` names. */
export function selectMatching(
  db: Database,
  userId: string,
  { cursor, ...filter }: Filter & { cursor?: string },
) {
  const isOlder = sql<boolean>`(created_at, id) < (
    select created_at, id from transactions where id = ${cursor} and user_id = ${userId})`;
  return selectPayments(db, { userId })
    .where(matches(filter))
    .$if(cursor !== undefined, (query) => query.where(isOlder));
}

/** What was paid and not refunded. */
export const selectTotal = (db: Database, userId: string, filter: Filter) =>
  ownedBy(db, userId)
    .select(sql<number>`sum(amount_fils)`.as('fils'))
    .where(matches(filter))
    .where(sql<boolean>`status = 'paid' and refund_reason is null`);

export const selectFirstPaymentTime = (db: Database, userId: string) =>
  ownedBy(db, userId).select('created_at').orderBy('created_at').limit(sql.lit(1));
