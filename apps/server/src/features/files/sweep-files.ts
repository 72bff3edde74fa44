import type { Database } from '../../platform/database/connection.ts';
import { defineJob } from '../../platform/jobs/job.ts';
import { isUnattached } from './attachments.ts';
import type { FilesContext } from './context.ts';
import { withFileLease } from './file-lease.ts';

export const sweepJob = defineJob('sweep-files');

/** Does not wait for the hourly sweep. */
export const sweepFilesNow = (tx: Database) => sweepJob.enqueue(tx, 'due', {});

/** Deletes uploads that nothing came to use, and files whose last record let them go. */
export async function sweepFiles(context: FilesContext): Promise<void> {
  const { db, clock, fileStore } = context;
  const now = clock.now();
  // First made unusable, so that nothing can attach a file whose bytes are about to go.
  const unused = await db
    .updateTable('files')
    .set({ is_stored: false })
    .where('sweep_at', '<=', now)
    .where(isUnattached)
    .returning('id')
    .execute();

  for (const { id } of unused) {
    await withFileLease(context, id, async () => {
      const file = await db
        .selectFrom('files')
        .select('is_stored')
        .where('id', '=', id)
        .executeTakeFirst();
      // An upload under the same id may have brought it back meanwhile.
      if (file?.is_stored) return;
      await fileStore.remove(id);
      await db.deleteFrom('files').where('id', '=', id).execute();
    });
  }
  await db
    .updateTable('files')
    .set({ sweep_at: null })
    .where('sweep_at', '<=', now)
    .where((eb) => eb.not(isUnattached))
    .execute();
}
