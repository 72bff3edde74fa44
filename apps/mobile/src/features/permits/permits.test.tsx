import { formats, PERMIT_NAMES } from '@city/domain';
import { screen } from '@testing-library/react-native';
import {
  answerInBrowser,
  createTestDevice,
  launch,
  launchSignedIn,
  tap,
  type,
} from '../../../../../test/screens/index.tsx';
import { commonTexts } from '../../i18n/index.ts';
import { texts as files } from '../files/texts.ts';
import { texts as payments } from '../payments/texts.ts';
import { texts as vehicles } from '../vehicles/texts.ts';
import { texts as zones } from '../zones/texts.ts';
import { applyTexts } from './apply/apply-texts.ts';
import { texts } from './texts.ts';

// Only a phone's network layer can read a file by its address, so Node sends the bytes itself.
jest.mock('../files/upload-file.ts', () => ({
  uploadFile:
    (id, { name }) =>
    async (_dispatch, _getState, { client, device }) => {
      const axios = require('axios');
      const form = axios.toFormData({});
      form.append('file', require('../../../../../test/support/sample-pdf.ts').SAMPLE_PDF, name);
      const headers = { authorization: `Bearer ${(await client.readTokens()).accessToken}` };
      return (await axios.put(`${device.apiUrl}/v1/files/${id}`, form, { headers })).data;
    },
}));

async function openApply() {
  await tap('Services', 'tab');
  await tap(/^My permits/);
  await tap(texts.en.apply);
}

test('a draft that was left with no vehicle takes the offered one in a single tap', async () => {
  const { device, quit } = await launchSignedIn();
  await openApply();
  await tap(new RegExp(PERMIT_NAMES.resident.en), 'radio');
  await screen.findByText(applyTexts.en.saved);
  await quit();

  await launch(device);
  await openApply();
  await tap(new RegExp(vehicles.en.useOffer));
  expect(await screen.findByRole('button', { name: vehicles.en.change })).toBeOnTheScreen();
});

test('a form outlives the app being killed under its camera, and is then paid for and cancelled', async () => {
  const { device, quit } = await launchSignedIn(createTestDevice());
  await openApply();
  expect(
    await screen.findByText(applyTexts.en.notOffered.both, { exact: false }),
  ).toBeOnTheScreen();
  await tap(new RegExp(PERMIT_NAMES.resident.en), 'radio');
  await tap(vehicles.en.add);
  await tap(new RegExp(`^${vehicles.en.addOffer} N`));
  await tap(new RegExp(zones.en.choose));
  await type(zones.en.search, 'z214');
  await tap(/Z214/);
  await tap(applyTexts.en.submit);
  expect(await screen.findByText(applyTexts.en.missing.documents)).toBeOnTheScreen();

  device.pickers.pick.mockResolvedValueOnce([{ name: 'tenancy.pdf' }]);
  await tap(files.en.sources.files);
  const pay = payments.en.payAmount(formats.en.money(30_000));
  await screen.findByRole('button', { name: pay });
  await quit();

  device.pickers.recover.mockResolvedValueOnce([{ name: 'photo.pdf' }]);
  await launch(device);
  await openApply();
  await screen.findByText('photo.pdf');
  expect(screen.getByText('tenancy.pdf')).toBeOnTheScreen();
  await tap(pay);
  await answerInBrowser(device, { choice: 'pay' });
  expect(await screen.findByText(texts.en.meanings.submitted)).toBeOnTheScreen();
  expect(screen.getByText('photo.pdf')).toBeOnTheScreen();

  await tap(texts.en.cancelling.application.label);
  await tap(texts.en.cancelNow);
  expect(await screen.findByText(/AED 300.00 · .*refunded/)).toBeOnTheScreen();
  await tap(commonTexts.en.back);
  expect(
    await screen.findByRole('button', { name: /Resident permit.*Cancelled/ }),
  ).toBeOnTheScreen();
});
