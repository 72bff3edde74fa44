import type { InputOf } from '@city/contract';
import { addMs } from '@city/domain';
import { sql } from 'kysely';
import { compileOnce, type Params } from '../../../platform/database/compile-once.ts';
import type { PaymentsContext } from '../context.ts';
import { POLL_MS, selectTransactionBy, WORKING_COLUMNS } from '../transaction.ts';
import { settleOrLeaveToPoller } from './settle.ts';

const selectByReference = compileOnce(
  (db, { reference, justNow }: Params<{ reference: string; justNow: Date }>) =>
    selectTransactionBy(db, { gateway_ref: reference })
      .select(WORKING_COLUMNS)
      .select(
        // An order with no page is a saved card's, whose own request is about to record the answer.
        sql<
          boolean | null
        >`status = 'paid' or (status = 'pending' and pay_url is null and asked_at > ${justNow})`.as(
          'knowsOfPayment',
        ),
      ),
);

/** A webhook proves nothing. At most, one that repeats what we know spares us asking again. */
export async function handleWebhook(
  context: PaymentsContext,
  { eventName, order: { reference } }: InputOf<'POST /v1/payments/webhook'>['body'],
): Promise<void> {
  const { db, clock, gateway } = context;
  const [transaction] = await selectByReference(db, {
    reference,
    justNow: addMs(clock.now(), -POLL_MS),
  });
  if (!transaction || (transaction.knowsOfPayment && gateway.announcesPayment(eventName))) return;
  await settleOrLeaveToPoller(context, transaction);
}
