import type { Zone } from '@city/contract';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { defineImport } from '../../platform/imports/define-import.ts';
import type { Importer } from '../../platform/imports/importer.ts';
import { describeZone } from './describe-changes.ts';
import { effectsOnZones } from './effects.ts';
import { parseZoneFile } from './files/parse-zone-file.ts';
import { listRetiredZones, listZones } from './read-zones.ts';
import { readPricings } from './tariffs/versions.ts';
import { inZonesTransaction } from './zones-transaction.ts';

/** A zone that takes a named tariff keeps these for the sessions that began under them. */
const ownPricing = ['rate_fils_per_hour', 'max_minutes', 'schedule']
  .map((name) => sql.ref(name))
  .map(
    (column) =>
      sql`${column} = case when excluded.tariff_id is null then excluded.${column} else zones.${column} end`,
  );

/** The rows travel as one JSON value, since a statement takes at most 65,535 parameters. */
export async function saveZones(tx: Database, zones: Zone[]): Promise<void> {
  await sql`
    insert into zones
      (id, name, type, rate_fils_per_hour, max_minutes, capacity, polygon, schedule, tariff_id,
      other_names)
    select * from json_to_recordset(${JSON.stringify(zones)}::json) as zone (
      id text, name jsonb, type text, "rateFilsPerHour" integer, "maxMinutes" integer,
      capacity integer, polygon jsonb, schedule jsonb, "tariffId" text, "otherNames" jsonb)
    on conflict (id) do update set
      name = excluded.name, type = excluded.type, capacity = excluded.capacity,
      polygon = excluded.polygon, tariff_id = excluded.tariff_id, retired_at = null,
      other_names = excluded.other_names,
      ${sql.join(ownPricing)}
  `.execute(tx);
}

export async function zoneImporter(tx: Database, now: Date): Promise<Importer<Zone>> {
  const zones = await listZones(tx, now);
  const stored = {
    tariffs: await readPricings(tx, now),
    zones: new Map([...zones, ...(await listRetiredZones(tx, now))].map((zone) => [zone.id, zone])),
  };
  return {
    parse: (file) => parseZoneFile(file, stored),
    importRecords: defineImport({
      locked: inZonesTransaction,
      list: () => Promise.resolve(zones),
      complete: (given: Zone) => given,
      save: saveZones,
    }),
    describe: describeZone,
    effectsOf: (changes) => effectsOnZones(tx, changes, now),
  };
}
