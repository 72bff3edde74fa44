import { route } from '@city/client';
import { MINUTE_MS } from '@city/domain';
import { api } from '../../api/index.ts';

const tags = ['payments'] as const;

export const { useLoadsInDoubtQuery, useSettleLoadMutation } = api
  .enhanceEndpoints({ addTagTypes: tags })
  .injectEndpoints({
    endpoints: (build) => ({
      loadsInDoubt: build.query({ ...route('GET /v1/staff/loads/in-doubt'), providesTags: tags }),
      settleLoad: build.mutation({
        ...route('POST /v1/staff/loads/:id/settle'),
        invalidatesTags: tags,
      }),
    }),
  });

export const useDoubtCount = () =>
  useLoadsInDoubtQuery(undefined, { pollingInterval: MINUTE_MS }).data?.length ?? 0;
