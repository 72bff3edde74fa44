import type { PointsBalance } from '@city/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { readFees } from '../fees/index.ts';
import { pointsOf } from './ledger.ts';
import type { RewardParts } from './parts.ts';

export type RewardsContext = Context & RewardParts;

export async function readBalance(
  { db, clock, pendingPoints }: RewardsContext,
  userId: string,
): Promise<PointsBalance> {
  const owner = { userId, now: clock.now() };
  const pending = sql.join(
    pendingPoints.map((select) => select(db, owner)),
    sql` union all `,
  );
  const balance = await db
    .selectNoFrom([
      pointsOf(owner).as('points'),
      sql<number>`(select coalesce(sum(points), 0) from (${pending}) pending)`.as('pendingPoints'),
    ])
    .executeTakeFirstOrThrow();
  const { pointValueFils, leastRewardFils } = await readFees(db);
  return {
    ...balance,
    terms: pointValueFils === null ? null : { pointValueFils, leastRewardFils },
  };
}
