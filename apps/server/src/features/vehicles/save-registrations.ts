import type { RegisteredVehicle } from '@city/contract';
import { isSamePlate } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { listVehicles } from './read-vehicles.ts';

/** Brings the user's list into line with the registry. A vehicle that was sold loses its details. */
export async function saveRegistrations(
  db: Database,
  userId: string,
  registered: RegisteredVehicle[],
): Promise<void> {
  for (const vehicle of await listVehicles(db, { userId })) {
    const { make = null, registrationExpiry = null } =
      registered.find(({ plate }) => isSamePlate(plate, vehicle.plate)) ?? {};
    if (make === vehicle.make && registrationExpiry === vehicle.registrationExpiry) continue;
    await db
      .updateTable('vehicles')
      .set({ make, registration_expiry: registrationExpiry })
      .where('id', '=', vehicle.id)
      .execute();
  }
}
