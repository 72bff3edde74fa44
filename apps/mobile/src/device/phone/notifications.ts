import { buttonFor, NOTIFICATION_BUTTONS, SECOND_MS } from '@city/domain';
import * as Expo from 'expo-notifications';
import type { LocalNotification, Notifications } from '../notifications.ts';
import { preferredLocale } from '../preferred-locale.ts';

/** The server names this channel in each push. */
const CHANNEL = 'default';
const CHANNEL_NAME = { en: 'Reminders and updates', ar: 'التذكيرات والتحديثات' };
const TOKEN_DEADLINE_MS = 8 * SECOND_MS;

// Without a handler, nothing is shown while the app is open.
Expo.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for no permission, and shows nothing, until the channel exists. iOS ignores it. */
const createChannel = () =>
  Expo.setNotificationChannelAsync(CHANNEL, {
    name: CHANNEL_NAME[preferredLocale()],
    importance: Expo.AndroidImportance.HIGH,
  });

/** A button opens the app, and so reaches `onOpen` as a tap does. */
const createButtons = () =>
  Promise.all(
    Object.entries(NOTIFICATION_BUTTONS).map(([identifier, { name }]) =>
      Expo.setNotificationCategoryAsync(identifier, [
        {
          identifier,
          buttonTitle: name[preferredLocale()],
          options: { opensAppToForeground: true },
        },
      ]),
    ),
  );

const permission: Notifications['permission'] = async () => {
  const { granted, canAskAgain } = await Expo.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  // From Android 14, a new app is refused exact alarms until the user allows them.
  return (await Expo.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
};

async function replaceScheduled(wanted: LocalNotification[]): Promise<void> {
  await Promise.all([Expo.cancelAllScheduledNotificationsAsync(), createButtons()]);
  for (const { id, title, body, link, inMs } of wanted) {
    await Expo.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { link }, categoryIdentifier: buttonFor(link) },
      trigger: {
        type: Expo.SchedulableTriggerInputTypes.DATE,
        date: Date.now() + inMs,
        channelId: CHANNEL,
      },
    });
  }
}

/** Replacements take turns, or an earlier one could add back what a later one has cancelled. */
let scheduling = Promise.resolve();

export const notifications: Notifications = {
  permission,

  async requestPermission() {
    await createChannel();
    if ((await permission()) === 'inexact') await Expo.requestExactAlarmPermissionsAsync();
    else await Expo.requestPermissionsAsync();
  },

  async pushToken() {
    await Promise.all([createChannel(), createButtons()]);
    // Without a connection, iOS neither gives a token nor fails.
    const deadline = new Promise<undefined>((resolve) =>
      setTimeout(() => resolve(undefined), TOKEN_DEADLINE_MS),
    );
    return (await Promise.race([Expo.getExpoPushTokenAsync().catch(() => undefined), deadline]))
      ?.data;
  },

  schedule: (wanted) =>
    (scheduling = scheduling.catch(() => {}).then(() => replaceScheduled(wanted))),

  onOpen(listener) {
    const open = (response: Expo.NotificationResponse | null) => {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Expo.clearLastNotificationResponse();
      listener(link);
    };
    open(Expo.getLastNotificationResponse());
    const taps = Expo.addNotificationResponseReceivedListener(open);
    return () => taps.remove();
  },

  async forgetUser() {
    await Promise.allSettled([
      this.schedule([]),
      Expo.dismissAllNotificationsAsync(),
      Expo.unregisterForNotificationsAsync(),
    ]);
  },
};
