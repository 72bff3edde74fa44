import { sql } from 'kysely';
import { compileOnce } from './compile-once.ts';
import type { Database } from './connection.ts';

const lock = compileOnce((db, { name }: { name: string }) =>
  db.selectNoFrom(sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`.as('lock')),
);

/** Waits for other transactions that gave the same name, and holds later ones up until this one ends. */
export async function takeTurn(tx: Database, name: string): Promise<void> {
  await lock(tx, { name });
}
