import { api, fallsBackOnCopy, pagedRoute } from '../../api/index.ts';

export const {
  useRewardsInfiniteQuery,
  endpoints: { rewards: rewardPages },
} = api.injectEndpoints({
  endpoints: (build) => ({
    rewards: build.infiniteQuery({
      ...pagedRoute('GET /v1/rewards'),
      ...fallsBackOnCopy(),
      providesTags: ['payments'],
    }),
  }),
});
