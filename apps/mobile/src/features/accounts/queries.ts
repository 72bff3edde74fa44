import type { Accounts, Dashboard } from '@city/contract';
import { api, fallsBackOnCopy, route, rowOf, type Thunk } from '../../api/index.ts';

const tags = ['accounts', 'payments'] as const;
const invalidatesTags = ['accounts', 'home'] as const;

const openLoad = rowOf(({ openLoads }: Accounts) => openLoads);

const accountsApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    accounts: build.query({
      ...route('GET /v1/accounts'),
      ...fallsBackOnCopy({
        dashboard: ({ accounts, openLoads }: Dashboard) => ({ accounts, openLoads }),
      }),
      providesTags: tags,
    }),
    load: build.query({
      ...route('GET /v1/loads/:id'),
      ...fallsBackOnCopy({ dashboard: openLoad, accounts: openLoad }),
      providesTags: tags,
    }),
    refreshBalances: build.mutation({
      ...route('POST /v1/accounts/refresh'),
      extraOptions: { isIncidental: true },
      invalidatesTags,
    }),
    linkFareCard: build.mutation({ ...route('POST /v1/accounts/fare-card'), invalidatesTags }),
    linkToll: build.mutation({ ...route('POST /v1/accounts/toll'), invalidatesTags }),
    unlinkAccount: build.mutation({ ...route('DELETE /v1/accounts/:id'), invalidatesTags }),
    sendLoad: build.mutation({ ...route('POST /v1/loads/:id/send'), invalidatesTags }),
  }),
});

export const {
  useAccountsQuery,
  useLoadQuery,
  useLinkFareCardMutation,
  useLinkTollMutation,
  useUnlinkAccountMutation,
  useSendLoadMutation,
} = accountsApi;

export const accountsChanged = () => accountsApi.util.invalidateTags([...invalidatesTags]);

export const refreshBalances =
  ({ accounts }: Accounts): Thunk =>
  async (dispatch) => {
    if (accounts.length > 0)
      await dispatch(accountsApi.endpoints.refreshBalances.initiate(undefined, { track: false }));
  };
