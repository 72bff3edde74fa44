import { unlessOutage } from '../../../platform/outside-service.ts';
import { found } from '../../../platform/refusal.ts';
import type { PaymentsContext } from '../context.ts';
import { recordFailure } from '../settlement/outcomes.ts';
import { settleOrLeaveToPoller } from '../settlement/settle.ts';
import { isHeld, withLock, type Transaction } from '../transaction.ts';

/**
 * For an order that was never opened, or whose charge is in doubt. The charge is never sent again:
 * cancelling closes the order only if it did not arrive.
 */
export async function abandonOrder(
  context: PaymentsContext,
  transaction: Transaction,
): Promise<void> {
  if (!transaction.gateway_ref) return failUnopened(context, transaction, { isUnreachable: false });
  await unlessOutage(context.log, context.gateway.cancel(transaction.gateway_ref));
  await settleOrLeaveToPoller(context, transaction);
}

/** Only a bank that could not be reached excuses the buyer. Anything else, they might have caused. */
export function failUnopened(
  context: PaymentsContext,
  transaction: Transaction,
  { isUnreachable }: { isUnreachable: boolean },
): Promise<void> {
  return withLock(context, transaction, async (locked) => {
    const { tx, now, lines } = locked;
    if (locked.transaction.gateway_ref) return;
    const { sold } = found(lines[0]);
    const isExcused = isUnreachable && isHeld(locked.transaction, now);
    await recordFailure(
      locked,
      'bankUnavailable',
      isExcused ? await sold?.product.excuse?.(tx, sold.sale, now) : undefined,
    );
  });
}
