import { formats } from '@city/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answerInBrowser, launchSignedIn, tap, type } from '../../../../../test/screens/index.tsx';
import { texts as payments } from '../payments/texts.ts';
import { texts as vehicles } from '../vehicles/texts.ts';

const timeLeft = () => screen.getByRole('timer').props.children;

/** A text gets new props each time that it is rendered. */
async function textsRenderedByTick() {
  const before = new Set(screen.getAllByText(/./).map(({ props }) => props));
  const shown = timeLeft();
  await waitFor(() => expect(timeLeft()).not.toBe(shown));
  return screen
    .getAllByText(/./)
    .filter(({ props }) => !before.has(props))
    .map(({ props }) => props.children);
}

test('each second renders the countdown and nothing around it', async () => {
  const { device } = await launchSignedIn();
  await tap('Parking', 'tab');
  await fireEvent.press(await screen.findByLabelText('Area Z214'));
  await tap('Start parking');
  await tap(vehicles.en.add);
  await type(vehicles.en.code, 'D');
  await type(vehicles.en.number, '12345');
  await tap(vehicles.en.addTyped);
  await tap(payments.en.payAmount(formats.en.money(400)));
  await answerInBrowser(device, { choice: 'pay' });

  // Tried again, since a reply that arrives in the same second renders more.
  const expectOnlyCountdown = () =>
    waitFor(async () => expect(await textsRenderedByTick()).toEqual([timeLeft()]));
  await expectOnlyCountdown();
  await tap('Back');
  await tap('Home', 'tab');
  await expectOnlyCountdown();
});
