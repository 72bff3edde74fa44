import { formats } from '@city/domain';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { answerInBrowser, launchSignedIn, tap, type } from '../../../../../test/screens/index.tsx';
import { texts as payments } from '../payments/texts.ts';
import { checklistTexts } from '../registration/checklist-texts.ts';
import { disputeTexts } from './dispute-texts.ts';
import { listTexts } from './list-texts.ts';
import { refusals } from './refusals.ts';

test('a registration’s checklist leads to the fines, where one is disputed and the other paid', async () => {
  const t = disputeTexts.en;
  const { device } = await launchSignedIn(undefined, `fined-${Platform.OS}`);
  await tap('Services', 'tab');
  await tap(/^Renew registration/);
  await tap('Add a vehicle');
  await tap('Add M 55210');
  expect(await screen.findByText(checklistTexts.en.tests.needed)).toBeOnTheScreen();
  await tap(checklistTexts.en.payFines);

  await tap(/^Parking time exceeded/);
  await tap(/^Dispute this fine/);
  await tap(t.grounds.other, 'radio');
  await tap(t.send);
  expect(await screen.findByText(refusals.explanationRequired.en)).toBeOnTheScreen();
  await type(t.explanation, 'The meter was broken.');
  await tap(t.send);
  expect(await screen.findByText(/^Your dispute D-/)).toBeOnTheScreen();

  await tap('Back');
  expect(await screen.findByText(listTexts.en.disputedHint)).toBeOnTheScreen();
  await tap(payments.en.payAmount(formats.en.money(32_000)));
  await answerInBrowser(device, { choice: 'pay' });
  expect(await screen.findByText(/^Receipt R-/)).toBeOnTheScreen();
});
