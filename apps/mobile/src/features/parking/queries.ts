import { api, fallsBackOnCopy, opensFromCopy, pagedRoute, route } from '../../api/index.ts';

const tags = ['parking', 'payments'] as const;

export const {
  useParkingSessionQuery,
  useParkingSessionsInfiniteQuery,
  useParkingHabitsQuery,
  useCorrectSessionMutation,
  useEndSessionMutation,
} = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    parkingSession: build.query({
      ...route('GET /v1/parking/sessions/:id'),
      ...opensFromCopy,
      providesTags: tags,
    }),
    parkingSessions: build.infiniteQuery({
      ...pagedRoute('GET /v1/parking/sessions'),
      ...fallsBackOnCopy,
      providesTags: tags,
    }),
    parkingHabits: build.query({ ...route('GET /v1/parking/habits'), providesTags: tags }),
    correctSession: build.mutation({
      ...route('POST /v1/parking/sessions/:id/correct'),
      invalidatesTags: ['parking'],
    }),
    endSession: build.mutation({
      ...route('POST /v1/parking/sessions/:id/end'),
      invalidatesTags: ['parking'],
    }),
  }),
});
