import { formats } from '@city/domain';
import { screen } from '@testing-library/react-native';
import { answerInBrowser, launchSignedIn, tap } from '../../../../../test/screens/index.tsx';
import { texts as payments } from '../payments/texts.ts';
import { texts as vehicles } from '../vehicles/texts.ts';
import { texts } from './texts.ts';

test('a test is booked for a vehicle that is added on the way, after a decline, and gives a pass', async () => {
  const { device } = await launchSignedIn();
  await tap('Services', 'tab');
  await tap(/^My test bookings/);
  await tap(texts.en.book);
  await tap(vehicles.en.add);
  await tap(new RegExp(`^${vehicles.en.addOffer} N`));
  await tap(/Al Qusais test centre/);
  await tap('15:00', 'radio');
  const pay = payments.en.payAmount(formats.en.money(17_000));
  await tap(pay);
  await answerInBrowser(device, { choice: 'decline' });
  await tap(payments.en.changeOrder);
  expect(await screen.findByRole('radio', { name: '15:00' })).toBeChecked();

  await tap(pay);
  await answerInBrowser(device, { choice: 'pay' });
  expect(await screen.findByLabelText(texts.en.qrCode)).toBeOnTheScreen();
});
