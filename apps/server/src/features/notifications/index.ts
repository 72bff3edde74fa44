export { notificationsFeature } from './feature.ts';
export { hasUnread } from './inbox.ts';
export { dropWaitingNews, morningOf, notify } from './notify.ts';
