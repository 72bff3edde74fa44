import {
  addDays,
  dubaiDate,
  endOfDubaiDay,
  msBetween,
  SECOND_MS,
  startOfDubaiDay,
} from '@city/domain';
import { sum } from 'd3-array';
import { sql, type InferResult } from 'kysely';
import pMap from 'p-map';
import type { Context } from '../../../platform/context.ts';
import type { Database } from '../../../platform/database/connection.ts';
import type { Gauge } from '../../../platform/metrics.ts';
import type { PaymentsContext } from '../context.ts';
import { recordStatus } from '../settlement/settle.ts';
import { WORKING_COLUMNS } from '../transaction.ts';
import {
  keptFils,
  recordDifference,
  recordedFils,
  recordedFilsOfTransaction,
} from './differences.ts';

const BATCH_SIZE = 1000;
/** Each order is fetched twice in its life. At 1.5 s a call, 400,000 a day then take under 5 hours. */
const CALLS_AT_ONCE = 80;
/** A payment can still be returned by hand in the acquirer's portal, with its webhook lost. */
const SECOND_LOOK_DAYS = 30;

type RunContext = PaymentsContext & { signal: AbortSignal };

export async function lastReconciledDay(db: Database): Promise<string | null> {
  const { day } = await db
    .selectFrom('reconciled_days')
    .select(db.fn.max<string | null>('day').as('day'))
    .where('is_done', '=', true)
    .executeTakeFirstOrThrow();
  return day;
}

async function firstDayOwed({ db, clock }: Context): Promise<string> {
  const latest = await db
    .selectFrom('reconciled_days')
    .selectAll()
    .orderBy('day', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest) return addDays(dubaiDate(clock.now()), -1);
  return addDays(latest.day, latest.is_done ? 1 : 0);
}

export const reconciliationLag: Gauge = {
  name: 'reconciliation_lag_seconds',
  help: 'Time since the end of the oldest day that has not been compared with the bank',
  async read(context) {
    const dueAt = endOfDubaiDay(await firstDayOwed(context));
    return Math.max(0, msBetween(dueAt, context.clock.now()) / SECOND_MS);
  },
};

/** A Transaction's first line has its id and its date. */
const selectOrders = (db: Database) =>
  db
    .selectFrom('transactions')
    .innerJoin(
      db.selectFrom('transaction_lines').select(['id as line_id', 'dated_at']).as('line'),
      'line_id',
      'id',
    )
    .select([...WORKING_COLUMNS, recordedFilsOfTransaction.as('recordedFils')])
    .where('gateway_ref', 'is not', null)
    .where('next_check_at', 'is', null)
    // It takes the date of its capture, and is compared with that day's.
    .where('status', '<>', 'authorised')
    .$narrowType<{ gateway_ref: string }>();

type Ours = InferResult<ReturnType<typeof selectOrders>>[number];

/** Holds each finished day against the acquirer's records. After an outage it goes on where it stopped. */
export async function reconcile(context: RunContext): Promise<void> {
  for (;;) {
    const day = await firstDayOwed(context);
    if (day >= dubaiDate(context.clock.now()) || !(await compareNextBatch(context, day))) return;
  }
}

/** False if another worker has got ahead. */
async function compareNextBatch(context: RunContext, day: string): Promise<boolean> {
  const { db, signal } = context;
  const { reached_id } = await db
    .insertInto('reconciled_days')
    .values({ day, is_done: false, taken_fils: 0 })
    .onConflict((conflict) => conflict.column('day').doUpdateSet({ day }))
    .returningAll()
    .executeTakeFirstOrThrow();

  const remainingOf = (which: string) =>
    selectOrders(db)
      .where('dated_at', '>=', startOfDubaiDay(which))
      .where('dated_at', '<', endOfDubaiDay(which))
      .$if(reached_id !== null, (query) =>
        query.where(
          sql<boolean>`(dated_at, line_id) > (select dated_at, id from transaction_lines where id = ${reached_id})`,
        ),
      )
      .orderBy('dated_at')
      .orderBy('line_id')
      .limit(sql.lit(BATCH_SIZE))
      .execute();
  const compare = (orders: Ours[]) =>
    pMap(orders, (ours) => compareOrder(context, ours), { concurrency: CALLS_AT_ONCE, signal });

  const earlierDay = addDays(day, -SECOND_LOOK_DAYS);
  const earlier = await remainingOf(earlierDay);
  const batch = earlier.length > 0 ? earlier : await remainingOf(day);
  const takenFils = sum(await compare(batch));
  const last = batch.at(-1);
  if (!last) {
    const unanswered = selectOrders(db)
      .where(sql<boolean>`is_unanswered and status = 'failed'`)
      .where('created_at', '>=', endOfDubaiDay(earlierDay));
    await compare(await unanswered.execute());
  }

  const { numUpdatedRows } = await db
    .updateTable('reconciled_days')
    .set((eb) => ({
      taken_fils: eb('taken_fils', '+', batch === earlier ? 0 : takenFils),
      ...(last ? { reached_id: last.id } : { is_done: true }),
    }))
    .where('day', '=', day)
    .where('reached_id', 'is not distinct from', reached_id)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Settles a difference or lists it. Resolves to what the bank bears out of the payment's invoice. */
async function compareOrder(context: PaymentsContext, ours: Ours): Promise<number> {
  const { db, clock, gateway } = context;
  const ask = () => gateway.getStatus(ours.gateway_ref);
  // A stray 503 must not cost the batch.
  const theirs = await ask().catch(ask).catch(ask);
  const invoicedFils = ours.paid_at ? ours.amount_fils : 0;
  if (keptFils(theirs) === ours.recordedFils) return invoicedFils;

  await recordStatus(context, ours, theirs);
  const sides = { recorded_fils: await recordedFils(db, ours.id), taken_fils: keptFils(theirs) };
  if (sides.recorded_fils !== sides.taken_fils) {
    const facts = { transaction_id: ours.id, found_at: clock.now(), is_product_kept: false };
    await recordDifference(db, { ...facts, ...sides });
  }
  return invoicedFils + sides.taken_fils - sides.recorded_fils;
}
