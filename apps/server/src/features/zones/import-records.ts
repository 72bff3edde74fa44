import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../platform/database/connection.ts';

export const MAX_PROBLEMS_SHOWN = 50;

/** Imports and edits take turns, so that each reports what it really changed. */
export function inZonesTransaction<T>(
  db: Database,
  work: (tx: Database) => Promise<T>,
): Promise<T> {
  const inTurn = async (tx: Database) => {
    await tx.selectFrom('zones_revision').select('revision').forUpdate().execute();
    return work(tx);
  };
  return db.isTransaction ? inTurn(db) : db.transaction().execute(inTurn);
}

interface Store<T> {
  list(tx: Database): Promise<T[]>;
  save(tx: Database, records: T[]): Promise<void>;
  /** Refuses, by throwing, what the file alone could not show to be wrong. */
  check?(tx: Database, records: T[]): Promise<void>;
}

/** Adds and updates records by id, all or none. Those that are not mentioned stay as they are. */
export function defineImport<T extends { id: string }>(store: Store<T>) {
  return (db: Database, records: T[], { isDryRun = false } = {}) =>
    inZonesTransaction(db, async (tx) => {
      await store.check?.(tx, records);
      const stored = new Map((await store.list(tx)).map((record) => [record.id, record]));
      const {
        added = [],
        changed = [],
        unchanged = [],
      } = Object.groupBy(records, (record) => {
        if (!stored.has(record.id)) return 'added';
        return isDeepStrictEqual(stored.get(record.id), record) ? 'unchanged' : 'changed';
      });

      if (!isDryRun && unchanged.length < records.length)
        await store.save(tx, [...added, ...changed]);
      return { added, changed, unchanged, stored };
    });
}

export type Import<T extends { id: string }> = ReturnType<typeof defineImport<T>>;
