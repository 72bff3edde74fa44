import type { InputOf } from '@city/contract';
import { statementFileName, type TransactionKind } from '@city/domain';
import { api, opensFromCopy, pagedRoute, route, task, type Services } from '../../api/index.ts';

export interface Filter {
  kind?: TransactionKind;
  month?: string;
}

type Export = InputOf<'GET /v1/history/export'>;

const tags = ['payments'] as const;
const pages = pagedRoute('GET /v1/history', (query: Filter) => ({ query }));

async function shareMonth({ client, device }: Services, input: Export, signal: AbortSignal) {
  const place = { folder: 'statements', name: statementFileName(input.query.month) };
  await device.files.write(
    place,
    await client.download('GET /v1/history/export', input, { type: 'csv', signal }),
  );
  await device.files.share(place, 'text/csv');
}

export const {
  endpoints: { history: historyPages },
  useReceiptsQuery,
  useShareMonthMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    history: build.infiniteQuery({
      ...pages,
      ...opensFromCopy(),
      infiniteQueryOptions: { ...pages.infiniteQueryOptions, refetchCachedPages: false },
      providesTags: tags,
    }),
    receipts: build.query({
      ...route('GET /v1/history/receipts'),
      ...opensFromCopy(),
      providesTags: tags,
    }),
    shareMonth: build.mutation(task(shareMonth)),
  }),
});
