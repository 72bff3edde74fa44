import { msBetween, type Localised } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import type { Settings } from '../../../platform/settings.ts';

/** An invoice or a credit note keeps its own copy, so later settings leave it alone. */
export interface Supplier {
  name: Localised;
  address: Localised;
  taxNumber: string;
}

export const supplierOf = (settings: Settings): Supplier => ({
  name: { en: settings.SUPPLIER_NAME_EN, ar: settings.SUPPLIER_NAME_AR },
  address: { en: settings.SUPPLIER_ADDRESS_EN, ar: settings.SUPPLIER_ADDRESS_AR },
  taxNumber: settings.SUPPLIER_TRN,
});

export const nextReceiptRef = sql<string>`'R-' || nextval('receipt_numbers')`;
export const nextCreditNoteRef = sql<string>`'C-' || nextval('credit_note_numbers')`;

const NUMBERING_BEGAN = '2026-01-01T00:00:00Z';

/**
 * A backup cannot know what was issued after it. So the numbers jump to a count of the time, at 100 a
 * second, which neither trade nor an earlier restore can have reached.
 */
export async function skipIssuedNumbers(db: Database, now: Date): Promise<void> {
  const floor = Math.floor(msBetween(NUMBERING_BEGAN, now) / 10);
  await sql`select setval(name, greatest(nextval(name), ${floor}))
    from unnest('{receipt_numbers,credit_note_numbers}'::regclass[]) name`.execute(db);
}
