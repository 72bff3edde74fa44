import type { Report } from '@city/contract';
import type { Localised, Point, ReportCategory, ReportStatus } from '@city/domain';
import { sql, type ExpressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database, Tables } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { toPage } from '../../platform/database/pages.ts';
import { found } from '../../platform/refusal.ts';
import { selectQueue, selectTimeline, type OfficersFilter } from '../cases/index.ts';
import { attachmentsOf } from '../files/index.ts';

const PAGE_SIZE = 30;

export const categoryColumn = sql<ReportCategory>`cases.category`.as('category');
export const pointColumn =
  sql<Point>`json_build_object('latitude', latitude, 'longitude', longitude)`.as('point');

/** What a report adds to its case. */
export const reportColumns = (eb: ExpressionBuilder<Tables, 'cases' | 'reports'>) =>
  [
    pointColumn,
    'description',
    isoText(eb.ref('made_at')).as('madeAt'),
    isoText(eb.ref('seen_at')).as('seenAt'),
    'plate',
    sql<Localised | null>`(select note from case_steps where case_id = cases.id
      order by case_steps.id desc limit 1)`.as('lastNote'),
  ] as const;

export const selectSummaries = (db: Database) =>
  db
    .selectFrom('cases')
    .innerJoin('reports', 'reports.id', 'cases.id')
    .select(['cases.id', 'reference', categoryColumn, sql<ReportStatus>`status`.as('status')])
    .select(reportColumns);

export const selectQueuedReports = (db: Database, filter: OfficersFilter) =>
  selectQueue(db, { ...filter, kind: 'report', cursor: undefined }).innerJoin(
    'reports',
    'reports.id',
    'cases.id',
  );

const selectPage = (db: Database, { userId, cursor }: { userId: string; cursor: string | null }) =>
  selectSummaries(db)
    .where('user_id', '=', userId)
    .where(
      sql<boolean>`(position >= (select position from cases
          where id = ${cursor} and user_id = ${userId})) is not true`,
    )
    .orderBy('position', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1));

/** Newest first. */
export async function listReports(db: Database, userId: string, cursor: string | null = null) {
  const { page, nextCursor } = toPage(
    await selectPage(db, { userId, cursor }).execute(),
    PAGE_SIZE,
  );
  return { reports: page, nextCursor };
}

const selectReport = (db: Database, { userId, id }: OwnedKey) =>
  selectSummaries(db)
    .select((eb) => [
      attachmentsOf(db, eb.ref('cases.id')).as('photos'),
      jsonArrayFrom(selectTimeline<ReportStatus>(db, id)).as('timeline'),
    ])
    .where('cases.id', '=', id)
    .where('user_id', '=', userId);

export async function readReport(db: Database, key: OwnedKey): Promise<Report> {
  return found(await selectReport(db, key).executeTakeFirst());
}
