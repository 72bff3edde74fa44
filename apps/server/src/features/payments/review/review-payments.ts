import { addMinutes, localise, PAYMENT_HOLD_MINUTES, purchaseStage } from '@city/domain';
import { sql } from 'kysely';
import { IsUuid } from 'typebox/format';
import { found } from '../../../platform/refusal.ts';
import { audit } from '../../audit/index.ts';
import { readNote } from '../../cases/index.ts';
import { readProfile } from '../../profile/index.ts';
import type { PaymentsContext } from '../context.ts';
import { summariseItem } from '../records/describe-item.ts';
import { grantRefund } from '../refunds/refund.ts';
import {
  findTransaction,
  readReceiptRef,
  soldIn,
  withLock,
  type Transaction,
  type TransactionRow,
} from '../transaction.ts';
import { lastReconciledDay } from './reconcile.ts';

const ROWS_SHOWN = 100;

const LISTED_COLUMNS = [
  'id',
  'kind',
  'status',
  'held_until',
  'refund_reason',
  'amount_fils',
  'created_at',
  'receipt_ref',
  'gateway_ref',
] as const;

function toPayment(row: Pick<TransactionRow, (typeof LISTED_COLUMNS)[number]>, now: Date) {
  const { id, kind, status } = row;
  return {
    id,
    kind,
    stage: purchaseStage(
      { status, heldUntil: row.held_until, refundReason: row.refund_reason },
      now,
    ),
    amountFils: row.amount_fils,
    createdAt: row.created_at.toISOString(),
    receiptRef: row.receipt_ref,
    gatewayRef: row.gateway_ref,
  };
}

const subjectOf = (transaction: Transaction) => transaction.receipt_ref ?? transaction.id;

const detailOf = ({ products }: PaymentsContext, { item }: Transaction) =>
  item && localise((locale) => summariseItem(products, item, locale).detail);

async function isRefundable({ db, clock, products }: PaymentsContext, transaction: Transaction) {
  const sold = soldIn(transaction, products);
  if (!sold || !transaction.delivered_id || transaction.refund_reason) return false;
  return !(await sold.product.isFinal?.(db, sold.sale, clock.now()));
}

export async function lookUp(context: PaymentsContext, staffId: string, typed: string) {
  const { db, clock } = context;
  const reference = typed.replace(/[\s\p{Cf}]/gu, '');
  const transaction =
    (await findTransaction(
      db,
      IsUuid(reference) ? { id: reference } : { receipt_ref: readReceiptRef(reference) },
    )) ?? (await findTransaction(db, { gateway_ref: reference }));
  if (!transaction) return [];

  const now = clock.now();
  await audit(db, { staffId, now, action: 'paymentOpened', subject: subjectOf(transaction) });
  const { name } = await readProfile(db, transaction.user_id);
  return [
    {
      ...toPayment(transaction, now),
      payerName: name,
      detail: detailOf(context, transaction),
      isRefundable: await isRefundable(context, transaction),
    },
  ];
}

export async function listOverdue({ db, clock }: PaymentsContext) {
  const now = clock.now();
  const rows = await db
    .selectFrom('transactions')
    .select(LISTED_COLUMNS)
    .select(sql<number>`count(*) over ()`.as('count'))
    .where(sql<boolean>`status = 'pending'`)
    .where('created_at', '<', addMinutes(now, -PAYMENT_HOLD_MINUTES))
    .orderBy('created_at')
    .limit(sql.lit(ROWS_SHOWN))
    .execute();
  return { payments: rows.map((row) => toPayment(row, now)), count: rows[0]?.count ?? 0 };
}

export async function readReconciliation({ db, clock }: PaymentsContext) {
  const rows = await db
    .selectFrom('payment_differences')
    .innerJoin('transactions', 'id', 'transaction_id')
    .select([...LISTED_COLUMNS, 'recorded_fils', 'taken_fils'])
    .orderBy('found_at', 'desc')
    .limit(sql.lit(ROWS_SHOWN))
    .execute();
  return {
    lastDay: await lastReconciledDay(db),
    differences: rows.map((row) => ({
      ...toPayment(row, clock.now()),
      recordedFils: row.recorded_fils,
      takenFils: row.taken_fils,
    })),
  };
}

export async function refundAsStaff(
  context: PaymentsContext,
  staffId: string,
  id: string,
  reason: string,
) {
  const details = readNote(localise(() => reason));
  await withLock(context, found(await findTransaction(context.db, { id })), async (locked) => {
    const { tx, now, transaction } = locked;
    if (transaction.refund_reason) return;
    await grantRefund(locked);
    await audit(tx, {
      staffId,
      now,
      action: 'paymentRefunded',
      subject: subjectOf(transaction),
      details,
    });
  });
}
