import { normaliseCode } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { Refusal } from '../../platform/refusal.ts';

/** For a question about the past, which a retired zone can answer too. Resolves to the normalised code. */
export async function requireKnownZone(db: Database, typedCode: string): Promise<string> {
  const zoneId = normaliseCode(typedCode);
  await db
    .selectFrom('zones')
    .select('id')
    .where('id', '=', zoneId)
    .executeTakeFirstOrThrow(() => new Refusal('zoneNotFound', { zoneId }));
  return zoneId;
}
