import { dubaiDate } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { countRows } from '../../platform/database/count-rows.ts';

export const countRunningSessions = (db: Database, zones: { id: string }[], now: Date) =>
  countRows(
    db,
    db
      .selectFrom('parking_sessions')
      .select('id')
      .where('status', '=', sql.lit('active' as const))
      .where('ends_at', '>', now)
      .where('zone_id', '=', sql<string>`any(${zones.map(({ id }) => id)})`),
  );

export async function countPermits(db: Database, zoneId: string, now: Date) {
  const permits = db.selectFrom('permits').select('id').where('zone_id', '=', zoneId);
  const granted = permits.where('status', 'in', ['approved', 'active']);
  return {
    granted: await countRows(db, granted.where('valid_to', '>=', dubaiDate(now))),
    applied: await countRows(db, permits.where('status', 'in', ['submitted', 'underReview'])),
  };
}
