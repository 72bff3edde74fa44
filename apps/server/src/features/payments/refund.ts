import { Refusal } from '../../platform/refusal.ts';
import type { PaymentsContext } from './context.ts';
import { orderRefund, recordReturn, withdrawProduct } from './outcomes.ts';
import { findTransaction, withLock, type Locked } from './transaction.ts';

/** The product goes back in the same commit that orders the refund, so nobody ends up with both. */
export async function grantRefund(locked: Locked): Promise<void> {
  if (locked.transaction.refund_reason) return;
  if (!(await withdrawProduct(locked))) throw new Refusal('notRefundable');
  await orderRefund(locked, 'granted');
}

/** The refund job. Where the gateway takes its time to confirm, the poller records the end. */
export async function returnMoney(context: PaymentsContext, transactionId: string): Promise<void> {
  const transaction = await findTransaction(context.db, { id: transactionId });
  if (transaction?.status !== 'paid' || !transaction.gateway_ref) return;
  await context.gateway.refund(transaction.gateway_ref);
  const { state } = await context.gateway.getStatus(transaction.gateway_ref);
  if (state === 'returned')
    await withLock(context, transaction, (locked) => recordReturn(locked, context.settings));
}
