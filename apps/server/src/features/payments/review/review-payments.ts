import type { InputOf } from '@city/contract';
import {
  addMinutes,
  formats,
  localise,
  normaliseCode,
  PAYMENT_HOLD_MINUTES,
  purchaseStage,
  referenceIn,
  type TransactionKind,
} from '@city/domain';
import { sql, type InferResult } from 'kysely';
import { IsUuid } from 'typebox/format';
import type { Database } from '../../../platform/database/connection.ts';
import { isoText } from '../../../platform/database/expressions.ts';
import { found } from '../../../platform/refusal.ts';
import { audit } from '../../audit/index.ts';
import { readNote } from '../../cases/index.ts';
import { readProfile } from '../../profile/index.ts';
import type { PaymentsContext } from '../context.ts';
import { summariseItem } from '../records/describe-item.ts';
import { selectRefundsOf } from '../records/read-refunds.ts';
import { grantRefund, grantSeenPart, refundOptions } from '../refunds/grant-refund.ts';
import {
  findTransaction,
  readReceiptRef,
  withLock,
  type Locked,
  type Transaction,
} from '../transaction.ts';
import { lastReconciledDay } from './reconcile.ts';

const ROWS_SHOWN = 100;

/** Its kind is its first line's. */
const selectListed = (db: Database) =>
  db
    .selectFrom('transactions')
    .select((eb) => [
      'id',
      'status',
      'held_until as heldUntil',
      'refund_reason as refundReason',
      'amount_fils as amountFils',
      isoText(eb.ref('created_at')).as('createdAt'),
      'receipt_ref as receiptRef',
      'gateway_ref as gatewayRef',
      sql<TransactionKind>`(select kind from transaction_lines where id = transactions.id)`.as(
        'kind',
      ),
    ]);

function toPayment(row: InferResult<ReturnType<typeof selectListed>>[number], now: Date) {
  const { id, kind, amountFils, createdAt, receiptRef, gatewayRef } = row;
  return {
    id,
    kind,
    amountFils,
    createdAt,
    receiptRef,
    gatewayRef,
    stage: purchaseStage(row, now),
  };
}

const subjectOf = (transaction: Transaction) => transaction.receipt_ref ?? transaction.id;

async function findByReference(db: Database, reference: string) {
  const credited = db
    .selectFrom('refunds')
    .select('transaction_id')
    .where('credit_note_ref', '=', normaliseCode(reference).replace(/^C/, 'C-'));
  return (
    (await findTransaction(
      db,
      IsUuid(reference) ? { id: reference } : { receipt_ref: readReceiptRef(reference) },
    )) ??
    (await findTransaction(db, { gateway_ref: reference })) ??
    findTransaction(db, { id: credited.$asScalar() })
  );
}

async function openLine(
  { products }: PaymentsContext,
  locked: Locked,
  line: Locked['lines'][number],
) {
  const { id, kind, sold, amount_fils: amountFils } = line;
  const detail = sold
    ? localise((locale) => summariseItem(products, sold.sale.item, locale).detail)
    : null;
  const refunds = await selectRefundsOf(locked.tx, id).execute();
  return { id, kind, amountFils, detail, refunds, ...(await refundOptions(locked, line)) };
}

export async function lookUp(context: PaymentsContext, staffId: string, typed: string) {
  const transaction = await findByReference(
    context.db,
    referenceIn(typed).replace(/[\s\p{Cf}]/gu, ''),
  );
  if (!transaction) return [];

  return withLock(context, transaction, async (locked) => {
    const { tx, now } = locked;
    await audit(tx, { staffId, now, action: 'paymentOpened', subject: subjectOf(transaction) });
    const listed = await selectListed(tx)
      .where('id', '=', transaction.id)
      .executeTakeFirstOrThrow();
    const lines = await Array.fromAsync(locked.lines, (line) => openLine(context, locked, line));
    const kept = lines.filter(({ leftFils }) => leftFils > 0);
    return [
      {
        ...toPayment(listed, now),
        paidAt: locked.transaction.paid_at?.toISOString() ?? null,
        payerName: (await readProfile(tx, transaction.user_id)).name,
        detail: found(lines[0]).detail,
        isRefundable: kept.length > 0 && kept.every(({ isRefundable }) => isRefundable),
        lines,
      },
    ];
  });
}

export async function listOverdue({ db, clock }: PaymentsContext) {
  const now = clock.now();
  const rows = await selectListed(db)
    .select(sql<number>`count(*) over ()`.as('count'))
    .where(sql<boolean>`status = 'pending'`)
    .where('created_at', '<', addMinutes(now, -PAYMENT_HOLD_MINUTES))
    .orderBy('created_at')
    .limit(sql.lit(ROWS_SHOWN))
    .execute();
  return { payments: rows.map((row) => toPayment(row, now)), count: rows[0]?.count ?? 0 };
}

export async function readReconciliation({ db, clock }: PaymentsContext) {
  const rows = await selectListed(db)
    .innerJoin('payment_differences', 'transaction_id', 'id')
    .select(['recorded_fils', 'taken_fils'])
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
  { reason, part }: InputOf<'POST /v1/staff/payments/:id/refund'>['body'],
) {
  const note = readNote(localise(() => reason));
  await withLock(context, found(await findTransaction(context.db, { id })), async (locked) => {
    const { tx, now, transaction } = locked;
    if (!(await (part ? grantSeenPart(locked, part) : grantRefund(locked)))) return;

    const details = part
      ? localise((locale) => `${formats[locale].money(part.amountFils)}: ${note[locale]}`)
      : note;
    const subject = subjectOf(transaction);
    await audit(tx, { staffId, now, action: 'paymentRefunded', subject, details });
  });
}
