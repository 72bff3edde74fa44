import { addMinutes } from '@city/domain';
import { sql } from 'kysely';
import { found } from '../../../platform/refusal.ts';
import type { PaymentsContext } from '../context.ts';
import { recordStatus } from '../settlement/settle.ts';
import { findTransaction } from '../transaction.ts';
import { captureOutbox } from './order-capture.ts';

export const MAX_CAPTURE_TRIES = 5;

/** By then, a request that was only slow shows on the order. */
const DOUBT_MINUTES = 5;

/** The bank would take a repeated request as another capture, so each try reads the order first. */
export const captures = captureOutbox.deliverBy(async (context: PaymentsContext, { id }) => {
  const { db, clock, gateway } = context;
  const transaction = found(await findTransaction(db, { id }));
  const reference = transaction.gateway_ref;
  if (!reference || transaction.paid_at) return true;

  const order = await gateway.readForCapture(reference);
  await recordStatus(context, transaction, order.status);
  if (order.status.state === 'paid') return true;
  if (order.hasCaptureUnderWay) return false;
  if (transaction.capture_fils === 0) {
    await order.release();
    return true;
  }
  if (transaction.capture_tries >= MAX_CAPTURE_TRIES) return true;

  const now = clock.now();
  const claimed = await db
    .updateTable('transactions')
    .set({ capture_sent_at: now, capture_tries: sql`capture_tries + 1` })
    .where((eb) => eb.and({ id, status: 'authorised' }))
    .where(sql<boolean>`(capture_sent_at > ${addMinutes(now, -DOUBT_MINUTES)}) is not true`)
    .returning('amount_fils')
    .executeTakeFirst();
  if (!claimed) return false;

  await order.capture(claimed.amount_fils);
  const status = await gateway.getStatus(reference);
  await recordStatus(context, transaction, status);
  return status.state === 'paid';
});
