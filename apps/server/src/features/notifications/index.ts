export { notificationsFeature } from './feature.ts';
export { selectUnreadCount } from './inbox.ts';
export { notify } from './notify.ts';
