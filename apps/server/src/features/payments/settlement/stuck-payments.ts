import { addMinutes, PAYMENT_HOLD_MINUTES } from '@city/domain';
import { sql } from 'kysely';
import type { Gauge } from '../../../platform/metrics.ts';
import { refundOutbox } from './outcomes.ts';

export const stuckPayments: Gauge = {
  name: 'stuck_payments',
  help: 'Payments over half an hour old that still wait for an answer or a refund',
  async read({ db, clock }) {
    const { count } = await db
      .selectFrom('transactions')
      .select(db.fn.countAll<number>().as('count'))
      .where((eb) =>
        eb('next_check_at', 'is not', null).or(
          'id',
          '=',
          sql<string>`any(array${refundOutbox.selectWaiting(db)})`,
        ),
      )
      .where('created_at', '<', addMinutes(clock.now(), -2 * PAYMENT_HOLD_MINUTES))
      .executeTakeFirstOrThrow();
    return count;
  },
};
