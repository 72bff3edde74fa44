import type { Location, Place } from '@city/contract';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';

/** For any query that joins `locations`. */
export const placeOfLocation = sql<Place>`json_build_object(
  'id', locations.id, 'name', locations.name, 'point', locations.point)`;

export interface StoredLocation extends Location {
  /** The `id` that its file gave it. */
  sourceId: string | null;
}

const selectLocations = (db: Database, { isRemoved = false } = {}) =>
  db
    .selectFrom('locations')
    .select(['id', 'category', 'name', 'point', 'hours', 'schedule', 'closures', 'lanes'])
    .select('is_sample as isSample')
    .where('removed_at', isRemoved ? 'is not' : 'is', null)
    .orderBy('id');

export const listLocations = (db: Database): Promise<Location[]> => selectLocations(db).execute();

export const listStoredLocations = (
  db: Database,
  which?: { isRemoved: boolean },
): Promise<StoredLocation[]> =>
  selectLocations(db, which).select('source_id as sourceId').execute();

export const selectRevision = (db: Database) =>
  db.selectFrom('locations_revision').select('revision');
