import { screen } from '@testing-library/react-native';
import { launchSignedIn, tap, type } from '../../../../../test/screens/index.tsx';
import { interceptRequests } from '../../../../../test/screens/intercept-requests.ts';

afterEach(() => jest.restoreAllMocks());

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

test('a vehicle that is saved after its form was left does not take the user back again', async () => {
  const holdSaving = interceptRequests(/^POST .*\/vehicles$/);
  await launchSignedIn();
  await tap('Services', 'tab');
  await tap(/My vehicles/);
  await tap('Add a vehicle');
  const letGo = holdSaving();
  const saved = tap(/^Add N \d+$/);
  await screen.findByRole('button', { busy: true });
  await tap('Back');
  letGo();
  await saved;
  await tap(/Mazda 3/);
  expect(await screen.findByText('Name, default or remove')).toBeVisible();
});
