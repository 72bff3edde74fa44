import type { Location, Place } from '@city/contract';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';

/** For any query that joins `locations`. */
export const placeOfLocation = sql<Place>`json_build_object(
  'id', locations.id, 'name', locations.name, 'point', locations.point)`;

export const listLocations = (db: Database): Promise<Location[]> =>
  db
    .selectFrom('locations')
    .select(['id', 'category', 'name', 'point', 'hours', 'schedule', 'closures', 'lanes'])
    .select('is_sample as isSample')
    .where('removed_at', 'is', null)
    .orderBy('id')
    .execute();

export const selectRevision = (db: Database) =>
  db.selectFrom('locations_revision').select('revision');
