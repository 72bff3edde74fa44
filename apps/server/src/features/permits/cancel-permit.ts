import type { Permit } from '@city/contract';
import { canCancelPermit, type PermitStatus } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { Refusal } from '../../platform/refusal.ts';
import { announce, changeStatus, dropNews, refundFee } from './change-status.ts';
import { readPermit } from './read-permits.ts';
import { endWait, waitEnded } from './renewals.ts';

export async function endPermit(
  tx: Database,
  key: OwnedKey,
  from: PermitStatus,
  now: Date,
): Promise<void> {
  const queue = from === 'submitted' || from === 'underReview' ? 'leave' : undefined;
  await changeStatus(
    tx,
    key.id,
    { status: 'cancelled', now, queue },
    { cancelled_at: now, due_on: null, ...waitEnded(now) },
  );
  await dropNews(tx, key, now);
  if (from === 'active') return announce(tx, key, now, 'cancelled');
  await announce(tx, key, now, from === 'approved' ? 'cancelledUnused' : 'withdrawn');
  await endWait(tx, key.id, now);
}

/**
 * `seen` is the status that the user was shown. Someone who withdraws an application for its refund
 * must not lose a permit that was approved a moment before.
 */
export function cancelPermit(
  { db, clock }: Context,
  key: OwnedKey,
  seen: PermitStatus,
): Promise<Permit> {
  return inUserTransaction(db, key.userId, async (tx) => {
    const now = clock.now();
    const permit = await readPermit(tx, key, now);
    if (permit.status === 'cancelled') return permit;
    if (permit.status !== seen || !canCancelPermit(seen)) throw new Refusal('permitNotCancellable');

    if (seen === 'submitted') await refundFee(tx, key.id, now);
    await endPermit(tx, key, seen, now);
    return readPermit(tx, key, now);
  });
}
