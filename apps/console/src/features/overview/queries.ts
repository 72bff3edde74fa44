import { route } from '@city/client';
import { api } from '../../api/index.ts';

export const overviewApi = api.injectEndpoints({
  endpoints: (build) => ({ overview: build.query(route('GET /v1/staff/overview')) }),
});

export const { useOverviewQuery } = overviewApi;
