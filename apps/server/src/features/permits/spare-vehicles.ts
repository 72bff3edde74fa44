import type { Permit } from '@city/contract';
import { isConcession, MAX_PERMIT_VEHICLES } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { Refusal } from '../../platform/refusal.ts';

/** The vehicle in use is never among them. The caller tells the back office. */
export async function saveSpares(
  tx: Database,
  userId: string,
  { id, type, vehicleId }: Permit,
  vehicleIds: (string | null)[],
): Promise<void> {
  const spares = [...new Set(vehicleIds)]
    .filter((each) => each !== vehicleId)
    .filter((each) => each !== null);
  const maxVehicles = isConcession(type) ? MAX_PERMIT_VEHICLES : 1;
  if (spares.length >= maxVehicles) throw new Refusal('tooManyPermitVehicles', { maxVehicles });

  await tx.deleteFrom('permit_spare_vehicles').where('permit_id', '=', id).execute();
  for (const spare of spares)
    await tx
      .insertInto('permit_spare_vehicles')
      .values({ permit_id: id, user_id: userId, vehicle_id: spare })
      .execute();
}

/** A concession's renewal takes over the vehicles of the permit before it, as far as it has room. */
export function inheritSpares(tx: Database, userId: string, renewal: Permit, earlier: Permit) {
  const listed = new Set([
    renewal.vehicleId,
    ...renewal.spareVehicleIds,
    ...earlier.spareVehicleIds,
    earlier.vehicleId,
  ]);
  return saveSpares(tx, userId, renewal, [...listed].slice(0, MAX_PERMIT_VEHICLES));
}
