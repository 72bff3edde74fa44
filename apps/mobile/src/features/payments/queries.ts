import { api, route } from '../../api/index.ts';

const tags = ['payments'] as const;

const paymentsApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    // A price is never shown from memory.
    quote: build.query({ ...route('POST /v1/quotes'), keepUnusedDataFor: 0 }),
    purchase: build.query(route('GET /v1/purchases/:id')),
    savedCards: build.query({ ...route('GET /v1/saved-cards'), providesTags: tags }),
    removeSavedCard: build.mutation({
      ...route('DELETE /v1/saved-cards/:id'),
      invalidatesTags: tags,
    }),
    cancelPurchase: build.mutation({
      ...route('POST /v1/purchases/:id/cancel'),
      invalidatesTags: tags,
    }),
    acknowledgeRefund: build.mutation({
      ...route('POST /v1/purchases/:id/acknowledge'),
      invalidatesTags: tags,
    }),
  }),
});

export const {
  useQuoteQuery,
  usePurchaseQuery,
  useSavedCardsQuery,
  useRemoveSavedCardMutation,
  useCancelPurchaseMutation,
  useAcknowledgeRefundMutation,
} = paymentsApi;

export const paymentsChanged = () => paymentsApi.util.invalidateTags([...tags]);
