import { SECOND_MS } from '@city/domain';
import { Platform } from 'react-native';
import { useAppDispatch, useRetryWhile, type Thunk } from '../../api/index.ts';
import type { Device } from '../../device/index.ts';
import { forgetUser } from './session.ts';
import { signOutOwed, useSession, type WithSession } from './session-slice.ts';

const UNFINISHED_KEY = 'unfinished-sign-outs';
const RETRY_MS = 5 * SECOND_MS;

/** The refresh tokens of sign-ins that have ended here, and that the server still pushes to. */
const readUnfinished = async ({ secureStorage }: Device) =>
  (await secureStorage.get(UNFINISHED_KEY))?.split(' ') ?? [];

const saveUnfinished = ({ secureStorage }: Device, tokens: string[]) =>
  tokens.length > 0
    ? secureStorage.set(UNFINISHED_KEY, tokens.join(' '))
    : secureStorage.remove(UNFINISHED_KEY);

/** Resolves to UAE PASS's own sign-out page, if there was anything to finish. */
const finishSignOuts: Thunk<string | undefined> = async (
  dispatch,
  _getState,
  { client, device },
) => {
  let logoutUrl: string | undefined;
  for (const refreshToken of await readUnfinished(device)) {
    const body = { refreshToken, returnUrl: device.externalPages.returnUrl };
    ({ logoutUrl } = await client.callAnonymously('POST /v1/auth/sign-out', { body }));
    await saveUnfinished(
      device,
      (await readUnfinished(device)).filter((token) => token !== refreshToken),
    );
  }
  dispatch(signOutOwed(false));
  return logoutUrl;
};

export function useFinishSignOuts(): void {
  const dispatch = useAppDispatch();
  useRetryWhile(useSession().mayOweSignOut === true, RETRY_MS, () => dispatch(finishSignOuts));
}

/** Works offline too. The server is then told when the connection returns. */
export const signOut =
  (): Thunk<void, WithSession> =>
  async (dispatch, getState, { client, device }) => {
    // UAE PASS asks this of websites, since its own session would let the next person into others.
    const logoutPage = Platform.OS === 'web' ? device.externalPages.reserve() : undefined;
    const tokens = await client.readTokens();
    // A full disk must not keep anyone signed in.
    if (tokens)
      await saveUnfinished(device, [...(await readUnfinished(device)), tokens.refreshToken]).catch(
        () => {},
      );
    await dispatch(forgetUser({ step: 'idle' }, getState().session.profile?.id));

    const logoutUrl = await dispatch(finishSignOuts).catch(() => undefined);
    if (logoutUrl) logoutPage?.show(logoutUrl).catch(() => {});
    else {
      logoutPage?.discard();
      dispatch(signOutOwed(true));
    }
  };
