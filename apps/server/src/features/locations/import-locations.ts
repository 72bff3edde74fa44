import { localise } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { defineImport, underLock } from '../../platform/imports/define-import.ts';
import type { GivenLocation } from './identify-locations.ts';
import { eitherName } from './parse-location-file.ts';
import { listStoredLocations, selectRevision, type StoredLocation } from './read-locations.ts';

export const inLocationsTransaction = underLock((tx) => selectRevision(tx).forUpdate().execute());

function complete(given: GivenLocation, stored: StoredLocation | undefined): StoredLocation {
  const blank = {
    sourceId: null,
    isSample: false,
    hours: null,
    schedule: null,
    closures: [],
    lanes: given.category === 'testCentre' ? 1 : 0,
  };
  // A name that only stood in for the other goes on doing so.
  const known = stored?.name.en === stored?.name.ar ? undefined : stored?.name;
  const name = localise(
    (locale) => given.name[locale] || known?.[locale] || eitherName(given.name),
  );
  return { ...blank, ...stored, ...given, name };
}

async function saveLocations(tx: Database, locations: StoredLocation[]): Promise<void> {
  await sql`
    insert into locations
      (id, category, name, point, hours, schedule, closures, lanes, is_sample, source_id)
    select * from json_to_recordset(${JSON.stringify(locations)}::json) as given (
      id text, category text, name jsonb, point jsonb, hours text, schedule jsonb, closures jsonb,
      lanes integer, "isSample" boolean, "sourceId" text)
    on conflict (id) do update set
      name = excluded.name, point = excluded.point, hours = excluded.hours,
      schedule = excluded.schedule, closures = excluded.closures, lanes = excluded.lanes,
      is_sample = excluded.is_sample, source_id = excluded.source_id, removed_at = null
  `.execute(tx);
}

export const importLocations = defineImport({
  locked: inLocationsTransaction,
  list: listStoredLocations,
  complete,
  save: saveLocations,
});
