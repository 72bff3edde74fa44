import { api, fallsBackOnCopy, route } from '../../api/index.ts';

export const finesApi = api.enhanceEndpoints({ addTagTypes: ['fines'] }).injectEndpoints({
  endpoints: (build) => ({
    fines: build.query({
      ...route('GET /v1/fines'),
      ...fallsBackOnCopy(),
      providesTags: ['fines', 'payments'],
    }),
    nearbySessions: build.query(route('GET /v1/fines/:id/sessions')),
    dispute: build.mutation({ ...route('POST /v1/fines/:id/dispute'), invalidatesTags: ['fines'] }),
  }),
});

export const { useFinesQuery, useNearbySessionsQuery, useDisputeMutation } = finesApi;
