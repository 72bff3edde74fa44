import { mkdirSync, writeFileSync } from 'node:fs';
import { formats, REPORT_CATEGORY_NAMES } from '@city/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { texts as files } from '../../apps/mobile/src/features/files/texts.ts';
import { texts as payments } from '../../apps/mobile/src/features/payments/texts.ts';
import { formTexts as reportForm } from '../../apps/mobile/src/features/reports/form-texts.ts';
import { texts as reports } from '../../apps/mobile/src/features/reports/texts.ts';
import { texts as vehicles } from '../../apps/mobile/src/features/vehicles/texts.ts';
import { texts as zones } from '../../apps/mobile/src/features/zones/texts.ts';
import { answerInBrowser, launch, launchSignedIn, tap, type } from '../screens/index.tsx';

test('saves what a phone holds after parking, and then reporting with no connection', async () => {
  expect(process.env.RELEASE).toBeDefined();
  const { device, quit } = await launchSignedIn();
  await tap('Parking', 'tab');
  await fireEvent.press(await screen.findByLabelText('Area Z214'));
  await tap(zones.en.startParking);
  await tap(vehicles.en.add);
  await type(vehicles.en.code, 'D');
  await type(vehicles.en.number, '12345');
  await tap(vehicles.en.addTyped);
  await tap(payments.en.payAmount(formats.en.money(400)));
  await answerInBrowser(device, { choice: 'pay' });
  await waitFor(async () => expect(String(await device.files.folders())).toContain('receipt'));
  await quit();

  device.pickers.recover.mockResolvedValueOnce([{ uri: 'file:///photo.jpg' }]);
  await launch({ ...device, apiUrl: 'unreachable://server' });
  await tap('Services', 'tab');
  await tap(/^Report a violation/);
  await screen.findByRole('button', { name: files.en.remove(files.en.photo(1)) });
  await tap(REPORT_CATEGORY_NAMES.redLight.en, 'radio');
  await type(reportForm.en.description, 'White van');
  await tap(reportForm.en.placePin);
  await fireEvent.press(await screen.findByLabelText('Middle of the map'));
  await tap(reportForm.en.confirmPin);
  await tap(reportForm.en.submitLater);
  await screen.findByText(reports.en.meanings.queued);

  const folder = `test/fixtures/releases/${process.env.RELEASE}`;
  // The test device's viewers read only a file's address.
  const json = JSON.stringify(device.readStores(), (key, value) =>
    key === 'bytes' ? undefined : value,
  );
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/phone.json`, `${json}\n`);
});
