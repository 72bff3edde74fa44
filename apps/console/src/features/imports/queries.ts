import type { ImportOutcome } from '@city/contract';
import { api } from '../../api/index.ts';

const subjects = ['zones', 'locations'] as const;

export interface Upload {
  subject: (typeof subjects)[number];
  /** For the entries that name none. */
  category?: string;
  file: File;
}

const upload =
  (isDryRun: boolean) =>
  ({ subject, category, file }: Upload) => {
    const body = new FormData();
    body.append('file', file);
    return {
      route: `POST /v1/staff/${subject}/import`,
      input: { query: { isDryRun, category }, body },
    } as const;
  };

export const { usePreviewImportMutation, useSaveImportMutation } = api
  .enhanceEndpoints({ addTagTypes: subjects })
  .injectEndpoints({
    endpoints: (build) => ({
      previewImport: build.mutation<ImportOutcome, Upload>({ query: upload(true) }),
      saveImport: build.mutation<ImportOutcome, Upload>({
        query: upload(false),
        invalidatesTags: (_outcome, _error, { subject }) => [subject],
      }),
    }),
  });
