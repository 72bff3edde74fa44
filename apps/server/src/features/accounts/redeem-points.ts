import type { Load } from '@city/contract';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { Refusal } from '../../platform/refusal.ts';
import { findRedemption, spendPoints, type Redemption } from '../rewards/index.ts';
import { checkCap } from './check-cap.ts';
import type { AccountsContext } from './context.ts';
import { readLoad, selectFareCard } from './read-accounts.ts';
import { queueTopUp } from './top-ups.ts';

/** The points leave in the commit that queues their credit, which then goes as any load by number. */
export function redeemPoints(
  context: AccountsContext,
  userId: string,
  wanted: Redemption,
): Promise<Load> {
  return inUserTransaction(context.db, userId, async (tx) => {
    const earlier = await findRedemption(tx, userId, wanted);
    if (earlier) return readLoad(tx, { userId, id: earlier.id });

    const now = context.clock.now();
    const card = await selectFareCard(tx, { userId }).select(['kind', 'number']).executeTakeFirst();
    if (!card) throw new Refusal('fareCardRequired');
    const id = await spendPoints({ ...context, db: tx }, userId, wanted);
    await checkCap(tx, card, wanted.creditFils, now);
    await tx
      .insertInto('loads')
      .values({
        id,
        user_id: userId,
        kind: card.kind,
        number: card.number,
        method: 'number',
        amount_fils: wanted.creditFils,
        status: 'pending',
        held_until: now,
        paid_at: now,
        is_reward: true,
      })
      .execute();
    await queueTopUp(tx, card.kind, { userId, id }, now);
    return readLoad(tx, { userId, id });
  });
}
