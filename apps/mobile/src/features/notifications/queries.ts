import type { Channels } from '@city/contract';
import { api, opensFromCopy, pagedRoute, route, task, type Services } from '../../api/index.ts';
import type { NotificationPermission } from '../../device/index.ts';

/** How the user can be reached, as this device and the server know it between them. */
export type Reach = Channels & {
  permission: Exclude<NotificationPermission, 'inexact'>;
  /** The phone must raise the parking reminder itself, and may not do so on time. */
  mayBeLate: boolean;
};

/** Registering on each reading follows a token that changed, and a permission given in Settings. */
async function readReach({ client, device: { notifications } }: Services): Promise<Reach> {
  const answer = await notifications.permission();
  const permission = answer === 'inexact' ? 'granted' : answer;
  const token = permission === 'granted' ? await notifications.pushToken() : undefined;
  if (token) await client.call('PUT /v1/notifications/push-token', { body: { token } });
  const channels = await client.call('GET /v1/notifications/channels', {});
  const mayBeLate = answer === 'inexact' && channels.wantsPush && !channels.hasPushToken;
  return { ...channels, permission, mayBeLate };
}

const changesReach = { invalidatesTags: ['reach'] as const };

export const {
  endpoints: { inbox: inboxPages },
  useInboxInfiniteQuery,
  useMarkReadMutation,
  useReachQuery,
  useRequestPermissionMutation,
  useChooseChannelsMutation,
  useSendEmailCodeMutation,
  useConfirmEmailMutation,
  useForgetEmailMutation,
} = api.enhanceEndpoints({ addTagTypes: ['reach'] }).injectEndpoints({
  endpoints: (build) => ({
    // It provides no tag, so that what was new stays marked for as long as the inbox is open.
    inbox: build.infiniteQuery({ ...pagedRoute('GET /v1/notifications'), ...opensFromCopy() }),
    markRead: build.mutation({
      ...route('POST /v1/notifications/read'),
      extraOptions: { isIncidental: true },
      invalidatesTags: ['home'],
    }),
    reach: build.query({ ...task(readReach), providesTags: ['reach'] }),
    requestPermission: build.mutation({
      ...task(({ device }) => device.notifications.requestPermission()),
      ...changesReach,
    }),
    chooseChannels: build.mutation({
      ...route('PATCH /v1/notifications/channels'),
      ...changesReach,
    }),
    sendEmailCode: build.mutation(route('POST /v1/notifications/email')),
    confirmEmail: build.mutation({
      ...route('POST /v1/notifications/email/confirm'),
      ...changesReach,
    }),
    forgetEmail: build.mutation({ ...route('DELETE /v1/notifications/email'), ...changesReach }),
  }),
});
