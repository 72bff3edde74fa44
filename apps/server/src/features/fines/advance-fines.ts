import { addMinutes, DAY_MS, linkTo, msBetween } from '@city/domain';
import { sql } from 'kysely';
import pMap from 'p-map';
import type { Database } from '../../platform/database/connection.ts';
import { claimBatch, processBatches } from '../../platform/jobs/sweeps.ts';
import { found } from '../../platform/refusal.ts';
import { notify } from '../notifications/index.ts';
import { refundWithdrawn } from '../payments/index.ts';
import type { FinesContext } from './context.ts';
import { overtakeCase } from './disputes/file-case.ts';
import { examineFine, nextExamination } from './examine-fine.ts';
import { refreshFines } from './fine-copies.ts';
import { lockRow, updateFine, withFine, type FineRow } from './lock-fine.ts';
import { cancelledNews, issuedNews } from './news.ts';
import { readFine } from './read-fines.ts';

/** An older fine, met at a first sign-in, shows on Home but is no news. */
const NEWS_FOR_MS = 30 * DAY_MS;
/** Each takes a connection. */
const FINES_AT_ONCE = 2;

/** Resolves to those who get their money back. */
async function refundPayments(tx: Database, number: string, now: Date): Promise<string[]> {
  const payments = await tx
    .updateTable('fine_payments')
    .set({ status: 'returned' })
    .where((eb) => eb.and({ fine_number: number, status: 'paid' }))
    .returning(['id', 'user_id'])
    .execute();
  for (const { id } of payments) await refundWithdrawn(tx, id, now);
  return payments.map(({ user_id }) => user_id);
}

async function followCancellation(tx: Database, fine: FineRow, now: Date): Promise<void> {
  const { id, user_id: userId, announced, cancel_reason: reason } = fine;
  await overtakeCase(tx, id, now);
  const refundedIds = await refundPayments(tx, fine.number, now);
  await updateFine(tx, id)
    .set({ cancelled_at: fine.cancelled_at ?? now, announced: userId ? 'cancelled' : null })
    .execute();

  // What the issuer cancelled before its owner knew of it needs no word from us.
  const isNews = announced === 'standing' || (!announced && reason !== null);
  if (!userId || !isNews) return;
  const text = cancelledNews(await readFine(tx, { userId, id }), refundedIds.includes(userId));
  await notify(tx, { userId, now, link: linkTo('/fines/:id', { id }), text });
}

/** Of a fine that we are cancelling, the owner hears only afterwards. */
async function announceIssue(tx: Database, fine: FineRow, now: Date): Promise<void> {
  const { id, user_id: userId, details } = fine;
  if (!userId || fine.announced === 'standing' || fine.cancel_reason) return;
  await updateFine(tx, id).set({ announced: 'standing' }).execute();
  if (fine.status === 'unpaid' && msBetween(details.issuedAt, now) <= NEWS_FOR_MS)
    await notify(tx, {
      userId,
      now,
      link: linkTo('/fines/:id', { id }),
      text: issuedNews(details),
    });
}

/** The registry has the last word, so a fine that it brings back stands, and can be paid. */
const followReinstatement = (tx: Database, id: string) =>
  updateFine(tx, id)
    .set({ cancel_reason: null, cancelled_at: null })
    .where('status', '<>', 'cancelled')
    .where('cancelled_at', 'is not', null)
    .execute();

/** A fine that is no user's, and in which we had no part, is not ours to keep. */
const forgetIfUnneeded = (tx: Database, id: string) =>
  tx
    .deleteFrom('fines')
    .where('id', '=', id)
    .where(
      sql<boolean>`user_id is null and due_at is null and cancel_reason is null
        and not exists (select from disputes where fine_id = fines.id)
        and not exists (select from fine_payments where fine_id = fines.id)`,
    )
    .execute();

/** Does all that follows from how a fine now stands. It bears being repeated. */
const advanceFine = (context: FinesContext, id: string) =>
  withFine(context, id, async (tx, unexamined, now) => {
    await examineFine({ ...context, db: tx }, unexamined, now);
    const [, examined] = await Promise.all([followReinstatement(tx, id), lockRow(tx, id)]);
    const fine = found(examined);
    await (fine.status === 'cancelled' ? followCancellation : announceIssue)(tx, fine, now);
    await Promise.all([
      updateFine(tx, id)
        .set({ due_at: nextExamination(fine, now) })
        .execute(),
      forgetIfUnneeded(tx, id),
    ]);
  });

/** The claim is also the retry after a failure. */
export function advanceDueFines(context: FinesContext) {
  const { db, clock } = context;
  const now = clock.now();
  const due = db.selectFrom('fines').select('id').where('due_at', '<=', now);
  const claim = db
    .updateTable('fines')
    .set({ due_at: addMinutes(now, 1) })
    .where('id', '=', claimBatch(due))
    .returning('id');
  return processBatches(claim, ({ id }) => advanceFine(context, id), FINES_AT_ONCE);
}

/** Also those that are new to the user, which a worker may have claimed and not yet examined. */
async function advanceOwnFines(context: FinesContext, userId: string): Promise<void> {
  const fines = await context.db
    .selectFrom('fines')
    .select('id')
    .where('user_id', '=', userId)
    .where(
      sql<boolean>`(due_at <= ${context.clock.now()} or announced is null and cancel_reason is null)`,
    )
    .execute();
  await pMap(fines, ({ id }) => advanceFine(context, id), { concurrency: FINES_AT_ONCE });
}

/**
 * Reads the user's fines from the registry and examines the new ones, so that a wrong fine which has
 * only now arrived is not shown as owed. Resolves to false while the registry does not answer.
 */
export async function catchUpWithFines(context: FinesContext, userId: string): Promise<boolean> {
  const isFresh = (await refreshFines(context, userId)) !== undefined;
  await advanceOwnFines(context, userId);
  return isFresh;
}
