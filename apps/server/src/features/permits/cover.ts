import { isConcession, PERMIT_TYPES, type Validity } from '@city/domain';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { dubaiDay, type Operand } from '../../platform/database/expressions.ts';
import { coverColumns, type CoverSource } from '../enforcement/index.ts';
import { lastDayAsOf } from './read-permits.ts';

const CITY_WIDE_TYPES = sql.join(PERMIT_TYPES.filter(isConcession).map((type) => sql.lit(type)));

const isValidIn = (zoneId: Operand<string>) =>
  sql<boolean>`(permits.zone_id = ${zoneId} or permits.type in (${CITY_WIDE_TYPES}))`;

/** A vehicle's id is one user's own, so nobody learns of a permit by typing its plate. */
export function selectPermitDays(
  db: Database,
  {
    vehicleId,
    zoneId,
    now,
  }: { vehicleId: Operand<string>; zoneId: Operand<string>; now: Operand<Date> },
) {
  return db
    .selectFrom('permits')
    .select([
      sql`greatest(valid_from, ${dubaiDay(sql<Date>`vehicle_since`)})`.as('validFrom'),
      // The wait for a renewal has no end yet, so it outlasts any stay.
      lastDayAsOf(sql<Date>`(${now}::timestamptz + interval '1 year')`).as('validTo'),
    ])
    .where('vehicle_id', '=', vehicleId)
    .where(isValidIn(zoneId))
    .where('status', 'in', ['approved', 'active'])
    .where(lastDayAsOf(now), '>=', dubaiDay(now))
    .orderBy('valid_from')
    .$castTo<Validity>();
}

const grantedAt = sql<Date | null>`(
  select min(at) from case_steps where case_id = permits.id and status in ('approved', 'active'))`;

const startOf = (day: Expression<unknown>) =>
  sql<Date>`(${day})::timestamp at time zone 'Asia/Dubai'`;

/** Each turn of a vehicle on a permit is a cover: the present turn, and those that a switch has ended. */
export const permitCover: CoverSource = (db, { anyVehicleId, zoneId, since, now }) => {
  function coverOf(turnBegan: Expression<unknown>, turnEnded: Expression<unknown>) {
    const from = sql<Date>`greatest(${turnBegan}, ${startOf(sql`valid_from`)})`;
    const until = sql<Date>`least(${turnEnded}, cancelled_at, ${startOf(sql`${lastDayAsOf(now)} + 1`)})`;
    return {
      // The start is left out, since the length of a term would give away the type.
      columns: coverColumns({
        kind: 'permit',
        id: sql`permits.id`,
        recordedAt: sql`greatest(${turnBegan}, ${grantedAt})`,
        until,
        allowsAccessibleBay: sql`permits.type = 'determination'`,
      }),
      isAskedFor: sql<boolean>`${isValidIn(zoneId)} and valid_from is not null
        and ${from} <= ${now} and ${until} > ${from} and ${until} >= ${since}`,
    };
  }
  const present = coverOf(sql`vehicle_since`, sql`null`);
  const former = coverOf(sql`turn.since`, sql`turn.until`);

  return db
    .selectFrom('permits')
    .select(present.columns)
    .where('vehicle_id', '=', anyVehicleId)
    .where(present.isAskedFor)
    .unionAll(
      db
        .selectFrom('permit_former_vehicles as turn')
        .innerJoin('permits', 'permits.id', 'permit_id')
        .select(former.columns)
        .where('turn.vehicle_id', '=', anyVehicleId)
        .where('turn.until', '>=', since)
        .where(former.isAskedFor),
    );
};
