import { sql } from 'kysely';
import { isoText } from '../../platform/database/expressions.ts';
import type { CoverSource } from '../enforcement/index.ts';

const kind = sql.lit('session' as const).as('kind');
const coveredUntil = sql<Date>`coalesce(ended_at, ends_at)`;

/** A corrected session covers its former plate and zone up to that moment, and the new ones from it. */
export const sessionCover: CoverSource = (db, { anyVehicleId, zoneId, since }) =>
  db
    .selectFrom('parking_sessions')
    .leftJoin('parking_corrections', 'session_id', 'parking_sessions.id')
    .select([
      kind,
      isoText(sql<Date>`coalesce(corrected_at, starts_at)`).as('from'),
      isoText(coveredUntil).as('until'),
    ])
    .where('vehicle_id', '=', anyVehicleId)
    .where('zone_id', '=', zoneId)
    .where('ends_at', '>=', since)
    .where(coveredUntil, '>=', since)
    .unionAll(
      db
        .selectFrom('parking_corrections')
        .innerJoin('parking_sessions', 'parking_sessions.id', 'session_id')
        .select((eb) => [
          kind,
          isoText(eb.ref('starts_at')).as('from'),
          isoText(eb.ref('corrected_at')).as('until'),
        ])
        .where('former_vehicle_id', '=', anyVehicleId)
        .where('former_zone_id', '=', zoneId)
        .where('corrected_at', '>=', since),
    );
