import {
  addDays,
  endOfDubaiDay,
  startOfDubaiDay,
  type Plate,
  type TransactionKind,
} from '@city/domain';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import { idOfCode, type OwnedKey } from '../../../platform/database/owners.ts';
import { latestBefore, type TimePage } from '../../../platform/database/pages.ts';
import { readReceiptRef } from '../transaction.ts';
import { leftFilsOfLine, selectLines } from './lines.ts';
import { selectListed } from './read-payments.ts';

/** Payments this close together may well be tries at the same thing. */
const NEARBY = sql`interval '15 minutes'`;

/** Whose payments are meant: some users', and of those perhaps only one plate's. */
interface PaymentScope {
  anyUserId: Expression<string>;
  plate?: Plate;
  exceptKinds: TransactionKind[];
}

const isWithin = (alias: string, { anyUserId, plate, exceptKinds }: PaymentScope) =>
  sql<boolean>`${sql.ref(`${alias}.user_id`)} = ${anyUserId} and ${sql.ref(`${alias}.kind`)} <> all(${exceptKinds})
    and ${plate ? sql`${sql.ref(`${alias}.plate`)} = ${plate}` : sql`true`}`;

/** The same order was paid just before, or another account had already paid for the same time. */
const isLikelyDuplicate = (
  scope: PaymentScope,
) => sql<boolean>`line.vat_percent is not null and line.refund_reason is null and exists (
  select from transaction_lines earlier
  where ${isWithin('earlier', scope)} and earlier.transaction_id <> line.transaction_id
    and earlier.vat_percent is not null and earlier.refund_reason is null
    and earlier.dated_at between line.dated_at - interval '1 day' and line.dated_at
    and (earlier.dated_at, earlier.id) < (line.dated_at, line.id)
    and case when earlier.user_id = line.user_id
      then earlier."order" = line."order" and earlier.dated_at > line.dated_at - ${NEARBY}
        and (earlier.plate, earlier.zone_id) is not distinct from (line.plate, line.zone_id)
      else earlier.zone_id = line.zone_id and earlier.covered_until > line.covered_from end)`;

export const listPaymentsOf = (db: Database, scope: PaymentScope, page: TimePage) =>
  selectListed(db)
    .select((eb) => [
      'line.user_id as userId',
      eb.ref('order').$notNull().as('order'),
      'held_fils as heldFils',
      'card_digits as cardDigits',
      'failure_reason as failureReason',
      leftFilsOfLine.as('leftFils'),
      isLikelyDuplicate(scope).as('isLikelyDuplicate'),
    ])
    .where(isWithin('line', scope))
    .$call(latestBefore(sql`line.dated_at`, page))
    .execute();

/** To join as `payment`: what each line cost, and how much of that has not been refunded. */
export const lineBalances = (db: Database) =>
  selectLines(db)
    .select((eb) => [
      'line.id',
      'kind',
      eb.ref('receipt_ref').$notNull().as('receiptRef'),
      'line.amount_fils as paidFils',
      leftFilsOfLine.as('leftFils'),
    ])
    .as('payment');

export const listRefundsOf = (db: Database, scope: PaymentScope, page: TimePage) =>
  selectLines(db)
    .innerJoin('refunds', 'line_id', 'line.id')
    .select([
      'ordered_at as orderedAt',
      'refunds.refunded_at as refundedAt',
      'refunds.amount_fils as amountFils',
      'reason',
      'receipt_ref as receiptRef',
      'credit_note_ref as creditNoteRef',
    ])
    .where('refunds.user_id', '=', scope.anyUserId)
    .where(isWithin('line', scope))
    .$call(latestBefore(sql`ordered_at`, page))
    .execute();

/** The ids of a user's payments of these kinds, and of their refunds. */
export async function listIdsOfKinds(db: Database, userId: string, kinds: TransactionKind[]) {
  const rows = await db
    .selectFrom('transaction_lines as line')
    .leftJoin('refunds', 'line_id', 'line.id')
    .select(['line.transaction_id as paymentId', 'refunds.id as refundId'])
    .where('line.user_id', '=', userId)
    .where('kind', '=', sql<TransactionKind>`any(${kinds})`)
    .execute();
  return rows.flatMap(({ paymentId, refundId }) => (refundId ? [paymentId, refundId] : paymentId));
}

/** The lines of a payment, or those for one thing, with the user's other tries of that kind just before and after. */
export function listPaymentsAround(db: Database, { userId, id }: OwnedKey) {
  const isOwn = (alias: string) =>
    sql<boolean>`${id} in (${sql.ref(`${alias}.transaction_id`)}, ${sql.ref(`${alias}.delivered_id`)})`;
  const nearbyIds = sql<string>`any(array(
    select near.id from transaction_lines own join transaction_lines near using (user_id, kind)
    where user_id = ${userId} and ${isOwn('own')}
      and near.dated_at between own.dated_at - ${NEARBY} and own.dated_at + ${NEARBY}))`;
  return selectListed(db)
    .select([
      'delivered_id as deliveredId',
      'transactions.amount_fils as paymentFils',
      'held_fils as heldFils',
      'failure_reason as failureReason',
      sql<boolean>`(${isOwn('line')}) is true`.as('isOwn'),
    ])
    .where('line.id', '=', nearbyIds)
    .orderBy('dated_at')
    .orderBy('transaction_id')
    .orderBy('position')
    .execute();
}

/** A hold that is made one evening may be charged the next morning, and the caller knows either day. */
export const findPayersByCard = (
  db: Database,
  { lastDigits, day }: { lastDigits: string; day: string },
) =>
  db
    .selectFrom('transactions')
    .select('user_id as userId')
    .distinct()
    .where('card_digits', '=', lastDigits)
    .where(sql`greatest(created_at, paid_at)`, '>=', startOfDubaiDay(day))
    .where('created_at', '>=', startOfDubaiDay(addDays(day, -1)))
    .where('created_at', '<', endOfDubaiDay(day));

/** By a normalised receipt or credit note number, a payment's id, or the bank's reference. */
export function findPayersByReference(db: Database, code: string) {
  const payers = db.selectFrom('transactions').select('user_id as userId');
  const id = idOfCode(code);
  if (id) return payers.where((eb) => eb.or({ id, gateway_ref: id }));
  return payers
    .where('receipt_ref', '=', readReceiptRef(code))
    .unionAll(
      db
        .selectFrom('refunds')
        .select('user_id as userId')
        .where('credit_note_ref', '=', code.replace(/^C/, 'C-')),
    );
}
