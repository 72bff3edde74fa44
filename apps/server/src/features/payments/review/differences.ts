import { sql } from 'kysely';
import type { PaymentStatus } from '../../../integrations/gateway/index.ts';
import type { Database, Tables } from '../../../platform/database/connection.ts';
import type { Operand } from '../../../platform/database/expressions.ts';
import { selectTransactionBy } from '../transaction.ts';

/** What the acquirer says that we have of a payment. */
export const keptFils = ({ state, amountFils, returnedFils }: PaymentStatus) =>
  state === 'paid' ? amountFils - returnedFils : 0;

/** The same by our own books, for a query on `transactions`. */
export const recordedFilsOfTransaction = sql<number>`case when paid_at is null then 0 else amount_fils - (
  select coalesce(sum(amount_fils), 0) from refunds
  where transaction_id = transactions.id and refunded_at is not null) end`;

export async function recordedFils(db: Database, id: string): Promise<number> {
  const recorded = selectTransactionBy(db, { id }).select(recordedFilsOfTransaction.as('fils'));
  return (await recorded.executeTakeFirstOrThrow()).fils;
}

/** Lists a payment in the console as one on which the acquirer's books and ours disagree. */
export async function recordDifference(
  db: Database,
  difference: Tables['payment_differences'],
): Promise<void> {
  await db
    .insertInto('payment_differences')
    .values(difference)
    .onConflict((conflict) => conflict.column('transaction_id').doUpdateSet(difference))
    .execute();
}

export async function clearDifference(
  db: Database,
  transactionId: Operand<string>,
  sort: { is_product_kept: boolean },
): Promise<void> {
  await db
    .deleteFrom('payment_differences')
    .where((eb) => eb.and({ transaction_id: transactionId, ...sort }))
    .execute();
}
