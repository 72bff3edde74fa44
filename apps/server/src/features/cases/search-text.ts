import { issuerText, LOCALES, plateText, searchKey, type Plate } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';

/** With its issuer, so that a plate is found as an export writes it. */
export const searchTextOf = (terms: string[], plate?: Plate | null) =>
  [
    ...terms,
    ...(plate ? [plateText(plate), ...LOCALES.map((locale) => issuerText(plate, locale))] : []),
  ]
    .map(searchKey)
    .join(' ');

/** Lets officers find a case by a plate that its record has gained since it was filed. */
export async function addSearchPlate(tx: Database, caseId: string, plate: Plate): Promise<void> {
  const text = searchTextOf([], plate);
  await tx
    .updateTable('cases')
    .set({ search_text: sql`search_text || ' ' || ${text}` })
    .where('id', '=', caseId)
    .where(sql<boolean>`strpos(search_text, ${text}) = 0`)
    .execute();
}
