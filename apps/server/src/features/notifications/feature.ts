import { MINUTE_MS, SECOND_MS } from '@city/domain';
import type { Feature } from '../../platform/feature.ts';
import { readChannels, registerPhone, saveChannels } from './channels.ts';
import { confirmEmail, sendEmailCode } from './confirm-email.ts';
import type { NotificationsContext } from './context.ts';
import { listInbox, markRead } from './inbox.ts';
import { readPushReceipts } from './read-push-receipts.ts';
import { sendMail } from './send-mail.ts';
import { sendPushes } from './send-pushes.ts';

export function notificationsFeature(context: NotificationsContext): Feature {
  const { db, clock } = context;
  return {
    routes: {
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
    },
    schedules: [
      { name: 'send-pushes', everyMs: 2 * SECOND_MS, run: () => sendPushes(context) },
      { name: 'send-mail', everyMs: 5 * SECOND_MS, run: () => sendMail(context) },
      { name: 'read-push-receipts', everyMs: MINUTE_MS, run: () => readPushReceipts(context) },
    ],
  };
}
