import type { Forecasts, OccupancyForecast } from '@city/contract';
import { addMs, comingHour, HOUR_MS, isForecastFresh, normaliseCode } from '@city/domain';
import { sql } from 'kysely';
import type { Database, Tables } from '../../platform/database/connection.ts';

type Row = Tables['occupancy_forecasts'];

const selectLatest = (db: Database) =>
  db
    .selectFrom('occupancy_forecasts')
    .where('first_hour', '=', sql<Date>`(select max(first_hour) from occupancy_forecasts)`);

const selectRun = (db: Database) =>
  selectLatest(db).select('made_at').orderBy('zone_id').limit(sql.lit(1));
const selectZone = (db: Database, { zoneId }: { zoneId: string }) =>
  selectLatest(db).selectAll().where('zone_id', '=', zoneId);

export async function readLatestRun(db: Database, now: Date) {
  return (await selectRun(db).execute()).find((run) => isForecastFresh(run.made_at, now));
}

function hoursOf({ zone_id: zoneId, first_hour, percents, confidences }: Row): OccupancyForecast[] {
  return percents.flatMap((predictedPct, ahead) => {
    const hourStart = addMs(first_hour, ahead * HOUR_MS).toISOString();
    return predictedPct === null
      ? []
      : { zoneId, hourStart, predictedPct, confidence: confidences[ahead] ?? 0 };
  });
}

function present(rows: Row[], now: Date, isWanted: (hourStart: string, coming: string) => boolean) {
  const coming = comingHour(now).toISOString();
  const { fresh = [], stale } = Object.groupBy(rows, (row) =>
    isForecastFresh(row.made_at, now) ? 'fresh' : 'stale',
  );
  const wantedOf = (some: Row[]) =>
    some.flatMap(hoursOf).filter(({ hourStart }) => isWanted(hourStart, coming));
  return {
    madeAt: rows[0]?.made_at.toISOString() ?? null,
    forecasts: wantedOf(fresh),
    staleForecasts: stale && wantedOf(stale),
  };
}

export async function readComingHour(db: Database, now: Date): Promise<Forecasts> {
  const rows = await selectLatest(db).selectAll().execute();
  const { madeAt, forecasts } = present(rows, now, (hour, coming) => hour === coming);
  return { madeAt, forecasts };
}

export async function readZoneForecast(db: Database, typedCode: string, now: Date) {
  const rows = await selectZone(db, { zoneId: normaliseCode(typedCode) }).execute();
  return present(rows, now, (hour, coming) => hour >= coming);
}
