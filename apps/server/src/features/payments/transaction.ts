import { normaliseCode } from '@city/domain';
import type { Selectable } from 'kysely';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import type { Database, Tables } from '../../platform/database/connection.ts';
import type { Operand } from '../../platform/database/expressions.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { found } from '../../platform/refusal.ts';
import type { PaymentsContext } from './context.ts';
import { productOf, type Product, type Products, type Sale } from './parts.ts';
import { receiptColumns, type NewReceipt } from './settlement/issue-receipt.ts';

export type TransactionRow = Selectable<Tables['transactions']>;

/** All that deciding a payment needs. */
export const WORKING_COLUMNS = [
  'id',
  'user_id',
  'kind',
  'order',
  'item',
  'amount_fils',
  'currency',
  'status',
  'refund_reason',
  'saves_card',
  'gateway_ref',
  'delivered_id',
  'receipt_ref',
  'created_at',
  'held_until',
  'is_released',
] as const;
export type Transaction = Pick<TransactionRow, (typeof WORKING_COLUMNS)[number]>;

type KeyColumn = 'id' | 'user_id' | 'idempotency_key' | 'gateway_ref' | 'receipt_ref';
type TransactionKey = Partial<Record<KeyColumn, Operand<string>>>;

export const selectTransactionBy = (db: Database, key: TransactionKey) =>
  db.selectFrom('transactions').where((eb) => eb.and(key));

export const findTransaction = (db: Database, key: TransactionKey) =>
  selectTransactionBy(db, key).selectAll().executeTakeFirst();

const lockTransaction = compileOnce((db, key: Params<{ id: string; user_id: string }>) =>
  selectTransactionBy(db, key).select(WORKING_COLUMNS).forUpdate(),
);

/** Gives no row if another order was stored first, or the hold has been released. */
export const storeOrder = compileOnce(
  (db, { id, ...order }: Params<Pick<TransactionRow, 'id' | 'gateway_ref' | 'pay_url'>>) =>
    db
      .updateTable('transactions')
      .set(order)
      .where('id', '=', id)
      .where('gateway_ref', 'is', null)
      .where('is_released', '=', false)
      .returning('id'),
);

export const readReceiptRef = (typed: string) => normaliseCode(typed).replace(/^R?/, 'R-');

export function saleOf(transaction: Transaction & Pick<Sale, 'order' | 'item'>): Sale {
  return {
    transactionId: transaction.id,
    userId: transaction.user_id,
    order: transaction.order,
    item: transaction.item,
    amountFils: transaction.amount_fils,
    heldUntil: transaction.held_until,
  };
}

export function soldIn(transaction: Transaction, products: Products): Locked['sold'] {
  const { order, item } = transaction;
  if (!order || !item) return undefined;
  return { product: productOf(products, order), sale: saleOf({ ...transaction, order, item }) };
}

/** Whether money that arrived now would still buy the product. */
export const isHeld = (transaction: Transaction, now: Date) =>
  !transaction.is_released && now < transaction.held_until;

type Changes = Partial<Omit<TransactionRow, 'id'> & NewReceipt>;

const updateTransaction = compileOnce(
  (db, { id, vatKey, ...changes }: Params<Changes & Pick<Transaction, 'id'>>) =>
    db
      .updateTable('transactions')
      .set({ ...changes, ...(vatKey && receiptColumns(vatKey)) })
      .where('id', '=', id),
);

/** A Transaction under its row lock, with all that a change to it needs. */
export interface Locked {
  tx: Database;
  now: Date;
  transaction: Transaction;
  /** Undefined once the payer's account is deleted. Nothing is held or owned by then. */
  sold: { product: Product; sale: Sale } | undefined;
  update: (changes: Changes) => Promise<void>;
}

type LockContext = Pick<PaymentsContext, 'db' | 'clock' | 'products'>;

/** For a row that `tx` has locked, after its user. */
export const asLocked = (
  { clock, products }: LockContext,
  tx: Database,
  transaction: Transaction,
): Locked => ({
  tx,
  now: clock.now(),
  transaction,
  sold: soldIn(transaction, products),
  async update(changes) {
    await updateTransaction(tx, { ...changes, id: transaction.id });
  },
});

export function withLock<T>(
  context: LockContext,
  { id, user_id }: Pick<Transaction, 'id' | 'user_id'>,
  change: (locked: Locked) => Promise<T>,
): Promise<T> {
  return inUserTransaction(context.db, user_id, async (tx) => {
    const [transaction] = await lockTransaction(tx, { id, user_id });
    return change(asLocked(context, tx, found(transaction)));
  });
}
