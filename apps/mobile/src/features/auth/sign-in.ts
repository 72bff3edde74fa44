import { MAX_DEVICE_NAME_LENGTH, SECOND_MS } from '@city/domain';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { asFailure, type Thunk } from '../../api/index.ts';
import { keepProfile } from './session.ts';
import { signInProgressed, type WithSession } from './session-slice.ts';

const ATTEMPT_KEY = 'sign-in-attempt';

/** It times our own exchanges. The user may take as long as they need to approve. */
const EXCHANGE = { timeout: 30 * SECOND_MS };

interface Attempt {
  state: string;
  codeVerifier: string;
}

const failed = (error: unknown) => signInProgressed({ step: 'failed', failure: asFailure(error) });

/** How the user will recognise this sign-in among their others. */
const describeDevice = () => ({
  platform: Platform.select<'ios' | 'android' | 'web'>({
    ios: 'ios',
    android: 'android',
    default: 'web',
  }),
  name: Array.from(Constants.deviceName ?? '')
    .slice(0, MAX_DEVICE_NAME_LENGTH)
    .join(''),
});

async function challengeFor(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export const beginSignIn =
  (): Thunk<void, WithSession> =>
  async (dispatch, getState, { client, device }) => {
    if (getState().session.signIn.step === 'working') return;
    const page = device.externalPages.reserve();
    dispatch(signInProgressed({ step: 'working' }));
    try {
      const codeVerifier = randomUUID() + randomUUID();
      const body = {
        codeChallenge: await challengeFor(codeVerifier),
        returnUrl: device.externalPages.returnUrl,
        keepsCookies: device.externalPages.keepsCookies,
        locale: getState().session.locale,
      };
      const { state, authorizeUrl } = await client.callAnonymously(
        'POST /v1/auth/attempts',
        { body },
        EXCHANGE,
      );
      // Stored, because the system may kill the app while the user is in UAE PASS.
      await device.secureStorage.set(
        ATTEMPT_KEY,
        JSON.stringify({ state, codeVerifier } satisfies Attempt),
      );

      const { payload: approving } = dispatch(signInProgressed({ step: 'approving' }));
      const step = await page.show(authorizeUrl).then(
        () => 'cancelled' as const,
        () => 'blocked' as const,
      );
      // The attempt is kept: Android reports the page closed when the user only left to approve.
      if (getState().session.signIn === approving) dispatch(signInProgressed({ step }));
    } catch (error) {
      page.discard();
      dispatch(failed(error));
    }
  };

export const finishSignIn =
  (returnedUrl: string): Thunk<void, WithSession> =>
  async (dispatch, getState, { client, device, storage }) => {
    const answer = new URL(returnedUrl).searchParams;
    const attempt = JSON.parse(
      (await device.secureStorage.get(ATTEMPT_KEY)) ?? 'null',
    ) as Attempt | null;
    if (
      !attempt ||
      attempt.state !== answer.get('state') ||
      getState().session.signIn.step === 'working'
    )
      return;

    const code = answer.get('code');
    if (!code) {
      dispatch(
        answer.get('error') === 'cancelled'
          ? signInProgressed({ step: 'cancelled' })
          : failed({ code: 'signInFailed' }),
      );
      return;
    }

    dispatch(signInProgressed({ step: 'working' }));
    try {
      await device.secureStorage.remove(ATTEMPT_KEY);
      const { tokens, profile } = await client.callAnonymously(
        'POST /v1/auth/sign-in',
        { body: { ...attempt, code, device: describeDevice() } },
        EXCHANGE,
      );
      // The app may have been killed part of the way through the last sign-out.
      await storage.forgetUser();
      await client.saveTokens(tokens);
      await dispatch(keepProfile(profile));
    } catch (error) {
      dispatch(failed(error));
    }
  };
