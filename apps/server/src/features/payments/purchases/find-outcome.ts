import type { Purchase } from '@city/contract';
import type { Context } from '../../../platform/context.ts';
import { inUserTransaction } from '../../../platform/database/locks.ts';
import { selectPurchases, toPurchase } from '../records/read-purchases.ts';

/**
 * For a buyer whose request got no answer. It takes the lock that beginning a purchase takes, so
 * the request has either been recorded by now or will find its key closed.
 */
export function findOutcome(
  { db, clock }: Context,
  userId: string,
  idempotencyKey: string,
): Promise<Purchase | null> {
  return inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    const begun = await selectPurchases(tx, userId)
      .where('idempotency_key', '=', idempotencyKey)
      .executeTakeFirst();
    if (begun) return toPurchase(begun, now);

    await tx
      .insertInto('closed_purchase_keys')
      .values({ user_id: userId, idempotency_key: idempotencyKey, closed_at: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return null;
  });
}
