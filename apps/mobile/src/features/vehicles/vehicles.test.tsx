import { screen } from '@testing-library/react-native';
import { launchSignedIn, tap, type } from '../../../../../test/screens/index.tsx';

test('an offered vehicle is added from Services, and named', async () => {
  await launchSignedIn();
  await tap('Services', 'tab');
  await tap(/My vehicles/);
  await tap('Add a vehicle');
  await tap(/^Add N \d+$/);
  await tap(/Mazda 3/);
  await tap('Name, default or remove');

  await type('Nickname (optional)', 'x'.repeat(31));
  await tap('Save');
  expect(await screen.findByText('Use up to 30 characters')).toBeVisible();
  await type('Nickname (optional)', 'School run');
  await tap('Save');
  expect(await screen.findByText('School run')).toBeVisible();
});
