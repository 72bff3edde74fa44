import { DATA_EXPORT_FILE, MINUTE_MS } from '@city/domain';
import { api, route, task, type Services } from '../../api/index.ts';

export const EXPORT_PLACE = { folder: 'data-export', name: DATA_EXPORT_FILE.name };

/** The export holds every photo and document that the user has sent. */
const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;

async function shareData({ client, device }: Services, _: void, signal: AbortSignal) {
  const bytes = await client.download(
    'GET /v1/privacy/export',
    {},
    { type: 'zip', signal, timeoutMs: EXPORT_TIMEOUT_MS },
  );
  await device.files.write(EXPORT_PLACE, bytes);
  await device.files.share(EXPORT_PLACE, DATA_EXPORT_FILE.contentType);
}

export const {
  useSignInsQuery,
  useEndSignInMutation,
  useShareDataMutation,
  useDeletionQuery,
  useDeleteAccountMutation,
} = api.enhanceEndpoints({ addTagTypes: ['privacy'] }).injectEndpoints({
  endpoints: (build) => ({
    signIns: build.query({ ...route('GET /v1/sign-ins'), providesTags: ['privacy'] }),
    endSignIn: build.mutation({
      ...route('DELETE /v1/sign-ins/:id'),
      invalidatesTags: ['privacy'],
    }),
    shareData: build.mutation(task(shareData)),
    deletion: build.query({
      ...route('GET /v1/privacy/deletion'),
      providesTags: ['privacy', 'home', 'payments'],
    }),
    deleteAccount: build.mutation({
      ...route('POST /v1/privacy/deletion'),
      invalidatesTags: (_, error) => (error ? ['privacy'] : []),
    }),
  }),
});
