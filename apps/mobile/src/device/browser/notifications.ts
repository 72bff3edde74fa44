import type { Notifications } from '../notifications.ts';

const nothing = async () => undefined;

/** Expo cannot push to a browser, and a closed tab cannot ring. The app offers mail there instead. */
export const notifications: Notifications = {
  permission: async () => 'unsupported',
  requestPermission: nothing,
  pushToken: nothing,
  schedule: nothing,
  onOpen: () => () => {},
  forgetUser: nothing,
};
