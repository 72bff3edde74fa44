import { REPORT_CATEGORIES, REPORT_STATUSES } from '@city/domain';
import { defineService } from '../../define-service.ts';
import { readReportsAhead, reportsApi } from './queries.ts';
import { reportCards } from './unsent-alerts.tsx';

export { outboxSlice } from './outbox.ts';
export { SignOutWarning } from './unsent-alerts.tsx';

const report = { category: REPORT_CATEGORIES, status: REPORT_STATUSES };

export const reports = defineService({
  homeCards: [reportCards],
  readAhead: [
    async (read) => readReportsAhead(read, await read.list(reportsApi.endpoints.reports)),
  ],
  knownValues: [
    {
      'GET /v1/reports': { reports: report },
      'GET /v1/reports/:id': { ...report, timeline: { status: REPORT_STATUSES } },
    },
  ],
});
