import { route } from '@city/client';
import { api } from '../../api/index.ts';

export const { useForecastAccuracyQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    forecastAccuracy: build.query(route('GET /v1/staff/forecast-accuracy')),
  }),
});
