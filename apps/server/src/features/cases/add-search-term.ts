import { searchKey } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';

/** Lets officers find a case by something that its record has gained since it was filed. */
export async function addSearchTerm(tx: Database, caseId: string, term: string): Promise<void> {
  const key = searchKey(term);
  await tx
    .updateTable('cases')
    .set({ search_text: sql`search_text || ' ' || ${key}` })
    .where('id', '=', caseId)
    .where(sql<boolean>`strpos(search_text, ${key}) = 0`)
    .execute();
}
