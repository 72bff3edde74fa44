import { extname } from 'node:path';
import { comingHour, DAY_MS, HOUR_MS } from '@city/domain';
import { Piscina } from 'piscina';
import type { Context, Feature } from '../../platform/feature.ts';
import { revisedJson } from '../../platform/http/raw-replies.ts';
import { forecastAge } from './forecast-age.ts';
import type { ThreadRequest } from './forecast-thread.ts';
import { readComingHour, readLatestRun, readZoneForecast } from './read-forecasts.ts';
import { readAccuracy } from './score-forecasts.ts';
import { hasEnoughHistory } from './load-history.ts';

/** The release bundle has this file beside it too, compiled. */
const THREAD = new URL(`forecast-thread${extname(import.meta.url)}`, import.meta.url).href;

export function forecastFeature(context: Context): Feature {
  const { db, clock, log, settings } = context;
  /** Minutes of arithmetic must not hold up payments. The thread ends with its work, and frees its memory. */
  const inThread =
    (work: ThreadRequest['work']) => async (_payload: unknown, signal: AbortSignal) => {
      const now = clock.now();
      if (!(await hasEnoughHistory(db, now))) return;
      const thread = new Piscina<ThreadRequest, object>({
        filename: THREAD,
        minThreads: 0,
        maxThreads: 1,
      });
      try {
        const request = {
          work,
          now,
          databaseUrl: settings.DATABASE_URL,
          cityShare: settings.APP_PARKING_SHARE,
        };
        log.info(await thread.run(request, { signal }), `forecast: ${work}`);
      } finally {
        await thread.destroy();
      }
    };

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
      { name: 'train-forecast', everyMs: DAY_MS, run: inThread('train') },
      { name: 'predict-occupancy', everyMs: HOUR_MS, run: inThread('predict') },
    ],
  };
}
