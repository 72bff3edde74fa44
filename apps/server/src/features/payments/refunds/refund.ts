import { Refusal } from '../../../platform/refusal.ts';
import type { PaymentsContext } from '../context.ts';
import {
  orderRefund,
  recordReturn,
  refundOutbox,
  withdrawProduct,
} from '../settlement/outcomes.ts';
import { findTransaction, withLock, type Locked } from '../transaction.ts';

/** The product goes back in the same commit that orders the refund, so nobody ends up with both. */
export async function grantRefund(locked: Locked): Promise<void> {
  if (locked.transaction.refund_reason) return;
  if (!(await withdrawProduct(locked))) throw new Refusal('notRefundable');
  await orderRefund(locked, 'granted');
}

/** A refund is done only on the gateway's word. */
export const refunds = refundOutbox.deliverBy(async (context: PaymentsContext, { id }) => {
  const { db, gateway, settings } = context;
  const transaction = await findTransaction(db, { id });
  if (transaction?.status !== 'paid' || !transaction.gateway_ref) return true;

  await gateway.refund(transaction.gateway_ref);
  if ((await gateway.getStatus(transaction.gateway_ref)).state !== 'returned') return false;
  await withLock(context, transaction, (locked) => recordReturn(locked, settings));
  return true;
});
