import { isDeepStrictEqual } from 'node:util';
import type { Localised, Outline, Point } from '@city/domain';
import type { Database } from '../database/connection.ts';

export interface Named {
  id: string;
  name: Localised;
  /** A place has one of these, for the preview's map. */
  point?: Point;
  polygon?: Outline;
}

/** Imports and edits take turns at a lock, so that each reports what it really changed. */
export function underLock(lock: (tx: Database) => Promise<unknown>) {
  return <T>(db: Database, work: (tx: Database) => Promise<T>): Promise<T> => {
    const locked = async (tx: Database) => {
      await lock(tx);
      return work(tx);
    };
    return db.isTransaction ? locked(db) : db.transaction().execute(locked);
  };
}

interface Store<T, Given> {
  locked: ReturnType<typeof underLock>;
  list(tx: Database): Promise<T[]>;
  /** Fills in what the file does not speak of, so that a shorter file erases nothing. */
  complete: (given: Given, stored: T | undefined) => T;
  save(tx: Database, records: T[]): Promise<void>;
}

/** Adds and updates records by id, all or none. Those that are not mentioned stay as they are. */
export function defineImport<T extends Named, Given extends { id: string }>(
  store: Store<T, Given>,
) {
  return (db: Database, given: Given[], { isDryRun = false } = {}) =>
    store.locked(db, async (tx) => {
      const stored = new Map((await store.list(tx)).map((record) => [record.id, record]));
      const records = given.map((one) => store.complete(one, stored.get(one.id)));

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

export type Import<T extends Named, Given extends { id: string } = T> = ReturnType<
  typeof defineImport<T, Given>
>;
