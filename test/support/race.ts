import { vi } from 'vitest';
import { withClient } from '../../dev/database.ts';
import type { City } from './start-city.ts';

/** Forces a race: the user's lock is held until every rival is waiting for it, and then let go. */
export function raceAtUserLock<T>(city: City, userId: string, rivals: (() => Promise<T>)[]) {
  return withClient(city.settings.DATABASE_URL, async (client) => {
    await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [userId]);
    const outcomes = Promise.allSettled(rivals.map((rival) => rival()));
    await vi.waitUntil(
      async () => {
        const { rowCount } = await client.query(`
          select from pg_locks join pg_database on pg_database.oid = database
          where locktype = 'advisory' and not granted and datname = current_database()`);
        return rowCount === rivals.length;
      },
      { timeout: 15_000, interval: 10 },
    );
    await client.query('select pg_advisory_unlock_all()');
    return outcomes;
  });
}
