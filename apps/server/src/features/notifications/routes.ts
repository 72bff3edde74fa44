import type { Routes } from '../../platform/http/routes.ts';
import { readChannels, registerPhone, saveChannels } from './channels.ts';
import { confirmEmail, sendEmailCode } from './confirm-email.ts';
import type { NotificationsContext } from './context.ts';
import { listInbox, markRead } from './inbox.ts';

export function routes(context: NotificationsContext): Partial<Routes> {
  const { db, clock } = context;
  return {
    'GET /v1/notifications': ({ userId, query }) => listInbox(db, userId, query.cursor),
    'POST /v1/notifications/read': ({ userId, body }) => markRead(db, userId, body.throughId),
    'GET /v1/notifications/channels': ({ userId, signInId }) =>
      readChannels(db, userId, signInId, clock.now()),
    'PATCH /v1/notifications/channels': ({ userId, body }) =>
      saveChannels(db, userId, { wants_push: body.wantsPush, wants_email: body.wantsEmail }),
    'PUT /v1/notifications/push-token': ({ userId, signInId, body }) =>
      registerPhone(db, userId, signInId, body.token),
    'POST /v1/notifications/email': ({ userId, body }) =>
      sendEmailCode(context, userId, body.address),
    'POST /v1/notifications/email/confirm': ({ userId, body }) =>
      confirmEmail(context, userId, body.code),
    'DELETE /v1/notifications/email': ({ userId }) => saveChannels(db, userId, { email: null }),
  };
}
