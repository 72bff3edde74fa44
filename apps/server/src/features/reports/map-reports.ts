import { MAX_MAPPED_REPORTS } from '@city/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection.ts';
import { jsonText } from '../../platform/http/raw-replies.ts';
import { selectQueue, type OfficersFilter } from '../cases/index.ts';
import { categoryColumn, pointColumn } from './read-reports.ts';

const selectOpenPlaces = (db: Database, filter: OfficersFilter) =>
  selectQueue(db, { ...filter, kind: 'report', cursor: undefined })
    .clearSelect()
    // A join would be planned as a scan of every report ever made.
    .select((eb) => [
      'cases.id',
      categoryColumn,
      eb
        .selectFrom('reports')
        .select(pointColumn)
        .whereRef('reports.id', '=', 'cases.id')
        .as('point'),
    ])
    .where('closed_at', 'is', null)
    .limit(sql.lit(MAX_MAPPED_REPORTS));

export async function mapReports(db: Database, filter: OfficersFilter) {
  const places = sql<string>`${jsonArrayFrom(selectOpenPlaces(db, filter))}::text`;
  return jsonText((await db.selectNoFrom(places.as('text')).executeTakeFirstOrThrow()).text);
}
