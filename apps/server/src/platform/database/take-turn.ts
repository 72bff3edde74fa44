import { sql } from 'kysely';
import type { Database } from './connection.ts';

/** Waits for other transactions that gave the same name, and holds later ones up until this one ends. */
export async function takeTurn(tx: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx);
}
