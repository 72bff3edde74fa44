import type { Database } from '../../platform/database/connection.ts';
import { orderRefund } from './outcomes.ts';
import type { Sale } from './product.ts';
import { findTransaction, withLock } from './transaction.ts';

/**
 * For a delivery that an outside system has refused for good. `takeBack` runs in the commit that
 * orders the refund, and says whether there was still anything to take back.
 */
export function refundUndeliverable(
  context: Parameters<typeof withLock>[0],
  { transactionId, userId }: Pick<Sale, 'transactionId' | 'userId'>,
  takeBack: (tx: Database) => Promise<boolean>,
): Promise<void> {
  return withLock(context, { id: transactionId, user_id: userId }, async (locked) => {
    if ((await takeBack(locked.tx)) && !locked.transaction.refund_reason)
      await orderRefund(locked, 'undeliverable');
  });
}

/**
 * For a feature that is itself taking back what it sold, inside the user's transaction. A payment
 * that took no money, or is already going back, is left alone.
 */
export async function refundWithdrawn(
  tx: Database,
  transactionId: string,
  now: Date,
): Promise<void> {
  const transaction = await findTransaction(tx, { id: transactionId });
  if (transaction?.status === 'paid' && !transaction.refund_reason)
    await orderRefund({ tx, now, transaction }, 'granted');
}
