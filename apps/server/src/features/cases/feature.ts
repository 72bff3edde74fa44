import type { Context, Feature } from '../../platform/feature.ts';
import { countQueue, listQueue } from './read-queue.ts';

export function casesFeature({ db }: Context): Feature {
  return {
    routes: {
      'GET /v1/staff/queues/:kind': ({ staffId, params: { kind }, query }) =>
        listQueue(db, { ...query, kind, staffId }),
      'GET /v1/staff/queues/:kind/counts': ({ staffId, params: { kind } }) =>
        countQueue(db, { kind, staffId }),
    },
  };
}
