import { SECOND_MS } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';

export const HEARTBEAT_MS = 3 * SECOND_MS;

/** By the database's time, as the queue's locks are. */
const aMinuteAgo = sql`now() - interval '1 minute'`;

/** Frees the jobs of any worker that has fallen silent. The queue itself would wait four hours. */
export async function sendHeartbeat(db: Database, ownIds: string[]): Promise<void> {
  await sql`insert into workers select unnest(${ownIds}::text[]), now()
    on conflict (id) do update set seen_at = now()`.execute(db);
  await sql`delete from workers where seen_at < ${aMinuteAgo}`.execute(db);
  await sql`select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    where locked_at < ${aMinuteAgo} and locked_by not in (select id from workers)
    having count(*) > 0`.execute(db);
}
