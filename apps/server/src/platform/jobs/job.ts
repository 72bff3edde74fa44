import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Database } from '../database/connection.ts';

export interface JobHandler<Needs = Context> {
  name: string;
  /** The signal fires a few seconds into a shutdown, for work that cannot be waited for. */
  run: (context: Needs & { signal: AbortSignal }, payload: never) => Promise<void>;
}

/**
 * Work that time brings due. It fires once across all processes, at each multiple of `everyMs` on
 * Dubai's clock. It has a worker to itself, so it should wait on one outside service at most.
 */
export interface Schedule<Needs = Context> extends JobHandler<Needs> {
  everyMs: number;
}

/** Work to do as soon as possible, with up to 25 tries. A handler must bear running twice. */
export function defineJob<Payload extends object>(name: string) {
  return {
    /**
     * Commits or rolls back with `tx`. The lowest priority goes first. A key replaces the job that
     * still waits under it, and so locks a row of the queue: give a user's transaction one at most.
     */
    async enqueue(tx: Database, key: string | null, payload: Payload, priority = 0): Promise<void> {
      const jobKey = key === null ? null : `${name}:${key}`;
      await sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, job_key => ${jobKey}, priority => ${priority})`.execute(
        tx,
      );
    },
    handle: <Needs>(
      run: (context: Needs, payload: Payload) => Promise<void>,
    ): JobHandler<Needs> => ({ name, run }),
  };
}
