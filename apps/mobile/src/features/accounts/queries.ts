import { api, fallsBackOnCopy, route } from '../../api/index.ts';

const tags = ['accounts', 'payments'] as const;
const invalidatesTags = ['accounts'] as const;

const accountsApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    accounts: build.query({ ...route('GET /v1/accounts'), ...fallsBackOnCopy, providesTags: tags }),
    load: build.query({ ...route('GET /v1/loads/:id'), providesTags: tags }),
    refreshBalances: build.mutation({ ...route('POST /v1/accounts/refresh'), invalidatesTags }),
    linkFareCard: build.mutation({ ...route('POST /v1/accounts/fare-card'), invalidatesTags }),
    linkToll: build.mutation({ ...route('POST /v1/accounts/toll'), invalidatesTags }),
    unlinkAccount: build.mutation({ ...route('DELETE /v1/accounts/:id'), invalidatesTags }),
    sendLoad: build.mutation({ ...route('POST /v1/loads/:id/send'), invalidatesTags }),
  }),
});

export const {
  useAccountsQuery,
  useLoadQuery,
  useRefreshBalancesMutation,
  useLinkFareCardMutation,
  useLinkTollMutation,
  useUnlinkAccountMutation,
  useSendLoadMutation,
} = accountsApi;

export const accountsChanged = () => accountsApi.util.invalidateTags([...invalidatesTags]);
