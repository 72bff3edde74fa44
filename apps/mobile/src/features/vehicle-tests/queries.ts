import type { TestBooking } from '@city/contract';
import { api, fallsBackOnCopy, opensFromCopyUntilWrite, route, rowOf } from '../../api/index.ts';

const tags = ['vehicleTests', 'payments'] as const;

export const {
  endpoints: { bookings: bookingList },
  useTestCentresQuery,
  useFreeDaysQuery,
  useBookingsQuery,
  useBookingQuery,
  useOtherTestsQuery,
  useCancelBookingMutation,
} = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    testCentres: build.query(route('GET /v1/test-centres')),
    freeDays: build.query(route('GET /v1/test-centres/:id/slots')),
    otherTests: build.query(route('GET /v1/vehicles/:id/other-tests')),
    bookings: build.query({
      ...route('GET /v1/vehicle-tests'),
      ...opensFromCopyUntilWrite(),
      providesTags: tags,
    }),
    booking: build.query({
      ...route('GET /v1/vehicle-tests/:id'),
      ...fallsBackOnCopy({ bookings: rowOf((bookings: TestBooking[]) => bookings) }),
      providesTags: tags,
    }),
    cancelBooking: build.mutation({
      ...route('POST /v1/vehicle-tests/:id/cancel'),
      invalidatesTags: tags,
    }),
  }),
});
