import { route } from '@city/client';
import type { InputOf, OutputOf } from '@city/contract';
import { api } from '../../api/index.ts';

const LOG = 'GET /v1/staff/audit';

export const { useAuditLogInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    auditLog: build.infiniteQuery<OutputOf<typeof LOG>, InputOf<typeof LOG>['query'], number>({
      query: ({ queryArg, pageParam }) =>
        route(LOG).query({ query: { ...queryArg, cursor: pageParam || undefined } }),
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextCursor },
    }),
  }),
});
