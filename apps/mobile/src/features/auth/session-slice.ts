import type { Profile } from '@city/contract';
import type { Locale } from '@city/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import type { Failure } from '../../api/index.ts';

export type SignInProgress =
  | { step: 'idle' | 'working' | 'approving' | 'cancelled' | 'blocked' | 'deleted' }
  | { step: 'failed'; failure: Failure };

interface Session {
  isRestored: boolean;
  locale: Locale;
  /** The language was chosen here, and the profile has not been seen to have it. */
  isLocaleUnsent?: boolean;
  profile?: Profile;
  signIn: SignInProgress;
  /** The server may not have heard of a sign-out that was made here. */
  mayOweSignOut?: boolean;
}

export interface WithSession {
  session: Session;
}

const initialState: Session = { isRestored: false, locale: 'en', signIn: { step: 'idle' } };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    restored: (
      session,
      { payload }: PayloadAction<Pick<Session, 'locale' | 'isLocaleUnsent' | 'profile'>>,
    ) => ({
      ...session,
      ...payload,
      isRestored: true,
      mayOweSignOut: true,
    }),
    localeChanged: (
      session,
      { payload }: PayloadAction<Pick<Session, 'locale' | 'isLocaleUnsent'>>,
    ) => ({ ...session, ...payload }),
    signInProgressed: (session, { payload }: PayloadAction<SignInProgress>) => ({
      ...session,
      signIn: payload,
    }),
    profileReceived: (session, { payload }: PayloadAction<Profile>) => ({
      ...session,
      profile: payload,
    }),
    signOutOwed: (session, { payload }: PayloadAction<boolean>) => ({
      ...session,
      mayOweSignOut: payload,
    }),
    // The first reason stands, since the requests that were under way then find the sign-in gone.
    signedOut: (session, { payload: signIn }: PayloadAction<SignInProgress>) =>
      session.profile ? { ...session, profile: undefined, signIn } : session,
  },
});

export const {
  restored,
  localeChanged,
  signInProgressed,
  profileReceived,
  signOutOwed,
  signedOut,
} = sessionSlice.actions;

export const useSession = () => useSelector(({ session }: WithSession) => session);
