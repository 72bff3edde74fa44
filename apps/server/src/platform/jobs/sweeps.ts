import { addMs } from '@city/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import pMap from 'p-map';
import type { Database } from '../database/connection.ts';

const BATCH_SIZE = 500;
const CALLS_AT_ONCE = 8;

/** One batch of due rows. Rows that others hold are passed over. */
export const lockBatch = <Tables, From extends keyof Tables, Row>(
  due: SelectQueryBuilder<Tables, From, Row>,
  size = BATCH_SIZE,
) => due.limit(sql.lit(size)).forNoKeyUpdate().skipLocked();

/** The keys of such a batch, for an update to claim. */
export const claimBatch = <Tables, From extends keyof Tables, Row>(
  due: SelectQueryBuilder<Tables, From, Row>,
  size?: number,
) => sql<string>`any(array${lockBatch(due, size)})`;

/** When to ask again: after a twentieth of the row's age, counted from `column`, within bounds. */
export function nextCheckByAge(column: string, now: Date, soonestMs: number, latestMs: number) {
  const byAge = sql`${now}::timestamptz + (${now} - ${sql.ref(column)}) / 20`;
  return sql<Date>`least(greatest(${byAge}, ${addMs(now, soonestMs)}), ${addMs(now, latestMs)})`;
}

/** Commits one batch after another, until one that was not full. `work` gives its batch's size. */
export async function inBatches(
  db: Database,
  work: (tx: Database) => Promise<number>,
): Promise<void> {
  while ((await db.transaction().execute(work)) === BATCH_SIZE);
}

/** For work that calls an outside service: each batch is claimed first, and no lock is kept. */
export async function processBatches<Row>(
  claim: { execute(): Promise<Row[]> },
  work: (row: Row) => Promise<void>,
  concurrency = CALLS_AT_ONCE,
): Promise<void> {
  let rows: Row[];
  do {
    rows = await claim.execute();
    await pMap(rows, work, { concurrency, stopOnError: false });
  } while (rows.length === BATCH_SIZE);
}
