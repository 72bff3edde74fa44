import type { Context, Feature } from '../../platform/feature.ts';
import { download } from '../../platform/http/raw-replies.ts';
import { exportMonth } from './export-month.ts';
import { listReceipts, readHistory } from './read-history.ts';

export function historyFeature({ db, clock }: Context): Feature {
  return {
    routes: {
      'GET /v1/history': ({ userId, query }) => readHistory(db, userId, query, clock.now()),
      'GET /v1/history/receipts': ({ userId, query }) =>
        listReceipts(db, userId, query.deliveredId, clock.now()),
      'GET /v1/history/export': async ({ userId, query }) =>
        download(await exportMonth(db, userId, query, clock.now())),
    },
  };
}
