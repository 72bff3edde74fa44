import type { Zone, ZoneSummary } from '@city/contract';
import { normaliseCode } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { Refusal } from '../../platform/refusal.ts';

/** For any query that joins `zones`. */
export const summaryOfZone = sql<ZoneSummary>`json_build_object(
  'id', zones.id, 'name', zones.name, 'type', zones.type,
  'rateFilsPerHour', zones.rate_fils_per_hour, 'maxMinutes', zones.max_minutes)`;

const selectZones = (db: Database) =>
  db
    .selectFrom('zones')
    .select([summaryOfZone.as('summary'), 'capacity', 'schedule', 'polygon'])
    .where('retired_at', 'is', null);

export async function listZones(db: Database): Promise<Zone[]> {
  const rows = await selectZones(db).orderBy('id').execute();
  return rows.map(({ summary, ...rest }) => ({ ...summary, ...rest }));
}

export async function readZone(db: Database, typedCode: string): Promise<Zone> {
  const id = normaliseCode(typedCode);
  const { summary, ...rest } = await selectZones(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('zoneNotFound', { zoneId: id }));
  return { ...summary, ...rest };
}

export async function readZonesRevision(db: Database): Promise<string> {
  return (await db.selectFrom('zones_revision').select('revision').executeTakeFirstOrThrow())
    .revision;
}
