import { globSync } from 'node:fs';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createApp } from '../../apps/mobile/src/create-app.tsx';
import { texts as auth } from '../../apps/mobile/src/features/auth/texts.ts';
import { texts as profile } from '../../apps/mobile/src/features/profile/texts.ts';
import { createTestDevice, type TestDevice } from './test-device.tsx';

export { createTestDevice };

const ROUTES_FOLDER = 'apps/mobile/src/app';

/** What Metro's `require.context` gives. The router's own stand-in would load Reanimated for nothing. */
const routes = Object.assign((file: string) => require(`../../${ROUTES_FOLDER}/${file}`), {
  keys: () => globSync('**/*.tsx', { cwd: ROUTES_FOLDER }).map((file) => `./${file}`),
});

/** Starts the whole app from cold, as after the system has killed it. */
export async function launch(device: TestDevice) {
  const App = createApp(device, routes);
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
