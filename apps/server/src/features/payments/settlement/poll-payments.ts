import { HOUR_MS, MINUTE_MS, msBetween, SECOND_MS } from '@city/domain';
import { claimBatch, nextCheckByAge, processBatches } from '../../../platform/jobs/sweeps.ts';
import type { PaymentsContext } from '../context.ts';
import { abandonOrder } from '../purchases/abandon-order.ts';
import { isHeld, type TransactionRow } from '../transaction.ts';
import { settleOrLeaveToPoller } from './settle.ts';

export const POLL_MS = 3 * SECOND_MS;

/** With neither an answer nor a page by now, the request that began it must have died. */
const isStranded = (transaction: TransactionRow, now: Date) =>
  isHeld(transaction, now) &&
  !transaction.pay_url &&
  msBetween(transaction.created_at, now) >= MINUTE_MS;

/** Webhooks are never resent and payers close their browsers, so every open payment is asked after. */
export function pollPayments(context: PaymentsContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const due = db
    .selectFrom('transactions')
    .select('id')
    .where('next_check_at', '<=', now)
    .orderBy('next_check_at');
  const claim = db
    .updateTable('transactions')
    .set({ next_check_at: nextCheckByAge('created_at', now, POLL_MS, HOUR_MS) })
    .where('id', '=', claimBatch(due))
    .returningAll();
  return processBatches(claim, (transaction) =>
    isStranded(transaction, now)
      ? abandonOrder(context, transaction)
      : settleOrLeaveToPoller(context, transaction),
  );
}
