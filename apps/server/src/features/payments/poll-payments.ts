import { addMs, HOUR_MS, SECOND_MS } from '@city/domain';
import { sql } from 'kysely';
import { amongFirst, workThrough } from '../../platform/jobs/sweeps.ts';
import type { PaymentsContext } from './context.ts';
import { settleOrLeaveToPoller } from './settle.ts';

export const POLL_MS = 3 * SECOND_MS;

/** Webhooks are never resent and payers close their browsers, so every open payment is asked after. */
export function pollPayments(context: PaymentsContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const due = db
    .selectFrom('transactions')
    .select('id')
    .where('next_check_at', '<=', now)
    .orderBy('next_check_at');
  // Claiming sets the next check: a twentieth of the payment's age away, from 3 seconds to an hour.
  const byAge = sql`${now}::timestamptz + (${now} - created_at) / 20`;
  const claim = db
    .updateTable('transactions')
    .set({
      next_check_at: sql`least(greatest(${byAge}, ${addMs(now, POLL_MS)}), ${addMs(now, HOUR_MS)})`,
    })
    .where('id', '=', amongFirst(due))
    .returningAll();
  return workThrough(claim, (transaction) => settleOrLeaveToPoller(context, transaction));
}
