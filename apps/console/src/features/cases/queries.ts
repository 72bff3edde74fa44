import { pagedRoute, route, type Call, type Failure } from '@city/client';
import type { InputOf, Route } from '@city/contract';
import { roleForCase, SECOND_MS, type CaseKind } from '@city/domain';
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

const queuePages = pagedRoute(QUEUE, (input: InputOf<typeof QUEUE>) => input);
const counts = route('GET /v1/staff/queues/:kind/counts');

/** Agents have the same two endpoints as officers, under their own path. */
const forKind = (kind: CaseKind, call: Call): Call =>
  roleForCase(kind) === 'support'
    ? { ...call, route: call.route.replace('/queues', '/desk/queues') as Route }
    : call;

export const casesApi = api
  .enhanceEndpoints({ addTagTypes: ['cases', 'openCase'] })
  .injectEndpoints({
    endpoints: (build) => ({
      queue: build.infiniteQuery({
        ...queuePages,
        query: (asked: Parameters<typeof queuePages.query>[0]) =>
          forKind(asked.queryArg.params.kind, queuePages.query(asked)),
        providesTags: ['cases'],
      }),
      queueCounts: build.query({
        ...counts,
        query: (input: Parameters<typeof counts.query>[0]) =>
          forKind(input.params.kind, counts.query(input)),
        providesTags: ['cases'],
      }),
    }),
  });

export const { useQueueInfiniteQuery, useQueueCountsQuery } = casesApi;
