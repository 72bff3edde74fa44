import type { ParkingHabits } from '@city/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Owner } from '../../platform/database/owners.ts';
import { found } from '../../platform/refusal.ts';
import { summaryOfZone } from '../zones/index.ts';
import { minutesOfSession } from './read-sessions.ts';

const SESSIONS_CONSIDERED = 20;
const RECENT_ZONES = 4;

const selectHabits = compileOnce((db, { userId }: Owner) =>
  db
    .with('latest', (query) =>
      query
        .selectFrom('parking_sessions')
        .select(['zone_id', 'starts_at', minutesOfSession.as('minutes')])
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
          .select(summaryOfZone.as('zone'))
          .groupBy('zones.id')
          .orderBy(sql`max(starts_at)`, 'desc')
          .limit(sql.lit(RECENT_ZONES)),
      ).as('recent'),
      eb
        .selectFrom('latest')
        .select('minutes')
        .groupBy('minutes')
        .orderBy(sql`count(*)`, 'desc')
        .orderBy(sql`max(starts_at)`, 'desc')
        .limit(sql.lit(1))
        .as('usualMinutes'),
    ]),
);

export async function readHabits(db: Database, userId: string): Promise<ParkingHabits> {
  const { recent, usualMinutes } = found((await selectHabits(db, { userId }))[0]);
  return { recentZones: recent.map(({ zone }) => zone), usualMinutes };
}
