import { randomUUIDv7 } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { InputOf, Purchase } from '@city/contract';
import { addMinutes, addMs, PAYMENT_HOLD_MINUTES } from '@city/domain';
import { sql, type Insertable } from 'kysely';
import { compileOnce, type Params } from '../../../platform/database/compile-once.ts';
import type { Database, Tables } from '../../../platform/database/connection.ts';
import { readUnderLock } from '../../../platform/database/locks.ts';
import { found, Refusal } from '../../../platform/refusal.ts';
import { checkReturnUrl } from '../../../platform/return-urls.ts';
import type { PaymentsContext } from '../context.ts';
import { productOf, type Products, type Sale } from '../parts.ts';
import { readPurchase, selectPurchases } from '../records/read-purchases.ts';
import {
  findTransaction,
  isHeld,
  POLL_MS,
  selectTransactionBy,
  WORKING_COLUMNS,
} from '../transaction.ts';
import { findPayable, payerColumns, type Payable } from './create-order.ts';
import { pauseAfterDecline, selectLastExcessDecline } from './limit-declines.ts';
import { openOrder } from './open-order.ts';
import { ordersIn, preparationsFor, priceOrders } from './price-orders.ts';

type PurchaseRequest = InputOf<'POST /v1/purchases'>['body'];

type PurchaseKey = { user_id: string; idempotency_key: string };

type Attempt = PurchaseKey & { cardId: string | null; now: Date };

const selectPrecedents = compileOnce((db, { cardId, now, ...key }: Params<Attempt>) =>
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
    selectLastExcessDecline(db, { userId: key.user_id, now, cardId }).as('declinedAt'),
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

const insertLine = compileOnce((db, row: Params<Insertable<Tables['transaction_lines']>>) =>
  db.insertInto('transaction_lines').values(row),
);

export async function beginPurchase(
  context: PaymentsContext,
  userId: string,
  request: PurchaseRequest,
): Promise<Purchase> {
  checkReturnUrl(context.settings, request.returnUrl);
  const preparations = preparationsFor(context.products, request);
  const key = { user_id: userId, idempotency_key: request.idempotencyKey };
  // A replay is not priced again, so an outage cannot hide a purchase that was already made.
  if (preparations.size > 0 && !(await findTransaction(context.db, key)))
    for (const prepare of preparations) await prepare(context, userId);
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
  const { card = { save: false } } = request;
  const key = { user_id: userId, idempotency_key: request.idempotencyKey };
  const cardId = 'savedId' in card ? card.savedId : null;

  return db.transaction().execute(async (tx) => {
    const precedents = await readUnderLock(tx, userId, async () =>
      found((await selectPrecedents(tx, { ...key, cardId, now: clock.now() }))[0]),
    );
    const now = clock.now();
    if (precedents.isClosed) throw new Refusal('idempotencyKeyClosed');
    if (precedents.earlierId) return replay(tx, precedents.earlierId, request);
    pauseAfterDecline(precedents.declinedAt, now);

    const { lines, amountFils } = await priceOrders({ db: tx, products }, userId, request, now);
    if (lines.some((line) => line.amountFils === 0)) throw new Refusal('nothingToPay');
    if (amountFils !== request.amountFils) throw new Refusal('priceChanged', { amountFils });

    // Ids in time order keep new rows on the same few pages of each index.
    const transactionId = randomUUIDv7();
    const heldUntil = addMinutes(now, PAYMENT_HOLD_MINUTES);
    const row = {
      ...key,
      id: transactionId,
      amount_fils: amountFils,
      held_fils: productOf(products, request.order).isChargedLater ? amountFils : null,
      return_url: request.returnUrl,
      saved_card_id: cardId,
      saves_card: 'save' in card && card.save,
      created_at: now,
      held_until: heldUntil,
      next_check_at: addMs(now, POLL_MS),
    };
    const sales = lines.map((line, position) => {
      const lineId = position === 0 ? transactionId : randomUUIDv7();
      return { ...line, lineId, transactionId, userId, heldUntil };
    });
    const [[transaction]] = await Promise.all([
      insertTransaction(tx, row),
      holdLines(tx, products, sales, now),
    ]);
    return found(transaction);
  });
}

/** The card is not compared: choosing another after a lost reply must not buy a second time. */
async function replay(tx: Database, id: string, request: PurchaseRequest): Promise<Payable> {
  const earlier = found(await findPayable(tx, { id }));
  const { lines } = await selectPurchases(tx, earlier.user_id)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const orders = lines.map(({ order }) => order);
  if (
    !isDeepStrictEqual(orders, ordersIn(request)) ||
    (earlier.held_fils ?? earlier.amount_fils) !== request.amountFils
  )
    throw new Refusal('idempotencyKeyReused');
  return earlier;
}

async function holdLines(tx: Database, products: Products, sales: Sale[], now: Date) {
  for (const [position, sale] of sales.entries()) {
    const { order, item, userId } = sale;
    const product = productOf(products, order);
    // The lines before it may just have taken what it needs.
    if (position > 0) await product.price(tx, userId, order, now);

    const subject = product.subjectOf?.(item);
    const line = {
      id: sale.lineId,
      transaction_id: sale.transactionId,
      position,
      user_id: userId,
      kind: product.kind,
      order,
      item,
      amount_fils: sale.amountFils,
      dated_at: now,
      plate: subject?.plate ?? null,
      zone_id: subject?.zoneId ?? null,
    };
    await Promise.all([insertLine(tx, line), product.hold(tx, sale, now)]);
  }
}
