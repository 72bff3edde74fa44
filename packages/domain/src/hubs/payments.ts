import { addDays } from '../basics/calendar.ts';
import { keysOf, recordOf } from '../basics/gather.ts';
import type { Localised } from '../basics/language.ts';
import { dubaiDate, hasPassed, type Instant } from '../basics/time.ts';
import { DECLARED } from '../services/index.ts';

export const TRANSACTION_KINDS = keysOf(DECLARED.transactionKinds);
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];

export const TRANSACTION_KIND_NAMES = recordOf(
  TRANSACTION_KINDS,
  (kind): Localised => DECLARED.transactionKinds[kind].name,
);

export const TRANSACTION_KIND_CONCEPTS = recordOf(
  TRANSACTION_KINDS,
  (kind) => DECLARED.transactionKinds[kind].concepts,
);

/** An `authorised` amount is held on the card. It ends as `paid`, or `released` with nothing charged. */
export const TRANSACTION_STATUSES = [
  'pending',
  'paid',
  'failed',
  'refunded',
  'authorised',
  'released',
] as const;
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

export const FAILURE_REASONS = ['declined', 'cancelled', 'bankUnavailable'] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

export const REFUND_REASON_NAMES = {
  tooLate: { en: 'Paid after the order had closed', ar: 'وصل الدفع بعد إغلاق الطلب' },
  undeliverable: { en: 'Could not be supplied', ar: 'تعذّر تقديم الخدمة' },
  wrongAmount: { en: 'Wrong amount taken', ar: 'خُصم مبلغ غير صحيح' },
  granted: { en: 'Purchase cancelled', ar: 'أُلغي الشراء' },
  reduced: { en: 'Price reduced', ar: 'خُفّض السعر' },
  corrected: { en: 'Zone or vehicle corrected', ar: 'صُحّحت المنطقة أو المركبة' },
} satisfies Record<string, Localised>;
export const REFUND_REASONS = keysOf(REFUND_REASON_NAMES);
export type RefundReason = (typeof REFUND_REASONS)[number];

/** The day from which the bank can return part of a payment. */
export const settlementDay = (paidAt: Instant) => addDays(dubaiDate(paidAt), 1);

export const MAX_LINES = 20;

/** How long an unanswered payment keeps what it would buy. */
export const PAYMENT_HOLD_MINUTES = 15;

export const PURCHASE_STAGES = [
  'waiting',
  'cancelling',
  'delivered',
  'failed',
  'refunding',
  'refunded',
  'authorised',
  'released',
] as const;
export type PurchaseStage = (typeof PURCHASE_STAGES)[number];

/** Whether the buyer has what they asked for. */
export const isFulfilled = (stage: PurchaseStage | undefined) =>
  stage === 'delivered' || stage === 'authorised' || stage === 'released';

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
