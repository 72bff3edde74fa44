import { comingHour } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import { revisedJson } from '../../platform/http/raw-replies.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { readComingHour, readLatestRun, readZoneForecast } from './read-forecasts.ts';
import { readAccuracy } from './score-forecasts.ts';

export function routes(context: Context): Partial<Routes> {
  const { db, clock } = context;
  const comingHourAt = revisedJson(() => readComingHour(db, clock.now()));
  return {
    'GET /v1/forecasts': async () => {
      const now = clock.now();
      return comingHourAt(
        `${(await readLatestRun(db, now))?.made_at.getTime()}-${comingHour(now).getTime()}`,
      );
    },
    'GET /v1/forecasts/:zoneId': ({ params }) => readZoneForecast(db, params.zoneId, clock.now()),
    'GET /v1/staff/forecast-accuracy': () => readAccuracy(db, clock.now()),
  };
}
