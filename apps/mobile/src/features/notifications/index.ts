import { defineFeature, running } from '../../define-feature.ts';
import { inboxPages } from './queries.ts';
import { refusals } from './refusals.ts';
import { useNotificationTaps } from './use-notifications.ts';

export { InboxButton } from './inbox-button.tsx';
export { useReachQuery } from './queries.ts';
export { useAskForPermissionOnce } from './use-notifications.ts';

export const notifications = defineFeature({
  readAhead: [(read) => read.list(inboxPages)],
  refusals,
  background: running(useNotificationTaps),
});
