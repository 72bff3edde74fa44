import { pagedRoute, route, type Failure } from '@city/client';
import type { InputOf } from '@city/contract';
import { SECOND_MS } from '@city/domain';
import { api } from '../../api/index.ts';

const QUEUE = 'GET /v1/staff/queues/:kind';

export const KEEP_FRESH = { pollingInterval: 15 * SECOND_MS, skipPollingIfUnfocused: true };

/** Spread into the endpoint that reads a case. */
export const OPEN_CASE = { providesTags: ['openCase'] } as const;

/** Spread into an endpoint that closes a case. Each reading is audited, so only a conflict causes one. */
export const DECISION = {
  invalidatesTags: (_: unknown, failure?: Failure) =>
    failure?.code === 'caseChanged' ? (['cases', 'openCase'] as const) : (['cases'] as const),
};

export const casesApi = api
  .enhanceEndpoints({ addTagTypes: ['cases', 'openCase'] })
  .injectEndpoints({
    endpoints: (build) => ({
      queue: build.infiniteQuery({
        ...pagedRoute(QUEUE, (input: InputOf<typeof QUEUE>) => input),
        providesTags: ['cases'],
      }),
      queueCounts: build.query({
        ...route('GET /v1/staff/queues/:kind/counts'),
        providesTags: ['cases'],
      }),
    }),
  });

export const { useQueueInfiniteQuery, useQueueCountsQuery } = casesApi;
