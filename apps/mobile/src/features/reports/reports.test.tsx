import { CITY_CENTRE, HOUR_MS, REPORT_CATEGORY_NAMES } from '@city/domain';
import { screen } from '@testing-library/react-native';
import { launch, launchSignedIn, tap, type } from '../../../../../test/screens/index.tsx';
import { texts as files } from '../files/texts.ts';
import { texts as vehicles } from '../vehicles/texts.ts';
import { formTexts } from './form-texts.ts';
import { texts } from './texts.ts';

const form = formTexts.en;

test('a report outlives the app being killed under its camera, and is then sent', async () => {
  const { device, quit } = await launchSignedIn();
  await tap('Services', 'tab');
  await tap(/^Report a violation/);
  await screen.findByText(form.positions.denied);
  await tap(REPORT_CATEGORY_NAMES.redLight.en, 'radio');
  await type(form.description, 'White van');
  await tap(form.submit);
  await screen.findByText(form.missing.point);
  await quit();

  device.pickers.recover.mockResolvedValueOnce([{ uri: 'file:///photo.jpg' }]);
  const oldFix = { status: 'found', point: CITY_CENTRE, accuracyMetres: 2000, ageMs: HOUR_MS };
  device.position.read = async () => oldFix;
  await launch(device);
  await tap('Services', 'tab');
  await tap(/^My reports/);
  await tap(/^Report a violation/);
  await tap(files.en.remove(files.en.photo(1)));
  await screen.findByText(form.positions.rough);
  await tap(form.submit);
  await screen.findByText(form.missing.point);
  await tap(form.placePin);
  await type(form.searchPlace, 'karama market');
  await tap('Karama Market');
  await tap('Move the pin 50 m north');
  await tap('Move the pin 50 m east');
  await screen.findByText('70 m north-east of Karama Market');
  await tap(form.confirmPin);
  await tap(form.hasPlate, 'switch');
  await type(vehicles.en.code, 'd');
  await type(vehicles.en.number, '123');
  await tap(form.submit);

  expect(await screen.findByText(texts.en.meanings.received)).toBeOnTheScreen();
  expect(screen.getByText(/White van/)).toBeOnTheScreen();
  expect(screen.getByText(/^RP-/)).toBeOnTheScreen();
  await tap(texts.en.reports);
  await screen.findByRole('button', { name: /White van.*RP-/ });
});
