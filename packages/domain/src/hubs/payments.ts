import { keysOf, recordOf } from '../basics/gather.ts';
import type { Localised } from '../basics/language.ts';
import { hasPassed, type Instant } from '../basics/time.ts';
import { DECLARED } from '../services/index.ts';

export const TRANSACTION_KINDS = keysOf(DECLARED.transactionKinds);
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];

export const TRANSACTION_KIND_NAMES = recordOf(
  TRANSACTION_KINDS,
  (kind): Localised => DECLARED.transactionKinds[kind].name,
);

export const TRANSACTION_STATUSES = ['pending', 'paid', 'failed', 'refunded'] as const;
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

export const FAILURE_REASONS = ['declined', 'cancelled', 'bankUnavailable'] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

export const REFUND_REASONS = ['tooLate', 'undeliverable', 'wrongAmount', 'granted'] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];

/** How long an unanswered payment keeps what it would buy. */
export const PAYMENT_HOLD_MINUTES = 15;

export const PURCHASE_STAGES = [
  'waiting',
  'cancelling',
  'delivered',
  'failed',
  'refunding',
  'refunded',
] as const;
export type PurchaseStage = (typeof PURCHASE_STAGES)[number];

/** The status says where the money is. The stage adds what that means for the buyer. */
export function purchaseStage(
  purchase: { status: TransactionStatus; heldUntil: Instant; refundReason: RefundReason | null },
  now: Instant,
): PurchaseStage {
  if (purchase.status === 'pending')
    return hasPassed(purchase.heldUntil, now) ? 'cancelling' : 'waiting';
  if (purchase.status === 'paid') return purchase.refundReason ? 'refunding' : 'delivered';
  return purchase.status;
}
