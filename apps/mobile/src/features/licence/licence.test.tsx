import { DELIVERY_NAMES, formats } from '@city/domain';
import { screen } from '@testing-library/react-native';
import { createSwitchedNetwork } from '../../../../../dev/mobile/offline-switch.tsx';
import {
  answerInBrowser,
  createTestDevice,
  launchSignedIn,
  tap,
  type,
} from '../../../../../test/screens/index.tsx';
import { interceptRequests } from '../../../../../test/screens/intercept-requests.ts';
import { commonTexts } from '../../i18n/index.ts';
import { texts as locations } from '../locations/texts.ts';
import { texts as payments } from '../payments/texts.ts';
import { texts } from '../renewals/texts.ts';

afterEach(() => jest.restoreAllMocks());

test('a courier’s address outlasts a decline, a licence is renewed for collection, and with no position kiosks are listed by name', async () => {
  const device = createTestDevice();
  device.position.read = device.position.readIfAllowed = async () => ({ status: 'unavailable' });
  device.network = createSwitchedNetwork(device.network);
  const holdHome = interceptRequests(/\/dashboard$/);
  await launchSignedIn(device);
  await tap('Services', 'tab');
  await tap(/^Renew licence/);
  await tap(new RegExp(DELIVERY_NAMES.courier.en), 'radio');
  await type(texts.en.address, 'Villa 4, Al Wasl Road');
  await type(texts.en.mobile, '0501234567');
  await tap(commonTexts.en.save);
  await screen.findByText(payments.en.payAmount(formats.en.money(34_000)));
  device.network.setCut(true);
  expect(await screen.findAllByText(/You are offline/)).toHaveLength(1);
  device.network.setCut(false);
  // The second payment does not wait for Home to hear of the first.
  const letGo = holdHome();
  await tap(payments.en.payAmount(formats.en.money(34_000)));
  await answerInBrowser(device, { choice: 'decline' });
  await tap(payments.en.changeOrder);
  await tap(texts.en.changeAddress);
  expect(await screen.findByDisplayValue('Villa 4, Al Wasl Road')).toBeOnTheScreen();

  await tap(commonTexts.en.close);
  await tap(new RegExp(DELIVERY_NAMES.kiosk.en), 'radio');
  await tap(payments.en.payAmount(formats.en.money(32_000)));
  await answerInBrowser(device, { choice: 'pay' });
  letGo();
  await tap(texts.en.kiosks);

  expect(await screen.findByText(locations.en.byName.unavailable)).toBeOnTheScreen();
  expect((await screen.findAllByText(/ kiosk$/))[0]).toHaveTextContent('Al Karama kiosk');
  await tap(/Al Karama kiosk/);
  expect(await screen.findByText('24 hours')).toBeOnTheScreen();
});
