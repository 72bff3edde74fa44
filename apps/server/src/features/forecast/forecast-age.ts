import { msBetween, SECOND_MS } from '@city/domain';
import type { Context } from '../../platform/feature.ts';
import type { Reading } from '../../platform/metrics.ts';
import { readAccuracy } from './score-forecasts.ts';

export const forecastAge = ({ db, clock }: Context): Reading => ({
  name: 'forecast_age_seconds',
  help: 'Time since the last occupancy forecast, or NaN before the first',
  async read() {
    const { madeAt } = await readAccuracy(db, clock.now());
    return madeAt ? msBetween(madeAt, clock.now()) / SECOND_MS : NaN;
  },
});
