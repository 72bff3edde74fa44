import { addMinutes, PAYMENT_HOLD_MINUTES } from '@city/domain';
import type { Context } from '../../platform/feature.ts';
import type { Reading } from '../../platform/metrics.ts';

export const stuckPayments = ({ db, clock }: Context): Reading => ({
  name: 'stuck_payments',
  help: 'Payments over half an hour old that still wait for an answer or a refund',
  async read() {
    const { count } = await db
      .selectFrom('transactions')
      .select(db.fn.countAll<number>().as('count'))
      .where('next_check_at', 'is not', null)
      .where('created_at', '<', addMinutes(clock.now(), -2 * PAYMENT_HOLD_MINUTES))
      .executeTakeFirstOrThrow();
    return count;
  },
});
