import * as Expo from 'expo-notifications';
import { notifications } from './notifications.ts';

jest.mock('expo-notifications', () => {
  const calls =
    'setNotificationHandler setNotificationCategoryAsync setNotificationChannelAsync getPermissionsAsync requestPermissionsAsync getExactAlarmPermissionsAsync requestExactAlarmPermissionsAsync getExpoPushTokenAsync scheduleNotificationAsync cancelAllScheduledNotificationsAsync getLastNotificationResponse clearLastNotificationResponse addNotificationResponseReceivedListener';
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    ...Object.fromEntries(calls.split(' ').map((name) => [name, jest.fn()])),
  };
});
jest.useFakeTimers();
const library = jest.mocked(Expo);

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('%j is %s', async (reply, expected) => {
  library.getPermissionsAsync.mockResolvedValue(reply);
  library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await notifications.permission()).toBe(expected);
});

test('the channel exists before Android is asked', async () => {
  await notifications.requestPermission();
  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('exact alarms are asked for once notifications are allowed', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: true });
  library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await notifications.permission()).toBe('inexact');
  await notifications.requestPermission();
  expect(library.requestExactAlarmPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a token that fails, or never comes, is none', async () => {
  library.getExpoPushTokenAsync
    .mockRejectedValueOnce(new Error('MISSING_INSTANCEID_SERVICE'))
    .mockReturnValueOnce(new Promise(() => {}));
  const tokens = Promise.all([notifications.pushToken(), notifications.pushToken()]);
  await jest.advanceTimersByTimeAsync(8000);
  expect(await tokens).toEqual([undefined, undefined]);
});

test('the latest schedule wins, even when it is given before the last has finished', async () => {
  const scheduled = new Map();
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduled.clear());
  library.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) =>
    scheduled.set(identifier, trigger.date),
  );
  await Promise.all([
    notifications.schedule([{ id: 'ended', inMs: 1000 }]),
    notifications.schedule([{ id: 'running', inMs: 5000 }]),
  ]);
  expect([...scheduled]).toEqual([['running', Date.now() + 5000]]);
});

test('the tap that started the app is told once', () => {
  library.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { link: '/profile' } } } },
  });
  const listener = jest.fn();
  notifications.onOpen(listener);
  expect(listener.mock.calls).toEqual([['/profile']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a reminder that can be extended is raised under a category with that button', async () => {
  const reminder = {
    id: 'a',
    title: 'Ends',
    body: '',
    link: '/parking/sessions/a/extend',
    inMs: 5,
  };
  await notifications.schedule([reminder]);
  const [{ content }] = library.scheduleNotificationAsync.mock.lastCall;
  expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith(content.categoryIdentifier, [
    expect.objectContaining({ buttonTitle: 'Extend', options: { opensAppToForeground: true } }),
  ]);
});
