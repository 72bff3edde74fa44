export { notificationsFeature } from './feature.ts';
export { hasUnread } from './inbox.ts';
export { notify } from './notify.ts';
