import { DAY_MS, HOUR_MS } from '@city/domain';
import { defineFeature } from '../../define-feature.ts';
import { setAppShareCommand } from './app-share-command.ts';
import { forecastAge } from './forecast-age.ts';
import { inThread } from './in-thread.ts';
import { routes } from './routes.ts';

export const forecast = defineFeature({
  routes: [routes],
  schedules: [
    { name: 'train-forecast', everyMs: DAY_MS, run: inThread('train') },
    { name: 'predict-occupancy', everyMs: HOUR_MS, run: inThread('predict') },
  ],
  gauges: [forecastAge],
  commands: [setAppShareCommand],
});
