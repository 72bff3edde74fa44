import { unlessOutage } from '../../../platform/outside-service.ts';
import type { PaymentsContext } from '../context.ts';
import { recordFailure } from '../settlement/outcomes.ts';
import { settleOrLeaveToPoller } from '../settlement/settle.ts';
import { withLock, type Transaction } from '../transaction.ts';

/**
 * For an order that was never opened, or whose charge is in doubt. The charge is never sent again:
 * cancelling closes the order only if it did not arrive.
 */
export async function abandonOrder(
  context: PaymentsContext,
  transaction: Transaction,
): Promise<void> {
  if (!transaction.gateway_ref) {
    return withLock(context, transaction, async (locked) => {
      if (!locked.transaction.gateway_ref) await recordFailure(locked, 'bankUnavailable');
    });
  }
  await unlessOutage(context.log, context.gateway.cancel(transaction.gateway_ref));
  await settleOrLeaveToPoller(context, transaction);
}
