import { isDeepStrictEqual } from 'node:util';
import type { InputOf, Purchase } from '@city/contract';
import { addMinutes, addMs, PAYMENT_HOLD_MINUTES } from '@city/domain';
import { inUserTransaction } from '../../platform/database/user-transaction.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import { Refusal } from '../../platform/refusal.ts';
import { checkReturnUrl } from '../../platform/return-urls.ts';
import { readPayer } from '../profile/index.ts';
import type { PaymentsContext } from './context.ts';
import { recordFailure } from './outcomes.ts';
import { POLL_MS } from './poll-payments.ts';
import { productOf } from './product.ts';
import { readPurchase } from './read-purchases.ts';
import { findTransaction, isHeld, saleOf, withLock, type Transaction } from './transaction.ts';

type PurchaseRequest = InputOf<'POST /v1/purchases'>['body'];

export async function beginPurchase(
  context: PaymentsContext,
  userId: string,
  request: PurchaseRequest,
): Promise<Purchase> {
  checkReturnUrl(context.settings, request.returnUrl);
  const transaction = await recordPending(context, userId, request);
  if (!transaction.gateway_ref && isHeld(transaction, context.clock.now()))
    await openOrder(context, transaction);
  return readPurchase(context, userId, transaction.id);
}

function recordPending(
  { db, clock, products }: PaymentsContext,
  userId: string,
  request: PurchaseRequest,
): Promise<Transaction> {
  const { order, idempotencyKey } = request;
  return inUserTransaction(db, userId, async (tx) => {
    const earlier = await findTransaction(tx, { user_id: userId, idempotency_key: idempotencyKey });
    if (earlier) {
      const isReplay =
        isDeepStrictEqual(earlier.order, order) && earlier.amount_fils === request.amountFils;
      if (!isReplay) throw new Refusal('idempotencyKeyReused');
      return earlier;
    }

    const now = clock.now();
    const product = productOf(products, order);
    const { amountFils, item } = await product.price(tx, userId, order, now);
    if (amountFils !== request.amountFils) throw new Refusal('priceChanged', { amountFils });

    const transaction = await tx
      .insertInto('transactions')
      .values({
        user_id: userId,
        idempotency_key: idempotencyKey,
        kind: product.kind,
        order,
        item,
        amount_fils: amountFils,
        return_url: request.returnUrl,
        created_at: now,
        held_until: addMinutes(now, PAYMENT_HOLD_MINUTES),
        next_check_at: addMs(now, POLL_MS),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await product.hold(tx, saleOf(transaction));
    return transaction;
  });
}

/**
 * Only the order that is stored first is ever revealed. One that loses a race with a replay, or
 * whose reply never reached us, can therefore never be paid.
 */
async function openOrder(context: PaymentsContext, transaction: Transaction): Promise<void> {
  const { db, log, settings, gateway } = context;
  const order = await unlessOutage(
    log,
    gateway.createPayment({
      transactionId: transaction.id,
      amountFils: transaction.amount_fils,
      returnUrl: `${settings.PUBLIC_URL}/v1/purchases/${transaction.id}/return`,
      payer: await readPayer(db, transaction.user_id),
    }),
  );

  if (!order) {
    return withLock(context, transaction, async (locked) => {
      if (!locked.transaction.gateway_ref) await recordFailure(locked, 'bankUnavailable');
    });
  }
  await db
    .updateTable('transactions')
    .set({ gateway_ref: order.reference, pay_url: order.payUrl })
    .where('id', '=', transaction.id)
    .where('gateway_ref', 'is', null)
    .where('is_released', '=', false)
    .execute();
}
