import type { NearbyReport } from '@city/contract';
import { distanceMetres, MAX_NEARBY_REPORTS, NEARBY_REPORT_METRES } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { found } from '../../platform/refusal.ts';
import { openCase } from '../cases/index.ts';
import { readReport, selectSummaries } from './read-reports.ts';

/** Anywhere in the emirate, a degree is longer than 100 km. */
const NEARBY_DEGREES = NEARBY_REPORT_METRES / 100_000;

/** The report itself, and the open ones of its category that may be near it. */
const selectAround = (db: Database, { id }: { id: string }) =>
  selectSummaries(db)
    .select('version')
    .where(
      sql<boolean>`point(longitude, latitude) <@ (
          select circle(point(longitude, latitude), ${sql.lit(NEARBY_DEGREES)}) from reports where id = ${id})
        and category = (select category from cases where id = ${id})
        and (closed_at is null or cases.id = ${id})`,
    )
    .orderBy('position');

export async function listNearby(db: Database, id: string): Promise<NearbyReport[]> {
  const around = await selectAround(db, { id }).execute();
  const centre = found(around.find((report) => report.id === id.toLowerCase()));
  return around
    .filter((report) => report !== centre)
    .map((report) => ({ ...report, distanceMetres: distanceMetres(centre.point, report.point) }))
    .filter((report) => report.distanceMetres <= NEARBY_REPORT_METRES)
    .sort((a, b) => a.distanceMetres - b.distanceMetres);
}

export async function openReport(context: Context, opening: { id: string; staffId: string }) {
  const { userId, case: opened } = await openCase(context, 'report', opening);
  const [report, nearby] = await Promise.all([
    readReport(context.db, { userId, id: opened.id }),
    listNearby(context.db, opened.id),
  ]);
  return { case: opened, report, nearby: nearby.slice(0, MAX_NEARBY_REPORTS) };
}
