import type { OutputOf } from '@city/contract';
import {
  api,
  fallsBackOnCopy,
  opensFromCopyUntilWrite,
  pagedRoute,
  route,
  type ReadAhead,
} from '../../api/index.ts';

const tags = ['reports'] as const;

/** Each change to a report also puts a message in the inbox, which Home's bell shows. */
export const CHANGED_TAGS = ['reports', 'home'] as const;

export const reportsApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    reports: build.infiniteQuery({
      ...pagedRoute('GET /v1/reports'),
      ...opensFromCopyUntilWrite(),
      providesTags: tags,
    }),
    report: build.query({
      ...route('GET /v1/reports/:id'),
      ...fallsBackOnCopy(),
      providesTags: tags,
    }),
    reopenReport: build.mutation({
      ...route('POST /v1/reports/:id/reopen'),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const { useReportsInfiniteQuery, useReportQuery, useReopenReportMutation } = reportsApi;

export const readReportsAhead: ReadAhead<{ pages: OutputOf<'GET /v1/reports'>[] } | undefined> = (
  read,
  list,
) =>
  read.records(
    reportsApi.endpoints.report,
    list?.pages.flatMap((page) => page.reports),
  );
