import type { InputOf, Vehicle } from '@city/contract';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { VehicleParts } from './parts.ts';
import { readNickname } from './read-nickname.ts';
import { listVehicles, readVehicle } from './read-vehicles.ts';

const updateOwn = (tx: Database, userId: string) =>
  tx.updateTable('vehicles').where('user_id', '=', userId);

/** `chosenAt` is given when the user chose it. */
async function makeDefault(
  tx: Database,
  userId: string,
  id: string,
  chosenAt?: Date,
): Promise<void> {
  await updateOwn(tx, userId).set({ is_default: false }).where('is_default', '=', true).execute();
  await updateOwn(tx, userId)
    .set({ is_default: true, made_default_at: chosenAt })
    .where('id', '=', id)
    .execute();
}

export function updateVehicle(
  { db, clock }: Context,
  userId: string,
  id: string,
  { nickname, isDefault }: InputOf<'PATCH /v1/vehicles/:id'>['body'],
): Promise<Vehicle> {
  return inUserTransaction(db, userId, async (tx) => {
    const vehicle = await readVehicle(tx, userId, id);
    if (isDefault && !vehicle.isDefault) await makeDefault(tx, userId, id, clock.now());
    if (nickname !== undefined) {
      await updateOwn(tx, userId)
        .set({ nickname: readNickname(nickname) })
        .where('id', '=', id)
        .execute();
    }
    return readVehicle(tx, userId, id);
  });
}

export function removeVehicle(
  { db, clock, usesVehicle }: Context & VehicleParts,
  userId: string,
  id: string,
): Promise<void> {
  return inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    const vehicle = await readVehicle(tx, userId, id);
    for (const isInUse of usesVehicle) {
      if (await isInUse(tx, id, now)) throw new Refusal('vehicleInUse');
    }
    await updateOwn(tx, userId)
      .set({ removed_at: now, is_default: false })
      .where('id', '=', id)
      .execute();

    const [oldest] = await listVehicles(tx, { userId });
    if (vehicle.isDefault && oldest) await makeDefault(tx, userId, oldest.id);
  });
}
