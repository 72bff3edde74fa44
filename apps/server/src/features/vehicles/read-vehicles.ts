import type { Vehicle } from '@city/contract';
import type { Plate } from '@city/domain';
import { sql } from 'kysely';
import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnedKey, Owner } from '../../platform/database/owners.ts';
import { found } from '../../platform/refusal.ts';

/** For any query that joins `vehicles`. */
export const plateOfVehicle = sql<Plate>`json_build_object(
  'emirate', vehicles.plate_emirate, 'code', vehicles.plate_code, 'number', vehicles.plate_number)`;

export function selectVehicles(db: Database, { userId }: Owner) {
  return db
    .selectFrom('vehicles')
    .select([
      'id',
      plateOfVehicle.as('plate'),
      'nickname',
      'is_default as isDefault',
      'make',
      'registration_expiry as registrationExpiry',
    ])
    .where('user_id', '=', userId)
    .where('removed_at', 'is', null)
    .orderBy('is_default', 'desc')
    .orderBy('added_at');
}

export const listVehicles = compileOnce(selectVehicles);

const selectVehicle = compileOnce((db, params: OwnedKey) =>
  selectVehicles(db, params).where('id', '=', params.id),
);

export async function readVehicle(db: Database, userId: string, id: string): Promise<Vehicle> {
  return found((await selectVehicle(db, { userId, id }))[0]);
}
