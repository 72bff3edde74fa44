import { screen, waitFor } from '@testing-library/react-native';
import { launch, launchSignedIn, tap } from '../../../../../test/screens/index.tsx';
import { texts as history } from '../history/texts.ts';
import { isOutdated, placeOf } from './stored-files.ts';
import { texts } from './texts.ts';

test('from a cold start with no connection, the licence opens and is shared, and history is there', async () => {
  const { device, quit } = await launchSignedIn();
  await waitFor(async () => {
    expect(String(await device.files.folders())).toContain('licence');
    expect(String(await device.localDatabase.keys())).toContain('history');
  });
  await quit();

  await launch({ ...device, apiUrl: 'unreachable://server' });
  await tap(texts.en.title, 'tab');
  // Jest's phones have text at 200%, and a title stops at 140%.
  const title = await screen.findByRole('heading', { name: texts.en.title });
  expect(title).toHaveStyle({ fontSize: 26 * 1.4, lineHeight: 38 * 1.4 });
  expect(title).toHaveProp('allowFontScaling', false);
  await tap(/Driving licence.*Light vehicle/);
  expect(await screen.findByText(/A copy of the registry’s record/)).toBeVisible();
  await tap(texts.en.showPdf);
  expect(await screen.findByLabelText('file:///Driving-licence.pdf')).toBeVisible();
  expect(await screen.findByText(/You are offline. Shown as of/)).toBeVisible();
  await tap(texts.en.share);
  expect(device.files.share).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Driving-licence.pdf' }),
    'application/pdf',
  );

  await tap('Back');
  await tap(/^History/);
  expect(await screen.findByText(history.en.noneHint)).toBeVisible();
});

test('a stored PDF goes when it is replaced or withdrawn, but an older receipt stays', () => {
  const licence = { kind: 'licence', id: 'current', revision: 'b' };
  const isDropped = (document) => isOutdated(placeOf(document).folder, [licence]);
  expect(isDropped(licence)).toBe(false);
  expect(isDropped({ ...licence, revision: 'a' })).toBe(true);
  expect(isDropped({ kind: 'permit', id: '1', revision: 'a' })).toBe(true);
  expect(isDropped({ kind: 'receipt', id: '2', revision: 'delivered' })).toBe(false);
  expect(isOutdated('statements', [licence])).toBe(false);
});
