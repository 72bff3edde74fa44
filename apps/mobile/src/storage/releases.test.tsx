import { readdirSync, readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { createTestDevice, launch, tap } from '../../../../test/screens/index.tsx';
import { texts as documents } from '../features/documents/texts.ts';
import { alertTexts } from '../features/reports/alert-texts.ts';
import { texts as reports } from '../features/reports/texts.ts';

const RELEASES = 'test/fixtures/releases';

test.each(readdirSync(RELEASES))(
  'the store of %s opens whole with no connection',
  async (release) => {
    const saved = JSON.parse(readFileSync(`${RELEASES}/${release}/phone.json`, 'utf8'));
    const device = createTestDevice('ar', saved);
    await launch({ ...device, apiUrl: 'unreachable://server' });
    expect(await screen.findByText('Noor')).toBeVisible();

    await tap(new RegExp(alertTexts.en.unsentCount(1)));
    await tap(/White van/);
    expect(await screen.findByText(reports.en.meanings.queued)).toBeVisible();
    await tap('Back');
    await tap('Back');

    await tap('Documents', 'tab');
    await tap(/Driving licence/);
    // 1.0.0 saved only the PDF, which therefore opens by itself.
    if (release !== '1.0.0') await tap(documents.en.showPdf);
    expect(await screen.findByLabelText('file:///Driving-licence.pdf')).toBeVisible();
    await tap('Back');
    await tap(/^History/);
    expect(await screen.findByText(/Z214/)).toBeOnTheScreen();

    expect(device.readStores()).toMatchObject({ secrets: saved.secrets, folders: saved.folders });
  },
);

test('a purchase that 1.0.0 left unanswered is still being checked', async () => {
  const saved = JSON.parse(readFileSync(`${RELEASES}/1.0.0/phone.json`, 'utf8'));
  saved.records['user/cart'] = JSON.stringify({
    contents: JSON.stringify({ order: { product: 'tollRecharge' }, amountFils: 10_000 }),
    idempotencyKey: '7f0c0d0e-5a0b-4a56-9c53-0d1f2f6f3a11',
    expiresAt: '2030-01-07T05:15:00.000Z',
  });
  await launch({ ...createTestDevice('en', saved), apiUrl: 'unreachable://server' });
  expect(await screen.findByText(/no answer yet about AED.100\.00/)).toBeVisible();
});
