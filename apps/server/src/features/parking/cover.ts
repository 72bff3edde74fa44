import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { coverColumns, type CoverQuestion, type CoverSource } from '../enforcement/index.ts';

const coveredFrom = sql<Date>`coalesce(corrected_at, starts_at)`;
const coveredUntil = sql<Date>`coalesce(ended_at, ends_at)`;
const session = { kind: 'session', id: sql<string>`parking_sessions.id` } as const;

/** A corrected session covers its former plate and zone up to that moment, and the new ones from it. */
export const sessionCover: CoverSource = (db, { anyVehicleId, since, now }) =>
  db
    .selectFrom('parking_sessions')
    .leftJoin('parking_corrections', 'session_id', 'parking_sessions.id')
    .select((eb) =>
      coverColumns({
        ...session,
        recordedAt: coveredFrom,
        from: coveredFrom,
        until: coveredUntil,
        zoneId: eb.ref('zone_id'),
      }),
    )
    .where('vehicle_id', '=', anyVehicleId)
    .where('ends_at', '>=', since)
    .where(coveredUntil, '>=', since)
    .where(coveredFrom, '<=', now)
    .unionAll(
      db
        .selectFrom('parking_corrections')
        .innerJoin('parking_sessions', 'parking_sessions.id', 'session_id')
        .select((eb) =>
          coverColumns({
            ...session,
            recordedAt: eb.ref('starts_at'),
            from: eb.ref('starts_at'),
            until: eb.ref('corrected_at'),
            zoneId: eb.ref('former_zone_id'),
          }),
        )
        .where('former_vehicle_id', '=', anyVehicleId)
        .where('corrected_at', '>=', since)
        .where('starts_at', '<=', now),
    );

export const selectPaymentsUnderWay = (db: Database, { anyVehicleId, now }: CoverQuestion) =>
  db
    .selectFrom('parking_holds')
    .select('transaction_id')
    .where('vehicle_id', '=', anyVehicleId)
    .where('held_until', '>', now);
