export { InboxScreen as default } from '../../features/notifications/index.ts';
