import type { RegisteredFine } from '@city/contract';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { defineJob } from '../../platform/jobs/job.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import { requireNationalId } from '../profile/index.ts';
import type { RefreshCopy } from '../registry/index.ts';

export const advanceJob = defineJob('advance-fines');

/** Under a shared key, every user's transaction would wait for one row of the queue. */
export const advanceSoon = (tx: Database) => advanceJob.enqueue(tx, null, {});

/**
 * Keeps the latest revision of each, in whatever order replies come. One that has changed falls due.
 * One that becomes paid counts as paid elsewhere, until the registry confirms a payment of ours.
 */
async function keepLatest(tx: Database, fines: RegisteredFine[], now: Date) {
  const given = fines.map(({ revision, status, ...details }) => ({ revision, status, details }));
  const { numAffectedRows } = await sql`
    insert into fines (number, revision, status, details, due_at, was_paid_elsewhere)
    select distinct on (1) details ->> 'number', revision, status, details, ${now}, status = 'paid'
    from jsonb_to_recordset(${JSON.stringify(given)}) as given (revision bigint, status text, details jsonb)
    order by 1, revision desc
    on conflict (number) do update
    set revision = excluded.revision, status = excluded.status, details = excluded.details, due_at = excluded.due_at,
        was_paid_elsewhere = case
          when excluded.status in (fines.status, 'cancelled') then fines.was_paid_elsewhere
          else excluded.was_paid_elsewhere end
    where fines.revision < excluded.revision
  `.execute(tx);
  return { isAnyDue: Boolean(numAffectedRows) };
}

export async function saveFines(tx: Database, fines: RegisteredFine[], now: Date): Promise<void> {
  if ((await keepLatest(tx, fines, now)).isAnyDue) await advanceSoon(tx);
}

/** Makes these the user's fines, and no others. `askedAt` keeps a slow reply from replacing a later one. */
async function assignFines(tx: Database, userId: string, numbers: string[], askedAt: Date) {
  const isListed = sql<boolean>`number = any(${numbers})`;
  const staysTheirs = sql<boolean>`${isListed} and user_id = ${userId}`;
  const assigned = await tx
    .updateTable('fines')
    .set({
      user_id: sql`case when ${isListed} then ${userId}::uuid end`,
      listed_at: askedAt,
      announced: sql`case when ${staysTheirs} then announced end`,
      due_at: sql`case when ${staysTheirs} then due_at else ${askedAt} end`,
    })
    .where((eb) => eb.or([isListed, eb('user_id', '=', userId)]))
    .where((eb) => eb('listed_at', 'is', null).or('listed_at', '<=', askedAt))
    .returning('announced')
    .execute();
  return { isAnyDue: assigned.some(({ announced }) => !announced) };
}

/** A fine is a user's only by being listed under their Emirates ID, and never by its plate. */
export const refreshFines: RefreshCopy = async (context, userId) => {
  const { db, clock, log, registry } = context;
  const askedAt = clock.now();
  const listed = await unlessOutage(
    log,
    registry.listFines(await requireNationalId(context, userId)),
  );
  if (!listed) return undefined;
  const numbers = listed.map(({ number }) => number);
  await inUserTransaction(db, userId, async (tx) => {
    const changes = await Promise.all([
      keepLatest(tx, listed, askedAt),
      assignFines(tx, userId, numbers, askedAt),
    ]);
    if (changes.some(({ isAnyDue }) => isAnyDue)) await advanceSoon(tx);
  });
  return [];
};

/** Null for a user of whom we hold no fine. */
export async function findCopyTime(db: Database, userId: string) {
  const { savedAt } = await db
    .selectFrom('fines')
    .select((eb) => isoText(eb.fn.max<Date | null>('listed_at')).as('savedAt'))
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  return savedAt;
}
