import type { Purchase } from '@city/contract';
import { purchaseStage, type TransactionKind } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { compileOnce, type Params } from '../../../platform/database/compile-once.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { isoText, type Operand } from '../../../platform/database/expressions.ts';
import type { OwnedKey, Owner, OwnerAsOf } from '../../../platform/database/owners.ts';
import { found } from '../../../platform/refusal.ts';
import { selectTransactionBy } from '../transaction.ts';
import { selectLines } from './lines.ts';

const REFUND_SHOWN_FOR = sql`interval '30 days'`;

const FAILURE_SHOWN_FOR = sql`interval '1 day'`;

const isUnpaid = sql<boolean>`transactions.status in ('pending', 'failed')`;

const isSuperseded = sql<boolean>`(${isUnpaid} and exists (
  select from transaction_lines own, transaction_lines later
  where own.id = transactions.id and later.user_id = own.user_id and later.transaction_id <> own.id
    and (later.dated_at, later.id) > (own.dated_at, own.id)
    and later.kind = own.kind and later.plate is not distinct from own.plate))`;

const lines = sql<Purchase['lines']>`to_json(array(
  select json_build_object('order', "order", 'item', item, 'amountFils', amount_fils,
    'deliveredId', delivered_id, 'refundReason', refund_reason)
  from transaction_lines where transaction_id = transactions.id order by position))`;

export function selectPurchases(db: Database, userId: Operand<string>) {
  return db
    .selectFrom('transactions')
    .select((eb) => [
      'id',
      'status',
      lines.as('lines'),
      'amount_fils as amountFils',
      isoText(eb.ref('created_at')).as('createdAt'),
      isoText(eb.ref('held_until')).as('heldUntil'),
      'pay_url as payUrl',
      'receipt_ref as receiptRef',
      'failure_reason as failureReason',
      'refund_reason as refundReason',
      isoText(eb.ref('refunded_at')).as('refundedAt'),
      isoText(eb.ref('excused_until')).as('excusedUntil'),
      isSuperseded.as('isSuperseded'),
    ])
    .where('user_id', '=', userId);
}

export function selectOpenPurchases(db: Database, { userId, now }: OwnerAsOf) {
  return selectPurchases(db, userId)
    .where(
      sql<boolean>`((status = 'pending' and held_until > ${now})
      or (refund_reason is not null and not is_refund_acknowledged
        and (refunded_at is null or refunded_at + ${REFUND_SHOWN_FOR} > ${now})))`,
    )
    .orderBy('created_at', 'desc');
}

export const selectFailedPurchases = (db: Database, { userId, now }: OwnerAsOf) =>
  selectPurchases(db, userId)
    .where(
      sql<boolean>`is_failure_unseen and created_at + ${FAILURE_SHOWN_FOR} > ${now}
        and ${isUnpaid} and not ${isSuperseded}`,
    )
    .orderBy('created_at', 'desc');

/** A payment that moves is new, or was pending or held, or has a refund that is new or was owed. */
export const paymentsRevision = (
  _db: Database,
  { userId, now }: OwnerAsOf,
) => sql<string>`md5(concat(
  (select id from transactions where user_id = ${userId} order by created_at desc, id desc limit 1),
  array(select held_until > ${now} from transactions where user_id = ${userId} and status = 'pending'),
  (select count(*) from transactions where user_id = ${userId} and status = 'authorised'), ' ',
  (select count(*) + count(refunded_at) from refunds where user_id = ${userId})))`;

export const selectUnsettled = (db: Database, { userId }: Owner) =>
  selectTransactionBy(db, { user_id: userId })
    .select('id')
    .where(sql<boolean>`(status = 'pending' or status = 'authorised')`)
    .unionAll(
      db
        .selectFrom('refunds')
        .select('id')
        .where('user_id', '=', userId)
        .where('refunded_at', 'is', null),
    );

export async function findPendingPurchaseId(
  db: Database,
  { userId, now }: OwnerAsOf,
  kind: TransactionKind,
) {
  const pending = await selectLines(db)
    .select('transaction_id')
    .where('transactions.user_id', '=', userId)
    .where(sql<boolean>`status = 'pending' and held_until > ${now} and kind = ${kind}`)
    .executeTakeFirst();
  return pending?.transaction_id;
}

export function toPurchase(
  row: Omit<Purchase, 'stage' | 'order' | 'item' | 'deliveredId'>,
  now: Date,
): Purchase {
  const stage = purchaseStage(row, now);
  const { order, item, deliveredId } = found(row.lines[0]);
  return {
    ...row,
    order,
    item,
    deliveredId,
    stage,
    payUrl: stage === 'waiting' ? row.payUrl : null,
  };
}

const selectPurchase = compileOnce((db, { userId, id }: Params<OwnedKey>) =>
  selectPurchases(db, userId).where('id', '=', id),
);

export async function readPurchase(
  { db, clock }: Context,
  userId: string,
  id: string,
): Promise<Purchase> {
  const [row] = await selectPurchase(db, { userId, id });
  return toPurchase(found(row), clock.now());
}
