import {
  addMinutes,
  addMs,
  DAY_MS,
  EXPIRY_NOTICE_DAYS,
  hasPassed,
  HOUR_MS,
  MINUTE_MS,
  msBetween,
  nextDubaiBoundary,
} from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { defineJob } from '../../platform/jobs/job.ts';
import { claimBatch, nextCheckByAge, processBatches } from '../../platform/jobs/sweeps.ts';
import { found } from '../../platform/refusal.ts';
import type { RegistryContext, RegistryParts } from './parts.ts';

const USUAL_REFRESH_DAYS = 7;
const FRESH_MINUTES = 15;

type RefreshContext = RegistryContext & RegistryParts;

export const refreshJob = defineJob('refresh-records');

/** For when there is reason to think that these users' records have changed. */
export async function refreshSoon(tx: Database, userIds: string[], now: Date): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('users')
    .set({ records_due_at: now })
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(userIds))))
    .executeTakeFirst();
  if (numUpdatedRows > 0) await refreshJob.enqueue(tx, 'soon', {});
}

/** Nightly around an expiry, so that a renewal made elsewhere stops the reminder and clears Home. */
function nextRefresh(expiries: string[], now: Date): Date {
  const nearMs = (EXPIRY_NOTICE_DAYS + USUAL_REFRESH_DAYS) * DAY_MS;
  const isNear = expiries.some((expiry) => Math.abs(msBetween(now, expiry)) <= nearMs);
  return isNear ? nextDubaiBoundary(now, DAY_MS) : addMs(now, USUAL_REFRESH_DAYS * DAY_MS);
}

async function refreshCopies(context: RefreshContext, userId: string) {
  const answers = await Promise.all(
    context.registryCopies.map((refresh) => refresh(context, userId)),
  );
  return answers.every((expiries) => expiries !== undefined) ? answers.flat() : undefined;
}

/** Resolves to false when the copies have aged and the registry does not answer. */
export async function refreshIfAged(context: RefreshContext, userId: string): Promise<boolean> {
  const { db, clock } = context;
  const now = clock.now();
  const { account_level: level, records_read_at: readAt } = found(
    await db
      .selectFrom('users')
      .select(['account_level', 'records_read_at'])
      .where('id', '=', userId)
      .executeTakeFirst(),
  );
  if (level !== 'verified' || (readAt && !hasPassed(addMinutes(readAt, FRESH_MINUTES), now)))
    return true;
  if (!(await refreshCopies(context, userId))) return false;
  await db.updateTable('users').set({ records_read_at: now }).where('id', '=', userId).execute();
  return true;
}

/** A new account has no copies yet, and its owner is waiting, so it is tried again sooner. */
const retryTime = (now: Date) =>
  // Cut to what a `Date` can hold, since the claim is later known by this time.
  sql<Date>`date_trunc('second', ${nextCheckByAge('created_at', now, MINUTE_MS, HOUR_MS)})`;

/** Keeps our copies fresh for those who never look. The claim is also the retry after an outage. */
export function refreshRecords(context: RefreshContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const due = db
    .selectFrom('users')
    .select('id')
    .where('records_due_at', '<=', now)
    .where('encrypted_national_id', 'is not', null);
  const claim = db
    .updateTable('users')
    .set({ records_due_at: retryTime(now) })
    .where('id', '=', claimBatch(due))
    .returning(['id', 'records_due_at as retryAt']);

  return processBatches(claim, async ({ id, retryAt }) => {
    const expiries = await refreshCopies(context, id);
    if (!expiries) return;
    await db
      .updateTable('users')
      .set({ records_due_at: nextRefresh(expiries, clock.now()) })
      .where('id', '=', id)
      // One that was made due again meanwhile stays due.
      .where('records_due_at', '=', retryAt)
      .execute();
  });
}
