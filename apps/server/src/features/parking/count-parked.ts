import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { isRecordedActive } from './read-sessions.ts';

const ZONES_SHOWN = 5;

export async function countParked({ db, clock }: Context) {
  const counts = db
    .selectFrom('parking_sessions')
    .select(['zone_id', db.fn.countAll<number>().as('sessions')])
    .where(isRecordedActive)
    .where('ends_at', '>', clock.now())
    .groupBy('zone_id');
  const zones = await db
    .selectFrom(counts.as('counts'))
    .innerJoin('zones', 'id', 'zone_id')
    .select([
      'id',
      'name',
      'sessions',
      'capacity',
      sql<number>`(sum(sessions) over ())::bigint`.as('total'),
    ])
    .orderBy(sql`sessions::float / capacity`, 'desc')
    .orderBy('id')
    .limit(sql.lit(ZONES_SHOWN))
    .execute();
  return {
    sessions: zones[0]?.total ?? 0,
    busiestZones: zones.map(({ total: _total, ...zone }) => zone),
  };
}
