import { addMs, DAY_MS } from '@city/domain';
import { sql } from 'kysely';
import { claimBatch, inBatches } from '../../platform/jobs/sweeps.ts';
import { sweepFilesNow } from '../files/index.ts';
import { personalTables, type PrivacyContext } from './context.ts';

/** A row's place in its table, which serves as one key for tables whose own keys differ. */
const place = sql<string>`ctid`.as('place');

export async function enforceRetention(context: PrivacyContext): Promise<void> {
  const { db, clock, settings } = context;
  const daysAgo = (days: number) => addMs(clock.now(), -days * DAY_MS);

  for (const [table, { retention }] of personalTables(context)) {
    if (!retention) continue;
    const due = db
      .selectFrom(sql.table(table).as('due'))
      .select(place)
      .where(sql.ref(retention.from), '<', daysAgo(settings[retention.days]));
    const deletion = sql`delete from ${sql.table(table)} where ctid = ${claimBatch(due)}`;
    await inBatches(db, async (tx) => Number((await deletion.execute(tx)).numAffectedRows));
  }
  await inBatches(db, (tx) =>
    releaseCaseFiles({ ...context, db: tx }, daysAgo(settings.CASE_FILE_RETENTION_DAYS)),
  );
}

/** The sweep spares a file that another record uses. */
async function releaseCaseFiles(
  { db: tx, clock, keepsCaseFiles }: PrivacyContext,
  closedBefore: Date,
): Promise<number> {
  const now = clock.now();
  const due = tx
    .selectFrom('attachments')
    .select(place)
    .where(
      sql<boolean>`exists (select from cases where id = record_id and closed_at < ${closedBefore})`,
    )
    .where((eb) =>
      eb.and(
        keepsCaseFiles.map(
          (kept) =>
            sql<boolean>`not exists (select from ${kept(tx)} kept where kept.id = record_id)`,
        ),
      ),
    );
  const { rows } = await sql`
    with released as (delete from attachments where ctid = ${claimBatch(due)} returning file_id),
      marked as (update files set sweep_at = ${now} where id in (select file_id from released))
    select from released
  `.execute(tx);
  if (rows.length > 0) await sweepFilesNow(tx);
  return rows.length;
}
