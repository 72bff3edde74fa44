import type { Location } from '@city/contract';
import { localise } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { defineImport, underLock } from '../../platform/imports/define-import.ts';
import { defineJob } from '../../platform/jobs/job.ts';
import { eitherName, type GivenLocation } from './parse-location-file.ts';
import { listLocations, selectRevision } from './read-locations.ts';

/** For the feature that sells a location's time to handle. */
export const locationsChangedJob = defineJob('locations-changed');

export const inLocationsTransaction = underLock((tx) => selectRevision(tx).forUpdate().execute());

function complete(given: GivenLocation, stored: Location | undefined): Location {
  const blank = {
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

async function saveLocations(tx: Database, locations: Location[]): Promise<void> {
  await sql`
    insert into locations (id, category, name, point, hours, schedule, closures, lanes, is_sample)
    select * from json_to_recordset(${JSON.stringify(locations)}::json) as given (
      id text, category text, name jsonb, point jsonb, hours text, schedule jsonb, closures jsonb,
      lanes integer, "isSample" boolean)
    on conflict (id) do update set
      name = excluded.name, point = excluded.point, hours = excluded.hours,
      schedule = excluded.schedule, closures = excluded.closures, lanes = excluded.lanes,
      is_sample = excluded.is_sample, removed_at = null
  `.execute(tx);
  await locationsChangedJob.enqueue(tx, 'due', {});
}

export const importLocations = defineImport({
  locked: inLocationsTransaction,
  list: listLocations,
  complete,
  save: saveLocations,
});
