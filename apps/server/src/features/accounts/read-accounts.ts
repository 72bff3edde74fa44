import type { Accounts, Load } from '@city/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection.ts';
import { isoText, type Operand } from '../../platform/database/expressions.ts';
import type { OwnedKey, Owner } from '../../platform/database/owners.ts';
import { found } from '../../platform/refusal.ts';

export function selectAccounts(db: Database, { userId }: Owner) {
  return db
    .selectFrom('linked_accounts')
    .select((eb) => [
      'id',
      'kind',
      'number',
      'balance_fils as balanceFils',
      isoText(eb.ref('balance_read_at')).as('balanceReadAt'),
      'is_stale as isStale',
    ])
    .where('user_id', '=', userId)
    .orderBy('kind');
}

export const selectFareCard = (db: Database, { userId }: Owner) =>
  db
    .selectFrom('linked_accounts')
    .select('id')
    .where('user_id', '=', userId)
    .where('kind', '=', 'fareCard');

function selectLoads(db: Database, userId: Operand<string>) {
  return db
    .selectFrom('loads')
    .select([
      'id',
      'kind',
      'number',
      'method',
      'amount_fils as amountFils',
      'status',
      'is_reward as isReward',
    ])
    .where('user_id', '=', userId)
    .where('paid_at', 'is not', null)
    .$narrowType<Pick<Load, 'status'>>();
}

export function selectOpenLoads(db: Database, { userId }: Owner) {
  return selectLoads(db, userId)
    .where(sql<boolean>`status in ('pending', 'inDoubt')`)
    .orderBy('paid_at');
}

/** Open loads, and those whose payment may still be confirmed. */
export const isUnderWay = (now: Date) => sql<boolean>`loads.status in ('held', 'pending', 'inDoubt')
  and (loads.status <> 'held' or loads.held_until > ${now})`;

const selectOverview = (db: Database, params: Owner) =>
  db.selectNoFrom([
    jsonArrayFrom(selectAccounts(db, params)).as('accounts'),
    jsonArrayFrom(selectOpenLoads(db, params)).as('openLoads'),
  ]);

export async function readAccounts(db: Database, userId: string): Promise<Accounts> {
  return found(await selectOverview(db, { userId }).executeTakeFirst());
}

const selectLoad = (db: Database, { userId, id }: OwnedKey) =>
  selectLoads(db, userId).where('id', '=', id);

export async function readLoad(db: Database, key: OwnedKey): Promise<Load> {
  return found(await selectLoad(db, key).executeTakeFirst());
}
