import { addMinutes, outageReminder, REMINDER_MINUTES } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { claimBatch, inBatches } from '../../../platform/jobs/sweeps.ts';
import { notify } from '../../notifications/index.ts';
import { selectUnpaidCovers } from './read-covers.ts';

export async function remindToPay({ db, clock }: Context): Promise<void> {
  await inBatches(db, async (tx) => {
    const now = clock.now();
    const due = tx
      .selectFrom('outage_covers')
      .select('id')
      .where(sql<boolean>`not is_reminded`)
      .where('ends_at', '<=', addMinutes(now, REMINDER_MINUTES));
    const claimed = await tx
      .updateTable('outage_covers')
      .set({ is_reminded: true })
      .where('id', '=', claimBatch(due))
      .returning('id')
      .execute();
    if (claimed.length === 0) return 0;
    const covers = await selectUnpaidCovers(tx, now)
      .select('user_id as userId')
      .where('id', '=', sql<string>`any(${claimed.map(({ id }) => id)})`)
      .execute();
    await notify(
      tx,
      covers.map((cover) => ({
        userId: cover.userId,
        now,
        expiresAt: new Date(cover.endsAt),
        ...outageReminder(cover),
      })),
    );
    return claimed.length;
  });
}
