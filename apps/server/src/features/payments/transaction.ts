import {
  addMs,
  formats,
  normaliseCode,
  SECOND_MS,
  TRANSACTION_KIND_NAMES,
  type FeeKey,
  type Locale,
} from '@city/domain';
import { sql, type Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import type { Database, Tables } from '../../platform/database/connection.ts';
import type { Operand } from '../../platform/database/expressions.ts';
import { readUnderLock } from '../../platform/database/locks.ts';
import { found } from '../../platform/refusal.ts';
import { valueOfFee } from '../fees/index.ts';
import type { PaymentsContext } from './context.ts';
import { productOf, type Product, type Sale } from './parts.ts';
import { nextReceiptRef } from './settlement/invoicing.ts';

export type TransactionRow = Selectable<Tables['transactions']>;

/** All that deciding a payment needs. */
export const WORKING_COLUMNS = [
  'id',
  'user_id',
  'amount_fils',
  'currency',
  'status',
  'refund_reason',
  'saves_card',
  'gateway_ref',
  'pay_url',
  'receipt_ref',
  'paid_at',
  'created_at',
  'held_until',
  'is_released',
  'held_fils',
  'capture_fils',
] as const;
export type Transaction = Pick<TransactionRow, (typeof WORKING_COLUMNS)[number]>;

type KeyColumn = 'id' | 'user_id' | 'idempotency_key' | 'gateway_ref' | 'receipt_ref';
type TransactionKey = Partial<Record<KeyColumn, Operand<string>>>;

export const selectTransactionBy = (db: Database, key: TransactionKey) =>
  db.selectFrom('transactions').where((eb) => eb.and(key));

export const findTransaction = (db: Database, key: TransactionKey) =>
  selectTransactionBy(db, key).selectAll().executeTakeFirst();

const linesOfTransaction = (db: Database) =>
  jsonArrayFrom(
    db
      .selectFrom('transaction_lines')
      .select(['id', 'kind', 'order', 'item', 'amount_fils', 'delivered_id', 'refund_reason'])
      .where('transaction_id', '=', sql<string>`transactions.id`)
      .orderBy('position'),
  ).as('lines');

const lockTransaction = compileOnce((db, key: Params<{ id: string; user_id: string }>) =>
  selectTransactionBy(db, key).select(WORKING_COLUMNS).select(linesOfTransaction(db)).forUpdate(),
);

/** How long the bank is left alone after we have asked it something. */
export const POLL_MS = 3 * SECOND_MS;

type NewOrder = Pick<TransactionRow, 'id' | 'gateway_ref' | 'pay_url'> & {
  replaces: string | null;
};

const updateOrder = compileOnce(
  (db, { id, replaces, ...order }: Params<NewOrder & { asked_at: Date; next_check_at: Date }>) =>
    db
      .updateTable('transactions')
      .set(order)
      .where('id', '=', id)
      .where('gateway_ref', 'is not distinct from', replaces)
      .where('is_released', '=', false)
      .returning('id'),
);

/**
 * False if another order was stored first, or the hold has been released. The wait for the bank's
 * answer is counted from here, however long the order took to open.
 */
export async function storeOrder({ db, clock }: LockContext, order: NewOrder): Promise<boolean> {
  const now = clock.now();
  const checks = { asked_at: now, next_check_at: addMs(now, POLL_MS) };
  return (await updateOrder(db, { ...order, ...checks })).length > 0;
}

export const readReceiptRef = (typed: string) => normaliseCode(typed).replace(/^R?/, 'R-');

/** Whether money that arrived now would still buy the product. */
export const isHeld = (transaction: Transaction, now: Date) =>
  !transaction.is_released && now < transaction.held_until;

type Changes = Partial<Omit<TransactionRow, 'id'>>;

/** The change that names the supplier makes it a receipt, and so numbers it. */
const updateTransaction = compileOnce(
  (db, { id, ...changes }: Params<Changes & Pick<Transaction, 'id'>>) =>
    db
      .updateTable('transactions')
      .set({ ...changes, ...(changes.supplier && { receipt_ref: nextReceiptRef }) })
      .where('id', '=', id),
);

type LineChanges = Pick<
  Tables['transaction_lines'],
  'dated_at' | 'delivered_id' | 'covered_from' | 'covered_until' | 'amount_fils'
>;

/** The change that names the VAT setting invoices it. */
export const updateLine = compileOnce(
  (db, { id, vatKey, ...line }: Params<{ id: string; vatKey?: FeeKey } & Partial<LineChanges>>) =>
    db
      .updateTable('transaction_lines')
      .set({ ...line, ...(vatKey && { vat_percent: valueOfFee(vatKey) }) })
      .where('id', '=', id),
);

export interface Line extends Pick<
  Tables['transaction_lines'],
  'id' | 'kind' | 'amount_fils' | 'delivered_id' | 'refund_reason'
> {
  /** Undefined once the payer's account is deleted. Nothing is held or owned by then. */
  sold: { product: Product; sale: Sale } | undefined;
}

/** A Transaction under its row lock, with all that a change to it needs. */
export interface Locked {
  tx: Database;
  now: Date;
  transaction: Transaction;
  lines: Line[];
  update: (changes: Changes) => Promise<void>;
}

export type LockContext = Pick<PaymentsContext, 'db' | 'clock' | 'products'>;
type LockKey = Pick<Transaction, 'id' | 'user_id'>;

/** For a `tx` that already holds the user's lock. */
export async function lock(
  { clock, products }: LockContext,
  tx: Database,
  { id, user_id }: LockKey,
): Promise<Locked> {
  const { lines, ...transaction } = found((await lockTransaction(tx, { id, user_id }))[0]);
  const shared = { transactionId: id, userId: user_id, heldUntil: transaction.held_until };
  return {
    tx,
    now: clock.now(),
    transaction,
    lines: lines.map(({ order, item, ...line }) => {
      if (!order || !item) return { ...line, sold: undefined };
      const sale = { ...shared, lineId: line.id, order, item, amountFils: line.amount_fils };
      return { ...line, sold: { product: productOf(products, order), sale } };
    }),
    async update(changes) {
      await updateTransaction(tx, { ...changes, id });
    },
  };
}

export const withLock = <T>(
  context: LockContext,
  key: LockKey,
  change: (locked: Locked) => Promise<T>,
) =>
  context.db
    .transaction()
    .execute(async (tx) =>
      change(await readUnderLock(tx, key.user_id, () => lock(context, tx, key))),
    );

/** "Parking", or "Parking, Salik recharge". */
export const kindsText = (lines: Pick<Line, 'kind'>[], locale: Locale) =>
  formats[locale].list([...new Set(lines.map(({ kind }) => TRANSACTION_KIND_NAMES[kind][locale]))]);
