import type { InputOf, RegisteredVehicle, Vehicle } from '@city/contract';
import { isPlate, isSamePlate, MAX_VEHICLES, normalisePlate, type Plate } from '@city/domain';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { Refusal } from '../../platform/refusal.ts';
import { hasNationalId, requireNationalId } from '../profile/index.ts';
import type { RegistryContext } from '../registry/index.ts';
import { countUse } from '../services/index.ts';
import { readNickname } from './read-nickname.ts';
import { listVehicles, readVehicle } from './read-vehicles.ts';
import { refreshRegistrations } from './registrations.ts';

const hasPlate = (plate: Plate) => (vehicle: { plate: Plate }) => isSamePlate(vehicle.plate, plate);

export async function listOffers(
  context: RegistryContext,
  userId: string,
): Promise<RegisteredVehicle[]> {
  const { db, registry } = context;
  const nationalId = await requireNationalId(context, userId);
  const [registered, added] = await Promise.all([
    registry.listVehicles(nationalId),
    listVehicles(db, { userId }),
  ]);
  return registered.filter(({ plate }) => !added.some(hasPlate(plate)));
}

export async function addVehicle(
  context: RegistryContext,
  userId: string,
  typed: InputOf<'POST /v1/vehicles'>['body'],
): Promise<Vehicle> {
  if (!isPlate(typed.plate)) throw new Refusal('invalidPlate');
  const plate = normalisePlate(typed.plate);
  const nickname = readNickname(typed.nickname ?? '');
  // Only the user's own vehicles are asked for, so a typed plate reveals nothing of a stranger's.
  if (await hasNationalId(context.db, userId)) await refreshRegistrations(context, userId);

  return inUserTransaction(context.db, userId, async (tx) => {
    const others = await listVehicles(tx, { userId });
    if (others.some(hasPlate(plate))) throw new Refusal('vehicleAlreadyAdded');
    if (others.length >= MAX_VEHICLES)
      throw new Refusal('tooManyVehicles', { maxVehicles: MAX_VEHICLES });

    const now = context.clock.now();
    const details = {
      nickname,
      is_default: others.length === 0,
      added_at: now,
      removed_at: null,
    };
    const { id } = await tx
      .insertInto('vehicles')
      .values({
        ...details,
        user_id: userId,
        plate_emirate: plate.emirate,
        plate_code: plate.code,
        plate_number: plate.number,
        is_motorcycle: plate.isMotorcycle,
      })
      .onConflict((conflict) =>
        conflict
          .columns(['user_id', 'plate_emirate', 'plate_code', 'plate_number', 'is_motorcycle'])
          .doUpdateSet(details),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    await countUse(tx, { userId, service: 'vehicles', now });
    return readVehicle(tx, userId, id);
  });
}
