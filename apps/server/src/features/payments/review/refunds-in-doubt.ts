import { addMinutes, localise } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { isoText } from '../../../platform/database/expressions.ts';
import { inUserTransaction } from '../../../platform/database/locks.ts';
import { found } from '../../../platform/refusal.ts';
import { audit } from '../../audit/index.ts';
import { readNote } from '../../cases/index.ts';
import { refundOutbox } from '../refunds/order-refunds.ts';
import { updateOwed } from '../refunds/send-refunds.ts';

const ROWS_SHOWN = 100;
/** By then, a request that was only slow has arrived. */
const DOUBT_MINUTES = 60;

const selectInDoubt = (db: Database, now: Date) =>
  db
    .selectFrom('refunds')
    .innerJoin('transactions', 'transactions.id', 'transaction_id')
    .select((eb) => [
      'refunds.id',
      'transaction_id as paymentId',
      eb.ref('receipt_ref').$notNull().as('receiptRef'),
      'refunds.amount_fils as amountFils',
      isoText(eb.ref('sent_at').$notNull()).as('sentAt'),
    ])
    .where('refunds.refunded_at', 'is', null)
    .where('sent_at', '<=', addMinutes(now, -DOUBT_MINUTES));

export const listRefundsInDoubt = ({ db, clock }: Context) =>
  selectInDoubt(db, clock.now()).orderBy('sent_at').limit(sql.lit(ROWS_SHOWN)).execute();

/** On the word of someone who has looked in the acquirer's portal. */
export async function resendRefund(
  { db, clock }: Context,
  staffId: string,
  id: string,
  reason: string,
) {
  const details = readNote(localise(() => reason));
  const { user_id: userId } = found(
    await db.selectFrom('refunds').select('user_id').where('id', '=', id).executeTakeFirst(),
  );
  await inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    const refund = await selectInDoubt(tx, now).where('refunds.id', '=', id).executeTakeFirst();
    if (!refund) return;
    await updateOwed(tx, id).set({ sent_at: null }).execute();
    await refundOutbox.enqueue(tx, { id: refund.paymentId, userId }, now);
    await audit(tx, { staffId, now, action: 'refundResent', subject: refund.receiptRef, details });
  });
}
