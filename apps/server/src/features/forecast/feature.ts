import { comingHour, DAY_MS, HOUR_MS } from '@city/domain';
import type { Context, Feature } from '../../platform/feature.ts';
import { revisedJson } from '../../platform/http/raw-replies.ts';
import { forecastAge } from './forecast-age.ts';
import { inThread } from './in-thread.ts';
import { readComingHour, readLatestRun, readZoneForecast } from './read-forecasts.ts';
import { readAccuracy } from './score-forecasts.ts';

export function forecastFeature(context: Context): Feature {
  const { db, clock } = context;
  const comingHourAt = revisedJson(() => readComingHour(db, clock.now()));
  return {
    routes: {
      'GET /v1/forecasts': async () => {
        const now = clock.now();
        return comingHourAt(
          `${(await readLatestRun(db, now))?.made_at.getTime()}-${comingHour(now).getTime()}`,
        );
      },
      'GET /v1/forecasts/:zoneId': ({ params }) => readZoneForecast(db, params.zoneId, clock.now()),
      'GET /v1/staff/forecast-accuracy': () => readAccuracy(db, clock.now()),
    },
    readings: [forecastAge(context)],
    schedules: [
      { name: 'train-forecast', everyMs: DAY_MS, run: inThread(context, 'train') },
      { name: 'predict-occupancy', everyMs: HOUR_MS, run: inThread(context, 'predict') },
    ],
  };
}
