import { MAX_MAPPED_REPORTS } from '@city/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection.ts';
import { jsonText, type RawReply } from '../../platform/http/raw-replies.ts';
import { found } from '../../platform/refusal.ts';
import { selectQueue, type OfficersFilter } from '../cases/index.ts';
import { categoryColumn, pointColumn } from './read-reports.ts';

const selectOpen = (db: Database, filter: OfficersFilter) =>
  selectQueue(db, { ...filter, kind: 'report', cursor: undefined })
    .clearSelect()
    .select(['cases.id', 'position', categoryColumn])
    .where('closed_at', 'is', null)
    .limit(sql.lit(MAX_MAPPED_REPORTS));

/** A report's category and place never change, so the same reports always make the same map. */
const selectMapUnless = (db: Database, filter: OfficersFilter, knownRevision: string | null) =>
  db
    .with('open', () => selectOpen(db, filter))
    .with('listed', (query) =>
      query
        .selectFrom('open')
        .select(sql<string>`md5(coalesce(string_agg(int8send(position), ''), ''))`.as('revision')),
    )
    .selectFrom('listed')
    .select((eb) => {
      // A join would be planned as a scan of every report ever made.
      const places = eb
        .selectFrom('open')
        .select((each) => [
          'id',
          'category',
          each
            .selectFrom('reports')
            .select(pointColumn)
            .whereRef('reports.id', '=', 'open.id')
            .as('point'),
        ]);
      const text = sql<string | null>`case when revision is distinct from ${knownRevision}
        then ${jsonArrayFrom(places)}::text end`;
      return ['revision', text.as('text')];
    });

/** Every open console asks again and again, mostly for the same map, so the latest one is kept. */
export function createReportMap(db: Database) {
  let latest: { revision: string; reply: RawReply } | undefined;

  return async (filter: OfficersFilter): Promise<RawReply> => {
    const known = latest;
    const { revision, text } = await selectMapUnless(
      db,
      filter,
      known?.revision ?? null,
    ).executeTakeFirstOrThrow();
    if (text === null) return found(known).reply;
    latest = { revision, reply: jsonText(text) };
    return latest.reply;
  };
}
