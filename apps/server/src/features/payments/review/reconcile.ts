import { addDays, dubaiDate, endOfDubaiDay, startOfDubaiDay } from '@city/domain';
import pMap from 'p-map';
import type { Database } from '../../../platform/database/connection.ts';
import { found } from '../../../platform/refusal.ts';
import type { PaymentsContext } from '../context.ts';
import { settleOrLeaveToPoller } from '../settlement/settle.ts';
import { findTransaction } from '../transaction.ts';
import { recordDifference } from './record-difference.ts';

const CALLS_AT_ONCE = 8;
/** A payment can still be returned by hand in the acquirer's portal, with its webhook lost. */
const SECOND_LOOK_DAYS = 30;

export async function lastReconciledDay(db: Database): Promise<string | null> {
  const { day } = await db
    .selectFrom('reconciled_days')
    .select(db.fn.max<string | null>('day').as('day'))
    .executeTakeFirstOrThrow();
  return day;
}

/** Holds each finished day against the acquirer's records. An outage leaves the day to the retry. */
export async function reconcile(context: PaymentsContext & { signal: AbortSignal }): Promise<void> {
  const { db, clock, signal } = context;
  const today = dubaiDate(clock.now());
  const last = await lastReconciledDay(db);
  for (let day = last ? addDays(last, 1) : addDays(today, -1); day < today; day = addDays(day, 1)) {
    await compareDay(context, day, signal);
    await compareDay(context, addDays(day, -SECOND_LOOK_DAYS), signal);
    await db
      .insertInto('reconciled_days')
      .values({ day })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

async function compareDay(
  context: PaymentsContext,
  day: string,
  signal: AbortSignal,
): Promise<void> {
  const orders = await context.db
    .selectFrom('transactions')
    .select((eb) => eb.ref('gateway_ref').$notNull().as('reference'))
    .where('created_at', '>=', startOfDubaiDay(day))
    .where('created_at', '<', endOfDubaiDay(day))
    .where('gateway_ref', 'is not', null)
    .execute();
  await pMap(orders, ({ reference }) => compareOrder(context, reference), {
    concurrency: CALLS_AT_ONCE,
    signal,
  });
}

async function compareOrder(context: PaymentsContext, reference: string): Promise<void> {
  const { db, clock, gateway } = context;
  const ours = found(await findTransaction(db, { gateway_ref: reference }));
  const isStillPolled = ours.next_check_at !== null;
  if (isStillPolled) return;

  const theirs = await gateway.getStatus(reference);
  const sides = {
    recorded_fils: ours.status === 'paid' ? ours.amount_fils : 0,
    taken_fils: theirs.state === 'paid' ? theirs.amountFils : 0,
    found_at: clock.now(),
  };
  if (sides.recorded_fils === sides.taken_fils) return;

  await recordDifference(db, { transaction_id: ours.id, ...sides });
  await settleOrLeaveToPoller(context, ours);
}
