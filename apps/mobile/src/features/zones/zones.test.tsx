import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { launchSignedIn, tap, type } from '../../../../../test/screens/index.tsx';

test('with location denied, the map says so and search finds the zone, which Android’s back button closes', async () => {
  await launchSignedIn();
  await tap('Parking', 'tab');
  await tap('Show where I am');
  expect(await screen.findByText(/Location is off/)).toBeVisible();

  await type('Zone or area', 'garhoud');
  await tap(/Al Garhoud/);
  expect(await screen.findByText('Prediction unavailable')).toBeVisible();

  if (Platform.OS !== 'android') return;
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitFor(() => expect(screen.queryByRole('heading', { name: /Al Garhoud/ })).toBeNull());
  expect(screen.getByRole('tab', { name: 'Parking' })).toBeSelected();
});
