import type { Localised } from './language.ts';
import { hasPassed, type Instant } from './time.ts';

export const TRANSACTION_KINDS = [
  'parking',
  'permit',
  'licence',
  'test',
  'recharge',
  'toll',
] as const;
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];

export const TRANSACTION_KIND_NAMES: Record<TransactionKind, Localised> = {
  parking: { en: 'Parking', ar: 'المواقف' },
  permit: { en: 'Permit', ar: 'تصريح' },
  licence: { en: 'Licence', ar: 'رخصة القيادة' },
  test: { en: 'Vehicle test', ar: 'الفحص الفني' },
  recharge: { en: 'nol recharge', ar: 'تعبئة نول' },
  toll: { en: 'Salik recharge', ar: 'تعبئة سالك' },
};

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
