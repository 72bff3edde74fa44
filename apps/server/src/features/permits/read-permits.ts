import type { Permit, PermitSummary, ZoneSummary } from '@city/contract';
import { permitStatus, type PermitStatus, type Plate } from '@city/domain';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection.ts';
import { dubaiDay, type Operand } from '../../platform/database/expressions.ts';
import type { OwnedKey, OwnerAsOf } from '../../platform/database/owners.ts';
import { found } from '../../platform/refusal.ts';
import { selectTimeline } from '../cases/index.ts';
import { attachmentsOf } from '../files/index.ts';
import { paymentFacts } from '../payments/index.ts';
import { plateOfVehicle, type VehicleUsageCheck } from '../vehicles/index.ts';
import { summaryOfZone } from '../zones/index.ts';

/** A granted permit's last day. While its renewal is undecided, that is never before the day asked about. */
export const lastDayAsOf = (now: Operand<Date>) =>
  sql<string>`greatest(valid_to, extended_to, case when awaits_renewal then ${dubaiDay(now)} end)`;

export const extendedTo = (now: Operand<Date>) =>
  sql<string | null>`nullif(${lastDayAsOf(now)}, valid_to)`;

/** Applied for or granted, and not over. */
const isCurrent = (
  now: Operand<Date>,
) => sql<boolean>`(permits.status in ('submitted', 'underReview')
  or (permits.status in ('approved', 'active') and ${lastDayAsOf(now)} >= ${dubaiDay(now)}))`;

const isCurrentOrBeingPaid = (now: Date) =>
  sql<boolean>`(held_until > ${now} or ${isCurrent(now)})`;

export function selectSummaries(db: Database, { userId, now }: OwnerAsOf) {
  return db
    .selectFrom('permits')
    .select([
      'permits.id',
      'permits.type',
      'permits.status',
      sql<string | null>`(select reference from cases where id = permits.id)`.as('reference'),
      sql<Plate | null>`(select ${plateOfVehicle} from vehicles where id = vehicle_id)`.as('plate'),
      sql<ZoneSummary | null>`(select ${summaryOfZone(now)} from zones where id = zone_id)`.as(
        'zone',
      ),
      'valid_from as validFrom',
      'valid_to as validTo',
      extendedTo(now).as('extendedTo'),
      'awaits_renewal as awaitsRenewal',
      'vehicle_id as vehicleId',
      sql<string | null>`(select id from permits renewal where renews_id = permits.id
        and status not in ('draft', 'rejected', 'cancelled'))`.as('renewalId'),
    ])
    .where('permits.user_id', '=', userId)
    .orderBy('permits.position', 'desc');
}

export const selectCurrentPermits = (db: Database, params: OwnerAsOf) =>
  selectSummaries(db, params).where(isCurrent(params.now));

export const selectCurrentIds = (db: Database, { userId, now }: OwnerAsOf) =>
  db.selectFrom('permits').select('id').where('user_id', '=', userId).where(isCurrent(now));

export const selectGrantedIds = (db: Database) =>
  db.selectFrom('permits').select('id').where('status', 'in', ['approved', 'active']);

export const permitAsOf = <T extends PermitSummary>(permit: T, now: Date): T => ({
  ...permit,
  status: permitStatus(permit, now),
});

export async function listPermits(db: Database, userId: string, now: Date) {
  return (await selectSummaries(db, { userId, now }).execute()).map((permit) =>
    permitAsOf(permit, now),
  );
}

const selectPermit = (db: Database, { userId, id, now }: OwnedKey & { now: Date }) =>
  selectSummaries(db, { userId, now })
    .select((eb) => [
      sql<string[]>`to_json(array(
        select vehicle_id from permit_spare_vehicles where permit_id = permits.id))`.as(
        'spareVehicleIds',
      ),
      'term_months as termMonths',
      // With nothing left to follow on from, a renewal is an application like any other.
      sql<string | null>`(select ${lastDayAsOf(now)} + 1 from permits earlier
        where id = permits.renews_id and status <> 'cancelled'
          and (permits.status <> 'draft' or valid_to >= ${dubaiDay(now)}))`.as('renewalStartsOn'),
      jsonObjectFrom(
        eb
          .selectFrom(paymentFacts(db))
          .select(['amountFils', 'state'])
          .whereRef('payment.id', '=', 'line_id')
          .where('deliveredId', 'is not', null),
      ).as('fee'),
      attachmentsOf(db, eb.ref('permits.id')).as('documents'),
      jsonArrayFrom(selectTimeline<PermitStatus>(db, id)).as('timeline'),
    ])
    .where('permits.id', '=', id);

export async function readPermit(db: Database, key: OwnedKey, now: Date): Promise<Permit> {
  return permitAsOf(found(await selectPermit(db, { ...key, now }).executeTakeFirst()), now);
}

/** A draft has no case yet, but will need its id for one. */
export const hasPermit = async (db: Database, id: string) =>
  (await db.selectFrom('permits').select('id').where('id', '=', id).execute()).length > 0;

export const hasVehiclePermit: VehicleUsageCheck = async (tx, vehicleId, now) => {
  const listing = tx
    .selectFrom('permits')
    .select('id')
    .where('vehicle_id', '=', vehicleId)
    .unionAll(
      tx
        .selectFrom('permit_spare_vehicles')
        .select('permit_id as id')
        .where('vehicle_id', '=', vehicleId),
    );
  const current = tx.selectFrom('permits').select('id').where(isCurrentOrBeingPaid(now));
  return (await current.where('id', 'in', listing).execute()).length > 0;
};

/** What a user has, has applied for or is paying for. One that is past its term is about to end. */
export const listHeld = (db: Database, userId: string, now: Date) =>
  db
    .selectFrom('permits')
    .select(['id', 'type', 'vehicle_id as vehicleId', 'zone_id as zoneId', 'renews_id as renewsId'])
    .where('user_id', '=', userId)
    .where(isCurrentOrBeingPaid(now))
    .where('extended_to', 'is', null)
    .execute();
