import {
  dubaiDate,
  formats,
  linkTo,
  localise,
  MINUTE_MS,
  REFUND_REASON_NAMES,
  settlementDay,
  TRANSACTION_KIND_NAMES,
  type Localised,
  type RefundReason,
} from '@city/domain';
import { sum } from 'd3-array';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import { defineOutbox } from '../../../platform/jobs/outbox.ts';
import { found, Refusal } from '../../../platform/refusal.ts';
import { notify } from '../../notifications/index.ts';
import { leftFilsOfLine } from '../records/lines.ts';
import { findTransaction, type Transaction } from '../transaction.ts';

export const refundOutbox = defineOutbox('refunds', 'bank', { shortestPauseMs: MINUTE_MS });

export interface RefundOrder {
  lineId: string;
  reason: RefundReason;
  /** By default, all that is left. */
  amountFils?: number;
}

const expected = (fils: number, day: string, cause: Localised) => ({
  en: {
    title: `${formats.en.money(fils)} will be returned to you`,
    body: `${cause.en}. We will send it to your card on ${formats.en.date(day)}, once the bank has settled your payment.`,
  },
  ar: {
    title: `سنعيد إليك ${formats.ar.money(fils)}`,
    body: `${cause.ar}. سنرسل المبلغ إلى بطاقتك في ${formats.ar.date(day)} بعد أن يسوّي البنك دفعتك.`,
  },
});

const readRefundable = (db: Database, lineId: string) =>
  db
    .selectFrom('transaction_lines as line')
    .select(['transaction_id', 'user_id', 'kind', leftFilsOfLine.as('leftFils')])
    .where('id', '=', lineId)
    .executeTakeFirstOrThrow();

/** What was paid for the line, less what has gone back or is going to. */
export const leftOfLine = async (db: Database, lineId: string) =>
  (await readRefundable(db, lineId)).leftFils;

/** Until it settles, the bank can return a purchase only whole, and a capture not at all. */
export const awaitsSettlement = ({ refund_reason, held_fils, paid_at }: Transaction, now: Date) =>
  (!refund_reason || held_fils !== null) &&
  paid_at !== null &&
  dubaiDate(now) < settlementDay(paid_at);

/** Records a refund that is owed. Resolves to undefined when nothing is left to return. */
export async function addRefund(tx: Database, order: RefundOrder, now: Date) {
  const { lineId, reason } = order;
  const { leftFils, kind, ...line } = await readRefundable(tx, lineId);
  const { amountFils = leftFils } = order;
  if (amountFils > leftFils) throw new Refusal('refundTooLarge', { leftFils });
  if (amountFils === 0) return undefined;

  if (amountFils === leftFils) await markGoingBack(tx, line.transaction_id, order);
  const refund = await tx
    .insertInto('refunds')
    .values({ ...line, line_id: lineId, amount_fils: amountFils, reason, ordered_at: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...refund, kind };
}

async function markGoingBack(tx: Database, transactionId: string, { lineId, reason }: RefundOrder) {
  await tx
    .updateTable('transaction_lines')
    .set({ refund_reason: reason })
    .where('id', '=', lineId)
    .execute();
  await tx
    .updateTable('transactions')
    .set({ refund_reason: reason })
    .where('id', '=', transactionId)
    .where(
      sql<boolean>`not exists (select from transaction_lines line
        where transaction_id = transactions.id and line.refund_reason is null)`,
    )
    .execute();
}

/** For lines of one payment, under its user's lock. The buyer is told of any wait. */
export async function orderRefunds(tx: Database, orders: RefundOrder[], now: Date) {
  const added = await Array.fromAsync(orders, (order) => addRefund(tx, order, now));
  const refunds = added.filter((refund) => refund !== undefined);
  const id = refunds[0]?.transaction_id;
  if (!id) return undefined;

  const transaction = found(await findTransaction(tx, { id }));
  const { user_id: userId } = transaction;
  await refundOutbox.enqueue(tx, { id, userId }, now);

  const amountFils = sum(refunds.map(({ amount_fils }) => amount_fils));
  if (!awaitsSettlement(transaction, now)) return { amountFils };

  const waitsUntil = settlementDay(now);
  const link = linkTo('/documents/:kind/:id', { kind: 'receipt', id });
  for (const { kind, reason, amount_fils } of refunds) {
    const cause = localise(
      (locale) => `${TRANSACTION_KIND_NAMES[kind][locale]}: ${REFUND_REASON_NAMES[reason][locale]}`,
    );
    await notify(tx, { userId, now, link, text: expected(amount_fils, waitsUntil, cause) });
  }
  return { amountFils, waitsUntil };
}
