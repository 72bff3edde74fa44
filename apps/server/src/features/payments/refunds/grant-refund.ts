import { found, Refusal } from '../../../platform/refusal.ts';
import { productOf, type Sale } from '../parts.ts';
import type { ListedLine } from '../records/read-payments.ts';
import { withLock, type Line, type LockContext, type Locked } from '../transaction.ts';
import { leftOfLine, orderRefunds } from './order-refunds.ts';

const canWithdraw = async ({ tx, now }: Locked, { sold, delivered_id }: Line) =>
  sold !== undefined &&
  delivered_id !== null &&
  !(await sold.product.isFinal?.(tx, sold.sale, now));

/** False, changing nothing, unless it was delivered and can still be taken back. */
export async function withdrawProduct(locked: Locked, line: Line): Promise<boolean> {
  const { sold, delivered_id } = line;
  if (!sold || !delivered_id || !(await canWithdraw(locked, line))) return false;
  return sold.product.withdraw(locked.tx, sold.sale, delivered_id, locked.now);
}

/** What staff may return of a line. */
export async function refundOptions(locked: Locked, line: Line) {
  const leftFils = await leftOfLine(locked.tx, line.id);
  return {
    leftFils,
    isRefundable: leftFils > 0 && (await canWithdraw(locked, line)),
    isRefundableInPart: leftFils > 1 && line.sold !== undefined && !line.sold.product.isIndivisible,
  };
}

/** Whether no part of a paid line can go back, as with a fine. It takes no lock, so it is only for showing. */
export async function isPastRefunding(
  { db, clock, products }: LockContext,
  line: ListedLine & Pick<Sale, 'userId' | 'order'>,
): Promise<boolean> {
  const product = productOf(products, line.order);
  const sale = {
    ...line,
    lineId: line.id,
    transactionId: line.purchaseId,
    heldUntil: new Date(line.heldUntil),
  };
  return Boolean(product.isIndivisible && (await product.isFinal?.(db, sale, clock.now())));
}

/** The product goes back in the same commit that orders the refund, so nobody ends up with both. */
export async function grantRefund(locked: Locked, lines = locked.lines) {
  const kept = lines.filter((line) => !line.refund_reason);
  for (const line of kept)
    if (!(await withdrawProduct(locked, line))) throw new Refusal('notRefundable');
  const orders = kept.map(({ id }) => ({ lineId: id, reason: 'granted' as const }));
  return orderRefunds(locked.tx, orders, locked.now);
}

/** Refuses an amount that could not be refunded. Resolves to whether it is all that is left. */
export async function checkPart(locked: Locked, line: Line, amountFils: number): Promise<boolean> {
  const { leftFils, isRefundable, isRefundableInPart } = await refundOptions(locked, line);
  if (amountFils > leftFils) throw new Refusal('refundTooLarge', { leftFils });
  if (amountFils === leftFils && !isRefundable) throw new Refusal('notRefundable');
  if (amountFils < leftFils && !isRefundableInPart) throw new Refusal('notRefundableInPart');
  return amountFils === leftFils;
}

/** Leaves the product in place, unless the part is all that is left. */
export async function grantPart(locked: Locked, line: Line, amountFils: number) {
  if (await checkPart(locked, line, amountFils)) return grantRefund(locked, [line]);
  return orderRefunds(locked.tx, [{ lineId: line.id, reason: 'reduced', amountFils }], locked.now);
}

/** What was left when they looked tells a new refund from a repeated request, or from a colleague's. */
export async function grantSeenPart(
  locked: Locked,
  part: { lineId: string; amountFils: number; leftFils?: number },
) {
  const line = found(locked.lines.find(({ id }) => id === part.lineId));
  const leftFils = await leftOfLine(locked.tx, line.id);
  if (leftFils !== (part.leftFils ?? leftFils))
    throw new Refusal('refundedMeanwhile', { leftFils });
  return grantPart(locked, line, part.amountFils);
}

/** Runs a change under the lock of the payment that has the line. */
export async function withLine<T>(
  context: LockContext,
  lineId: string,
  change: (locked: Locked, line: Line) => Promise<T>,
): Promise<T> {
  const { position, ...key } = found(
    await context.db
      .selectFrom('transaction_lines')
      .select(['transaction_id as id', 'user_id', 'position'])
      .where('id', '=', lineId)
      .executeTakeFirst(),
  );
  return withLock(context, key, (locked) => change(locked, found(locked.lines[position])));
}
