import { sql, type InferResult, type NotNull } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import { dubaiDay, isoText, type Operand } from '../../../platform/database/expressions.ts';
import { selectLines } from './lines.ts';

const selectRefunds = (db: Database) => selectLines(db).innerJoin('refunds', 'line_id', 'line.id');

/** In the order in which they were granted. */
export const selectRefundsOf = (db: Database, lineId: Operand<string>) =>
  db
    .selectFrom('refunds')
    .innerJoin('transactions as payment', 'payment.id', 'refunds.transaction_id')
    .select((eb) => [
      'refunds.id',
      'refunds.amount_fils as amountFils',
      'reason',
      'credit_note_ref as creditNoteRef',
      isoText(eb.ref('refunds.refunded_at')).as('refundedAt'),
      sql<string>`greatest(${dubaiDay(eb.ref('ordered_at'))}, case when payment.refund_reason is null or payment.held_fils is not null
        then ${dubaiDay(eb.ref('payment.paid_at').$notNull())} + 1 end)`.as('dueOn'),
    ])
    .where('line_id', '=', lineId)
    .orderBy('refunds.position');

/** The latest first. */
export const selectCreditNotes = (db: Database, userId: Operand<string>) =>
  selectRefunds(db)
    .select([
      'refunds.id',
      'credit_note_ref as creditNoteRef',
      'refunds.refunded_at as issuedAt',
      'refunds.amount_fils as amountFils',
      'former_fils as formerFils',
      'vat_fils as vatFils',
      'vat_percent as vatPercent',
      'reason',
      'refunds.supplier',
      'item',
      'transactions.id as purchaseId',
      'receipt_ref as receiptRef',
      'dated_at as invoicedAt',
    ])
    .$narrowType<
      Record<
        | 'creditNoteRef'
        | 'issuedAt'
        | 'formerFils'
        | 'vatFils'
        | 'supplier'
        | 'item'
        | 'receiptRef',
        NotNull
      >
    >()
    .where('refunds.user_id', '=', userId)
    .where('refunds.refunded_at', 'is not', null)
    .orderBy('refunds.refunded_at', 'desc')
    .orderBy('credit_note_ref', 'desc');

export type CreditNote = InferResult<ReturnType<typeof selectCreditNotes>>[number];
