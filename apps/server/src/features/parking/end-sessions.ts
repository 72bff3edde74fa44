import type { ParkingSession } from '@city/contract';
import { msBetween, stopTime } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { lastReliedOn } from './last-relied-on.ts';
import { chargeMeter } from './metered/run-meters.ts';
import { isRecordedActive, readSession } from './read-sessions.ts';
import { updateSession } from './update-session.ts';

async function hasChangedSince(tx: Database, session: ParkingSession, tappedAt: string) {
  const extension = await tx
    .selectFrom('parking_extensions')
    .select('extended_at')
    .where('session_id', '=', session.id)
    .where('extended_at', '>', new Date(tappedAt))
    .executeTakeFirst();
  return extension !== undefined || msBetween(tappedAt, session.correctedAt ?? tappedAt) > 0;
}

/**
 * A session that is already over stays as it is, so a repeated request does no harm. So does one that
 * was extended or corrected after the tap, since its driver has chosen to park on.
 */
export function endSession(
  { db, clock }: Context,
  userId: string,
  id: string,
  tappedAt?: string,
): Promise<ParkingSession> {
  return inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    const session = await readSession(tx, userId, id, now);
    if (tappedAt && (await hasChangedSince(tx, session, tappedAt))) return session;
    if (session.status === 'active') {
      const endedAt =
        session.meter && tappedAt
          ? stopTime(
              tappedAt,
              now,
              (await lastReliedOn(tx, session, now)) ?? session.correctedAt ?? session.startsAt,
            )
          : now;
      await updateSession(tx, id, { status: 'ended', ended_at: endedAt });
    }
    if (session.meter) await chargeMeter(tx, { userId, id }, now);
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
