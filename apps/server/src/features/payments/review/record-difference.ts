import type { Database, Tables } from '../../../platform/database/connection.ts';

/** Lists a payment in the console as one on which the acquirer's books and ours disagreed. */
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
