import type { ImportReview } from '@city/contract';
import { api, EDITED } from '../../api/index.ts';

export interface Upload {
  subject: 'zones' | 'tariffs' | 'tariff-exceptions' | 'locations';
  /** For the entries that name none. */
  category?: string;
  file: File;
  /** The preview's, for saving only what it showed. */
  revision?: string;
  /** A line of `FIELD=HEADING` for each column that was chosen. */
  columns?: string;
  isConfirmed?: boolean;
}

const upload =
  (isDryRun: boolean) =>
  ({ subject, file, ...options }: Upload) => {
    const body = new FormData();
    body.append('file', file);
    return {
      route: `POST /v1/staff/${subject}/import`,
      input: { query: { isDryRun, ...options }, body },
    } as const;
  };

export const { usePreviewImportMutation, useSaveImportMutation } = api
  .enhanceEndpoints({ addTagTypes: EDITED })
  .injectEndpoints({
    endpoints: (build) => ({
      previewImport: build.mutation<ImportReview, Upload>({ query: upload(true) }),
      saveImport: build.mutation<ImportReview, Upload>({
        query: upload(false),
        invalidatesTags: EDITED,
      }),
    }),
  });
