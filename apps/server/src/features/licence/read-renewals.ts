import type { Delivery, LicenceRenewal } from '@city/contract';
import { sql } from 'kysely';
import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnedKey, Owner } from '../../platform/database/owners.ts';
import { found } from '../../platform/refusal.ts';

export const selectOpenRenewal = (db: Database, { userId }: Owner) =>
  db
    .selectFrom('licence_renewals')
    .select('id')
    .where('user_id', '=', userId)
    .where('next_check_at', 'is not', null);

const listOpenRenewals = compileOnce(selectOpenRenewal);

export async function findOpenRenewalId(db: Database, userId: string): Promise<string | null> {
  return (await listOpenRenewals(db, { userId }))[0]?.id ?? null;
}

const selectRenewal = compileOnce((db, { userId, id }: OwnedKey) =>
  db
    .selectFrom('licence_renewals as renewal')
    .innerJoin('transactions', 'transactions.id', 'renewal.id')
    .select([
      'renewal.id',
      'renewal.status',
      'new_expiry as newExpiry',
      sql<Delivery>`"order" -> 'delivery'`.as('delivery'),
      'amount_fils as amountFils',
    ])
    .where('renewal.id', '=', id)
    .where('renewal.user_id', '=', userId),
);

export async function readRenewal(db: Database, key: OwnedKey): Promise<LicenceRenewal> {
  return found((await selectRenewal(db, key))[0]);
}
