import type { InputOf } from '@city/contract';
import { nextReward } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import { readBalance, type RewardsContext } from './balance.ts';
import { addEntry } from './ledger.ts';

export type Redemption = InputOf<'POST /v1/rewards/redemptions'>['body'];

export const findRedemption = (db: Database, userId: string, { idempotencyKey }: Redemption) =>
  db
    .selectFrom('redemptions')
    .select('id')
    .where((eb) => eb.and({ user_id: userId, idempotency_key: idempotencyKey }))
    .executeTakeFirst();

/** Runs in the user's transaction, and gives the id under which the credit is to be delivered. */
export async function spendPoints(
  context: RewardsContext,
  userId: string,
  { idempotencyKey, points, creditFils }: Redemption,
): Promise<string> {
  const { db: tx, clock } = context;
  const { terms, ...balance } = await readBalance(context, userId);
  if (points > balance.points - balance.pendingPoints) throw new Refusal('notEnoughPoints');
  // Points that were earned since the user looked are left for next time.
  const reward = terms && nextReward({ points, pendingPoints: 0 }, terms);
  if (reward?.points !== points || reward.creditFils !== creditFils)
    throw new Refusal('rewardChanged');

  const { id } = await tx
    .insertInto('redemptions')
    .values({ user_id: userId, idempotency_key: idempotencyKey, points, credit_fils: creditFils })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addEntry(tx, { user_id: userId, redemption_id: id, points: -points, at: clock.now() });
  return id;
}

export async function returnPoints(tx: Database, id: string, at: Date): Promise<void> {
  const spent = await tx
    .selectFrom('redemptions')
    .select(['user_id', 'points'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await addEntry(tx, { ...spent, redemption_id: id, at });
}

export async function recordCredit(tx: Database, id: string, at: Date): Promise<void> {
  await tx.updateTable('redemptions').set({ credited_at: at }).where('id', '=', id).execute();
}

/** A reward is a cost from the moment that it is credited, which nothing undoes. */
export const readRewardCosts = (db: Database, { from, until }: { from: Date; until: Date }) =>
  db
    .selectFrom('redemptions')
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number>`coalesce(sum(points), 0)`.as('points'),
      sql<number>`coalesce(sum(credit_fils), 0)`.as('costFils'),
    ])
    .where('credited_at', '>=', from)
    .where('credited_at', '<', until)
    .executeTakeFirstOrThrow();
