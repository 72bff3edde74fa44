import { formats } from '@city/domain';
import { screen } from '@testing-library/react-native';
import { answerInBrowser, launchSignedIn, tap } from '../../../../../test/screens/index.tsx';
import { texts as payments } from '../payments/texts.ts';
import { texts as vehicles } from '../vehicles/texts.ts';
import { texts } from './texts.ts';

test('a test is booked for a vehicle that is added on the way, and gives a pass', async () => {
  const { device } = await launchSignedIn();
  await tap('Services', 'tab');
  await tap(/^My test bookings/);
  await tap(texts.en.book);
  await tap(vehicles.en.add);
  await tap(new RegExp(`^${vehicles.en.addOffer} N`));
  await tap(/Al Qusais test centre/);
  await tap('15:00', 'radio');
  await tap(payments.en.payAmount(formats.en.money(17_000)));
  await answerInBrowser(device, { choice: 'pay' });
  expect(await screen.findByLabelText(texts.en.qrCode)).toBeOnTheScreen();
});
