import { sql } from 'kysely';
import type { RefundableOrder } from '../../../integrations/gateway/index.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { found } from '../../../platform/refusal.ts';
import type { PaymentsContext } from '../context.ts';
import { keptFils } from '../review/differences.ts';
import { recordStatus } from '../settlement/settle.ts';
import { findTransaction } from '../transaction.ts';
import { awaitsSettlement, refundOutbox } from './order-refunds.ts';
import { selectOwedRefunds } from './record-returns.ts';

/** A refund is done only on the gateway's word. */
export const refunds = refundOutbox.deliverBy(async (context: PaymentsContext, { id }) => {
  const { db, clock, gateway } = context;
  const findOwed = () => selectOwedRefunds(db, id).executeTakeFirst();
  const transaction = found(await findTransaction(db, { id }));
  const reference = transaction.gateway_ref;
  if (!reference || !(await findOwed())) return true;
  if (awaitsSettlement(transaction, clock.now())) return false;

  const order = await gateway.readForRefund(reference);
  await recordStatus(context, transaction, order.status);
  const next = await findOwed();
  if (!next) return true;
  if (order.hasRefundUnderWay) return false;

  // The bank cannot return more than it took, so asking for all of it bears repeating.
  if (transaction.refund_reason) await (order.reverse?.() ?? order.refund(keptFils(order.status)));
  else await sendPart(context, order, next);

  await recordStatus(context, transaction, await gateway.getStatus(reference));
  return !(await findOwed());
});

/**
 * The bank would take a repeated request for a part as another refund. So it is marked before it is
 * sent, and sent again only once the bank has refused or failed it. Otherwise it stays in doubt.
 */
async function sendPart(
  { db, clock }: PaymentsContext,
  order: RefundableOrder,
  { id, amount_fils }: { id: string; amount_fils: number },
): Promise<void> {
  const failures = order.failedRefundsFils.filter((fils) => fils === amount_fils).length;
  const claimed = await updateOwed(db, id)
    .set({ sent_at: clock.now(), earlier_failures: failures })
    .where(sql<boolean>`(sent_at is null or earlier_failures < ${failures})`)
    .returning('amount_fils')
    .executeTakeFirst();
  if (claimed && !(await order.refund(claimed.amount_fils)))
    await updateOwed(db, id).set({ sent_at: null }).execute();
}

export const updateOwed = (db: Database, id: string) =>
  db.updateTable('refunds').where('id', '=', id).where('refunded_at', 'is', null);
