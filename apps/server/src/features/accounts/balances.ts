import type { LinkedAccount } from '@city/contract';
import { ACCOUNT_KINDS, addMs, HOUR_MS, SECOND_MS, type AccountKind } from '@city/domain';
import { sql } from 'kysely';
import pMap from 'p-map';
import type { OperatorAccount } from '../../integrations/operators/index.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Schedule } from '../../platform/jobs/job.ts';
import { claimBatch } from '../../platform/jobs/sweeps.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import type { AccountsContext } from './context.ts';
import { readAccounts } from './read-accounts.ts';
import { warnOfBalance } from './warn-of-balance.ts';

/** One batch a round bounds what each operator is asked, however many accounts are due. */
const ROUND = { everyMs: 10 * SECOND_MS, accounts: 50, callsAtOnce: 5 };
const SCHEDULE_NAMES = { fareCard: 'check-fare-card-balances', toll: 'check-toll-balances' };

export const nextCheckAfter = (readAt: Date) => addMs(readAt, 6 * HOUR_MS);

/** Saves it for everyone who has linked the number, unless a later reading is already saved. */
export async function saveBalance(
  tx: Database,
  { kind, number }: Pick<LinkedAccount, 'kind' | 'number'>,
  { balanceFils, capFils }: OperatorAccount,
  readAt: Date,
): Promise<void> {
  const links = await tx
    .selectFrom('linked_accounts')
    .select(['id', 'user_id as userId', 'balance_fils as balanceFils', 'known_level as knownLevel'])
    .where((eb) => eb.and({ kind, number }))
    .where('balance_read_at', '<=', readAt)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const knownLevel = await warnOfBalance(tx, { kind, number, balanceFils }, links, readAt);
  await tx
    .updateTable('linked_accounts')
    .set({
      balance_fils: balanceFils,
      balance_read_at: readAt,
      is_stale: false,
      // Registering a card with its issuer raises its cap.
      cap_fils: capFils,
      known_level: knownLevel,
      next_check_at: nextCheckAfter(readAt),
    })
    .where('id', '=', sql<string>`any(${links.map(({ id }) => id)})`)
    .execute();
}

export async function refreshBalances(context: AccountsContext, userId: string): Promise<void> {
  const { accounts } = await readAccounts(context.db, userId);
  await Promise.all(accounts.map((account) => refreshBalance(context, account)));
}

async function refreshBalance(
  { db, clock, log, operators }: AccountsContext,
  account: Pick<LinkedAccount, 'id' | 'kind' | 'number'>,
): Promise<void> {
  const askedAt = clock.now();
  const answer = await unlessOutage(log, operators[account.kind].findAccount(account.number));
  if (answer) return db.transaction().execute((tx) => saveBalance(tx, account, answer, askedAt));
  await db
    .updateTable('linked_accounts')
    .set({ is_stale: true })
    .where('id', '=', account.id)
    .where('balance_read_at', '<=', askedAt)
    .execute();
}

/** For those who never look. The claim is also the retry after an outage. */
async function checkDueBalances(context: AccountsContext, kind: AccountKind): Promise<void> {
  const { db, clock } = context;
  const due = db
    .selectFrom('linked_accounts')
    .select('id')
    .where('kind', '=', kind)
    .where('next_check_at', '<=', clock.now())
    .orderBy('next_check_at');
  const accounts = await db
    .updateTable('linked_accounts')
    .set({ next_check_at: addMs(clock.now(), HOUR_MS) })
    .where('id', '=', claimBatch(due, ROUND.accounts))
    .returning(['id', 'kind', 'number'])
    .execute();
  await pMap(accounts, (account) => refreshBalance(context, account), {
    concurrency: ROUND.callsAtOnce,
    stopOnError: false,
  });
}

export const balanceChecks = ACCOUNT_KINDS.map((kind): Schedule<AccountsContext> => ({
  name: SCHEDULE_NAMES[kind],
  everyMs: ROUND.everyMs,
  run: (context) => checkDueBalances(context, kind),
}));
