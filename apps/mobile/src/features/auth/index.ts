export {
  accountDeleted,
  changeLocale,
  dropWorkOfDeletedAccounts,
  isAccountDeleted,
  keepProfile,
  restoreSession,
  signInLost,
} from './session.ts';
export { sessionSlice, useSession } from './session-slice.ts';
export { signOut, useFinishSignOuts } from './sign-out.ts';
export { ProfileContext, useProfile } from './use-profile.ts';
export { WelcomeScreen } from './welcome-screen.tsx';
