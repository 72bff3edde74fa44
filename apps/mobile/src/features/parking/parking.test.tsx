import { formats, LOCALES } from '@city/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import {
  answerInBrowser,
  createTestDevice,
  launchSignedIn,
  tap,
  type,
} from '../../../../../test/screens/index.tsx';
import { interceptRequests } from '../../../../../test/screens/intercept-requests.ts';
import { commonTexts } from '../../i18n/index.ts';
import { texts as payments } from '../payments/texts.ts';
import { texts as vehicles } from '../vehicles/texts.ts';
import { texts as zones } from '../zones/texts.ts';
import { texts } from './texts.ts';

afterEach(() => jest.restoreAllMocks());

test.each(LOCALES)(
  'from the map to a session that is paid, extended and ended (%s)',
  async (locale) => {
    const [t, { money }] = [texts[locale], formats[locale]];
    const holdSessionReads = interceptRequests(/\/parking\/sessions\/[^/]+$/);
    const { device } = await launchSignedIn(createTestDevice(locale));
    await tap({ en: 'Parking', ar: 'المواقف' }[locale], 'tab');
    await fireEvent.press(await screen.findByLabelText('Area Z214'));
    await tap(zones[locale].startParking);

    await tap(vehicles[locale].add);
    await type(vehicles[locale].code, 'd');
    await type(vehicles[locale].number, '١٢٣٤٥');
    await tap(vehicles[locale].addTyped);
    const speak = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
    await tap(t.steps.more);
    if (Platform.OS === 'ios')
      expect(speak).toHaveBeenLastCalledWith(formats[locale].duration(90), { queue: true });
    await tap(payments[locale].payAmount(money(600)));
    await answerInBrowser(device, { choice: 'decline' });
    await tap(payments[locale].payAgain(money(600)));
    await answerInBrowser(device, { choice: 'pay' });
    expect(await screen.findByText(/^1:29:\d\d$/)).toBeVisible();

    await tap(t.extend);
    const letGo = holdSessionReads();
    await tap(payments[locale].payAmount(money(200)));
    await answerInBrowser(device, { choice: 'pay' });
    // The time from before the payment is never shown as if it were current.
    await screen.findByRole('button', { name: t.endEarly });
    expect(screen.getByText({ en: /^Still updating/, ar: /^جارٍ التحديث/ }[locale])).toBeVisible();
    letGo();
    expect(await screen.findByText(/^1:5\d:\d\d$/)).toBeVisible();

    await tap(t.endEarly);
    await tap(t.endNow);
    expect(await screen.findByText(t.over.ended)).toBeVisible();

    await tap(commonTexts[locale].back);
    await tap({ en: 'Home', ar: 'الرئيسية' }[locale], 'tab');
    await tap(t.sessions);
    expect(await screen.findByText(t.statuses.ended)).toBeOnTheScreen();
  },
);
