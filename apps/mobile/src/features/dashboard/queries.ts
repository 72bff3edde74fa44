import { api, opensFromCopy, route } from '../../api/index.ts';

const dashboardApi = api.injectEndpoints({
  endpoints: (build) => ({
    dashboard: build.query({
      ...route('GET /v1/dashboard'),
      ...opensFromCopy(),
      providesTags: ['home', 'payments'],
    }),
  }),
});

export const { useDashboardQuery } = dashboardApi;

/** Home's answer, which is kept fresh whichever screen is open. */
export const useHome = () =>
  dashboardApi.endpoints.dashboard.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ data }),
  }).data;
