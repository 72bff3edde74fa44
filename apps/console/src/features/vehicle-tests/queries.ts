import { route } from '@city/client';
import { api } from '../../api/index.ts';

const tags = ['vehicleTests'] as const;

export const { useCentreDayQuery, useCheckInMutation } = api
  .enhanceEndpoints({ addTagTypes: tags })
  .injectEndpoints({
    endpoints: (build) => ({
      centreDay: build.query({
        ...route('GET /v1/staff/test-centres/:id/bookings'),
        providesTags: tags,
      }),
      checkIn: build.mutation({
        ...route('POST /v1/staff/test-centres/:id/check-ins'),
        invalidatesTags: tags,
      }),
    }),
  });
