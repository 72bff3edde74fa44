import { randomUUIDv7 } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { InputOf, Purchase } from '@city/contract';
import { addMinutes, addMs, PAYMENT_HOLD_MINUTES } from '@city/domain';
import type { Insertable } from 'kysely';
import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Database, Tables } from '../../platform/database/connection.ts';
import { readInUserTransaction } from '../../platform/database/user-transaction.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { checkReturnUrl } from '../../platform/return-urls.ts';
import type { PaymentsContext } from './context.ts';
import { openOrder, payerColumns, type Payable } from './open-order.ts';
import { POLL_MS } from './poll-payments.ts';
import { productOf } from './product.ts';
import { readPurchase } from './read-purchases.ts';
import { offerCardFirst } from './saved-cards.ts';
import {
  findTransaction,
  isHeld,
  saleOf,
  selectTransactionBy,
  WORKING_COLUMNS,
  type TransactionKey,
} from './transaction.ts';

type PurchaseRequest = InputOf<'POST /v1/purchases'>['body'];

type PurchaseKey = { user_id: string; idempotency_key: string };

const selectKeyUse = compileOnce((db, key: PurchaseKey) =>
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

const selectPayable = compileOnce((db, key: TransactionKey) =>
  selectTransactionBy(db, key).select(WORKING_COLUMNS).select(payerColumns(db)),
);

const insertTransaction = compileOnce((db, row: Insertable<Tables['transactions']>) =>
  db.insertInto('transactions').values(row).returning(WORKING_COLUMNS).returning(payerColumns(db)),
);

export async function beginPurchase(
  context: PaymentsContext,
  userId: string,
  request: PurchaseRequest,
): Promise<Purchase> {
  checkReturnUrl(context.settings, request.returnUrl);
  const fetchTerms = context.beforePricing[request.order.product];
  const key = { user_id: userId, idempotency_key: request.idempotencyKey };
  // A replay is not priced again, so an outage cannot hide a purchase that was already made.
  if (fetchTerms && !(await findTransaction(context.db, key))) await fetchTerms(userId);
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
  const findEarlier = (tx: Database) =>
    selectKeyUse(tx, { user_id: userId, idempotency_key: idempotencyKey });
  return readInUserTransaction(db, userId, findEarlier, async (tx, [use]) => {
    if (use?.isClosed) throw new Refusal('idempotencyKeyClosed');
    if (use?.earlierId) {
      const earlier = found((await selectPayable(tx, { id: use.earlierId }))[0]);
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
    await product.hold(tx, saleOf({ ...transaction, order, item }));
    if ('savedId' in card) await offerCardFirst(tx, { userId, id: card.savedId, now });
    return transaction;
  });
}
