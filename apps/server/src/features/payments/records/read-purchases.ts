import type { Purchase } from '@city/contract';
import { purchaseStage } from '@city/domain';
import { sql, type NotNull } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { compileOnce, type Params } from '../../../platform/database/compile-once.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { isoText, type Operand } from '../../../platform/database/expressions.ts';
import type { OwnedKey, Owner, OwnerAsOf } from '../../../platform/database/owners.ts';
import { found } from '../../../platform/refusal.ts';
import { selectTransactionBy } from '../transaction.ts';
import { selectPayments } from './read-payments.ts';

const REFUND_SHOWN_FOR = sql`interval '30 days'`;

const FAILURE_SHOWN_FOR = sql`interval '1 day'`;

const isUnpaid = sql<boolean>`transactions.status in ('pending', 'failed')`;

const isSuperseded = sql<boolean>`(${isUnpaid} and exists (
  select from transactions later
  where later.user_id = transactions.user_id
    and (later.created_at, later.id) > (transactions.created_at, transactions.id)
    and later.kind = transactions.kind
    and later.item -> 'plate' is not distinct from transactions.item -> 'plate'))`;

export function selectPurchases(db: Database, userId: Operand<string>) {
  return db
    .selectFrom('transactions')
    .select((eb) => [
      'id',
      'status',
      'order',
      'item',
      'amount_fils as amountFils',
      isoText(eb.ref('created_at')).as('createdAt'),
      isoText(eb.ref('held_until')).as('heldUntil'),
      'pay_url as payUrl',
      'delivered_id as deliveredId',
      'receipt_ref as receiptRef',
      'failure_reason as failureReason',
      'refund_reason as refundReason',
      isoText(eb.ref('refunded_at')).as('refundedAt'),
      isSuperseded.as('isSuperseded'),
    ])
    .where('user_id', '=', userId)
    .$narrowType<{ order: NotNull; item: NotNull }>();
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

/** A payment that moves is either the user's latest or among the open ones, before or after. */
export function paymentsRevision(db: Database, owner: OwnerAsOf) {
  const step = sql<string>`id || ' ' || status`.as('step');
  const latest = selectPayments(db, owner).clearSelect().select(step).limit(sql.lit(1));
  const open = selectOpenPurchases(db, owner).clearSelect().select(step);
  return sql<string>`md5((array${latest} || array${open})::text)`;
}

export const selectUnsettled = (db: Database, { userId }: Owner) =>
  selectTransactionBy(db, { user_id: userId })
    .select('id')
    .where(
      sql<boolean>`(next_check_at is not null or (status = 'paid' and refund_reason is not null))`,
    );

export function toPurchase(row: Omit<Purchase, 'stage'>, now: Date): Purchase {
  const stage = purchaseStage(row, now);
  return { ...row, stage, payUrl: stage === 'waiting' ? row.payUrl : null };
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

/** The acquirer's portal can return a payment at any time, even while its delivery is in doubt. */
export const isRefunded = async (context: Context, userId: string, id: string) =>
  (await readPurchase(context, userId, id)).refundReason !== null;
