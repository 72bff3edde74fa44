import { readdirSync, readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { createTestDevice, launch, tap } from '../../../../test/screens/index.tsx';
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
    expect(await screen.findByLabelText('file:///Driving-licence.pdf')).toBeVisible();
    await tap('Back');
    await tap(/^History/);
    expect(await screen.findByText(/Z214/)).toBeOnTheScreen();

    expect(device.readStores()).toMatchObject({ secrets: saved.secrets, folders: saved.folders });
  },
);
