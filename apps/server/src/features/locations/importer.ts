import type { Database } from '../../platform/database/connection.ts';
import type { Change, Importer } from '../../platform/imports/importer.ts';
import type { ImportFile } from '../../platform/imports/parse-place-file.ts';
import type { Parsed } from '../../platform/imports/parse-records.ts';
import { describeLocation } from './describe-location.ts';
import { identifyLocations, type GivenLocation } from './identify-locations.ts';
import { importLocations } from './import-locations.ts';
import type { LocationRow } from './parse-location-file.ts';
import type { LocationChange, LocationParts } from './parts.ts';
import { listStoredLocations, type StoredLocation } from './read-locations.ts';

/** Every service that sells something at locations, as one. */
export const usersOfLocations = (tx: Database, { locationUsers }: LocationParts, now: Date) => ({
  effectsOf: async (changes: LocationChange[]) =>
    (await Array.fromAsync(locationUsers, (user) => user.effectsOf(tx, changes, now))).flat(),
  follow: async (changes: LocationChange[]) => {
    for (const user of locationUsers) await user.follow(tx, changes, now);
  },
});

const ofStored = (changes: Change<StoredLocation>[]) =>
  changes.flatMap(({ before, after }) => (before ? { before, after } : []));

export const locationImporter = (
  tx: Database,
  parseRows: (file: ImportFile) => Parsed<LocationRow> | Promise<Parsed<LocationRow>>,
  users: ReturnType<typeof usersOfLocations>,
): Importer<StoredLocation, GivenLocation> => ({
  parse: async (file) =>
    identifyLocations(
      await parseRows(file),
      await listStoredLocations(tx),
      await listStoredLocations(tx, { isRemoved: true }),
    ),
  importRecords: importLocations,
  describe: describeLocation,
  effectsOf: (changes) => users.effectsOf(ofStored(changes)),
  follow: (changes) => users.follow(ofStored(changes)),
});
