import type { Database } from './connection.ts';
import { queueForTurn, takeTurn } from './take-turn.ts';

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
    for (const userId of [userIds].flat().sort()) await takeTurn(tx, userId);
    return work(tx);
  });
}

/** The same, a round trip sooner, for work that begins with a query. */
export function readInUserTransaction<Read, T>(
  db: Database,
  userId: string,
  read: (tx: Database) => Promise<Read>,
  work: (tx: Database, read: Read) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (tx) => {
    await queueForTurn(tx, { name: userId });
    return work(tx, await read(tx));
  });
}
