import { sql } from 'kysely';
import { inUserTransaction } from '../../../platform/database/locks.ts';
import { Refusal } from '../../../platform/refusal.ts';
import type { PaymentsContext } from '../context.ts';
import { releaseHold } from '../settlement/outcomes.ts';
import { settleOrLeaveToPoller } from '../settlement/settle.ts';
import { lock, selectTransactionBy, WORKING_COLUMNS } from '../transaction.ts';

/** The acquirer's open orders hold the card's token, so they are given up with it. */
export async function removeSavedCard(
  context: PaymentsContext,
  userId: string,
  id: string,
): Promise<void> {
  const cancelled = await inUserTransaction(context.db, userId, async (tx) => {
    await tx
      .deleteFrom('saved_cards')
      .where((eb) => eb.and({ id, user_id: userId }))
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('notFound'));
    const open = await selectTransactionBy(tx, { user_id: userId })
      .select(WORKING_COLUMNS)
      .where(sql<boolean>`status = 'pending' and not is_released`)
      .where('saved_card_id', '=', id)
      .execute();
    for (const transaction of open) await releaseHold(await lock(context, tx, transaction));
    return open;
  });
  await Promise.all(
    cancelled.map((transaction) =>
      settleOrLeaveToPoller(context, { ...transaction, is_released: true }),
    ),
  );
}
