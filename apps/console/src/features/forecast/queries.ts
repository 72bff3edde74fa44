import { route } from '@city/client';
import { api } from '../../api/index.ts';

export const forecastApi = api.injectEndpoints({
  endpoints: (build) => ({
    forecastAccuracy: build.query(route('GET /v1/staff/forecast-accuracy')),
  }),
});

export const { useForecastAccuracyQuery } = forecastApi;
