import type { Database } from '../../platform/database/connection.ts';
import { orderRefund } from './outcomes.ts';
import type { Sale } from './product.ts';
import { withLock } from './transaction.ts';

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
