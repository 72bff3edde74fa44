import { randomUUIDv7 } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { InputOf, Purchase } from '@city/contract';
import { addMinutes, addMs, PAYMENT_HOLD_MINUTES } from '@city/domain';
import { sql, type Insertable } from 'kysely';
import { compileOnce, type Params } from '../../../platform/database/compile-once.ts';
import type { Tables } from '../../../platform/database/connection.ts';
import { inUserTransaction } from '../../../platform/database/locks.ts';
import { found, Refusal } from '../../../platform/refusal.ts';
import { checkReturnUrl } from '../../../platform/return-urls.ts';
import type { PaymentsContext } from '../context.ts';
import { productOf } from '../parts.ts';
import { readPurchase } from '../records/read-purchases.ts';
import { POLL_MS } from '../settlement/poll-payments.ts';
import {
  findTransaction,
  isHeld,
  saleOf,
  selectTransactionBy,
  WORKING_COLUMNS,
} from '../transaction.ts';
import { openOrder, payerColumns, type Payable } from './open-order.ts';

type PurchaseRequest = InputOf<'POST /v1/purchases'>['body'];

type PurchaseKey = { user_id: string; idempotency_key: string };

const selectKeyUse = compileOnce((db, key: Params<PurchaseKey>) =>
  db.selectNoFrom((eb) => [
    selectTransactionBy(db, key).select('id').as('earlierId'),
    eb
      .exists(
        db
          .selectFrom('closed_purchase_keys')
          .select('user_id')
          .where((closed) => closed.and(key)),
      )
      .as('isClosed'),
  ]),
);

/** A saved card that it names becomes the first to be offered. */
const insertTransaction = compileOnce((db, row: Params<Insertable<Tables['transactions']>>) =>
  db
    .with('used', (query) =>
      query
        .updateTable('saved_cards')
        .set({ last_used_at: row.created_at })
        .where('id', '=', sql<string>`${row.saved_card_id}`)
        .where('user_id', '=', row.user_id),
    )
    .insertInto('transactions')
    .values(row)
    .returning(WORKING_COLUMNS)
    .returning(payerColumns(db)),
);

export async function beginPurchase(
  context: PaymentsContext,
  userId: string,
  request: PurchaseRequest,
): Promise<Purchase> {
  checkReturnUrl(context.settings, request.returnUrl);
  const { beforePricing } = productOf(context.products, request.order);
  const key = { user_id: userId, idempotency_key: request.idempotencyKey };
  // A replay is not priced again, so an outage cannot hide a purchase that was already made.
  if (beforePricing && !(await findTransaction(context.db, key)))
    await beforePricing(context, userId);
  const transaction = await recordPending(context, userId, request);
  if (!transaction.gateway_ref && isHeld(transaction, context.clock.now()))
    await openOrder(context, transaction);
  return readPurchase(context, userId, transaction.id);
}

function recordPending(
  { db, clock, products }: PaymentsContext,
  userId: string,
  request: PurchaseRequest,
): Promise<Payable> {
  const { order, idempotencyKey, card = { save: false } } = request;
  return inUserTransaction(db, userId, async (tx) => {
    const [use] = await selectKeyUse(tx, { user_id: userId, idempotency_key: idempotencyKey });
    if (use?.isClosed) throw new Refusal('idempotencyKeyClosed');
    if (use?.earlierId) {
      const earlier = await selectTransactionBy(tx, { id: use.earlierId })
        .select(WORKING_COLUMNS)
        .select(payerColumns(tx))
        .executeTakeFirstOrThrow();
      // The card is not compared: choosing another after a lost reply must not buy a second time.
      const isReplay =
        isDeepStrictEqual(earlier.order, order) && earlier.amount_fils === request.amountFils;
      if (!isReplay) throw new Refusal('idempotencyKeyReused');
      return earlier;
    }

    const now = clock.now();
    const product = productOf(products, order);
    const { amountFils, item } = await product.price(tx, userId, order, now);
    if (amountFils === 0) throw new Refusal('nothingToPay');
    if (amountFils !== request.amountFils) throw new Refusal('priceChanged', { amountFils });

    const [inserted] = await insertTransaction(tx, {
      // Ids in time order keep new rows on the same few pages of each index.
      id: randomUUIDv7(),
      user_id: userId,
      idempotency_key: idempotencyKey,
      kind: product.kind,
      order,
      item,
      amount_fils: amountFils,
      return_url: request.returnUrl,
      saved_card_id: 'savedId' in card ? card.savedId : null,
      saves_card: 'save' in card && card.save,
      created_at: now,
      held_until: addMinutes(now, PAYMENT_HOLD_MINUTES),
      next_check_at: addMs(now, POLL_MS),
    });
    const transaction = found(inserted);
    await product.hold(tx, saleOf({ ...transaction, order, item }), now);
    return transaction;
  });
}
