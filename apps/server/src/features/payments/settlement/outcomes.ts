import type { FailureReason, FeeKey, RefundReason } from '@city/domain';
import type { PaymentStatus } from '../../../integrations/gateway/index.ts';
import type { Settings } from '../../../platform/settings.ts';
import { countUse } from '../../services/index.ts';
import type { Delivery } from '../parts.ts';
import { orderRefunds, type RefundOrder } from '../refunds/order-refunds.ts';
import { isHeld, updateLine, type Line, type Locked } from '../transaction.ts';
import { announceFailure } from './announce-failure.ts';
import { supplierOf } from './invoicing.ts';

/** Ends the hold, if it has not ended, and saves `changes` in the same statement. */
export async function releaseHold(
  { tx, now, transaction, lines, update }: Locked,
  changes: Parameters<Locked['update']>[0] = {},
): Promise<void> {
  const held = transaction.is_released ? [] : lines.flatMap(({ sold }) => sold ?? []);
  await Promise.all([
    ...held.map(({ product, sale }) => product.release(tx, sale)),
    update({ ...changes, is_released: true, ...(isHeld(transaction, now) && { held_until: now }) }),
  ]);
}

export async function recordFailure(
  locked: Locked,
  reason: FailureReason,
  excusedUntil?: Date,
): Promise<void> {
  if (locked.transaction.status !== 'pending') return;
  await announceFailure(locked, reason, excusedUntil);
  await releaseHold(locked, {
    status: 'failed',
    failure_reason: reason,
    next_check_at: null,
    excused_until: excusedUntil,
  });
}

/** The change that makes a Transaction a receipt. */
export const asPaid = (now: Date, settings: Settings) =>
  ({
    status: 'paid',
    failure_reason: null,
    paid_at: now,
    supplier: supplierOf(settings),
    next_check_at: null,
  }) as const;

/** Money was taken. In this one commit each line either buys its product or is set to go back. */
export async function recordPayment(
  locked: Locked,
  payment: PaymentStatus,
  settings: Settings,
): Promise<void> {
  const { tx, now, transaction, lines } = locked;
  if (transaction.paid_at) return;

  const objection = objectionTo(payment, locked);
  const outcomes = await Array.fromAsync(lines, async (line) => ({
    line,
    delivery: objection ? undefined : await deliver(locked, line),
  }));
  await Promise.all([
    ...outcomes.map(({ line, delivery }) =>
      recordDelivery(locked, line, delivery, { vatKey: `${line.kind}VatPercent`, dated_at: now }),
    ),
    releaseHold(locked, asPaid(now, settings)),
  ]);
  const refunds = outcomes
    .filter(({ delivery }) => !delivery)
    .map(({ line }): RefundOrder => ({ lineId: line.id, reason: objection ?? 'undeliverable' }));
  await orderRefunds(tx, refunds, now);
}

/** Why the money can buy nothing at all. */
export function objectionTo(
  payment: PaymentStatus,
  { transaction, now }: Locked,
): RefundReason | undefined {
  if (payment.amountFils !== transaction.amount_fils || payment.currency !== transaction.currency)
    return 'wrongAmount';
  if (payment.returnedFils === payment.amountFils) return 'granted';
  return isHeld(transaction, now) ? undefined : 'tooLate';
}

export const deliver = async ({ tx, now }: Locked, { sold }: Line) =>
  sold?.product.deliver(tx, sold.sale, now);

/** Saves what a line bought, if anything, and counts that as a use of its service. */
export async function recordDelivery(
  { tx, now }: Locked,
  { id, sold }: Line,
  delivery: Delivery | undefined,
  invoice?: { vatKey: FeeKey; dated_at: Date },
): Promise<void> {
  await Promise.all([
    updateLine(tx, {
      id,
      ...invoice,
      delivered_id: delivery?.id ?? null,
      covered_from: delivery?.covers?.from ?? null,
      covered_until: delivery?.covers?.until ?? null,
    }),
    sold &&
      delivery &&
      countUse(tx, { userId: sold.sale.userId, service: sold.product.service, now }),
  ]);
}
