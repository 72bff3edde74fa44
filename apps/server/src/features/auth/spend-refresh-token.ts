import { createHmac } from 'node:crypto';
import { MINUTE_MS, msBetween } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { hashSecret } from '../../platform/secrets.ts';

/** Two tabs, or a request that its own retry overtook, must end up with one token. */
const SAME_USE_MS = 2 * MINUTE_MS;

/**
 * A token can be spent again while its successor is unused, since the reply may have been lost.
 * That successor is then replaced, so of two holders of one token, one always gives the other away.
 */
export async function spendRefreshToken(tx: Database, secret: string, token: string, now: Date) {
  const update = (which: string) =>
    tx.updateTable('refresh_tokens').where('token_hash', '=', hashSecret(which));
  const successorAt = (usedAt: Date) =>
    createHmac('sha256', secret).update(`refresh ${token} ${usedAt.getTime()}`).digest('base64url');

  const spent = await update(token)
    .set((eb) => ({ used_at: eb.fn.coalesce('used_at', eb.val(now)) }))
    .returning(['sign_in_id as signInId', 'used_at as usedAt'])
    .$narrowType<{ usedAt: Date }>()
    .executeTakeFirst();
  if (!spent) return undefined;
  const { signInId, usedAt } = spent;

  const isSameUse = msBetween(usedAt, now) <= SAME_USE_MS;
  if (!isSameUse) {
    // Marked as used back then, and with no successor of its own, it can never be spent.
    const { numUpdatedRows } = await update(successorAt(usedAt))
      .set({ used_at: usedAt })
      .where('used_at', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return undefined;
    await update(token).set({ used_at: now }).execute();
  }

  const successor = successorAt(isSameUse ? usedAt : now);
  await tx
    .insertInto('refresh_tokens')
    .values({ token_hash: hashSecret(successor), sign_in_id: signInId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { signInId, successor };
}
