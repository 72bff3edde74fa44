import type { RefundReason } from '@city/domain';
import type { Context } from '../../../platform/context.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { inUserTransaction } from '../../../platform/database/locks.ts';
import type { OwnedKey } from '../../../platform/database/owners.ts';
import { listPaymentsFor } from '../records/read-payments.ts';
import { clearDifference } from '../review/differences.ts';
import { leftOfLine, orderRefunds } from './order-refunds.ts';

/**
 * For a feature that is itself taking back what it sold, inside the user's transaction. A line that
 * took no money, or is already going back, is left alone.
 */
export async function refundWithdrawn(
  tx: Database,
  lineId: string,
  now: Date,
  reason: RefundReason = 'granted',
): Promise<void> {
  if (await orderRefunds(tx, [{ lineId, reason }], now)) return;
  // Money that had gone back from the acquirer's portal was a difference only until the product followed.
  const transactionId = tx
    .selectFrom('transaction_lines')
    .select('transaction_id')
    .where('id', '=', lineId);
  await clearDifference(tx, transactionId.$asScalar(), { is_product_kept: true });
}

/**
 * For a delivery that an outside system has refused for good. `takeBack` runs in the commit that
 * orders the refund, and says whether there was still anything to take back.
 */
export function refundUndeliverable(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  { id, userId }: OwnedKey,
  takeBack: (tx: Database) => Promise<boolean>,
): Promise<void> {
  return inUserTransaction(db, userId, async (tx) => {
    if (await takeBack(tx)) await refundWithdrawn(tx, id, clock.now(), 'undeliverable');
  });
}

/** Returns up to so much of what was paid for one thing, the latest payment first. Resolves to how much. */
export async function refundPartOf(
  tx: Database,
  { id, userId }: OwnedKey,
  { amountFils, reason }: { amountFils: number; reason: RefundReason },
  now: Date,
): Promise<number> {
  let owedFils = amountFils;
  for (const { id: lineId } of await listPaymentsFor(tx, userId, id)) {
    const partFils = Math.min(owedFils, await leftOfLine(tx, lineId));
    await orderRefunds(tx, [{ lineId, reason, amountFils: partFils }], now);
    owedFils -= partFils;
  }
  return amountFils - owedFils;
}
