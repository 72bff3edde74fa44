import { isRechargeAmount, RECHARGE_FILS } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { takeLock } from '../../platform/database/locks.ts';
import { Refusal } from '../../platform/refusal.ts';
import { isUnderWay } from './read-accounts.ts';

const selectRoom = (db: Database, id: string, now: Date) =>
  db
    .selectFrom('linked_accounts as card')
    .select([
      sql<number>`cap_fils`.as('capFils'),
      sql<number>`cap_fils - balance_fils - (select coalesce(sum(amount_fils), 0) from loads
        where loads.kind = card.kind and loads.number = card.number and ${isUnderWay(now)})`.as(
        'roomFils',
      ),
    ])
    .where('id', '=', id)
    .where('cap_fils', 'is not', null);

/** Counts everyone's loads for the card. Their buyers take turns under a lock on its number. */
export async function checkCap(
  db: Database,
  card: { id: string; number: string },
  amountFils: number,
  now: Date,
): Promise<void> {
  await takeLock(db, card.number);
  const room = await selectRoom(db, card.id, now).executeTakeFirst();
  if (!room || amountFils <= room.roomFils) return;
  const wholeSteps = room.roomFils - (room.roomFils % RECHARGE_FILS.step);
  const availableFils = isRechargeAmount(wholeSteps) ? wholeSteps : 0;
  throw new Refusal('balanceCapReached', { capFils: room.capFils, availableFils });
}
