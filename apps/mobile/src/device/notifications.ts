export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  link: string;
  /** A delay and not a time, since the phone's clock may be wrong. */
  inMs: number;
}

/** With `inexact` notifications are shown, but Android may put off those that the app schedules. */
export type NotificationPermission =
  'granted' | 'inexact' | 'denied' | 'undetermined' | 'unsupported';

export interface Notifications {
  permission: () => Promise<NotificationPermission>;
  /** Asks for whichever is missing first. */
  requestPermission: () => Promise<void>;
  /** Undefined where none can be had, as on a phone without Google's services. */
  pushToken: () => Promise<string | undefined>;
  /** Makes these the only notifications that the device will raise by itself. */
  schedule: (notifications: LocalNotification[]) => Promise<void>;
  /** Tells of each tap, and of one that started the app. */
  onOpen: (listener: (link: string) => void) => () => void;
  /** Leaves nothing of a user who signs out: scheduled, on show, or still to be pushed. */
  forgetUser: () => Promise<void>;
}
