import { screen } from '@testing-library/react-native';
import { launchSignedIn, tap, type } from '../../../../../test/screens/index.tsx';

test('with location denied, the map says so and search finds the zone', async () => {
  await launchSignedIn();
  await tap('Parking', 'tab');
  await tap('Show where I am');
  expect(await screen.findByText(/Location is off/)).toBeVisible();

  await type('Zone or area', 'garhoud');
  await tap(/Al Garhoud/);
  expect(await screen.findByText('Prediction unavailable')).toBeVisible();
});
