import { addMinutes, dubaiDate, PAYMENT_HOLD_MINUTES, startOfDubaiDay } from '@city/domain';
import { sql } from 'kysely';
import type { Gauge } from '../../../platform/metrics.ts';
import { refundOutbox } from '../refunds/order-refunds.ts';

export const stuckPayments: Gauge = {
  name: 'stuck_payments',
  help: 'Payments that have waited over half an hour for an answer, or for a refund that is due',
  async read({ db, clock }) {
    const since = addMinutes(clock.now(), -2 * PAYMENT_HOLD_MINUTES);
    const isRefundDue = sql`(refund_reason is not null or paid_at < ${startOfDubaiDay(dubaiDate(since))})`;
    const { count } = await db
      .selectFrom('transactions')
      .select(db.fn.countAll<number>().as('count'))
      .where(
        sql<boolean>`(next_check_at is not null
          or (id = any(array${refundOutbox.selectWaiting(db)}) and ${isRefundDue}))`,
      )
      .where('created_at', '<', since)
      .executeTakeFirstOrThrow();
    return count;
  },
};
