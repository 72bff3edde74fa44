import type { RegisteredFine } from '@city/contract';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { defineJob } from '../../platform/jobs/job.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import { refreshSoon, type RegistryContext } from '../registry/index.ts';
import { listOwnerIds } from '../vehicles/index.ts';
import { saveFines } from './fine-copies.ts';

export const fetchJob = defineJob('fetch-fines');

/** Each step bears repeating, and the last marks the page as read. */
async function takeIn(db: Database, fines: RegisteredFine[], now: Date): Promise<void> {
  await saveFines(db, fines, now);
  await refreshSoon(
    db,
    await listOwnerIds(
      db,
      fines.map(({ plate }) => plate),
    ),
    now,
  );
  const latest = Math.max(...fines.map(({ revision }) => revision));
  await db
    .updateTable('fine_changes')
    .set({ read_revision: sql`greatest(read_revision, ${latest})` })
    .execute();
}

/** Reads on from where it left off, so that a call of the registry's which is lost costs only time. */
export async function fetchChanges(context: RegistryContext & { signal: AbortSignal }) {
  const { db, clock, log, registry, signal } = context;
  while (!signal.aborted) {
    const { read } = await db
      .selectFrom('fine_changes')
      .select('read_revision as read')
      .executeTakeFirstOrThrow();
    const page = await unlessOutage(log, registry.listChangedFines(read));
    if (!page?.some(({ revision }) => revision > read)) return;
    await takeIn(db, page, clock.now());
  }
}
