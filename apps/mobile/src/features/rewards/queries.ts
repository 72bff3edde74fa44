import type { OutputOf } from '@city/contract';
import { api, fallsBackOnCopy, route } from '../../api/index.ts';

const tags = ['payments', 'accounts'] as const;

export const { useRewardsInfiniteQuery } = api
  .enhanceEndpoints({ addTagTypes: tags })
  .injectEndpoints({
    endpoints: (build) => ({
      rewards: build.infiniteQuery<OutputOf<'GET /v1/rewards'>, void, string>({
        ...fallsBackOnCopy,
        query: ({ pageParam }) =>
          route('GET /v1/rewards').query({ query: { cursor: pageParam || undefined } }),
        infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
        providesTags: tags,
      }),
    }),
  });
