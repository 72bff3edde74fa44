import { route } from '@city/client';
import type { OutputOf } from '@city/contract';
import { casesApi, DECISION, OPEN_CASE, STEP } from '../cases/index.ts';

export type OpenedDispute = OutputOf<'GET /v1/staff/disputes/:id'>;

export const finesApi = casesApi.injectEndpoints({
  endpoints: (build) => ({
    dispute: build.query({ ...route('GET /v1/staff/disputes/:id'), ...OPEN_CASE }),
    takeDispute: build.mutation({ ...route('POST /v1/staff/disputes/:id/take'), ...STEP }),
    closeDispute: build.mutation({ ...route('POST /v1/staff/disputes/:id/close'), ...DECISION }),
  }),
});

export const { useDisputeQuery, useTakeDisputeMutation, useCloseDisputeMutation } = finesApi;
