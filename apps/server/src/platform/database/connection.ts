import { hash } from 'node:crypto';
import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

/** Each feature declares its own tables into this interface, in its `tables.ts`. */
export interface Tables {}

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>;

const types = new pg.TypeOverrides();
// By default pg turns a date into local midnight, which moves it with the server's time zone.
types.setTypeParser(pg.types.builtins.DATE, (day) => day);
types.setTypeParser(pg.types.builtins.INT8, Number);

export function openDatabase(url: string, log: Logger, poolSize?: number) {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    types,
    connectionTimeoutMillis: 10_000,
  });
  // Unheard, a dropped connection would end the process. The query that was using it still fails.
  const onDrop = (err: Error) => log.warn({ reason: err.message }, 'a database connection dropped');
  pool.on('error', onDrop).on('connect', (client) => client.on('error', onDrop));

  const db: Database = new Kysely({ dialect: new PostgresDialect({ pool: preparing(pool) }) });
  return { db, pool };
}

/** Names each statement, so that PostgreSQL plans it once for a connection. Kysely does not. */
function preparing(pool: pg.Pool): PostgresPool {
  const wrappers = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const wrapper =
        wrappers.get(client) ??
        ({
          release: (destroy) => client.release(destroy),
          query: (text: string, values: readonly unknown[] = []): unknown =>
            client.query(
              values.length > 0
                ? { name: hash('sha1', text), text, values: [...values] }
                : { text },
            ),
        } as PostgresPoolClient);
      wrappers.set(client, wrapper);
      return wrapper;
    },
  };
}
