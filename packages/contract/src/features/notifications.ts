import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Exact, Id, Moment, Nullable, Text } from '../shapes.ts';

const Wording = Type.Object({ title: Type.String(), body: Type.String() });

const Notification = Type.Object({
  id: Id,
  text: Type.Object({ en: Wording, ar: Wording }),
  /** The screen that it opens. */
  link: Type.String(),
  createdAt: Moment,
  isRead: Type.Boolean(),
});
export type Notification = Static<typeof Notification>;

const Channels = Type.Object({
  wantsPush: Type.Boolean(),
  wantsEmail: Type.Boolean(),
  /** Null until an address is confirmed. */
  email: Nullable(Type.String()),
  /** The address whose code can still be entered. */
  pendingEmail: Nullable(Type.String()),
  /** One whose code ran out in the last day. */
  expiredEmail: Nullable(Type.String()),
  /** Whether the sign-in that asks has a working push token. */
  hasPushToken: Type.Boolean(),
});
export type Channels = Static<typeof Channels>;

export const notificationEndpoints = defineEndpoints({
  'GET /v1/notifications': {
    audience: 'user',
    summary: 'List the inbox, newest first, a page at a time',
    query: Type.Object({ cursor: Type.Optional(Id) }),
    response: Type.Object({ notifications: Type.Array(Notification), nextCursor: Nullable(Id) }),
  },
  'POST /v1/notifications/read': {
    audience: 'user',
    summary: 'Mark a notification, and all before it, as read',
    body: Exact({ throughId: Id }),
  },
  'GET /v1/notifications/channels': {
    audience: 'user',
    summary: 'Read how the user is notified',
    response: Channels,
  },
  'PATCH /v1/notifications/channels': {
    audience: 'user',
    summary: 'Switch push or mail on or off',
    body: Exact({
      wantsPush: Type.Optional(Type.Boolean()),
      wantsEmail: Type.Optional(Type.Boolean()),
    }),
  },
  'PUT /v1/notifications/push-token': {
    audience: 'user',
    summary: 'Register this phone for as long as this sign-in lasts',
    body: Exact({ token: Type.String({ pattern: '^Expo(nent)?PushToken\\[[!-~]{1,200}\\]$' }) }),
  },
  'POST /v1/notifications/email': {
    audience: 'user',
    summary: 'Mail a one-time code to an address',
    body: Exact({ address: Text(500) }),
  },
  'POST /v1/notifications/email/confirm': {
    audience: 'user',
    summary: 'Confirm the address with its code',
    body: Exact({ code: Text(40) }),
  },
  'DELETE /v1/notifications/email': { audience: 'user', summary: 'Forget the address' },
});
