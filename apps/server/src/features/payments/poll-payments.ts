import { HOUR_MS, MINUTE_MS, msBetween, SECOND_MS } from '@city/domain';
import { amongFirst, nextCheckByAge, workThrough } from '../../platform/jobs/sweeps.ts';
import { abandonOrder } from './abandon-order.ts';
import type { PaymentsContext } from './context.ts';
import { settleOrLeaveToPoller } from './settle.ts';
import { isHeld, type TransactionRow } from './transaction.ts';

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
    .where('id', '=', amongFirst(due))
    .returningAll();
  return workThrough(claim, (transaction) =>
    isStranded(transaction, now)
      ? abandonOrder(context, transaction)
      : settleOrLeaveToPoller(context, transaction),
  );
}
