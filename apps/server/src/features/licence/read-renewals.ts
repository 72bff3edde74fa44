import type { Delivery, LicenceRenewal } from '@city/contract';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnedKey, Owner } from '../../platform/database/owners.ts';
import { found } from '../../platform/refusal.ts';
import { paymentFacts } from '../payments/index.ts';

export const selectOpenRenewal = (db: Database, { userId }: Owner) =>
  db
    .selectFrom('licence_renewals')
    .select('id')
    .where('user_id', '=', userId)
    .where(sql<boolean>`status = 'inProgress'`);

export async function findOpenRenewalId(db: Database, userId: string): Promise<string | null> {
  return (await selectOpenRenewal(db, { userId }).executeTakeFirst())?.id ?? null;
}

export async function readRenewal(db: Database, { userId, id }: OwnedKey): Promise<LicenceRenewal> {
  return found(
    await db
      .selectFrom('licence_renewals as renewal')
      .innerJoin(paymentFacts(db), 'payment.id', 'renewal.id')
      .select([
        'renewal.id',
        'status',
        'new_expiry as newExpiry',
        sql<Delivery>`payment."order" -> 'delivery'`.as('delivery'),
        'payment.amountFils',
      ])
      .where('renewal.id', '=', id)
      .where('user_id', '=', userId)
      .executeTakeFirst(),
  );
}
