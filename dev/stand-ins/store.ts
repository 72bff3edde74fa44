import pg from 'pg';

/** One stand-in's records of one kind. Reads are from memory. */
export interface Collection<T> {
  get(key: string): T | undefined;
  values(): T[];
  /** Takes effect at once. The promise says when it would also survive a restart. */
  set(key: string, value: T): Promise<void>;
}

export interface Store {
  collection<T>(name: string): Collection<T>;
  close(): Promise<void>;
}

interface Entry {
  book: string;
  key: string;
  value: unknown;
}

function createStore(entries: Entry[], pool?: pg.Pool): Store {
  const books = new Map<string, Map<string, unknown>>();
  const recordsOf = (name: string) => {
    const records = books.get(name) ?? new Map<string, unknown>();
    books.set(name, records);
    return records;
  };
  for (const { book, key, value } of entries) recordsOf(book).set(key, value);

  return {
    collection<T>(name: string): Collection<T> {
      const records = recordsOf(name) as Map<string, T>;
      return {
        get: (key) => records.get(key),
        values: () => [...records.values()],
        async set(key, value) {
          records.set(key, value);
          await pool?.query(
            `insert into stand_ins.entries (book, key, value) values ($1, $2, $3)
             on conflict (book, key) do update set value = excluded.value`,
            [name, key, JSON.stringify(value)],
          );
        },
      };
    },
    close: async () => pool?.end(),
  };
}

export const createMemoryStore = () => createStore([]);

/** Kept beside the server's tables, so that dropping the database resets both together. */
export async function openDatabaseStore(databaseUrl: string): Promise<Store> {
  // One connection keeps the writes in order.
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 });
  pool.on('error', (error) => console.warn(`The stand-ins lost the database: ${error.message}`));
  await pool.query(`
    create schema if not exists stand_ins;
    create table if not exists stand_ins.entries (
      book text, key text, value jsonb not null, position bigserial, primary key (book, key))`);
  const { rows } = await pool.query<Entry>(
    'select book, key, value from stand_ins.entries order by position',
  );
  return createStore(rows, pool);
}
