import { addDays, EXPIRY_NOTICE_DAYS, type Plate } from '@city/domain';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { dubaiDay } from '../../platform/database/expressions.ts';
import type { OwnerAsOf } from '../../platform/database/owners.ts';
import { lockBatch } from '../../platform/jobs/sweeps.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import { requireNationalId } from '../profile/index.ts';
import type { RefreshCopy } from '../registry/index.ts';
import { bearsPlate } from './plates.ts';

/** For a query on both tables. A vehicle has a registration while the registry lists it as its user's. */
export const isRegistrationOfVehicle = sql<boolean>`(registrations.user_id = vehicles.user_id
  and ${bearsPlate(sql`registrations.plate`)})`;

/** Anyone can add any plate, and cars are sold, so only the registry's word shows whose a car was. */
export const wasOwnedBy = (userId: string, plate: Expression<Plate>, moment: Expression<Date>) =>
  sql`exists (
    select from registrations join vehicles on ${isRegistrationOfVehicle}
    where vehicles.user_id = ${userId} and removed_at is null
      and registrations.plate = ${plate} and ${moment} between owned_since and owned_as_of)`;

/** Going by the time of asking keeps a slow reply from replacing a later one. */
export const refreshRegistrations: RefreshCopy = async (context, userId) => {
  const { db, clock, log, registry } = context;
  const askedAt = clock.now();
  const listed = await unlessOutage(
    log,
    registry.listVehicles(await requireNationalId(context, userId)),
  );
  if (!listed) return undefined;

  const rows = listed.map(({ plate, make, registrationExpiry: expiry }, position) => ({
    plate,
    position,
    make,
    expiry,
  }));
  await sql`
    with listed as (
      select distinct on (plate) * from jsonb_to_recordset(${JSON.stringify(rows)})
        as given (plate jsonb, position integer, make text, expiry date)),
    sold as (
      delete from registrations
      where user_id = ${userId} and owned_as_of <= ${askedAt} and plate not in (select plate from listed))
    insert into registrations (plate, position, make, expiry, user_id, owned_since, owned_as_of)
    select *, ${userId}, ${askedAt}, ${askedAt} from listed
    on conflict (user_id, plate) do update
      set position = excluded.position, make = excluded.make, expiry = excluded.expiry, owned_as_of = excluded.owned_as_of
      where registrations.owned_as_of <= excluded.owned_as_of
  `.execute(db);
  return rows.map(({ expiry }) => expiry);
};

/** Null unless the registration's vehicle is on its user's list. */
const listedVehicleId = sql<string | null>`(
  select id from vehicles where ${isRegistrationOfVehicle} and removed_at is null)`;

export const selectUnlistedDueVehicles = (db: Database, { userId, now }: OwnerAsOf) =>
  db
    .selectFrom('registrations')
    .select(['plate', 'make', 'expiry as registrationExpiry'])
    .where('user_id', '=', userId)
    .where('expiry', '<=', sql<string>`${dubaiDay(now)} + ${sql.lit(EXPIRY_NOTICE_DAYS)}`)
    .where(listedVehicleId, 'is', null)
    .orderBy('expiry');

/** Each remembers which expiry it announced, so a renewal is claimed anew. */
export function claimExpiringRegistrations(tx: Database, today: string) {
  const due = tx
    .selectFrom('registrations')
    .select(['user_id', 'plate'])
    .where((eb) => eb.between('expiry', today, addDays(today, EXPIRY_NOTICE_DAYS)))
    .whereRef('reminded_of_expiry', 'is distinct from', 'expiry');
  return tx
    .updateTable('registrations')
    .set((eb) => ({ reminded_of_expiry: eb.ref('expiry') }))
    .where(sql<boolean>`(user_id, plate) in ${lockBatch(due)}`)
    .returning([listedVehicleId.as('vehicleId'), 'user_id as userId', 'plate', 'expiry'])
    .execute();
}
