import { screen } from '@testing-library/react-native';
import { launchSignedIn, tap, type } from '../../../../../test/screens/index.tsx';
import { parts } from '../../features.ts';
import { offerOf } from './offers.ts';

test('a reply’s button opens its screen, filled in', async () => {
  await launchSignedIn();
  await tap('Ask the assistant');
  await type('Your message', 'park z214 for an hour and a half');
  await tap('Send');
  await screen.findByText(/costs AED 6.00/);
  await tap('Pay for parking');
  expect(await screen.findByText('Al Garhoud')).toBeVisible();
  expect(screen.getByText('1 h 30 min')).toBeVisible();
});

test.each([
  { name: 'bank.transfer', params: {} },
  { name: 'constructor', params: {} },
  { name: 'toll.recharge', params: { amount: 5000 } },
  { name: 'parking.start', params: { zone: '../profile' } },
  { name: 'history', params: { redirect: 'elsewhere' } },
])('%j gets no button', (action) => {
  expect(offerOf(parts, action, {})).toBeUndefined();
});

test('a choice of amounts shows both, in the reply’s language', async () => {
  await launchSignedIn();
  await tap('Ask the assistant');
  await type('Your message', 'اشحن سالك ٥٠ او ١٠٠');
  await tap('Send');
  expect(await screen.findByText(/^تعبئة سالك · .*50\.00/)).toBeVisible();
  expect(screen.getByText(/^تعبئة سالك · .*100\.00/)).toBeVisible();
});

test('“Until I leave” is shown, and not extended', () => {
  const home = { activeSessions: [{ id: 'a', meter: {} }] };
  expect(offerOf(parts, { name: 'parking.extend', params: {} }, { home })?.link).toBe(
    '/parking/sessions/a',
  );
});

test('extending goes straight to the session only when there is just one', () => {
  const extend = { name: 'parking.extend', params: { minutes: 60 } };
  expect(offerOf(parts, extend, { home: { activeSessions: [{ id: 'a' }] } })?.link).toBe(
    '/parking/sessions/a/extend?minutes=60',
  );
  expect(
    offerOf(parts, extend, { home: { activeSessions: [{ id: 'a' }, { id: 'b' }] } })?.link,
  ).toMatch(/^\/parking\/sessions\?/);
});
