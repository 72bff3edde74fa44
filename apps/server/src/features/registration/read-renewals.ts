import type { Plate } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnedKey, Owner } from '../../platform/database/owners.ts';
import { readRenewal } from '../renewals/index.ts';

export const selectOpenRenewals = (db: Database, { userId }: Owner) =>
  db
    .selectFrom('registration_renewals')
    .select('id')
    .where('user_id', '=', userId)
    .where(sql<boolean>`status = 'inProgress'`);

export async function findOpenRenewalId(db: Database, userId: string, plate: Plate) {
  const open = await selectOpenRenewals(db, { userId })
    .where('plate', '=', plate)
    .executeTakeFirst();
  return open?.id ?? null;
}

export async function readRegistrationRenewal(db: Database, key: OwnedKey) {
  const renewal = await readRenewal(db, 'registration_renewals', key);
  const { plate } = await db
    .selectFrom('registration_renewals')
    .select('plate')
    .where('id', '=', renewal.id)
    .executeTakeFirstOrThrow();
  return { ...renewal, plate };
}
