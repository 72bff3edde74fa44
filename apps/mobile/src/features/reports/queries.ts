import { api, fallsBackOnCopy, pagedRoute, route } from '../../api/index.ts';

const tags = ['reports'] as const;

/** Each change to a report also puts a message in the inbox. */
export const CHANGED_TAGS = ['reports', 'notifications'] as const;

export const reportsApi = api.enhanceEndpoints({ addTagTypes: CHANGED_TAGS }).injectEndpoints({
  endpoints: (build) => ({
    reports: build.infiniteQuery({
      ...pagedRoute('GET /v1/reports'),
      ...fallsBackOnCopy,
      providesTags: tags,
    }),
    report: build.query({
      ...route('GET /v1/reports/:id'),
      ...fallsBackOnCopy,
      providesTags: tags,
    }),
    reopenReport: build.mutation({
      ...route('POST /v1/reports/:id/reopen'),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const { useReportsInfiniteQuery, useReportQuery, useReopenReportMutation } = reportsApi;
