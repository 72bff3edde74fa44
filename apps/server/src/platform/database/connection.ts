import { PostgresAdapter, PostgresIntrospector, PostgresQueryCompiler, type Kysely } from 'kysely';
import type { Logger } from 'pino';
import { createDriver } from './driver.ts';
import { openPool, timeQueue, type PoolOptions } from './pool.ts';
import { WatchedKysely } from './transactions.ts';

/** Each feature declares its own tables into this interface, in its `tables.ts`. */
export interface Tables {}

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>;

export function openDatabase(url: string, log: Logger, options: PoolOptions = {}) {
  const pool = openPool(url, log, options);
  const { connect, connectForTransaction, readQueueMs } = timeQueue(pool);
  const db: Database = new WatchedKysely(
    {
      createDriver: () => createDriver(pool, connect),
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (of) => new PostgresIntrospector(of),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
    createDriver(pool, connectForTransaction),
  );
  return { db, pool, readQueueMs };
}
