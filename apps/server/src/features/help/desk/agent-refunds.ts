import type { InputOf } from '@city/contract';
import { dubaiDate, formats, localise, startOfDubaiDay } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import { isoText } from '../../../platform/database/expressions.ts';
import { takeLock } from '../../../platform/database/locks.ts';
import { found, Refusal } from '../../../platform/refusal.ts';
import { audit } from '../../audit/index.ts';
import { readNote } from '../../cases/index.ts';
import { readFees } from '../../fees/index.ts';
import { checkPart, grantSeenPart, lineBalances, withLine } from '../../payments/index.ts';
import { nameOfMember } from '../../staff/index.ts';
import type { HelpContext } from '../context.ts';
import { confidentialKinds } from '../confidential.ts';

const ROWS_SHOWN = 100;

/** What the agent may still refund of the payment by themselves, today. */
async function readAllowance(tx: Database, staffId: string, transactionId: string, now: Date) {
  // Two of the agent's refunds at once would each see the other's room.
  await takeLock(tx, `refunds by ${staffId}`);
  const made = tx
    .selectFrom('desk_refunds')
    .select(sql<number>`coalesce(sum(amount_fils), 0)`.as('fils'))
    .where('status', '=', 'made');
  const ofPayment = await made
    .where('transaction_id', '=', transactionId)
    .executeTakeFirstOrThrow();
  const ofDay = await made
    .where('staff_id', '=', staffId)
    .where('asked_at', '>=', startOfDubaiDay(dubaiDate(now)))
    .executeTakeFirstOrThrow();
  const { agentRefundFils, agentDailyRefundFils } = await readFees(tx);
  return Math.max(0, Math.min(agentRefundFils - ofPayment.fils, agentDailyRefundFils - ofDay.fils));
}

const withAmount = (amountFils: number, reason: string) =>
  localise((locale) => `${formats[locale].money(amountFils)}: ${reason}`);

const readReason = (typed: string) => readNote(localise(() => typed)).en;

export function refundAsAgent(
  context: HelpContext,
  staffId: string,
  { isForFinance, ...part }: InputOf<'POST /v1/staff/desk/refunds'>['body'],
): Promise<void> {
  const [reason, { amountFils }] = [readReason(part.reason), part];
  return withLine(context, part.lineId, async (locked, line) => {
    const { tx, now, transaction } = locked;
    if (confidentialKinds(context).includes(line.kind)) throw new Refusal('notFound');
    const waiting = await tx
      .selectFrom('desk_refunds')
      .select('amount_fils')
      .where('line_id', '=', line.id)
      .where(isWaiting)
      .executeTakeFirst();
    // The reply to an earlier request may have been lost.
    if (isForFinance && waiting?.amount_fils === amountFils) return;
    if (waiting) throw new Refusal('refundAlreadyPassed');

    if (isForFinance) await checkPart(locked, line, amountFils);
    else {
      await grantSeenPart(locked, { ...part, lineId: line.id });
      const allowedFils = await readAllowance(tx, staffId, transaction.id, now);
      if (amountFils > allowedFils) throw new Refusal('overRefundLimit', { allowedFils });
    }
    await tx
      .insertInto('desk_refunds')
      .values({
        user_id: transaction.user_id,
        transaction_id: transaction.id,
        line_id: line.id,
        staff_id: staffId,
        amount_fils: amountFils,
        reason,
        asked_at: now,
        status: isForFinance ? 'waiting' : 'made',
      })
      .execute();
    await audit(tx, {
      staffId,
      now,
      action: isForFinance ? 'refundPassedOn' : 'paymentRefunded',
      subject: transaction.receipt_ref ?? transaction.id,
      details: withAmount(amountFils, reason),
    });
  });
}

const isWaiting = sql<boolean>`desk_refunds.status = 'waiting'`;

export const selectDeskRefunds = (db: Database) =>
  db
    .selectFrom('desk_refunds')
    .innerJoin(lineBalances(db), 'payment.id', 'line_id')
    .select((eb) => [
      'desk_refunds.id',
      isoText(eb.ref('asked_at')).as('askedAt'),
      nameOfMember(eb.ref('staff_id')).as('agentName'),
      'receiptRef',
      'kind',
      'paidFils',
      'leftFils',
      'amount_fils as amountFils',
      'reason',
    ]);

export const listWaitingRefunds = (db: Database, staffId: string) =>
  selectDeskRefunds(db)
    .select(sql<boolean>`staff_id = ${staffId}`.as('isOwn'))
    .where(isWaiting)
    .orderBy('asked_at')
    .limit(sql.lit(ROWS_SHOWN))
    .execute();

/** Repeating a decision does no harm, but contradicting a colleague's is refused. */
export async function decideRefund(
  context: HelpContext,
  staffId: string,
  id: string,
  { isApproved, leftFils, ...typed }: InputOf<'POST /v1/staff/desk/refunds/:id/decision'>['body'],
): Promise<void> {
  const reason = readReason(typed.reason);
  const read = async (db: Database) =>
    found(
      await db
        .selectFrom('desk_refunds')
        .select(['line_id as lineId', 'amount_fils as amountFils', 'status', 'staff_id as agentId'])
        .where('id', '=', id)
        .executeTakeFirst(),
    );
  const status = isApproved ? 'approved' : 'declined';

  await withLine(context, (await read(context.db)).lineId, async (locked) => {
    const { tx, now, transaction } = locked;
    const asked = await read(tx);
    if (asked.status === status) return;
    if (asked.status !== 'waiting') throw new Refusal('caseChanged');
    if (isApproved && asked.agentId === staffId) throw new Refusal('ownRefundRequest');
    if (isApproved) await grantSeenPart(locked, { ...asked, leftFils });
    await tx
      .updateTable('desk_refunds')
      .set({ status, decision_reason: reason })
      .where('id', '=', id)
      .execute();
    await audit(tx, {
      staffId,
      now,
      action: isApproved ? 'paymentRefunded' : 'refundDeclined',
      subject: transaction.receipt_ref ?? transaction.id,
      details: withAmount(asked.amountFils, reason),
    });
  });
}
