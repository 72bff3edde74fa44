import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { createApp } from '../../apps/mobile/src/create-app.tsx';
import { texts as auth } from '../../apps/mobile/src/features/auth/texts.ts';
import { texts as profile } from '../../apps/mobile/src/features/profile/texts.ts';
import { createTestDevice, type TestDevice } from './test-device.tsx';

export { createTestDevice };

/** Starts the whole app from cold, as after the system has killed it. */
export async function launch(device: TestDevice) {
  const App = createApp(device, getMockContext('apps/mobile/src/app'));
  return render(<App />);
}

export async function tap(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const waitForBrowser = ({ browser }: TestDevice) =>
  waitFor(() => expect(browser.url).toBeDefined());

export async function answerInBrowser(device: TestDevice, fields: Record<string, string>) {
  await waitForBrowser(device);
  const answered = device.browser.answer(fields);
  await waitFor(() => answered);
}

/** Signs in as someone new, or as one of the cast on their first visit, and arrives on Home. */
export async function launchSignedIn(device = createTestDevice(), person = 'new') {
  const locale = device.preferredLocale;
  const app = await launch(device);
  await tap(auth[locale].signIn);
  await answerInBrowser(device, { person });
  await tap(profile[locale].saveAndContinue);
  await screen.findAllByRole('tab');
  return { device, quit: () => app.unmount() };
}
