import { pagedRoute, route, type Call, type Failure } from '@city/client';
import type { InputOf, Route } from '@city/contract';
import { roleForCase, SECOND_MS, type CaseKind } from '@city/domain';
import { api } from '../../api/index.ts';

const QUEUE = 'GET /v1/staff/queues/:kind';

export const KEEP_FRESH = { pollingInterval: 15 * SECOND_MS, skipPollingIfUnfocused: true };

type OfCase = { params: { id: string } };

const caseTag = (_answer: unknown, _failure: unknown, { params: { id } }: OfCase) =>
  [{ type: 'openCase', id }] as const;

/** Spread into the endpoint that reads a case. */
export const OPEN_CASE = { providesTags: caseTag };

/** Spread into an endpoint after which the case stays open, and is read again. */
export const STEP = {
  invalidatesTags: (...outcome: Parameters<typeof caseTag>) =>
    ['cases', ...caseTag(...outcome)] as const,
};

/** Spread into an endpoint that closes a case. Each reading is audited, so only a conflict causes one. */
export const DECISION = {
  invalidatesTags: (answer: unknown, failure: Failure | undefined, input: OfCase) =>
    failure?.code === 'caseChanged'
      ? STEP.invalidatesTags(answer, failure, input)
      : (['cases'] as const),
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
