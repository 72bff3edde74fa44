import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { redirectSystemPath } from '../../app/+native-intent.ts';
import { externalPages } from './external-pages.ts';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove() {} })),
  getInitialURL: jest.fn(async () => null),
}));

const returned = 'citytransport://return?state=s&code=c';
const listener = jest.fn();
beforeEach(() => jest.clearAllMocks());

test('a session that ends in success is announced as a return', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url: returned });
  const stop = externalPages.onReturn(listener);
  await externalPages.reserve().show('https://id.example');
  stop();
  expect(listener.mock.calls).toEqual([[returned]]);
});

test('a link that follows a dismissal is announced, and other links are not', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'dismiss' });
  const stop = externalPages.onReturn(listener);
  await externalPages.reserve().show('https://id.example');
  const [[, raiseLink]] = jest.mocked(Linking.addEventListener).mock.calls;
  raiseLink({ url: 'citytransport://parking' });
  raiseLink({ url: returned });
  stop();
  expect(listener.mock.calls).toEqual([[returned]]);
});

test('a return that starts the app is announced, and opens Home', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(returned);
  expect(await new Promise((resolve) => externalPages.onReturn(resolve))).toBe(returned);
  expect(redirectSystemPath({ path: returned, initial: true })).toBe('/');
  expect(redirectSystemPath({ path: returned, initial: false })).toBeNull();
});
