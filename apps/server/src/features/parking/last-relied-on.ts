import type { ParkingSession } from '@city/contract';
import type { Database } from '../../platform/database/connection.ts';
import { listPlateChecks } from '../enforcement/index.ts';

/** When a plate check last found the vehicle covered by a session, since this one came to cover it. */
export async function lastReliedOn(db: Database, session: ParkingSession, now: Date) {
  const since = new Date(session.correctedAt ?? session.startsAt);
  const checks = await listPlateChecks(db, session.plate, since, now);
  return checks.findLast(
    ({ zoneId, cover }) => zoneId === session.zone.id && cover?.kind === 'session',
  )?.checkedAt;
}
