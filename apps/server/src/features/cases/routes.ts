import type { Context } from '../../platform/context.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { countQueue, listQueue } from './read-queue.ts';

export const routes = ({ db }: Context): Partial<Routes> => ({
  'GET /v1/staff/queues/:kind': ({ staffId, params: { kind }, query }) =>
    listQueue(db, { ...query, kind, staffId }),
  'GET /v1/staff/queues/:kind/counts': ({ staffId, params: { kind } }) =>
    countQueue(db, { kind, staffId }),
});
