import type { Plate, TransactionStatus } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import type { Database } from '../../../platform/database/connection.ts';
import type { OwnedKey } from '../../../platform/database/owners.ts';
import { found, Refusal } from '../../../platform/refusal.ts';

/** For a query on `transaction_lines as line`: what was paid, less what has gone back or is going to. */
export const leftFilsOfLine = sql<number>`case when line.vat_percent is null then 0
  else line.amount_fils - (select coalesce(sum(amount_fils), 0) from refunds where line_id = line.id) end`;

export const selectLines = (db: Database) =>
  db
    .selectFrom('transaction_lines as line')
    .innerJoin('transactions', 'transactions.id', 'line.transaction_id');

/** One line can be back while its Transaction is still paid. */
export const statusOfLine = sql<TransactionStatus>`case when line.refund_reason is not null
  and not exists (select from refunds where line_id = line.id and refunded_at is null)
  then 'refunded' else transactions.status end`;

/** For a feature to join, as `payment`, to the record that a line bought. */
export const paymentFacts = (db: Database) =>
  selectLines(db)
    .select((eb) => [
      'line.id',
      'order',
      // What it has cost in the end, which is also what cancelling it would return.
      sql<number>`line.amount_fils - (select coalesce(sum(amount_fils), 0) from refunds
        where line_id = line.id and reason = 'reduced')`.as('amountFils'),
      'delivered_id as deliveredId',
      eb.ref('receipt_ref').$notNull().as('receiptRef'),
      sql<'paid' | 'refunding' | 'refunded'>`case when line.refund_reason is null then status
        when ${statusOfLine} = 'paid' then 'refunding' else 'refunded' end`.as('state'),
    ])
    .as('payment');

export async function readLine(db: Database, { userId, id }: OwnedKey) {
  return found(
    await selectLines(db)
      .select((eb) => [
        'transaction_id as purchaseId',
        eb.ref('item').$notNull().as('item'),
        'created_at as createdAt',
        'line.refund_reason as refundReason',
      ])
      .where((eb) => eb.and({ 'line.id': id, 'line.user_id': userId }))
      .executeTakeFirst(),
  );
}

/** The refusal for something that a line of an unanswered payment holds. */
export const heldByLine = async (db: Database, key: OwnedKey) =>
  new Refusal('paymentPending', { purchaseId: (await readLine(db, key)).purchaseId });

/** The acquirer's portal can return a payment at any time, even while its delivery is in doubt. */
export const isRefunded = async ({ db }: Context, userId: string, id: string) =>
  (await readLine(db, { userId, id })).refundReason !== null;

/** Notes on its receipts that something bought has ended up covering another vehicle or zone. */
export async function correctSubject(
  tx: Database,
  deliveredId: string,
  plate: Plate,
  zoneId: string,
  endsAt?: Date,
): Promise<void> {
  const noLater = (column: string) => endsAt && sql<Date>`least(${sql.ref(column)}, ${endsAt})`;
  await tx
    .updateTable('transaction_lines')
    .set({
      plate,
      zone_id: zoneId,
      covered_from: noLater('covered_from'),
      covered_until: noLater('covered_until'),
    })
    .where('delivered_id', '=', deliveredId)
    .execute();
}

/** When a line's time is taken back, the time that was bought after it moves up. */
export async function closeGapLeftBy(tx: Database, lineId: string): Promise<void> {
  await sql`
    update transaction_lines later set
      covered_from = later.covered_from - (gone.covered_until - gone.covered_from),
      covered_until = later.covered_until - (gone.covered_until - gone.covered_from)
    from transaction_lines gone
    where gone.id = ${lineId} and later.delivered_id = gone.delivered_id
      and later.covered_from >= gone.covered_until`.execute(tx);
}
