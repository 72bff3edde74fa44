import type { Zone } from '@city/contract';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { defineImport } from '../../platform/imports/define-import.ts';
import type { GivenZone } from './parse-zone-file.ts';
import { listZones } from './read-zones.ts';
import { inZonesTransaction } from './zones-transaction.ts';

/** The rows travel as one JSON value, since a statement takes at most 65,535 parameters. */
async function saveZones(tx: Database, zones: Zone[]): Promise<void> {
  await sql`
    insert into zones (id, name, type, rate_fils_per_hour, max_minutes, capacity, polygon, schedule)
    select * from json_to_recordset(${JSON.stringify(zones)}::json) as zone (
      id text, name jsonb, type text, "rateFilsPerHour" integer, "maxMinutes" integer,
      capacity integer, polygon jsonb, schedule jsonb)
    on conflict (id) do update set
      name = excluded.name, type = excluded.type, rate_fils_per_hour = excluded.rate_fils_per_hour,
      max_minutes = excluded.max_minutes, capacity = excluded.capacity, polygon = excluded.polygon,
      schedule = excluded.schedule, retired_at = null
  `.execute(tx);
}

export const importZones = defineImport({
  locked: inZonesTransaction,
  list: listZones,
  complete: (given: GivenZone, stored): Zone => ({ schedule: stored?.schedule ?? null, ...given }),
  save: saveZones,
});
