import { isSamePlate } from '@city/domain';
import type { OwnedKey } from '../../platform/database/owners.ts';
import type { RegistryContext } from '../registry/index.ts';
import { readVehicle, refreshRegistrations } from '../vehicles/index.ts';
import { isComing, selectSummaries } from './read-bookings.ts';

/**
 * What other accounts have booked for a vehicle. Anyone can add any plate, so this never refuses a
 * booking, and tells nobody but the owner.
 */
export async function listOtherTests(context: RegistryContext, { userId, id }: OwnedKey) {
  const { db, clock } = context;
  const { plate, registrationExpiry } = await readVehicle(db, userId, id);
  if (registrationExpiry === null) return [];

  const alike = await selectSummaries(db)
    .where('plate_number', '=', plate.number)
    .where('test_bookings.user_id', '<>', userId)
    .where(isComing(clock.now()))
    .orderBy('test_bookings.slot')
    .execute();
  const others = alike.filter((booking) => isSamePlate(booking.plate, plate));
  if (others.length === 0) return [];

  // Our copy can be a week old, and a car that was sold meanwhile is a stranger's.
  await refreshRegistrations(context, userId);
  const isOwner = (await readVehicle(db, userId, id)).registrationExpiry !== null;
  return isOwner ? others.map(({ centre, slot }) => ({ centre, slot })) : [];
}
