import type { InputOf } from '@city/contract';
import { addMinutes, localise } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { isoText } from '../../../platform/database/expressions.ts';
import { found } from '../../../platform/refusal.ts';
import { audit } from '../../audit/index.ts';
import { readNote } from '../../cases/index.ts';
import type { PaymentsContext } from '../context.ts';
import { findTransaction, withLock } from '../transaction.ts';
import { queueCapture } from './order-capture.ts';
import { announceCharge } from './record-outcomes.ts';
import { MAX_CAPTURE_TRIES } from './send-captures.ts';

const ROWS_SHOWN = 100;
const OVERDUE_MINUTES = 60;

/** Those whose tries are spent, and those that an outage has held up for long. */
const selectFailed = (db: Database, now: Date) =>
  db
    .selectFrom('transactions')
    .select((eb) => [
      'id',
      eb.ref('gateway_ref').$notNull().as('gatewayRef'),
      'amount_fils as amountFils',
      eb.ref('held_fils').$notNull().as('heldFils'),
      isoText(eb.ref('capture_ordered_at').$notNull()).as('orderedAt'),
      'capture_tries as tries',
    ])
    .where(sql<boolean>`status = 'authorised'`)
    .where((eb) =>
      eb('capture_tries', '>=', MAX_CAPTURE_TRIES).or(
        'capture_ordered_at',
        '<=',
        addMinutes(now, -OVERDUE_MINUTES),
      ),
    );

export const listFailedCaptures = ({ db, clock }: Context) =>
  selectFailed(db, clock.now()).orderBy('capture_ordered_at').limit(sql.lit(ROWS_SHOWN)).execute();

/** One that is no longer listed is left alone, so a repeated request does no harm. */
export async function resolveCapture(
  context: PaymentsContext,
  staffId: string,
  id: string,
  { action, reason }: InputOf<'POST /v1/staff/captures/:id/resolve'>['body'],
): Promise<void> {
  const details = readNote(localise(() => reason));
  await withLock(context, found(await findTransaction(context.db, { id })), async (locked) => {
    const { tx, now, transaction } = locked;
    const failed = await selectFailed(tx, now).where('id', '=', id).executeTakeFirst();
    if (!failed) return;
    const isWrittenOff = action === 'writeOff';
    await queueCapture(
      tx,
      { id, userId: transaction.user_id },
      isWrittenOff ? 0 : failed.amountFils,
      now,
    );
    if (isWrittenOff) await announceCharge(locked, 0);
    await audit(tx, {
      staffId,
      now,
      action: isWrittenOff ? 'captureWrittenOff' : 'captureRetried',
      subject: id,
      details,
    });
  });
}
