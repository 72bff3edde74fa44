import { api, opensFromCopy, route } from '../../api/index.ts';

const tags = ['vehicles', 'parking', 'payments', 'permits', 'notifications', 'accounts'] as const;

export const { useDashboardQuery } = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    dashboard: build.query({ ...route('GET /v1/dashboard'), ...opensFromCopy, providesTags: tags }),
  }),
});
