import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import type { Owner } from '../../platform/database/owners.ts';

export const selectOpenRenewal = (db: Database, { userId }: Owner) =>
  db
    .selectFrom('licence_renewals')
    .select('id')
    .where('user_id', '=', userId)
    .where(sql<boolean>`status = 'inProgress'`);

export async function findOpenRenewalId(db: Database, userId: string): Promise<string | null> {
  return (await selectOpenRenewal(db, { userId }).executeTakeFirst())?.id ?? null;
}
