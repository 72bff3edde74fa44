import type { PaymentStatus } from '../../../integrations/gateway/index.ts';
import { found } from '../../../platform/refusal.ts';
import type { Settings } from '../../../platform/settings.ts';
import { orderRefunds } from '../refunds/order-refunds.ts';
import {
  asPaid,
  deliver,
  objectionTo,
  recordDelivery,
  recordFailure,
  releaseHold,
} from '../settlement/outcomes.ts';
import { updateLine, type Locked } from '../transaction.ts';
import { queueCapture } from './order-capture.ts';

/** The amount is held. That delivers the product, or, coming too late, is released again. */
export async function recordAuthorisation(locked: Locked, payment: PaymentStatus): Promise<void> {
  const { tx, now, transaction, lines } = locked;
  const { id, user_id: userId, status, held_fils, capture_fils } = transaction;
  if (held_fils === null || capture_fils !== null || status === 'authorised') return;

  const line = found(lines[0]);
  const delivery = objectionTo(payment, locked) ? undefined : await deliver(locked, line);
  if (!delivery) {
    await recordFailure(locked, 'cancelled');
    return queueCapture(tx, { id, userId }, 0, now);
  }
  await recordDelivery(locked, line, delivery);
  await releaseHold(locked, { status: 'authorised', next_check_at: null });
}

export async function announceCharge({ tx, now, lines }: Locked, amountFils: number) {
  const { sold, delivered_id } = found(lines[0]);
  if (sold && delivered_id)
    await sold.product.onCharged?.(tx, { ...sold.sale, amountFils }, delivered_id, now);
}

/** Invoices what the bank took. Any more than we ordered, as from the acquirer's portal, goes back. */
export async function recordCapture(
  locked: Locked,
  { amountFils }: PaymentStatus,
  settings: Settings,
): Promise<void> {
  const {
    tx,
    now,
    transaction: { id, capture_fils: orderedFils },
    lines,
  } = locked;
  // Until the product has ended, nobody knows how much of it is owed.
  if (orderedFils === null) return;

  await updateLine(tx, {
    id,
    vatKey: `${found(lines[0]).kind}VatPercent`,
    dated_at: now,
    amount_fils: amountFils,
  });
  await locked.update({ ...asPaid(now, settings), amount_fils: amountFils });
  await announceCharge(locked, Math.min(amountFils, orderedFils));
  if (amountFils > orderedFils)
    await orderRefunds(
      tx,
      [{ lineId: id, reason: 'wrongAmount', amountFils: amountFils - orderedFils }],
      now,
    );
}
