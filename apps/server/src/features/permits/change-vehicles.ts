import type { InputOf, Permit, Vehicle } from '@city/contract';
import { isConcession, isPermitGranted, whyNeedless } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { Refusal } from '../../platform/refusal.ts';
import { addSearchPlate } from '../cases/index.ts';
import { readVehicle } from '../vehicles/index.ts';
import { ownsVehicle } from './applying/eligibility.ts';
import type { PermitsContext } from './context.ts';
import type { PermitParts } from './parts.ts';
import { listHeld, readPermit } from './read-permits.ts';
import { amendPermit } from './report-permit.ts';
import { saveSpares } from './spare-vehicles.ts';

async function readGranted(db: Database, key: OwnedKey, vehicleId: string, now: Date) {
  const permit = await readPermit(db, key, now);
  const vehicle = await readVehicle(db, key.userId, vehicleId);
  if (!isPermitGranted(permit.status)) throw new Refusal('permitNotGranted');
  return { permit, vehicle };
}

/** One moment ends the old vehicle's turn and begins the new one's, so there is no gap or overlap. */
async function handOver(tx: Database, key: OwnedKey, vehicle: Vehicle, now: Date): Promise<void> {
  // Another process's clock may be a little ahead of this one's.
  const moment = sql<Date>`greatest(vehicle_since, ${now}::timestamptz)`;
  await tx
    .insertInto('permit_former_vehicles')
    .columns(['permit_id', 'user_id', 'vehicle_id', 'since', 'until'])
    .expression(
      tx
        .selectFrom('permits')
        .select(['id', 'user_id', 'vehicle_id', 'vehicle_since', moment.as('until')])
        .where('id', '=', key.id),
    )
    .execute();
  await amendPermit(tx, key, now, { vehicle_id: vehicle.id, vehicle_since: moment });
  await addSearchPlate(tx, key.id, vehicle.plate);
}

async function refuseNeedlessMove(tx: Database, userId: string, moved: Permit, now: Date) {
  const others = (await listHeld(tx, userId, now)).filter(
    ({ id }) => id !== moved.id && id !== moved.renewalId,
  );
  // A renewal that has not begun may well join the vehicle of the permit before it.
  const reason =
    moved.status === 'active' && whyNeedless({ ...moved, zoneId: moved.zone?.id ?? null }, others);
  if (reason) throw new Refusal(reason);
}

/** A concession goes to any of its holder's vehicles, and any other permit only to one that they own. */
export async function switchVehicle(
  context: PermitsContext & PermitParts,
  key: OwnedKey,
  vehicleId: string,
): Promise<void> {
  const { db, clock } = context;
  const { userId } = key;
  const asked = await readGranted(db, key, vehicleId, clock.now());
  if (
    !isConcession(asked.permit.type) &&
    !(await ownsVehicle(context, userId, asked.vehicle.plate))
  )
    throw new Refusal('vehicleNotOwned');

  await inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    const { permit, vehicle } = await readGranted(tx, key, vehicleId, now);
    if (permit.vehicleId === vehicle.id) return;
    if (permit.vehicleId)
      for (const check of context.permitMoveChecks) await check(tx, permit.vehicleId, now);

    const switched = { ...permit, vehicleId: vehicle.id };
    if (isConcession(permit.type))
      await saveSpares(tx, userId, switched, [permit.vehicleId, ...permit.spareVehicleIds]);
    else await refuseNeedlessMove(tx, userId, switched, now);
    await handOver(tx, key, vehicle, now);

    // Or the cover would jump back to the old vehicle on the night that the renewal begins.
    const renewal =
      permit.renewalId && (await readPermit(tx, { userId, id: permit.renewalId }, now));
    if (renewal && renewal.vehicleId === permit.vehicleId)
      await handOver(tx, { userId, id: renewal.id }, vehicle, now);
  });
}

export function listVehicle(
  { db, clock }: Context,
  key: OwnedKey,
  { vehicleId, isListed }: InputOf<'PATCH /v1/permits/:id/spare-vehicles'>['body'],
): Promise<void> {
  return inUserTransaction(db, key.userId, async (tx) => {
    const now = clock.now();
    const { permit, vehicle } = await readGranted(tx, key, vehicleId, now);
    const others = permit.spareVehicleIds.filter((id) => id !== vehicle.id);
    await saveSpares(tx, key.userId, permit, isListed ? [...others, vehicle.id] : others);
    await amendPermit(tx, key, now);
  });
}
