import type { Database } from '../../platform/database/connection.ts';
import { orderRefund } from './outcomes.ts';
import { findTransaction } from './transaction.ts';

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
