import type { RefundReason } from '@city/domain';
import type { Database } from '../../../platform/database/connection.ts';
import type { OwnedKey } from '../../../platform/database/owners.ts';
import { orderRefund } from '../settlement/outcomes.ts';
import { findTransaction, withLock, type Locked } from '../transaction.ts';

/** Money that had gone back from the acquirer's portal was a difference only until the product followed. */
async function refundIfPaid(
  taken: Pick<Locked, 'tx' | 'now' | 'transaction'>,
  reason: RefundReason,
): Promise<void> {
  const { id, status, refund_reason: earlierReason } = taken.transaction;
  if (status === 'paid' && !earlierReason) await orderRefund(taken, reason);
  if (status === 'refunded')
    await taken.tx.deleteFrom('payment_differences').where('transaction_id', '=', id).execute();
}

/**
 * For a delivery that an outside system has refused for good. `takeBack` runs in the commit that
 * orders the refund, and says whether there was still anything to take back.
 */
export function refundUndeliverable(
  context: Parameters<typeof withLock>[0],
  { id, userId }: OwnedKey,
  takeBack: (tx: Database) => Promise<boolean>,
): Promise<void> {
  return withLock(context, { id, user_id: userId }, async (locked) => {
    if (await takeBack(locked.tx)) await refundIfPaid(locked, 'undeliverable');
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
  if (transaction) await refundIfPaid({ tx, now, transaction }, 'granted');
}
