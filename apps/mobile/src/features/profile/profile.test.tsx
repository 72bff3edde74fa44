import { screen } from '@testing-library/react-native';
import { launchSignedIn, tap } from '../../../../../test/screens/index.tsx';
import { texts } from './texts.ts';

test('choosing Arabic turns the screen right to left without a restart', async () => {
  await launchSignedIn();
  await tap('Profile');
  await tap('العربية', 'radio');
  expect(await screen.findByText(texts.ar.personaQuestion)).toHaveStyle({
    writingDirection: 'rtl',
  });
});
