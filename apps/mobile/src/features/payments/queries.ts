import type { Dashboard } from '@city/contract';
import { api, fallsBackOnCopy, route, rowOf } from '../../api/index.ts';

const tags = ['payments'] as const;

export const purchasesOnHome = ({ openPurchases, failedPurchases }: Dashboard) => [
  ...failedPurchases,
  ...openPurchases,
];

const paymentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A price is never shown from memory.
    quote: build.query({ ...route('POST /v1/quotes'), keepUnusedDataFor: 0, providesTags: tags }),
    purchase: build.query({
      ...route('GET /v1/purchases/:id'),
      ...fallsBackOnCopy({ dashboard: rowOf(purchasesOnHome) }),
      providesTags: tags,
    }),
    savedCards: build.query({ ...route('GET /v1/saved-cards'), providesTags: tags }),
    removeSavedCard: build.mutation({
      ...route('DELETE /v1/saved-cards/:id'),
      invalidatesTags: tags,
    }),
    cancelPurchase: build.mutation({
      ...route('POST /v1/purchases/:id/cancel'),
      invalidatesTags: tags,
    }),
    acknowledge: build.mutation({
      ...route('POST /v1/purchases/:id/acknowledge'),
      invalidatesTags: ['home'],
    }),
  }),
});

export const {
  useQuoteQuery,
  usePurchaseQuery,
  useSavedCardsQuery,
  useRemoveSavedCardMutation,
  useCancelPurchaseMutation,
  useAcknowledgeMutation,
} = paymentsApi;

export const paymentsChanged = () => paymentsApi.util.invalidateTags([...tags]);
