import { route } from '@city/client';
import { api } from '../../api/index.ts';

const tags = ['fees'] as const;

export const feesApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    fees: build.query({ ...route('GET /v1/fees'), providesTags: tags }),
  }),
});

export const { useFeesQuery } = feesApi;
