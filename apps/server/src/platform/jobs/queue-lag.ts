import { sql } from 'kysely';
import type { Gauge } from '../metrics.ts';

/**
 * Jobs go by the database's time, as the queue does. A new one counts from its creation, since
 * enqueuing it again resets `run_at`. Overdue schedules count too: with no worker, none is enqueued.
 */
export const queueLag = (schedules: { name: string }[], startedAt: Date): Gauge => ({
  name: 'queue_lag_seconds',
  help: 'How long the oldest due work has waited for a worker',
  async read({ db, clock }) {
    const { rows } = await sql<{ seconds: number }>`
      select date_part('epoch', greatest(
        interval '0',
        (select now() - min(case attempts when 0 then created_at else run_at end)
          from graphile_worker.jobs
          where locked_at is null and run_at <= now() and attempts < max_attempts),
        (select ${clock.now()} - coalesce(min(next_run_at), ${startedAt})
          from schedules where name = any(${schedules.map(({ name }) => name)})))) as seconds
    `.execute(db);
    return rows[0]?.seconds ?? 0;
  },
});
