import type { Dashboard, OutputOf } from '@city/contract';
import { api, opensFromCopyUntilWrite, pagedRoute, route, rowOf } from '../../api/index.ts';

const tags = ['parking', 'payments'] as const;

type SessionList = { pages: OutputOf<'GET /v1/parking/sessions'>[] };

export const {
  endpoints: { parkingSessions: sessionPages },
  useParkingSessionQuery,
  useParkingSessionsInfiniteQuery,
  useParkingHabitsQuery,
  useCorrectionPlanQuery,
  useCorrectSessionMutation,
  useExtendSessionMutation,
} = api.enhanceEndpoints({ addTagTypes: ['parking', 'vehicles'] }).injectEndpoints({
  endpoints: (build) => ({
    parkingSession: build.query({
      ...route('GET /v1/parking/sessions/:id'),
      ...opensFromCopyUntilWrite({
        dashboard: rowOf((home: Dashboard) => home.activeSessions),
        parkingSessions: rowOf(({ pages }: SessionList) => pages.flatMap((page) => page.sessions)),
      }),
      providesTags: tags,
    }),
    parkingSessions: build.infiniteQuery({
      ...pagedRoute('GET /v1/parking/sessions'),
      ...opensFromCopyUntilWrite(),
      providesTags: tags,
    }),
    parkingHabits: build.query({
      ...route('GET /v1/parking/habits'),
      providesTags: [...tags, 'vehicles'],
    }),
    correctionPlan: build.query({
      ...route('GET /v1/parking/sessions/:id/correction'),
      keepUnusedDataFor: 0,
      providesTags: tags,
    }),
    correctSession: build.mutation({
      ...route('POST /v1/parking/sessions/:id/correct'),
      invalidatesTags: tags,
    }),
    extendSession: build.mutation({
      ...route('POST /v1/parking/sessions/:id/extend'),
      invalidatesTags: ['parking', 'home'],
    }),
  }),
});
