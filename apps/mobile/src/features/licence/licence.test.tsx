import { DELIVERY_NAMES, formats } from '@city/domain';
import { screen } from '@testing-library/react-native';
import {
  answerInBrowser,
  createTestDevice,
  launchSignedIn,
  tap,
} from '../../../../../test/screens/index.tsx';
import { commonTexts } from '../../i18n/index.ts';
import { texts as locations } from '../locations/texts.ts';
import { texts as payments } from '../payments/texts.ts';
import { texts } from './texts.ts';

test('a licence is renewed for collection, and kiosks are listed by name when no position comes', async () => {
  const device = createTestDevice();
  device.position.read = device.position.readIfAllowed = async () => ({ status: 'unavailable' });
  await launchSignedIn(device);
  await tap('Services', 'tab');
  await tap(/^Renew licence/);
  await tap(new RegExp(DELIVERY_NAMES.courier.en), 'radio');
  await tap(commonTexts.en.close);
  await tap(new RegExp(DELIVERY_NAMES.kiosk.en), 'radio');
  await tap(payments.en.payAmount(formats.en.money(32_000)));
  await answerInBrowser(device, { choice: 'pay' });
  await tap(texts.en.kiosks);

  expect(await screen.findByText(locations.en.byName.unavailable)).toBeOnTheScreen();
  expect((await screen.findAllByText(/ kiosk$/))[0]).toHaveTextContent('Al Karama kiosk');
  await tap(/Al Karama kiosk/);
  expect(await screen.findByText(locations.en.allDay)).toBeOnTheScreen();
});
