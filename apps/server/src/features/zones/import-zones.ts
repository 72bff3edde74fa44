import { isDeepStrictEqual } from 'node:util';
import type { Zone } from '@city/contract';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { listZones } from './read-zones.ts';

/** Adds and updates zones by code, all or none. Zones that are not mentioned stay as they are. */
export function importZones(db: Database, zones: Zone[], { isDryRun = false } = {}) {
  return db.transaction().execute(async (tx) => {
    // Two imports at once take turns, so that each reports what it really changed.
    await tx.selectFrom('zones_revision').select('revision').forUpdate().execute();
    const stored = new Map((await listZones(tx)).map((zone) => [zone.id, zone]));
    const {
      added = [],
      changed = [],
      unchanged = [],
    } = Object.groupBy(zones, (zone) => {
      if (!stored.has(zone.id)) return 'added';
      return isDeepStrictEqual(stored.get(zone.id), zone) ? 'unchanged' : 'changed';
    });

    if (!isDryRun && unchanged.length < zones.length) await saveZones(tx, [...added, ...changed]);
    return { added, changed, unchanged };
  });
}

/** The rows travel as one JSON value, since a statement takes at most 65,535 parameters. */
async function saveZones(tx: Database, zones: Zone[]): Promise<void> {
  await sql`
    insert into zones (id, name, type, rate_fils_per_hour, max_minutes, capacity, polygon)
    select * from json_to_recordset(${JSON.stringify(zones)}::json) as zone (
      id text, name jsonb, type text, "rateFilsPerHour" integer, "maxMinutes" integer,
      capacity integer, polygon jsonb)
    on conflict (id) do update set
      name = excluded.name, type = excluded.type, rate_fils_per_hour = excluded.rate_fils_per_hour,
      max_minutes = excluded.max_minutes, capacity = excluded.capacity, polygon = excluded.polygon
  `.execute(tx);
}
