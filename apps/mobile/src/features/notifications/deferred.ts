export { ChannelsScreen } from './channels-screen.tsx';
export { InboxScreen } from './inbox-screen.tsx';
export { useReachQuery } from './queries.ts';
export { useAskForPermissionOnce, useNotificationTaps } from './use-notifications.ts';
