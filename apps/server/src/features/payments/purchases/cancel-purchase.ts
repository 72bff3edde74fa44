import type { Purchase } from '@city/contract';
import type { PaymentsContext } from '../context.ts';
import { readPurchase } from '../records/read-purchases.ts';
import { releaseHold } from '../settlement/outcomes.ts';
import { settleOrLeaveToPoller } from '../settlement/settle.ts';
import { withLock } from '../transaction.ts';

/** A purchase that is already decided stays as it is, and the reply says how. */
export async function cancelPurchase(
  context: PaymentsContext,
  userId: string,
  id: string,
): Promise<Purchase> {
  const cancelled = await withLock(context, { id, user_id: userId }, async (locked) => {
    if (locked.transaction.status !== 'pending') return undefined;
    await releaseHold(locked);
    return { ...locked.transaction, is_released: true };
  });
  if (cancelled) await settleOrLeaveToPoller(context, cancelled);
  return readPurchase(context, userId, id);
}
