import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import pg, { type Pool } from 'pg';
import { OperatorError } from '../operator-error.ts';
import type { Database } from './connection.ts';

const folder = new URL('migrations/', import.meta.url);

/** Migrations run in the order of their names, and a year would sort among the numbered ones. */
const nameOf = (file: string) => basename(file, '.sql').replace(/^(?=\d{4})/, 'dated-');

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = await readdir(folder);
  return Object.fromEntries(
    files.map((file): [string, Migration] => [
      nameOf(file),
      {
        async up(db) {
          await sql.raw(await readFile(new URL(file, folder), 'utf8')).execute(db);
        },
      },
    ]),
  );
}

/** Brings our tables and the job queue's up to date. */
export async function migrate({ db, pool }: { db: Database; pool: Pool }): Promise<void> {
  const turn = new pg.Client(pool.options.connectionString);
  await turn.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot reach the database at DATABASE_URL: ${error.message || error.code}.`,
    );
  });
  try {
    // Processes that start together take turns. The lock goes with its connection.
    await turn.query(`select pg_advisory_lock(hashtextextended('migrate', 0))`);
    // Of two written side by side, the one with the earlier date may be merged last.
    const migrator = new Migrator({
      db,
      provider: { getMigrations },
      allowUnorderedMigrations: true,
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error('A migration failed', { cause: error });
    await runMigrations({ pgPool: pool });
  } finally {
    await turn.end();
  }
}
