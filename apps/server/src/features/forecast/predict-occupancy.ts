import { addMs, FORECAST_HOURS, HOUR_MS, startOfHour } from '@city/domain';
import { range } from 'd3-array';
import { sql } from 'kysely';
import { loadHistory, type CityHistory } from './load-history.ts';
import { predictor, type Model } from './model/model.ts';
import type { Run } from './run.ts';
import { scoreForecasts } from './score-forecasts.ts';
import { readModel } from './stored-model.ts';

export async function predictOccupancy(run: Run) {
  const model = await readModel(run.db);
  if (!model) return { zones: 0 };
  const history = await loadHistory(run);
  await scoreForecasts(run.db, history);
  await publishForecasts(run, model, history);
  return { zones: history.zones.length };
}

export async function publishForecasts(
  { db, now }: Run,
  model: Model,
  history: CityHistory,
): Promise<void> {
  const firstHour = startOfHour(now);
  const forZone = predictor(model, history);
  const rows = history.zones.map((zone) => {
    const predict = forZone(zone);
    const hours = range(FORECAST_HOURS).map((ahead) =>
      zone.isPaid[history.hourNow + ahead] ? predict(history.hourNow + ahead, ahead + 1) : null,
    );
    return {
      first_hour: firstHour,
      zone_id: zone.id,
      made_at: now,
      percents: hours.map((hour) => hour && Math.round(hour.percent)),
      confidences: hours.map((hour) => hour && Number(hour.confidence.toFixed(2))),
    };
  });

  await sql`
    insert into occupancy_forecasts
    select * from json_populate_recordset(null::occupancy_forecasts, ${JSON.stringify(rows)}::json)
    on conflict (first_hour, zone_id) do update set
      made_at = excluded.made_at, percents = excluded.percents, confidences = excluded.confidences
  `.execute(db);
  await db
    .deleteFrom('occupancy_forecasts')
    .where('first_hour', '<=', addMs(firstHour, -FORECAST_HOURS * HOUR_MS))
    .execute();
}
