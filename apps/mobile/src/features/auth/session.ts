import { guessClockOffset } from '@city/client';
import type { Profile } from '@city/contract';
import { SECOND_MS, type Locale } from '@city/domain';
import { api, savedClockOffsetMs, type Thunk } from '../../api/index.ts';
import { defineRecord, defineUnsent } from '../../storage/index.ts';
import {
  localeChanged,
  profileReceived,
  restored,
  signedOut,
  type SignInProgress,
  type WithSession,
} from './session-slice.ts';

const savedLocale = defineRecord<Locale>('device', 'locale');
const savedIsLocaleUnsent = defineRecord<boolean>('device', 'is-locale-unsent');
/** In secure storage, since the profile holds the Emirates ID. */
const PROFILE_KEY = 'profile';

/** Needs no connection: whoever was signed in still is, until the server says otherwise. */
export const restoreSession =
  (): Thunk =>
  async (dispatch, _, { client, device, storage }) => {
    try {
      // iOS keeps the keychain when an app is deleted.
      if (await storage.isNewInstall()) await client.forgetTokens();
      await storage.prepare();
      const [tokens, profile, locale, isLocaleUnsent, clockOffsetMs = 0] = await Promise.all([
        client.readTokens(),
        device.secureStorage.get(PROFILE_KEY),
        storage.read(savedLocale),
        storage.read(savedIsLocaleUnsent),
        storage.read(savedClockOffsetMs),
      ]);
      if (profile && !tokens) await device.secureStorage.remove(PROFILE_KEY);
      guessClockOffset(clockOffsetMs);
      dispatch(
        restored({
          locale: locale ?? device.preferredLocale,
          isLocaleUnsent,
          profile: tokens && profile ? (JSON.parse(profile) as Profile) : undefined,
        }),
      );
    } catch {
      // Storage that cannot be read must lead to Welcome, not to a splash screen that never ends.
      dispatch(restored({ locale: device.preferredLocale }));
    }
  };

const keepLocale =
  (locale: Locale, isLocaleUnsent: boolean): Thunk =>
  async (dispatch, _, { storage }) => {
    dispatch(localeChanged({ locale, isLocaleUnsent }));
    await Promise.all([
      storage.write(savedLocale, locale),
      storage.write(savedIsLocaleUnsent, isLocaleUnsent),
    ]);
  };

/** Needs neither a connection nor a sign-in. The profile follows once there are both. */
export const changeLocale = (locale: Locale) => keepLocale(locale, true);

export const keepProfile =
  (profile: Profile): Thunk<void, WithSession> =>
  async (dispatch, getState, { device }) => {
    dispatch(profileReceived(profile));
    const { locale, isLocaleUnsent } = getState().session;
    // Until Profile setup is saved, the language on screen is the user's latest choice too.
    const isOwnChoiceLater = (isLocaleUnsent || !profile.persona) && locale !== profile.locale;
    await Promise.all([
      device.secureStorage.set(PROFILE_KEY, JSON.stringify(profile)),
      !isOwnChoiceLater && dispatch(keepLocale(profile.locale, false)),
    ]);
  };

/** Wipes before Welcome shows, since that is when people close the app. */
export const forgetUser =
  (reason: SignInProgress, withUnsentOf?: string): Thunk =>
  async (dispatch, _, { client, device, storage }) => {
    const wipe = () =>
      Promise.all([
        device.secureStorage.remove(PROFILE_KEY),
        storage.forgetUser(),
        withUnsentOf && storage.removeUnsent(defineUnsent(withUnsentOf)),
      ]);
    // Not awaited, since giving up the push token can wait for a connection.
    void device.notifications.forgetUser();
    await Promise.all([client.forgetTokens(), wipe()]);
    dispatch(signedOut(reason));
    dispatch(api.util.resetApiState());
    // Until the reset, an answer that was under way could still be saved.
    await wipe();
    device.pickers.forgetUser();
  };

export const accountDeleted = (userId: string) => forgetUser({ step: 'deleted' }, userId);

/** False too when the server cannot say. */
export const isAccountDeleted =
  (id: string): Thunk<boolean> =>
  (_dispatch, _getState, { client }) =>
    client
      .callAnonymously(
        'GET /v1/privacy/deletions/:id',
        { params: { id } },
        { timeout: 3 * SECOND_MS },
      )
      .then(
        ({ isDeleted }) => isDeleted,
        () => false,
      );

/** An account can be deleted from another phone, and after its sign-in here has expired. */
export const dropWorkOfDeletedAccounts =
  (): Thunk<void, WithSession> =>
  async (dispatch, getState, { storage }) => {
    try {
      for (const id of await storage.unsentOwners()) {
        if (id === getState().session.profile?.id) continue;
        if (await dispatch(isAccountDeleted(id))) await storage.removeUnsent(defineUnsent(id));
      }
    } catch {
      // The next start asks again.
    }
  };

/** A deletion ends every sign-in, and word of that can come before its own reply, or without one. */
export const signInLost = (): Thunk<void, WithSession> => async (dispatch, getState) => {
  const userId = getState().session.profile?.id;
  if (!userId) return;
  const isDeleted = await dispatch(isAccountDeleted(userId));
  if (getState().session.profile?.id !== userId) return;
  await dispatch(
    isDeleted
      ? accountDeleted(userId)
      : forgetUser({ step: 'failed', failure: { code: 'signInRequired', params: undefined } }),
  );
};
