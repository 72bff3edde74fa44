import { nextDubaiBoundary } from '@city/domain';
import type { Context } from '../context.ts';
import { defineJob, type Schedule } from './job.ts';

declare module '../database/connection.ts' {
  interface Tables {
    schedules: { name: string; next_run_at: Date };
  }
}

const AHEAD_OF_ANY_BACKLOG = -1;

/** The queue's own cron follows the machine's time in UTC. Ours must follow the Clock, in Dubai. */
export async function enqueueDueSchedules(
  { db, clock }: Context,
  schedules: Pick<Schedule, 'name' | 'everyMs'>[],
): Promise<void> {
  const now = clock.now();
  await db.transaction().execute(async (tx) => {
    const due = await tx
      .insertInto('schedules')
      .values(
        schedules.map(({ name, everyMs }) => ({
          name,
          next_run_at: nextDubaiBoundary(now, everyMs),
        })),
      )
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet((eb) => ({ next_run_at: eb.ref('excluded.next_run_at') }))
          .where('schedules.next_run_at', '<=', now),
      )
      .returning('name')
      .execute();
    for (const { name } of due) await defineJob(name).enqueue(tx, 'due', {}, AHEAD_OF_ANY_BACKLOG);
  });
}
