import { route } from '@city/client';
import type { OutputOf } from '@city/contract';
import { REPORTS_FILE_NAME } from '@city/domain';
import { download } from '../../api/index.ts';
import { casesApi, DECISION, OPEN_CASE, STEP } from '../cases/index.ts';

export type OpenedReport = OutputOf<'GET /v1/staff/reports/:id'>;

export const reportsApi = casesApi.injectEndpoints({
  endpoints: (build) => ({
    report: build.query({ ...route('GET /v1/staff/reports/:id'), ...OPEN_CASE }),
    openPlaces: build.query({ ...route('GET /v1/staff/reports/map'), providesTags: ['cases'] }),
    takeReport: build.mutation({ ...route('POST /v1/staff/reports/:id/take'), ...STEP }),
    closeReports: build.mutation({ ...route('POST /v1/staff/reports/:id/close'), ...DECISION }),
    exportReports: build.mutation(
      download('GET /v1/staff/reports/export', () => REPORTS_FILE_NAME),
    ),
  }),
});

export const {
  useReportQuery,
  useOpenPlacesQuery,
  useTakeReportMutation,
  useCloseReportsMutation,
  useExportReportsMutation,
} = reportsApi;
