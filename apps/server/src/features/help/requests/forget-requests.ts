import { addMs, DAY_MS } from '@city/domain';
import type { Context } from '../../../platform/context.ts';
import { claimBatch, inBatches } from '../../../platform/jobs/sweeps.ts';
import { attachFiles } from '../../files/index.ts';

/** Removes those that were answered long ago, with their threads and files. */
export function forgetRequests({ db, clock, settings }: Context): Promise<void> {
  return inBatches(db, async (tx) => {
    const now = clock.now();
    const due = tx
      .selectFrom('cases')
      .select('id')
      .where('kind', '=', 'request')
      .where('closed_at', '<', addMs(now, -settings.HELP_RETENTION_DAYS * DAY_MS));
    const removed = await tx
      .deleteFrom('cases')
      .where('id', '=', claimBatch(due))
      .returning(['id as recordId', 'user_id as userId'])
      .execute();
    for (const request of removed) await attachFiles(tx, { ...request, fileIds: [], now });
    return removed.length;
  });
}
