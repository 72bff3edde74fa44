import { sql } from 'kysely';
import { compileOnce, compileUnread } from './compile-once.ts';
import type { Database } from './connection.ts';

const selectLock = (db: Database, { name }: { name: string }) =>
  db.selectNoFrom(sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`.as('lock'));

const lockNow = compileOnce(selectLock);
const lockBeforeNext = compileUnread(selectLock);

/** Waits for other transactions that gave the same name, and holds later ones up until this one ends. */
export async function takeTurn(tx: Database, name: string): Promise<void> {
  await lockNow(tx, { name });
}

/** Takes the turn and then runs a query, in one round trip. */
export async function takeTurnToRead<T>(tx: Database, name: string, read: () => Promise<T>) {
  await lockBeforeNext(tx, { name });
  return read();
}
