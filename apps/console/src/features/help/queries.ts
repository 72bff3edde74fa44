import { pagedRoute, route } from '@city/client';
import type { InputOf } from '@city/contract';
import { casesApi, OPEN_CASE, STEP } from '../cases/index.ts';

const TIMELINE = 'GET /v1/staff/desk/timelines/:subject';
const tags = ['desk'] as const;

export const helpApi = casesApi.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    deskSearch: build.mutation(route('POST /v1/staff/desk/searches')),
    timeline: build.infiniteQuery({
      ...pagedRoute(TIMELINE, (input: InputOf<typeof TIMELINE>) => input),
      keepUnusedDataFor: 0,
      providesTags: tags,
    }),
    askAboutCover: build.mutation(route('POST /v1/staff/desk/cover')),
    agentRefund: build.mutation({ ...route('POST /v1/staff/desk/refunds'), invalidatesTags: tags }),
    waitingRefunds: build.query({
      ...route('GET /v1/staff/desk/refunds/waiting'),
      providesTags: tags,
    }),
    decideRefund: build.mutation({
      ...route('POST /v1/staff/desk/refunds/:id/decision'),
      invalidatesTags: tags,
    }),
    requestCase: build.query({ ...route('GET /v1/staff/requests/:id'), ...OPEN_CASE }),
    takeRequest: build.mutation({ ...route('POST /v1/staff/requests/:id/take'), ...STEP }),
    reply: build.mutation({ ...route('POST /v1/staff/requests/:id/reply'), ...STEP }),
  }),
});

export const {
  useDeskSearchMutation,
  useTimelineInfiniteQuery,
  useAskAboutCoverMutation,
  useAgentRefundMutation,
  useWaitingRefundsQuery,
  useDecideRefundMutation,
  useRequestCaseQuery,
  useTakeRequestMutation,
  useReplyMutation,
} = helpApi;
