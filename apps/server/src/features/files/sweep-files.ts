import type { Database } from '../../platform/database/connection.ts';
import { defineJob } from '../../platform/jobs/job.ts';
import { isUnattached } from './attachments.ts';
import type { FilesContext } from './context.ts';

export const sweepJob = defineJob('sweep-files');

/** Does not wait for the hourly sweep. */
export const sweepFilesNow = (tx: Database) => sweepJob.enqueue(tx, 'due', {});

/** Deletes uploads that nothing came to use, and files whose last record let them go. */
export async function sweepFiles({ db, clock, fileStore }: FilesContext): Promise<void> {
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
    await db.transaction().execute(async (tx) => {
      // An upload under the same id may have brought it back meanwhile.
      const gone = await tx
        .deleteFrom('files')
        .where('id', '=', id)
        .where('is_stored', '=', false)
        .returning('id')
        .executeTakeFirst();
      if (gone) await fileStore.remove(id);
    });
  }
  await db
    .updateTable('files')
    .set({ sweep_at: null })
    .where('sweep_at', '<=', now)
    .where((eb) => eb.not(isUnattached))
    .execute();
}
