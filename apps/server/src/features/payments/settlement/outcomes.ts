import {
  linkTo,
  MINUTE_MS,
  TRANSACTION_KIND_NAMES,
  type FailureReason,
  type Localised,
  type RefundReason,
} from '@city/domain';
import type { PaymentStatus } from '../../../integrations/gateway/index.ts';
import { defineOutbox } from '../../../platform/jobs/outbox.ts';
import type { Settings } from '../../../platform/settings.ts';
import { notify } from '../../notifications/index.ts';
import { countUse } from '../../services/index.ts';
import { recordDifference } from '../review/record-difference.ts';
import { isHeld, type Locked } from '../transaction.ts';
import { announceFailure } from './announce-failure.ts';
import { newReceipt } from './issue-receipt.ts';

export const refundOutbox = defineOutbox('refunds', { shortestPauseMs: MINUTE_MS });

const refunded = ({ en, ar }: Localised) => ({
  en: {
    title: 'Your money was returned',
    body: `${en}: the payment has gone back to the card that you paid with.`,
  },
  ar: { title: 'أُعيد المبلغ إليك', body: `${ar}: أُعيدت الدفعة إلى البطاقة التي دفعت بها.` },
});

/** Ends the hold, if it has not ended, and saves `changes` in the same statement. */
export async function releaseHold(
  locked: Locked,
  changes: Parameters<Locked['update']>[0] = {},
): Promise<void> {
  const { tx, now, transaction, sold, update } = locked;
  if (!transaction.is_released) await sold?.product.release(tx, sold.sale);
  await update({
    ...changes,
    is_released: true,
    ...(isHeld(transaction, now) && { held_until: now }),
  });
}

export async function recordFailure(locked: Locked, reason: FailureReason): Promise<void> {
  if (locked.transaction.status !== 'pending') return;
  await announceFailure(locked, reason);
  await releaseHold(locked, { status: 'failed', failure_reason: reason, next_check_at: null });
}

/** Money was taken. In this one commit it either buys the product or is set to go back. */
export async function recordPayment(
  locked: Locked,
  payment: PaymentStatus,
  settings: Settings,
): Promise<void> {
  const { status } = locked.transaction;
  if (status === 'paid' || status === 'refunded') return;

  const { deliveredId, refundReason } = await deliver(locked, payment);
  await releaseHold(locked, {
    status: 'paid',
    failure_reason: null,
    paid_at: locked.now,
    ...newReceipt(locked.transaction, settings),
    delivered_id: deliveredId ?? null,
    next_check_at: null,
  });
  if (refundReason) await orderRefund(locked, refundReason);
}

async function deliver(
  { tx, now, transaction, sold }: Locked,
  payment: PaymentStatus,
): Promise<{ deliveredId?: string; refundReason?: RefundReason }> {
  if (payment.amountFils !== transaction.amount_fils || payment.currency !== transaction.currency) {
    return { refundReason: 'wrongAmount' };
  }
  if (!sold || !isHeld(transaction, now)) return { refundReason: 'tooLate' };
  const { product, sale } = sold;
  const deliveredId = await product.deliver(tx, sale, now);
  if (!deliveredId) return { refundReason: 'undeliverable' };
  await countUse(tx, { userId: sale.userId, service: product.service, now });
  return { deliveredId };
}

export async function orderRefund(
  { tx, now, transaction }: Pick<Locked, 'tx' | 'now' | 'transaction'>,
  reason: RefundReason,
): Promise<void> {
  await tx
    .updateTable('transactions')
    .set({ refund_reason: reason })
    .where('id', '=', transaction.id)
    .execute();
  await refundOutbox.enqueue(tx, { id: transaction.id, userId: transaction.user_id }, now);
}

/** False, changing nothing, unless it was delivered and can still be taken back. */
export async function withdrawProduct({ tx, now, transaction, sold }: Locked): Promise<boolean> {
  if (!sold || !transaction.delivered_id) return false;
  if (await sold.product.isFinal?.(tx, sold.sale, now)) return false;
  return sold.product.withdraw(tx, sold.sale, transaction.delivered_id, now);
}

/** The gateway says that the money is back: at our request, or by hand in the acquirer's portal. */
export async function recordReturn(locked: Locked, settings: Settings): Promise<void> {
  const { tx, now, transaction } = locked;
  if (transaction.status === 'refunded') return;
  const isStillOwned = transaction.delivered_id && !transaction.refund_reason;
  if (isStillOwned && !(await withdrawProduct(locked))) {
    await recordDifference(tx, {
      transaction_id: transaction.id,
      recorded_fils: transaction.amount_fils,
      taken_fils: 0,
      found_at: now,
    });
  }
  await releaseHold(locked, {
    status: 'refunded',
    failure_reason: null,
    refund_reason: transaction.refund_reason ?? 'granted',
    ...(transaction.receipt_ref === null && newReceipt(transaction, settings)),
    refunded_at: now,
    next_check_at: null,
  });
  await notify(tx, {
    userId: transaction.user_id,
    now,
    text: refunded(TRANSACTION_KIND_NAMES[transaction.kind]),
    link: linkTo('/payments/:id', { id: transaction.id }),
  });
}
