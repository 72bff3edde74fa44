import type { Selectable } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database, Tables } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';

export type FineRow = Selectable<Tables['fines']>;

export const lockRow = (tx: Database, id: string) =>
  tx.selectFrom('fines').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();

export const updateFine = (tx: Database, id: string) =>
  tx.updateTable('fines').where('id', '=', id);

export const selectOpenCase = (db: Database, fineId: string) =>
  db
    .selectFrom('disputes')
    .innerJoin('cases', 'cases.id', 'disputes.id')
    .where('fine_id', '=', fineId)
    .where('closed_at', 'is', null);

/**
 * Changes a fine under the locks of all whom it concerns, so that it crosses no payment, refund or
 * officer's decision. It does nothing for a fine that we no longer keep.
 */
export async function withFine(
  { db, clock }: Context,
  id: string,
  change: (tx: Database, fine: FineRow, now: Date) => Promise<void>,
): Promise<void> {
  const parties = await db
    .selectFrom('fines')
    .select('user_id')
    .where('id', '=', id)
    .union(
      db
        .selectFrom('fine_payments')
        .innerJoin('fines', 'number', 'fine_number')
        .select('fine_payments.user_id')
        .where('fines.id', '=', id),
    )
    .union(selectOpenCase(db, id).select('user_id'))
    .execute();
  const userIds = parties.flatMap(({ user_id }) => user_id ?? []);
  await inUserTransaction(db, userIds, async (tx) => {
    const fine = await lockRow(tx, id);
    if (fine) await change(tx, fine, clock.now());
  });
}
