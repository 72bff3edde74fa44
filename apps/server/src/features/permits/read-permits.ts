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

/** Applied for or granted, and not over. */
const isCurrent = (
  now: Operand<Date>,
) => sql<boolean>`(permits.status in ('submitted', 'underReview')
  or (permits.status in ('approved', 'active') and permits.valid_to >= ${dubaiDay(now)}))`;

export const isCurrentOrBeingPaid = (now: Date) =>
  sql<boolean>`(held_until > ${now} or ${isCurrent(now)})`;

function selectSummaries(db: Database, { userId, now }: OwnerAsOf) {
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
      'vehicle_id as vehicleId',
      'term_months as termMonths',
      // With nothing left to follow on from, a renewal is an application like any other.
      sql<string | null>`(select valid_to + 1 from permits earlier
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
  const current = tx.selectFrom('permits').select('id').where(isCurrentOrBeingPaid(now));
  return (await current.where('vehicle_id', '=', vehicleId).execute()).length > 0;
};
