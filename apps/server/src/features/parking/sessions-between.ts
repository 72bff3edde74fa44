import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import { plateOfVehicle } from '../vehicles/index.ts';

/**
 * One driver's parking that touches a period, in any zone and for any plate. A corrected session
 * comes twice: as it was paid for, and as it went on.
 */
export function listSessionsBetween(db: Database, userId: string, from: Date, until: Date) {
  const sessions = db
    .selectFrom('parking_sessions')
    .where('user_id', '=', userId)
    .where('starts_at', '<=', until)
    .where('ends_at', '>=', from);
  const stretches = sessions
    .leftJoin('parking_corrections', 'session_id', 'id')
    .select([
      'id',
      'vehicle_id',
      'zone_id',
      sql<Date>`coalesce(corrected_at, starts_at)`.as('began'),
      sql<Date>`coalesce(ended_at, ends_at)`.as('ended'),
    ])
    .unionAll(
      sessions
        .innerJoin('parking_corrections', 'session_id', 'id')
        .select([
          'id',
          'former_vehicle_id as vehicle_id',
          'former_zone_id as zone_id',
          'starts_at as began',
          'corrected_at as ended',
        ]),
    );
  return db
    .selectFrom(stretches.as('stretch'))
    .innerJoin('vehicles', 'vehicles.id', 'vehicle_id')
    .select((eb) => [
      'stretch.id',
      'zone_id as zoneId',
      plateOfVehicle.as('plate'),
      isoText(eb.ref('began')).as('from'),
      isoText(eb.ref('ended')).as('until'),
    ])
    .where('ended', '>=', from)
    .orderBy('began')
    .execute();
}
