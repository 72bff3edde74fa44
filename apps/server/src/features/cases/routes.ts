import type { Context } from '../../platform/context.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { countQueue, listQueue } from './read-queue.ts';

export function routes({ db }: Context): Partial<Routes> {
  const list: Routes['GET /v1/staff/queues/:kind'] = ({ staffId, params: { kind }, query }) =>
    listQueue(db, { ...query, kind, staffId });
  const count: Routes['GET /v1/staff/queues/:kind/counts'] = ({
    staffId,
    params: { kind },
    query: { category, search },
  }) => countQueue(db, { category, search, kind, staffId });
  return {
    'GET /v1/staff/queues/:kind': list,
    'GET /v1/staff/queues/:kind/counts': count,
    'GET /v1/staff/desk/queues/:kind': list,
    'GET /v1/staff/desk/queues/:kind/counts': count,
  };
}
