import type { ParkingSession } from '@city/contract';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { isRecordedActive, readSession } from './read-sessions.ts';

/** A session that is already over stays as it is, so a repeated request does no harm. */
export function endSession(
  { db, clock }: Context,
  userId: string,
  id: string,
): Promise<ParkingSession> {
  return inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    await tx
      .updateTable('parking_sessions')
      .set({ status: 'ended', ended_at: now })
      .where('id', '=', id)
      .where('user_id', '=', userId)
      .where(isRecordedActive)
      .where('ends_at', '>', now)
      .execute();
    return readSession(tx, userId, id, now);
  });
}

export const markExpired = (db: Database, now: Date) =>
  db
    .updateTable('parking_sessions')
    .set({ status: 'expired' })
    .where(isRecordedActive)
    .where('ends_at', '<=', now);

/** No reader waits for this. It keeps the indexes of active sessions small. */
export async function expireSessions({ db, clock }: Context): Promise<void> {
  await markExpired(db, clock.now()).execute();
}
