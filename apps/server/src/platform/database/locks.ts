import { sql } from 'kysely';
import { compileOnce, type Params } from './compile-once.ts';
import type { Database } from './connection.ts';

const selectLock = compileOnce((db, { name }: Params<{ name: string }>) =>
  db.selectNoFrom(sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`.as('lock')),
);

/** Waits for other transactions that gave the same name, and holds later ones up until this one ends. */
export async function takeLock(tx: Database, name: string): Promise<void> {
  await selectLock(tx, { name });
}

/** A read that shares the lock's round trip, and runs once it is held. It must decide nothing sooner. */
export const readUnderLock = async <T>(tx: Database, name: string, read: () => Promise<T>) =>
  (await Promise.all([takeLock(tx, name), read()]))[1];

/**
 * A transaction that waits for the same user's other ones, so that a rule checked inside it still
 * holds at the commit. Taking this lock before any row's also rules out deadlocks between them.
 */
export function inUserTransaction<T>(
  db: Database,
  userIds: string | string[],
  work: (tx: Database) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (tx) => {
    // Always in the same order, for the same reason.
    for (const userId of [userIds].flat().sort()) await takeLock(tx, userId);
    return work(tx);
  });
}
