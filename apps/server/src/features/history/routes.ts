import { download } from '../../platform/http/raw-replies.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { exportCsv, exportPdf } from './export-history.ts';
import { listReceipts, readHistory, type HistoryContext } from './read-history.ts';

export const routes = (context: HistoryContext): Partial<Routes> => ({
  'GET /v1/history': ({ userId, query }) => readHistory(context, userId, query),
  'GET /v1/history/receipts': ({ userId, query }) =>
    listReceipts(context, userId, query.deliveredId),
  'GET /v1/history/export': async ({ userId, query }) =>
    download(await (query.format === 'pdf' ? exportPdf : exportCsv)(context, userId, query)),
});
