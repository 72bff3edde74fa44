import type { FileStore } from '../../integrations/file-store/index.ts';
import type { Context } from '../../platform/context.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { openAttachment } from '../cases/index.ts';
import { closeReports, reopenReport, takeReport } from './change-status.ts';
import { exportReports } from './export-reports.ts';
import { createReportMap } from './map-reports.ts';
import { openReport } from './open-report.ts';
import { listReports, readReport } from './read-reports.ts';
import { submitReport } from './submit-report.ts';

export function routes(context: Context & { fileStore: FileStore }): Partial<Routes> {
  const { db } = context;
  const mapReports = createReportMap(db);
  return {
    'GET /v1/reports': ({ userId, query }) => listReports(db, userId, query.cursor),
    'GET /v1/reports/:id': ({ userId, params: { id } }) => readReport(db, { userId, id }),
    'PUT /v1/reports/:id': ({ userId, params: { id }, body }) =>
      submitReport(context, { userId, id }, body),
    'POST /v1/reports/:id/reopen': ({ userId, params: { id } }) =>
      reopenReport(context, { userId, id }),

    'GET /v1/staff/reports/map': ({ staffId, query }) => mapReports({ ...query, staffId }),
    'GET /v1/staff/reports/export': ({ staffId, query }) =>
      exportReports(context, { ...query, staffId }, query.locale),
    'GET /v1/staff/reports/:id': ({ staffId, params: { id } }) =>
      openReport(context, { id, staffId }),
    'GET /v1/staff/reports/:id/photos/:fileId': ({ staffId, params }) =>
      openAttachment(context, 'report', { ...params, staffId }),
    'POST /v1/staff/reports/:id/take': ({ staffId, params: { id }, body }) =>
      takeReport(context, { ...body, id, staffId }),
    'POST /v1/staff/reports/:id/close': ({ staffId, params: { id }, body }) =>
      closeReports(context, { ...body, id, staffId }),
  };
}
