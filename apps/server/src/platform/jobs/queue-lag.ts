import { sql } from 'kysely';
import type { Gauge } from '../metrics.ts';

/** By the database's time, as the queue is. A new job counts from its creation, since enqueuing it again resets `run_at`. */
export const queueLag: Gauge = {
  name: 'queue_lag_seconds',
  help: 'How long the oldest due job has waited for a worker',
  async read({ db }) {
    const { rows } = await sql<{ seconds: number | null }>`
      select date_part('epoch', now() - min(case attempts when 0 then created_at else run_at end)) as seconds
      from graphile_worker.jobs where locked_at is null and run_at <= now() and attempts < max_attempts
    `.execute(db);
    return rows[0]?.seconds ?? 0;
  },
};
