import { route } from '@city/client';
import type { OutputOf } from '@city/contract';
import { casesApi, DECISION, OPEN_CASE, STEP } from '../cases/index.ts';

export type Application = OutputOf<'GET /v1/staff/permits/:id'>;

export const permitsApi = casesApi.injectEndpoints({
  endpoints: (build) => ({
    application: build.query({ ...route('GET /v1/staff/permits/:id'), ...OPEN_CASE }),
    registryCheck: build.query(route('GET /v1/staff/permits/:id/registry')),
    dueRenewals: build.query({
      ...route('GET /v1/staff/permits/renewals'),
      providesTags: ['cases'],
    }),
    takePermit: build.mutation({ ...route('POST /v1/staff/permits/:id/take'), ...STEP }),
    approvePermit: build.mutation({
      ...route('POST /v1/staff/permits/:id/approve'),
      invalidatesTags: (answer, failure, input) =>
        failure?.code === 'permitZoneRetired'
          ? STEP.invalidatesTags(answer, failure, input)
          : DECISION.invalidatesTags(answer, failure, input),
    }),
    rejectPermit: build.mutation({ ...route('POST /v1/staff/permits/:id/reject'), ...DECISION }),
  }),
});

export const {
  useApplicationQuery,
  useRegistryCheckQuery,
  useDueRenewalsQuery,
  useTakePermitMutation,
  useApprovePermitMutation,
  useRejectPermitMutation,
} = permitsApi;

/** Reads the list without subscribing to it. */
export const useDueRenewalsState = permitsApi.endpoints.dueRenewals.useQueryState;
