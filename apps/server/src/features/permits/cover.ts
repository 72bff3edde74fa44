import { isConcession, PERMIT_TYPES, type Validity } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { dubaiDay, type Operand } from '../../platform/database/expressions.ts';
import { coverColumns, type CoverSource } from '../enforcement/index.ts';

const CITY_WIDE_TYPES = PERMIT_TYPES.filter(isConcession).map((type) => sql.lit(type));

const selectForZone = (db: Database, vehicleId: Operand<string>, zoneId: Operand<string>) =>
  db
    .selectFrom('permits')
    .where('vehicle_id', '=', vehicleId)
    .where((eb) => eb('zone_id', '=', zoneId).or('permits.type', 'in', CITY_WIDE_TYPES));

/** A vehicle's id is one user's own, so nobody learns of a permit by typing its plate. */
export function selectPermitDays(
  db: Database,
  {
    vehicleId,
    zoneId,
    now,
  }: { vehicleId: Operand<string>; zoneId: Operand<string>; now: Operand<Date> },
) {
  return selectForZone(db, vehicleId, zoneId)
    .select(['valid_from as validFrom', 'valid_to as validTo'])
    .where('status', 'in', ['approved', 'active'])
    .where('valid_to', '>=', dubaiDay(now))
    .orderBy('valid_from')
    .$castTo<Validity>();
}

const coveredUntil = sql<Date>`least(cancelled_at, (valid_to + 1)::timestamp at time zone 'Asia/Dubai')`;

/** False for a permit that was cancelled before its first day. */
const takesEffect = sql<boolean>`${coveredUntil} > valid_from::timestamp at time zone 'Asia/Dubai'`;

const grantedAt = sql<Date | null>`(
  select min(at) from case_steps where case_id = permits.id and status in ('approved', 'active'))`;

/** The first day is left out, since the length of a term would give away the type. */
export const permitCover: CoverSource = (db, { anyVehicleId, zoneId, since, now }) =>
  selectForZone(db, anyVehicleId, zoneId)
    .select(({ ref }) =>
      coverColumns({
        kind: 'permit',
        id: ref('permits.id'),
        recordedAt: grantedAt,
        until: coveredUntil,
        allowsAccessibleBay: sql`permits.type = 'determination'`,
      }),
    )
    .where('valid_from', '<=', dubaiDay(now))
    .where(takesEffect)
    .where(coveredUntil, '>=', since);
