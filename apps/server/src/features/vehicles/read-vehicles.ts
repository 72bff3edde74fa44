import type { Vehicle } from '@city/contract';
import type { Database } from '../../platform/database/connection.ts';
import type { Owner } from '../../platform/database/owners.ts';
import { found } from '../../platform/refusal.ts';
import { plateOfVehicle } from './plates.ts';
import { isRegistrationOfVehicle } from './registrations.ts';

export function selectVehicles(db: Database, { userId }: Owner) {
  return db
    .selectFrom('vehicles')
    .leftJoin('registrations', (join) => join.on(isRegistrationOfVehicle))
    .select([
      'id',
      plateOfVehicle.as('plate'),
      'nickname',
      'is_default as isDefault',
      'make',
      'expiry as registrationExpiry',
    ])
    .where('vehicles.user_id', '=', userId)
    .where('removed_at', 'is', null)
    .orderBy('is_default', 'desc')
    .orderBy('added_at');
}

export const listVehicles = (db: Database, owner: Owner) => selectVehicles(db, owner).execute();

export async function readVehicle(db: Database, userId: string, id: string): Promise<Vehicle> {
  return found(await selectVehicles(db, { userId }).where('id', '=', id).executeTakeFirst());
}
