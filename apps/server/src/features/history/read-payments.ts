import type { InferResult, NotNull } from 'kysely';
import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isoText, type Operand } from '../../platform/database/expressions.ts';
import type { OwnedKey, Owner } from '../../platform/database/owners.ts';
import { found } from '../../platform/refusal.ts';

export const ownedBy = (db: Database, userId: Operand<string>) =>
  db.selectFrom('transactions').where('user_id', '=', userId);

export const selectPayments = (db: Database, { userId }: Owner) =>
  ownedBy(db, userId)
    .select((eb) => [
      'id',
      'kind',
      'status',
      'item',
      'amount_fils as amountFils',
      'vat_percent as vatPercent',
      'receipt_ref as receiptRef',
      'refund_reason as refundReason',
      isoText(eb.ref('created_at')).as('createdAt'),
      isoText(eb.ref('held_until')).as('heldUntil'),
    ])
    .$narrowType<{ item: NotNull }>()
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc');

/** A Transaction, as far as a list shows it. */
export type Payment = InferResult<ReturnType<typeof selectPayments>>[number];

const selectPayment = compileOnce((db, params: OwnedKey) =>
  selectPayments(db, params)
    .select(['supplier', 'paid_at as paidAt', 'refunded_at as refundedAt'])
    .where('id', '=', params.id),
);

export async function readPayment(db: Database, userId: string, id: string) {
  return found((await selectPayment(db, { userId, id }))[0]);
}
