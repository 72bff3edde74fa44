import type { ParkingSession } from '@city/contract';
import { sessionStatus } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { isoText, type Operand } from '../../platform/database/expressions.ts';
import type { OwnerAsOf } from '../../platform/database/owners.ts';
import { toPage } from '../../platform/database/pages.ts';
import { found } from '../../platform/refusal.ts';
import { plateOfVehicle } from '../vehicles/index.ts';
import { summaryUnder } from '../zones/index.ts';

const PAGE_SIZE = 20;

/** A literal, because a prepared plan can use the partial indexes only when it sees the value. */
export const isRecordedActive = sql<boolean>`parking_sessions.status = 'active'`;

export const minutesOfSession = sql<number>`(extract(epoch from ends_at - starts_at) / 60)::integer`;

/** With the rate and the longest stay that the session began under. */
export const zoneOfSession = summaryUnder(sql`parking_sessions.tariff_version_id`);

export const isZoneRetired = sql<boolean>`zones.retired_at is not null`;

function selectSessions(db: Database) {
  return db
    .selectFrom('parking_sessions')
    .innerJoin('zones', 'zones.id', 'zone_id')
    .innerJoin('vehicles', 'vehicles.id', 'vehicle_id')
    .leftJoin('parking_corrections', 'session_id', 'parking_sessions.id')
    .select((eb) => [
      'parking_sessions.id',
      'status',
      zoneOfSession.as('zone'),
      isZoneRetired.as('isZoneRetired'),
      'vehicle_id as vehicleId',
      plateOfVehicle.as('plate'),
      minutesOfSession.as('durationMinutes'),
      isoText(eb.ref('starts_at')).as('startsAt'),
      isoText(eb.ref('ends_at')).as('endsAt'),
      isoText(eb.ref('ended_at')).as('endedAt'),
      isoText(eb.ref('corrected_at')).as('correctedAt'),
      'fee_fils as feeFils',
      'points_earned as pointsEarned',
      'meter',
    ]);
}

const selectOwn = (db: Database, userId: Operand<string>) =>
  selectSessions(db).where('parking_sessions.user_id', '=', userId);

export function selectActiveSessions(db: Database, { userId, now }: OwnerAsOf) {
  return selectOwn(db, userId)
    .where(isRecordedActive)
    .where('ends_at', '>', now)
    .orderBy('ends_at');
}

const asOf = (session: ParkingSession, now: Date) => ({
  ...session,
  status: sessionStatus(session, now),
});

export async function readSession(
  db: Database,
  userId: string,
  id: string,
  now: Date,
): Promise<ParkingSession> {
  const session = await selectOwn(db, userId)
    .where('parking_sessions.id', '=', id)
    .executeTakeFirst();
  return asOf(found(session), now);
}

const selectPage = (db: Database, { userId, cursor }: { userId: string; cursor?: string }) => {
  const isOlder = sql<boolean>`(starts_at, id) <
    (select starts_at, id from parking_sessions where id = ${cursor} and user_id = ${userId})`;
  // Chosen before the joins, which might otherwise be made for the whole of a long history.
  const ids = db
    .selectFrom('parking_sessions')
    .select('id')
    .where('user_id', '=', userId)
    .$if(cursor !== undefined, (query) => query.where(isOlder))
    .orderBy('starts_at', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1));
  return selectSessions(db)
    .where('parking_sessions.id', '=', sql<string>`any(array${ids})`)
    .orderBy('starts_at', 'desc')
    .orderBy('parking_sessions.id', 'desc');
};

/** The cursor is the id of the last session on the page before. */
export async function listSessions(
  db: Database,
  userId: string,
  cursor: string | undefined,
  now: Date,
) {
  const rows = await selectPage(db, { userId, cursor }).execute();
  const { page, nextCursor } = toPage(rows, PAGE_SIZE);
  return { sessions: page.map((session) => asOf(session, now)), nextCursor };
}
