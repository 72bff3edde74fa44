import { pagedRoute } from '@city/client';
import type { InputOf } from '@city/contract';
import { api } from '../../api/index.ts';

const LOG = 'GET /v1/staff/audit';

export const auditApi = api.injectEndpoints({
  endpoints: (build) => ({
    auditLog: build.infiniteQuery(
      pagedRoute(LOG, (query: InputOf<typeof LOG>['query']) => ({ query })),
    ),
  }),
});

export const { useAuditLogInfiniteQuery } = auditApi;
