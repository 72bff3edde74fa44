import type { InputOf } from '@city/contract';
import { exportFileName, type HistoryFilter } from '@city/domain';
import {
  api,
  opensFromCopyUntilWrite,
  pagedRoute,
  route,
  task,
  type Services,
} from '../../api/index.ts';

type Export = InputOf<'GET /v1/history/export'>;

const tags = ['payments'] as const;
const pages = pagedRoute('GET /v1/history', (query: HistoryFilter) => ({ query }));

const MEDIA_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };

async function shareExport({ client, device }: Services, input: Export, signal: AbortSignal) {
  const { format: type = 'csv' } = input.query;
  const place = { folder: 'statements', name: exportFileName(input.query) };
  await device.files.write(
    place,
    await client.download('GET /v1/history/export', input, { type, signal }),
  );
  await device.files.share(place, MEDIA_TYPES[type]);
}

export const {
  endpoints: { history: historyPages },
  useReceiptsQuery,
  useShareExportMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    history: build.infiniteQuery({
      ...pages,
      ...opensFromCopyUntilWrite(),
      infiniteQueryOptions: { ...pages.infiniteQueryOptions, refetchCachedPages: false },
      providesTags: tags,
    }),
    receipts: build.query({
      ...route('GET /v1/history/receipts'),
      ...opensFromCopyUntilWrite(),
      providesTags: tags,
    }),
    shareExport: build.mutation(task(shareExport)),
  }),
});
