import { SECOND_MS } from '@city/domain';
import pg from 'pg';
import type { Logger } from 'pino';
import { createSemaphore } from '../semaphore.ts';

const types = new pg.TypeOverrides();
// By default pg turns a date into local midnight, which moves it with the server's time zone.
types.setTypeParser(pg.types.builtins.DATE, (day) => day);
types.setTypeParser(pg.types.builtins.INT8, Number);

/** The default costs suit spinning disks, and would read and sort all of a user's rows for one page. */
const PLANNER_SETTINGS = 'set random_page_cost = 1.1; set jit = off';

const CONNECT_DEADLINE_MS = 10 * SECOND_MS;

/** What a short pause leaves behind at a busy hour. It clears by itself, sooner than a retry would come. */
const HICCUP = { waiters: 200, ms: SECOND_MS };

/** How an API or a worker shows in `pg_stat_activity`. */
export const SERVER_NAME = 'city-transport';

export interface PoolOptions {
  name?: string;
  size?: number;
  /** How long either end bears the other's silence, in a statement or a transaction. */
  deadlineMs?: number;
}

export function openPool(url: string, log: Logger, { name, size, deadlineMs = 0 }: PoolOptions) {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: name,
    min: 1,
    max: size,
    types,
    connectionTimeoutMillis: CONNECT_DEADLINE_MS,
    // A new connection has to prepare every statement again.
    idleTimeoutMillis: 180 * SECOND_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
    // On a pipelined connection, pg also closes the socket when this passes.
    query_timeout: deadlineMs,
    pipeline: true,
    // oxlint-disable-next-line no-misused-promises -- The pool awaits it, whatever its type says.
    onConnect: (client) =>
      client.query(`${PLANNER_SETTINGS}; set idle_in_transaction_session_timeout = ${deadlineMs}`),
  });

  function onDrop({ message }: Error) {
    log.warn({ reason: message }, 'a database connection dropped');
    // After a failover the idle ones are dead too, and each would cost a request its deadline.
    for (let spare = pool.idleCount - pool.waitingCount; spare > 0; spare--)
      pool.connect((_error, client) => client?.release(true));
  }
  // Unheard, a dropped connection would end the process. The query that was using it still fails.
  return pool.on('error', onDrop).on('connect', (client) => client.on('error', onDrop));
}

/** Takes connections from the pool, and knows how long the first in its queue has waited. */
export function timeQueue(pool: pg.Pool) {
  const waiting = new Set<{ sinceMs: number }>();
  const transactionTurns = createSemaphore(1, CONNECT_DEADLINE_MS);

  function timed(connecting: Promise<pg.PoolClient>) {
    const waiter = { sinceMs: performance.now() };
    waiting.add(waiter);
    return connecting.finally(() => waiting.delete(waiter));
  }

  async function connectInTurn() {
    using _turn = await transactionTurns.acquire();
    return await pool.connect();
  }

  return {
    connect: () => timed(pool.connect()),
    /** Transactions join the pool's queue one at a time, so a lone statement waits behind one at most. */
    connectForTransaction: () => timed(connectInTurn()),
    readQueueMs: () => {
      const [first] = waiting;
      if (!first || waiting.size < 2 * pool.options.max) return 0;
      const waitedMs = performance.now() - first.sinceMs;
      return waiting.size < HICCUP.waiters && waitedMs < HICCUP.ms ? 0 : waitedMs;
    },
  };
}
