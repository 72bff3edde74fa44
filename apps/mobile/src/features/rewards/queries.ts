import { api, opensFromCopyUntilWrite, pagedRoute, route } from '../../api/index.ts';

export const {
  useRewardsInfiniteQuery,
  useRedeemMutation,
  endpoints: { rewards: rewardPages },
} = api.injectEndpoints({
  endpoints: (build) => ({
    rewards: build.infiniteQuery({
      ...pagedRoute('GET /v1/rewards'),
      ...opensFromCopyUntilWrite(),
      providesTags: ['payments', 'home'],
    }),
    redeem: build.mutation({
      ...route('POST /v1/rewards/redemptions'),
      invalidatesTags: ['payments'],
    }),
  }),
});
