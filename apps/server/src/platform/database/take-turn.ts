import { sql } from 'kysely';
import { compileOnce, compileUnread } from './compile-once.ts';
import type { Database } from './connection.ts';

const selectLock = (db: Database, { name }: { name: string }) =>
  db.selectNoFrom(sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`.as('lock'));

const lockNow = compileOnce(selectLock);

/** Waits for other transactions that gave the same name, and holds later ones up until this one ends. */
export async function takeTurn(tx: Database, name: string): Promise<void> {
  await lockNow(tx, { name });
}

/** The same, but the turn comes only with the next query, in its round trip. */
export const queueForTurn = compileUnread(selectLock);
