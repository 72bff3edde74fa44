import { sql, type Expression } from 'kysely';
import type { Database } from './connection.ts';

export async function countRows(db: Database, rows: Expression<unknown>): Promise<number> {
  const count = sql<number>`(select count(*)::integer from ${rows} counted)`.as('count');
  return (await db.selectNoFrom(count).executeTakeFirstOrThrow()).count;
}
