import { Kysely, PostgresAdapter, PostgresIntrospector, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { createDriver } from './driver.ts';

/** Each feature declares its own tables into this interface, in its `tables.ts`. */
export interface Tables {}

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>;

const types = new pg.TypeOverrides();
// By default pg turns a date into local midnight, which moves it with the server's time zone.
types.setTypeParser(pg.types.builtins.DATE, (day) => day);
types.setTypeParser(pg.types.builtins.INT8, Number);

/** The default costs suit spinning disks, and would read and sort all of a user's rows for one page. */
const PLANNER_SETTINGS = 'set random_page_cost = 1.1; set jit = off';

export function openDatabase(url: string, log: Logger, poolSize?: number) {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    types,
    connectionTimeoutMillis: 10_000,
    // A new connection has to prepare every statement again.
    idleTimeoutMillis: 180_000,
    pipeline: true,
    // oxlint-disable-next-line no-misused-promises -- The pool awaits it, whatever its type says.
    onConnect: (client) => client.query(PLANNER_SETTINGS),
  });
  // Unheard, a dropped connection would end the process. The query that was using it still fails.
  const onDrop = (err: Error) => log.warn({ reason: err.message }, 'a database connection dropped');
  pool.on('error', onDrop).on('connect', (client) => client.on('error', onDrop));

  const db: Database = new Kysely({
    dialect: {
      createDriver: () => createDriver(pool),
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (of) => new PostgresIntrospector(of),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
  });
  return { db, pool };
}
