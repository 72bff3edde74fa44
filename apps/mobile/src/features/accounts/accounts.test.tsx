import { formats, LOCALES } from '@city/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  answerInBrowser,
  createTestDevice,
  launch,
  launchSignedIn,
  tap,
  type,
} from '../../../../../test/screens/index.tsx';
import { texts as payments } from '../payments/texts.ts';
import { texts as rewards } from '../rewards/texts.ts';
import { texts } from './texts.ts';

/** Suites share one city, so each test needs numbers of its own. */
const newNumber = (digits: number) => `${process.hrtime.bigint()}1`.slice(-digits);
const see = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

test.each(LOCALES)(
  'a card is linked and recharged by tap, across a killed app (%s)',
  async (locale) => {
    const [t, { money }, tagId] = [texts[locale], formats[locale], newNumber(10)];
    const { device, quit } = await launchSignedIn(createTestDevice(locale));
    const tapCard = async (label: string, pullAway?: string) => {
      device.nfc.present({ tagId, pullAway });
      await tap(label);
    };
    await tap(t.title, 'tab');
    await tap(new RegExp(t.kinds.fareCard.link));
    await tapCard(t.readByTap);
    await screen.findByDisplayValue(tagId);
    await tap(t.linkCard);

    await tap(t.rechargeByTap);
    await tapCard(t.tapCard);
    await tap(payments[locale].payAmount(money(5000)));
    await answerInBrowser(device, { choice: 'pay' });
    await see(t.secondTap);
    await tapCard(t.tapCard, 'afterCommit');
    await see(t.loadHints.toCheck);
    await tap(t.later);

    await quit();
    await launch(device);
    await tap(new RegExp(t.loadTitles.toCheck('.*50\\.00.*')));
    await tapCard(t.tapCard);
    await see(t.loadTitles.loaded(money(5000)));
    await see(money(6000));
  },
);

test('a scan is closed when the app goes to the background, and a new one works', async () => {
  const [t, tagId] = [texts.en, newNumber(10)];
  const { device } = await launchSignedIn();
  await tap(/Link your nol card/);
  await tap(t.readByTap);
  await see(t.phases.scanning);

  const listeners = jest
    .mocked(AppState)
    .addEventListener.mock.calls.map(([, listener]) => listener);
  await waitFor(() =>
    ['background', 'active'].map((state) => listeners.map((tell) => tell(state))),
  );
  await tap(t.readByTap);
  device.nfc.present({ tagId });
  expect(await screen.findByDisplayValue(tagId)).toBeOnTheScreen();
});

test('a toll account is linked, recharged with Arabic digits and unlinked', async () => {
  const t = texts.en;
  const { device } = await launchSignedIn();
  await tap(t.title, 'tab');
  await tap(/Link your Salik account/);
  await type(t.tollNumber, newNumber(8));
  await type(t.pin, '0000');
  await tap(t.linkAccount);
  await see(/does not recognise/);
  await type(t.pin, '1234');
  await tap(t.linkAccount);

  await tap(t.kinds.toll.rechargeByNumber);
  await type(t.amount, '٥٥');
  await see(/in steps of AED 10/);
  await type(t.amount, '۷۰');
  await tap('Pay AED 70.00');
  await answerInBrowser(device, { choice: 'pay' });
  await see('AED 110.00');
  await tap(t.done);

  await tap(t.kinds.toll.unlink);
  await tap(t.unlink);
  await see(t.kinds.toll.link);
  await tap(/0 points/);
  await see(rewards.en.none);
});
