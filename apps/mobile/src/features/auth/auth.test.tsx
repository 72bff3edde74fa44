import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  answerInBrowser,
  createTestDevice,
  launch,
  launchSignedIn,
  tap,
  waitForBrowser,
} from '../../../../../test/screens/index.tsx';
import { createStorage, defineUnsent } from '../../storage/index.ts';

test('a callback that arrives after the browser was reported dismissed still signs in', async () => {
  const device = createTestDevice();
  await launch(device);
  await tap('Sign in with UAE PASS');
  await waitForBrowser(device);
  await act(async () => device.browser.dismiss());
  expect(await screen.findByText('Sign-in cancelled')).toBeVisible();

  await answerInBrowser(device, { person: 'new' });
  expect(await screen.findByText('Noor Khalil')).toBeVisible();
});

test('a sign-in survives the app being killed while the user approves', async () => {
  const device = createTestDevice();
  const app = await launch(device);
  await tap('Sign in with UAE PASS');
  await waitForBrowser(device);
  await app.unmount();

  await launch(device);
  await screen.findByText('Sign in with UAE PASS');
  await answerInBrowser(device, { person: 'new' });
  expect(await screen.findByText('Profile setup')).toBeVisible();
});

test('tokens that outlived an uninstall are wiped, and Welcome shows', async () => {
  const { device, quit } = await launchSignedIn();
  await quit();

  await launch({ ...createTestDevice(), secureStorage: device.secureStorage });
  expect(await screen.findByText('Sign in with UAE PASS')).toBeVisible();
  expect(await device.secureStorage.get('tokens')).toBeNull();
});

test('a cold start with no connection stays signed in, and shows Home as it was saved', async () => {
  const { device, quit } = await launchSignedIn();
  await screen.findByText('Add a vehicle to start parking');
  await quit();

  await launch({ ...device, apiUrl: 'unreachable://server' });
  expect(await screen.findByText('Noor')).toBeVisible();
  expect(await screen.findByText(/You are offline. Shown as of/)).toBeVisible();
});

test('signing out shows Welcome only once unsent work is wiped', async () => {
  const { device } = await launchSignedIn();
  const draft = defineUnsent(JSON.parse(device.readStores().secrets.profile).id, 'draft');
  const storage = createStorage(device);
  await storage.write(draft, 'A pothole');
  const remove = device.localDatabase.remove.bind(null);
  const disk = Promise.withResolvers();
  const removeOnceFree = jest.fn((key) => disk.promise.then(() => remove(key)));
  device.localDatabase.remove = removeOnceFree;

  await tap('Profile');
  await tap('Sign out');
  await fireEvent.press((await screen.findAllByRole('button', { name: 'Sign out' })).at(-1));
  await waitFor(() => expect(removeOnceFree).toHaveBeenCalledWith(draft.key));
  expect(screen.queryByText('Sign in with UAE PASS')).toBeNull();

  disk.resolve();
  expect(await screen.findByText('Sign in with UAE PASS')).toBeVisible();
  expect(await storage.read(draft)).toBeUndefined();
});

test('a sign-in that the server has ended leads to Welcome, with the reason and nothing kept', async () => {
  const { device, quit } = await launchSignedIn();
  await quit();
  await device.secureStorage.set(
    'tokens',
    JSON.stringify({ accessToken: 'ended', refreshToken: 'ended' }),
  );

  await launch(device);
  expect(await screen.findByText(/Your sign-in has ended/)).toBeVisible();
  // The two public lists need no sign-in, so a request that was under way may still save them.
  const personal = /^user\/(?!copies\/(zones|locations)\/)/;
  expect((await device.localDatabase.keys()).filter((key) => personal.test(key))).toEqual([]);
});
