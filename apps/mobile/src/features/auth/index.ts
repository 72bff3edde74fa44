export {
  accountDeleted,
  changeLocale,
  dropWorkOfDeletedAccounts,
  keepProfile,
  restoreSession,
  signInLost,
  signOut,
} from './session.ts';
export { sessionSlice, useSession } from './session-slice.ts';
export { WelcomeScreen } from './welcome-screen.tsx';
