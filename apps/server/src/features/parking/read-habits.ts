import type { ParkingHabits } from '@city/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnerAsOf } from '../../platform/database/owners.ts';
import { found } from '../../platform/refusal.ts';
import { summaryOfZone } from '../zones/index.ts';

const SESSIONS_CONSIDERED = 20;
const RECENT_ZONES = 4;

/** Null for "Until I leave", whose limit says little of the stay. */
const firstMinutes = sql<number | null>`case when meter is null then (extract(epoch from
  least(ends_at, (select min(former_ends_at) from parking_extensions where session_id = id))
  - starts_at) / 60)::integer end`;

const selectHabits = (db: Database, { userId, now }: OwnerAsOf) =>
  db
    .with('latest', (query) =>
      query
        .selectFrom('parking_sessions')
        .select(['zone_id', 'vehicle_id', 'starts_at', firstMinutes.as('minutes')])
        .where('user_id', '=', userId)
        .orderBy('starts_at', 'desc')
        .limit(sql.lit(SESSIONS_CONSIDERED)),
    )
    .selectNoFrom((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('latest')
          .innerJoin('zones', 'zones.id', 'zone_id')
          .where('retired_at', 'is', null)
          .select(summaryOfZone(now).as('zone'))
          .groupBy('zones.id')
          .orderBy(sql`max(starts_at)`, 'desc')
          .limit(sql.lit(RECENT_ZONES)),
      ).as('recent'),
      eb
        .selectFrom('latest')
        .select('minutes')
        .where('minutes', 'is not', null)
        .groupBy('minutes')
        .orderBy(sql`count(*)`, 'desc')
        .orderBy(sql`max(starts_at)`, 'desc')
        .limit(sql.lit(1))
        .as('usualMinutes'),
      eb
        .selectFrom('latest')
        .innerJoin('vehicles', 'vehicles.id', 'vehicle_id')
        .select('vehicles.id')
        .where('removed_at', 'is', null)
        .where(
          sql<boolean>`not exists (
            select from vehicles where user_id = ${userId} and made_default_at > starts_at)`,
        )
        .orderBy('starts_at', 'desc')
        .limit(sql.lit(1))
        .as('lastVehicleId'),
    ]);

export async function readHabits(db: Database, userId: string, now: Date): Promise<ParkingHabits> {
  const { recent, ...usual } = found(await selectHabits(db, { userId, now }).executeTakeFirst());
  return { recentZones: recent.map(({ zone }) => zone), ...usual };
}
