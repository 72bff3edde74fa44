import { api, fallsBackOnCopy, pagedRoute } from '../../api/index.ts';

const tags = ['payments', 'accounts'] as const;

export const { useRewardsInfiniteQuery } = api
  .enhanceEndpoints({ addTagTypes: tags })
  .injectEndpoints({
    endpoints: (build) => ({
      rewards: build.infiniteQuery({
        ...pagedRoute('GET /v1/rewards'),
        ...fallsBackOnCopy,
        providesTags: tags,
      }),
    }),
  });
