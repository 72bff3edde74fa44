import type { Load } from '@city/contract';
import type { CardReading } from '../../integrations/operators/index.ts';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import type { OwnedKey, Owner } from '../../platform/database/owners.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { isRefunded, refundWithdrawn } from '../payments/index.ts';
import { saveBalance } from './balances.ts';
import { changeLoad, doubtLoad } from './change-load.ts';
import { readAccounts } from './read-accounts.ts';

/**
 * Ends the user's earlier tap. Whatever this one reads is therefore newer than any commit that was
 * released before, and the card drops such a commit as soon as another reader greets it.
 */
export async function openTap(db: Database, { id, userId }: OwnedKey): Promise<void> {
  await inUserTransaction(db, userId, (tx) =>
    tx
      .insertInto('taps')
      .values({ user_id: userId, id })
      .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ id, load_id: null }))
      .execute(),
  );
}

const selectTap = (db: Database, { userId }: Owner) =>
  db.selectFrom('taps').select(['id', 'load_id as loadId']).where('user_id', '=', userId);

export async function readTap(db: Database, { id, userId }: OwnedKey) {
  const tap = found(await selectTap(db, { userId }).executeTakeFirst());
  if (tap.id !== id) throw new Refusal('tapTakenOver');
  return tap;
}

/** Comes before the card's commit, and refuses if the load has gone meanwhile. */
export function markInDoubt({ db, clock }: Context, tap: OwnedKey): Promise<void> {
  return inUserTransaction(db, tap.userId, async (tx) => {
    const { loadId } = await readTap(tx, tap);
    const isMarked = loadId && (await doubtLoad(tx, loadId, 'tap', clock.now()));
    if (!isMarked) throw new Refusal('tapInterrupted');
  });
}

/** Brings the user's loads into line with the card, and gives the next one for this tap to write. */
export function settleByReading(
  context: Context,
  tap: OwnedKey,
  { tagId, balanceFils, loadIds }: CardReading,
): Promise<Load | undefined> {
  const { userId } = tap;
  return inUserTransaction(context.db, userId, async (tx) => {
    const { loadId: justWritten } = await readTap(tx, tap);
    if (justWritten && !loadIds.includes(justWritten)) throw new Refusal('tapInterrupted');

    const { accounts, openLoads } = await readAccounts(tx, userId);
    const card = accounts.find(({ kind }) => kind === 'fareCard');
    if (!card) return undefined;
    if (card.number !== tagId)
      throw new Refusal('wrongCard', { linked: card.number, tapped: tagId });
    await saveBalance(tx, card, { balanceFils }, context.clock.now());

    let next: Load | undefined;
    for (const load of openLoads.filter(({ method }) => method === 'tap')) {
      const status = loadIds.includes(load.id)
        ? 'loaded'
        : await statusWhenAbsent({ ...context, db: tx }, userId, load);
      if (status !== load.status) await changeLoad(tx, load.id, {}, { status });
      if (status === 'withdrawn') await refundWithdrawn(tx, load.id, context.clock.now());
      if (status === 'pending') next ??= load;
    }
    if (next)
      await tx
        .updateTable('taps')
        .set({ load_id: next.id })
        .where('user_id', '=', userId)
        .execute();
    return next;
  });
}

async function statusWhenAbsent(context: Context, userId: string, { id, status }: Load) {
  return status === 'inDoubt' && (await isRefunded(context, userId, id)) ? 'withdrawn' : 'pending';
}
