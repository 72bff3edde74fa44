import { sql, type Expression } from 'kysely';
import type { Database } from '../database/connection.ts';

export interface JobHandler {
  name: string;
  /** The signal fires a few seconds into a shutdown, for work that cannot be waited for. */
  run: (payload: never, signal: AbortSignal) => Promise<void>;
}

/** Work that time brings due. It fires once across all workers, at each multiple of `everyMs` on Dubai's clock. */
export interface Schedule extends JobHandler {
  everyMs: number;
}

/** Work to do as soon as possible, retried until it succeeds. A handler must bear running twice. */
export function defineJob<Payload extends object>(name: string) {
  return {
    /** Commits or rolls back with `tx`. A job that still waits under the same key is replaced. */
    async enqueue(tx: Database, key: string, payload: Payload): Promise<void> {
      await sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, job_key => ${`${name}:${key}`})`.execute(
        tx,
      );
    },
    /** Whether the job with that key has yet to succeed, and will be tried. */
    isOwed: (key: Expression<string>) => sql<boolean>`exists (select from graphile_worker.jobs
      where key = ${sql.lit(`${name}:`)} || ${key} and attempts < max_attempts)`,
    handle: (run: (payload: Payload) => Promise<void>): JobHandler => ({ name, run }),
  };
}
