import { setTimeout as sleep } from 'node:timers/promises';
import { addMs, HOUR_MS, MINUTE_MS, msBetween, SECOND_MS } from '@city/domain';
import { sql } from 'kysely';
import type { OwnedKey } from '../../../platform/database/owners.ts';
import { claimBatch, nextCheckByAge, processBatches } from '../../../platform/jobs/sweeps.ts';
import type { PaymentsContext } from '../context.ts';
import { abandonOrder } from '../purchases/abandon-order.ts';
import { isHeld, POLL_MS, withLock, type TransactionRow } from '../transaction.ts';
import { recordFailure } from './outcomes.ts';
import { settleOrLeaveToPoller } from './settle.ts';

/** The longest pause while someone may be standing at the kerb. */
const HELD_POLL_MS = 10 * SECOND_MS;
/** Enough to go round a thousand open pages in 15 seconds, when the bank takes up to two for each. */
const CALLS_AT_ONCE = 128;
const LONGEST_WAIT_MS = 48 * HOUR_MS;

function poll(context: PaymentsContext, transaction: TransactionRow): Promise<void> {
  const now = context.clock.now();
  const ageMs = msBetween(transaction.created_at, now);
  if (ageMs >= LONGEST_WAIT_MS) return closeUnanswered(context, transaction);

  // With neither an answer nor a page by now, the request that began it must have died.
  const isStranded = isHeld(transaction, now) && !transaction.pay_url && ageMs >= MINUTE_MS;
  return (isStranded ? abandonOrder : settleOrLeaveToPoller)(context, transaction);
}

/** After one last question. Reconciliation returns any money that still turns up. */
async function closeUnanswered(context: PaymentsContext, transaction: TransactionRow) {
  await settleOrLeaveToPoller(context, transaction);
  await withLock(context, transaction, async (locked) => {
    await locked.update({
      is_unanswered: locked.transaction.status === 'pending',
      next_check_at: null,
    });
    await recordFailure(locked, 'cancelled');
  });
}

/** Webhooks are never resent and payers close their browsers, so every open payment is asked after. */
export function pollPayments(context: PaymentsContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const due = db
    .selectFrom('transactions')
    .select('id')
    .where('next_check_at', '<=', now)
    .orderBy('next_check_at');
  const within = (latestMs: number) => nextCheckByAge('created_at', now, POLL_MS, latestMs);
  const claim = db
    .updateTable('transactions')
    .set({
      next_check_at: sql`case when is_released then ${within(HOUR_MS)} else ${within(HELD_POLL_MS)} end`,
    })
    .where('id', '=', claimBatch(due))
    .returningAll();

  return processBatches(claim, (transaction) => poll(context, transaction), CALLS_AT_ONCE);
}

/** A buyer who is watching a pay page's outcome need not wait for the poller, nor long for the bank. */
export async function pollForBuyer(context: PaymentsContext, { userId, id }: OwnedKey) {
  const now = context.clock.now();
  const transaction = await context.db
    .updateTable('transactions')
    .set({ asked_at: now })
    .where((eb) => eb.and({ id, user_id: userId, status: 'pending', is_released: false }))
    .where('pay_url', 'is not', null)
    .where(sql`coalesce(asked_at, created_at)`, '<=', addMs(now, -POLL_MS))
    .returningAll()
    .executeTakeFirst();
  if (transaction)
    await Promise.race([poll(context, transaction), sleep(POLL_MS, undefined, { ref: false })]);
}
