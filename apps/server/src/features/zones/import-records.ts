import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../platform/database/connection.ts';

interface Store<T> {
  list(tx: Database): Promise<T[]>;
  save(tx: Database, records: T[]): Promise<void>;
  /** Refuses, by throwing, what the file alone could not show to be wrong. */
  check?(tx: Database, records: T[]): Promise<void>;
}

/** Adds and updates records by id, all or none. Those that are not mentioned stay as they are. */
export function defineImport<T extends { id: string }>(store: Store<T>) {
  return (db: Database, records: T[], { isDryRun = false } = {}) =>
    db.transaction().execute(async (tx) => {
      // Two imports at once take turns, so that each reports what it really changed.
      await tx.selectFrom('zones_revision').select('revision').forUpdate().execute();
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
      return { added, changed, unchanged };
    });
}

export type Import<T extends { id: string }> = ReturnType<typeof defineImport<T>>;
