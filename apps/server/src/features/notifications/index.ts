import { MINUTE_MS, SECOND_MS } from '@city/domain';
import { defineFeature } from '../../define-feature.ts';
import { ownRows, rowsThrough } from '../../platform/database/owners.ts';
import { countUnsent } from './count-unsent.ts';
import { hasUnread } from './inbox.ts';
import { readPushReceipts } from './read-push-receipts.ts';
import { routes } from './routes.ts';
import { sendMail } from './send-mail.ts';
import { sendPushes } from './send-pushes.ts';

export { listSent } from './inbox.ts';
export { dropWaitingNews, morningOf, notify, remindFromMorning } from './notify.ts';

export const notifications = defineFeature({
  routes: [routes],
  schedules: [
    { name: 'send-pushes', everyMs: SECOND_MS, run: sendPushes },
    { name: 'send-mail', everyMs: 5 * SECOND_MS, run: sendMail },
    { name: 'read-push-receipts', everyMs: MINUTE_MS, run: readPushReceipts },
  ],
  backlogs: [countUnsent],
  home: { hasUnread: { select: hasUnread } },
  personalData: {
    deliveries: { rows: rowsThrough('notification_id', 'notifications'), withheld: ['address'] },
    push_tickets: { rows: rowsThrough('notification_id', 'notifications'), withheld: ['token'] },
    notifications: { rows: ownRows },
    notification_channels: { rows: ownRows },
    email_confirmations: { rows: ownRows, withheld: ['code_hash'] },
    push_tokens: { rows: rowsThrough('sign_in_id', 'sign_ins'), withheld: ['token'] },
  },
});
