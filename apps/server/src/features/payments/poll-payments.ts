import { addMs, HOUR_MS, SECOND_MS } from '@city/domain';
import { sql } from 'kysely';
import pMap from 'p-map';
import type { PaymentsContext } from './context.ts';
import { settleOrLeaveToPoller } from './settle.ts';
import type { Transaction } from './transaction.ts';

export const POLL_MS = 3 * SECOND_MS;
const BATCH_SIZE = 100;
const CALLS_AT_ONCE = 8;

/** Webhooks are never resent and payers close their browsers, so every open payment is asked after. */
export async function pollPayments(context: PaymentsContext): Promise<void> {
  const now = context.clock.now();
  let due: Transaction[];
  do {
    due = await claimDue(context, now);
    await pMap(due, (transaction) => settleOrLeaveToPoller(context, transaction), {
      concurrency: CALLS_AT_ONCE,
    });
  } while (due.length === BATCH_SIZE);
}

/** Claiming sets the next check: a twentieth of the payment's age away, from 3 seconds to an hour. */
function claimDue({ db }: PaymentsContext, now: Date): Promise<Transaction[]> {
  const due = db
    .selectFrom('transactions')
    .select('id')
    .where('next_check_at', '<=', now)
    .orderBy('next_check_at')
    .limit(sql.lit(BATCH_SIZE))
    .forUpdate()
    .skipLocked();
  const byAge = sql`${now}::timestamptz + (${now} - created_at) / 20`;
  return db
    .updateTable('transactions')
    .set({
      next_check_at: sql`least(greatest(${byAge}, ${addMs(now, POLL_MS)}), ${addMs(now, HOUR_MS)})`,
    })
    .where('id', '=', sql<string>`any(array${due})`)
    .returningAll()
    .execute();
}
