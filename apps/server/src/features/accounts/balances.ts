import type { LinkedAccount } from '@city/contract';
import type { Database } from '../../platform/database/connection.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import type { AccountsContext } from './context.ts';
import { readAccounts } from './read-accounts.ts';

/** Saves it for everyone who has linked the number, unless a later reading is already saved. */
export async function saveBalance(
  db: Database,
  { kind, number }: Pick<LinkedAccount, 'kind' | 'number'>,
  balanceFils: number,
  readAt: Date,
): Promise<void> {
  await db
    .updateTable('linked_accounts')
    .set({ balance_fils: balanceFils, balance_read_at: readAt, is_stale: false })
    .where((eb) => eb.and({ kind, number }))
    .where('balance_read_at', '<=', readAt)
    .execute();
}

export async function refreshBalances(context: AccountsContext, userId: string): Promise<void> {
  const { accounts } = await readAccounts(context.db, userId);
  await Promise.all(accounts.map((account) => refreshBalance(context, account)));
}

async function refreshBalance(
  { db, clock, log, operators }: AccountsContext,
  { id, kind, number }: LinkedAccount,
): Promise<void> {
  const askedAt = clock.now();
  const answer = await unlessOutage(log, operators[kind].findAccount(number));
  await db
    .updateTable('linked_accounts')
    .set({
      is_stale: !answer,
      ...(answer && {
        balance_fils: answer.balanceFils,
        balance_read_at: askedAt,
        // Registering a card with its issuer raises its cap.
        cap_fils: answer.capFils,
      }),
    })
    .where('id', '=', id)
    .where('balance_read_at', '<=', askedAt)
    .execute();
}
