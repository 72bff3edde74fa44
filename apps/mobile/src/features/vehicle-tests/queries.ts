import { api, fallsBackOnCopy, route } from '../../api/index.ts';

const tags = ['vehicleTests', 'payments'] as const;

export const {
  useTestCentresQuery,
  useFreeDaysQuery,
  useBookingsQuery,
  useBookingQuery,
  useCancelBookingMutation,
} = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    testCentres: build.query(route('GET /v1/test-centres')),
    freeDays: build.query(route('GET /v1/test-centres/:id/slots')),
    bookings: build.query({
      ...route('GET /v1/vehicle-tests'),
      ...fallsBackOnCopy,
      providesTags: tags,
    }),
    booking: build.query({
      ...route('GET /v1/vehicle-tests/:id'),
      ...fallsBackOnCopy,
      providesTags: tags,
    }),
    cancelBooking: build.mutation({
      ...route('POST /v1/vehicle-tests/:id/cancel'),
      invalidatesTags: tags,
    }),
  }),
});
