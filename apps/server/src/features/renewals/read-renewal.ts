import type { Delivery, Renewal } from '@city/contract';
import type { RenewalStatus } from '@city/domain';
import { sql } from 'kysely';
import type { Database, Tables } from '../../platform/database/connection.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { found } from '../../platform/refusal.ts';
import { paymentFacts } from '../payments/index.ts';

/** What each service's table of renewals has. */
export interface RenewalRow {
  id: string;
  user_id: string;
  status: RenewalStatus;
  new_expiry: string | null;
}

export type RenewalTable = {
  [Name in keyof Tables]: Tables[Name] extends RenewalRow ? Name : never;
}[keyof Tables];

export async function readRenewal(
  db: Database,
  table: RenewalTable,
  { userId, id }: OwnedKey,
): Promise<Renewal> {
  const own = db
    .selectFrom(table)
    .select(['id', 'status', 'new_expiry as newExpiry'])
    .where('id', '=', id)
    .where('user_id', '=', userId);
  return found(
    await db
      .selectFrom(own.as('renewal'))
      .innerJoin(paymentFacts(db), 'payment.id', 'renewal.id')
      .select([
        'renewal.id',
        'status',
        'newExpiry',
        sql<Delivery>`payment."order" -> 'delivery'`.as('delivery'),
        'payment.amountFils',
      ])
      .executeTakeFirst(),
  );
}
