import { formats, LOCALES } from '@city/domain';
import { screen } from '@testing-library/react-native';
import {
  answerInBrowser,
  createTestDevice,
  launchSignedIn,
  tap,
  type,
} from '../../../../../test/screens/index.tsx';
import { commonTexts } from '../../i18n/index.ts';
import { texts as dashboard } from '../dashboard/texts.ts';
import { cardTexts } from '../payments/card-texts.ts';
import { texts as payments } from '../payments/texts.ts';
import { texts as vehicles } from '../vehicles/texts.ts';
import { texts as zones } from '../zones/texts.ts';
import { correctionTexts } from './correction/texts.ts';
import { offerTexts } from './offer-texts.ts';
import { texts } from './texts.ts';

async function launchInZ318(locale, ageMs: number) {
  const device = createTestDevice(locale);
  const point = { latitude: 25.2438, longitude: 55.3045 };
  device.position.readIfAllowed = async () => ({
    status: 'found',
    point,
    accuracyMetres: 10,
    ageMs,
  });
  await launchSignedIn(device);
  await tap(vehicles[locale].add);
  await type(vehicles[locale].code, 'D');
  await type(vehicles[locale].number, '12345');
  await tap(vehicles[locale].addTyped);
  return device;
}

test.each(LOCALES)(
  'a card is saved, a wrong zone corrected, two taps park again, and another card stays chosen (%s)',
  async (locale) => {
    const [t, cards, correction] = [texts[locale], cardTexts[locale], correctionTexts[locale]];
    const { code, money } = formats[locale];
    const device = await launchInZ318(locale, 0);
    await tap(offerTexts[locale].parkHere);
    await tap(zones[locale].change);
    await tap(/Z118/);
    expect(await screen.findByText(zones[locale].outside(code('Z118')))).toBeVisible();
    await tap(new RegExp(cards.save), 'switch');
    await tap(payments[locale].payAmount(money(400)));
    await answerInBrowser(device, { choice: 'pay' });

    await tap(new RegExp(correction.offer));
    await tap(zones[locale].switchTo(code('Z318')));
    await tap(correction.confirm);
    expect(await screen.findByText(correction.corrected)).toBeVisible();
    await tap(t.endEarly);
    await tap(t.endNow);
    await screen.findByText(t.over.ended);
    await tap(commonTexts[locale].back);

    await tap(offerTexts[locale].parkHere);
    await tap(payments[locale].payAmount(money(400)));
    expect(await screen.findByText(t.covered)).toBeVisible();
    expect(device.browser.url).toBeUndefined();

    await tap(t.extend);
    await tap(cards.change);
    await tap(new RegExp(cards.anotherCard), 'radio');
    await tap(payments[locale].payAmount(money(200)));
    await answerInBrowser(device, { choice: 'decline' });
    await tap(payments[locale].changeOrder);
    await screen.findByText(payments[locale].payAmount(money(200)));
    expect(screen.queryByText(/4242/)).toBeNull();
    await tap(commonTexts[locale].back);

    await tap(commonTexts[locale].back);
    await tap(dashboard[locale].profile);
    await tap(cards.savedCards);
    await tap(/4242/);
    await tap(cards.removeNow);
    expect(await screen.findByText(cards.none)).toBeVisible();
  },
);

test('a stale position neither suggests a zone nor warns', async () => {
  await launchInZ318('en', 5 * 60_000);
  await tap('Start parking');
  await tap(/Choose a zone/);
  await tap(/Z118/);
  await screen.findByText('Pay AED 4.00');
  expect(screen.queryByText(/You seem to be outside/)).toBeNull();
});
