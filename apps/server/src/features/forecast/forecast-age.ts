import { msBetween, SECOND_MS } from '@city/domain';
import type { Gauge } from '../../platform/metrics.ts';
import { readAccuracy } from './score-forecasts.ts';

export const forecastAge: Gauge = {
  name: 'forecast_age_seconds',
  help: 'Time since the last occupancy forecast, or NaN before the first',
  async read({ db, clock }) {
    const { madeAt } = await readAccuracy(db, clock.now());
    return madeAt ? msBetween(madeAt, clock.now()) / SECOND_MS : NaN;
  },
};
