import { linkTo } from '@city/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  answerInBrowser,
  createTestDevice,
  launchSignedIn,
  tap,
} from '../../../../../test/screens/index.tsx';

async function parkForAnHour(device) {
  await launchSignedIn(device);
  await tap('Add a vehicle');
  await tap(/^Add N \d+$/);
  await screen.findByText('Vehicles');
  await act(async () => router.navigate(linkTo('/parking/start?zone=Z214')));
  await tap('Pay AED 4.00');
  expect(device.notifications.requestPermission).not.toHaveBeenCalled();
  await answerInBrowser(device, { choice: 'pay' });
  await screen.findByText(/^Reminder at/);
  await waitFor(() => expect(screen.queryByText(/Only inside the app/)).toBeNull());
}

const minutesToReminders = (device) =>
  device.notifications.schedule.mock.lastCall[0].map(
    ({ inMs }) => Math.ceil(inMs / 300_000 - 0.1) * 5,
  );

test('a phone with no push token keeps its own reminder, through an extension and an early end', async () => {
  const device = createTestDevice();
  const { permission } = device.notifications;
  device.notifications.permission = async () => (await permission()).replace('granted', 'inexact');
  await parkForAnHour(device);
  await waitFor(() => expect(minutesToReminders(device)).toEqual([50]));
  expect(screen.getByText(/It can come late/)).toBeVisible();

  const [[{ link }]] = device.notifications.schedule.mock.lastCall;
  await act(async () => device.notifications.onOpen.mock.lastCall[0](link));
  await tap('Pay AED 2.00');
  await answerInBrowser(device, { choice: 'pay' });
  await waitFor(() => expect(minutesToReminders(device)).toEqual([80]));

  await tap('End early');
  await tap('End parking');
  await waitFor(() => expect(minutesToReminders(device)).toEqual([]));
  expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);

  await act(async () => device.notifications.onOpen.mock.lastCall[0](link));
  await screen.findByText(/^This session is over/);
  expect(screen.queryByText('Now paid until')).toBeNull();
});

test('a phone with a push token leaves the reminder to the server, and is cleared at sign-out', async () => {
  const device = createTestDevice();
  device.notifications.pushToken.mockResolvedValue(`ExponentPushToken[${Math.random()}]`);
  await parkForAnHour(device);
  expect(device.notifications.schedule.mock.calls.flat(2)).toEqual([]);

  await tap('Back');
  await tap('Notifications');
  await tap('Choose how you are told');
  expect(await screen.findByRole('switch', { checked: true })).toBeVisible();

  await act(async () => router.navigate(linkTo('/profile')));
  await tap('Sign out');
  await screen.findByText('Sign out?');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await waitFor(() => expect(device.notifications.forgetUser).toHaveBeenCalled());
});
