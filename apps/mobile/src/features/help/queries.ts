import { api, fallsBackOnCopy, opensFromCopy, pagedRoute, route } from '../../api/index.ts';

const tags = ['help'] as const;

export const {
  useHelpQuery,
  useRecordAccountQuery,
  useHelpRequestsInfiniteQuery,
  useHelpRequestQuery,
  useSubmitRequestMutation,
  useAddMessageMutation,
} = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    help: build.query({ ...route('GET /v1/help'), ...opensFromCopy() }),
    recordAccount: build.query({
      ...route('GET /v1/help/records/:id'),
      providesTags: ['payments'],
    }),
    helpRequests: build.infiniteQuery({
      ...pagedRoute('GET /v1/help/requests'),
      ...fallsBackOnCopy(),
      providesTags: tags,
    }),
    helpRequest: build.query({
      ...route('GET /v1/help/requests/:id'),
      ...fallsBackOnCopy(),
      providesTags: tags,
    }),
    submitRequest: build.mutation({ ...route('PUT /v1/help/requests/:id'), invalidatesTags: tags }),
    addMessage: build.mutation({
      ...route('POST /v1/help/requests/:id/messages'),
      invalidatesTags: tags,
    }),
  }),
});
