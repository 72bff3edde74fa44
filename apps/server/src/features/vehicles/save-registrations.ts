import type { RegisteredVehicle } from '@city/contract';
import { isSamePlate } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../platform/feature.ts';
import { listVehicles } from './read-vehicles.ts';

/** Brings the user's list into line with the registry. A vehicle that was sold loses its details. */
export async function saveRegistrations(
  { db, clock }: Context,
  userId: string,
  registered: RegisteredVehicle[],
): Promise<void> {
  const now = clock.now();
  for (const vehicle of await listVehicles(db, { userId })) {
    const { make = null, registrationExpiry = null } =
      registered.find(({ plate }) => isSamePlate(plate, vehicle.plate)) ?? {};
    if (!registrationExpiry && !vehicle.registrationExpiry) continue;
    await db
      .updateTable('vehicles')
      .set({
        make,
        registration_expiry: registrationExpiry,
        owned_since: registrationExpiry ? sql`coalesce(owned_since, ${now})` : null,
        owned_as_of: registrationExpiry ? now : null,
      })
      .where('id', '=', vehicle.id)
      .execute();
  }
}
