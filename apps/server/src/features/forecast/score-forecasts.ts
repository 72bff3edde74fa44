import { addMs, DAY_MS, HOUR_MS, msBetween, occupancyLevel } from '@city/domain';
import { sum } from 'd3-array';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import type { CityHistory } from './load-history.ts';
import { SCORED_HORIZONS } from './model/model.ts';

/** Holds the forecasts that were published against the hours that have since ended. */
export async function scoreForecasts(db: Database, history: CityHistory): Promise<void> {
  const percentOf = new Map(history.zones.map(({ id, percent }) => [id, percent]));
  const published = await db.selectFrom('occupancy_forecasts').selectAll().execute();
  const runs = Map.groupBy(published, (row) => msBetween(history.start, row.first_hour) / HOUR_MS);

  for (const [firstHour, rows] of runs) {
    for (const horizon of SCORED_HORIZONS) {
      const hour = firstHour + horizon - 1;
      const pairs = rows
        .map((row) => ({
          said: row.percents[horizon - 1] ?? NaN,
          was: percentOf.get(row.zone_id)?.[hour] ?? NaN,
          confidence: row.confidences[horizon - 1],
        }))
        .filter(({ said, was }) => !Number.isNaN(said - was));
      if (pairs.length === 0) continue;
      await db
        .insertInto('forecast_scores')
        .values({
          hour_start: addMs(history.start, hour * HOUR_MS),
          horizon_hours: horizon,
          count: pairs.length,
          error_sum: sum(pairs, ({ said, was }) => Math.abs(said - was)),
          colours_right: pairs.filter(
            ({ said, was }) => occupancyLevel(said) === occupancyLevel(was),
          ).length,
          confidence_sum: sum(pairs, ({ confidence }) => confidence),
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
}

export function readAccuracy(db: Database, now: Date) {
  const meanOf = (column: string) => sql<number>`sum(${sql.ref(column)}::float8) / sum(count)`;
  const byHorizon = db
    .selectFrom('forecast_scores')
    .select([
      'horizon_hours as horizonHours',
      sql<number>`sum(count)`.as('count'),
      meanOf('error_sum').as('meanErrorPoints'),
      meanOf('colours_right').as('shareOfColoursRight'),
      meanOf('confidence_sum').as('meanConfidence'),
    ])
    .where('hour_start', '>=', addMs(now, -7 * DAY_MS))
    .groupBy('horizon_hours')
    .orderBy('horizon_hours');
  return db
    .selectNoFrom([
      isoText(sql<Date | null>`(select trained_at from forecast_model)`).as('trainedAt'),
      isoText(
        sql<Date | null>`(select made_at from occupancy_forecasts order by first_hour desc limit 1)`,
      ).as('madeAt'),
      jsonArrayFrom(byHorizon).as('horizons'),
    ])
    .executeTakeFirstOrThrow();
}
