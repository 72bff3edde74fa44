import { addMs, DAY_MS } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import type { Context } from '../../platform/feature.ts';
import { amongFirst, inBatches } from '../../platform/jobs/sweeps.ts';
import { sweepFilesNow } from '../files/index.ts';

/** A row's place in its table, which serves as one key for tables whose own keys differ. */
const place = sql<string>`ctid`.as('place');

export async function enforceRetention({ db, clock, settings }: Context): Promise<void> {
  const now = clock.now();
  const daysAgo = (days: number) => addMs(now, -days * DAY_MS);
  const outdated = {
    chat_turns: amongFirst(
      db
        .selectFrom('chat_turns')
        .select(place)
        .where('created_at', '<', daysAgo(settings.CHAT_RETENTION_DAYS)),
    ),
    plate_checks: amongFirst(
      db
        .selectFrom('plate_checks')
        .select(place)
        .where('checked_at', '<', daysAgo(settings.PLATE_CHECK_RETENTION_DAYS)),
    ),
  };
  for (const [table, batch] of Object.entries(outdated)) {
    const deletion = sql`delete from ${sql.table(table)} where ctid = ${batch}`;
    await inBatches(db, async (tx) => Number((await deletion.execute(tx)).numAffectedRows));
  }

  await inBatches(db, (tx) =>
    releaseCaseFiles(tx, daysAgo(settings.CASE_FILE_RETENTION_DAYS), now),
  );
}

/** A permit keeps its documents while it runs, for its renewal. The sweep spares a file that another record uses. */
async function releaseCaseFiles(tx: Database, closedBefore: Date, now: Date): Promise<number> {
  const due = tx
    .selectFrom('attachments')
    .select(place)
    .where(
      sql<boolean>`exists (select from cases where id = record_id and closed_at < ${closedBefore})
        and not exists (select from permits where id = record_id and status in ('approved', 'active'))`,
    );
  const { rows } = await sql`
    with released as (delete from attachments where ctid = ${amongFirst(due)} returning file_id),
      marked as (update files set sweep_at = ${now} where id in (select file_id from released))
    select from released
  `.execute(tx);
  if (rows.length > 0) await sweepFilesNow(tx);
  return rows.length;
}
